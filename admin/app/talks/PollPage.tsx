import { type EditorPoll, weekStartSchema } from '@prumo/domain/dtos/pollPlan';
import { weekAt } from '@prumo/domain/rules/pollCalendar';
import { deadlineLabel, weekLabel } from '@prumo/domain/rules/pollWording';
import { Card } from '@prumo/ui/cards/Card';
import { EmptyState } from '@prumo/ui/feedback/EmptyState';
import { Notice } from '@prumo/ui/feedback/Notice';
import { Button, type ButtonProps } from '@prumo/ui/fields/Button';
import { Page } from '@prumo/ui/layouts/Page';
import { PageTitle } from '@prumo/ui/layouts/PageTitle';
import { PollResults } from '../../components/cards/talks/PollResults';
import { PollForm } from '../../components/forms/talks/PollForm';
import { usePolls } from '../../hooks/talks/usePolls';
import type { PageProps } from '../../hooks/useAdminNavigation';

function outcomeOf({ options, winnerOptionId }: EditorPoll): string {
  const winner = options.find(({ id }) => id === winnerOptionId);
  if (!winner) return 'Ninguém votou, então a semana ficou sem vencedor.';
  const tied = options.some((option) => option !== winner && option.votes === winner.votes);
  return `“${winner.theme}” venceu a semana${tied ? ' no desempate, por vir antes na lista' : ''}.`;
}

export function PollPage({ route, navigation }: PageProps<'Poll'>) {
  const { weekStart } = route.params;
  const validWeek = weekStartSchema.safeParse(weekStart).data;
  const load = usePolls(validWeek);
  if (!load.data) return <Page load={load} />;

  const poll = load.data.find((other) => other.weekStart === weekStart);
  const back: ButtonProps = {
    label: 'Ver todas as enquetes',
    icon: 'arrow-left',
    onPress: () => navigation.popTo('Polls'),
  };

  if (poll?.status === 'closed') {
    return (
      <Page>
        <PageTitle
          title={`Enquete de ${weekLabel(weekStart)}`}
          subtitle={`Encerrada no ${deadlineLabel(poll)}. Uma enquete encerrada não muda mais.`}
        />
        <Notice icon="flag-checkered" message={outcomeOf(poll)} />
        <Card>
          <PollResults poll={poll} />
        </Card>
        <Button variant="outlined" {...back} />
      </Page>
    );
  }

  const canPlan = validWeek && validWeek >= weekAt(new Date());
  if (!poll && !canPlan) {
    return (
      <Page>
        <EmptyState icon="poll" title="Não houve enquete nessa semana" action={back} />
      </Page>
    );
  }

  const previous = load.data.find((other) => other.weekStart < weekStart);
  return <PollForm key={weekStart} weekStart={weekStart} poll={poll} previous={previous} />;
}
