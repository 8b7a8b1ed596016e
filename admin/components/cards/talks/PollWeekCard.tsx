import type { EditorPoll } from '@prumo/domain/dtos/pollPlan';
import { monthName } from '@prumo/domain/rules/dates';
import { deadlineLabel, totalVotes, votesLabel, weekLabel } from '@prumo/domain/rules/pollWording';
import { DateCard } from '@prumo/ui/cards/DateCard';
import { StatusChip, type StatusChipProps } from '@prumo/ui/cards/StatusChip';
import { Row, Stack } from '@prumo/ui/layouts/Stack';
import { AppText } from '@prumo/ui/theme/AppText';
import { Icon } from '@prumo/ui/theme/Icon';
import { PollResults } from './PollResults';

const CHIPS: Record<EditorPoll['status'] | 'missing', StatusChipProps> = {
  missing: { label: 'Planejar', icon: 'plus', tone: 'warning' },
  planned: { label: 'Planejada', icon: 'calendar-check-outline' },
  open: { label: 'Aberta', icon: 'vote-outline', tone: 'success' },
  closed: { label: 'Encerrada', icon: 'lock-outline', tone: 'muted' },
};

function summaryOf(poll?: EditorPoll): string {
  if (!poll) return 'Ainda sem enquete.';
  if (poll.status === 'planned') return poll.options.map(({ theme }) => theme).join(' · ');
  const turnout = votesLabel(totalVotes(poll.options));
  if (poll.status === 'open') return `${turnout} · até ${deadlineLabel(poll)}`;
  const winner = poll.options.find(({ id }) => id === poll.winnerOptionId);
  return `${turnout} · ${winner ? `venceu “${winner.theme}”` : 'sem vencedor'}`;
}

interface PollWeekCardProps {
  weekStart: string;
  poll?: EditorPoll;
  onPress: () => void;
}

export function PollWeekCard({ weekStart, poll, onPress }: PollWeekCardProps) {
  const isOpen = poll?.status === 'open';
  return (
    <DateCard
      day={weekStart.slice(8)}
      dayCaption={monthName(weekStart).slice(0, 3)}
      current={isOpen}
      onPress={onPress}
    >
      <Stack>
        <Row>
          <Stack gap="xs" grow>
            <AppText variant="title">{`Semana de ${weekLabel(weekStart)}`}</AppText>
            <AppText color="muted">{summaryOf(poll)}</AppText>
          </Stack>
          <Stack>
            <StatusChip {...CHIPS[poll?.status ?? 'missing']} />
          </Stack>
          <Icon name="chevron-right" />
        </Row>
        {isOpen && <PollResults poll={poll} />}
      </Stack>
    </DateCard>
  );
}
