import { matchingLabel, questionCount } from '@prumo/domain/rules/quiz';
import { Button } from '@prumo/ui/fields/Button';
import { BottomBar } from '@prumo/ui/layouts/BottomBar';
import { Fieldset } from '@prumo/ui/layouts/Fieldset';
import { GroupHeader } from '@prumo/ui/layouts/GroupHeader';
import { Page } from '@prumo/ui/layouts/Page';
import { PageTitle } from '@prumo/ui/layouts/PageTitle';
import { Stack } from '@prumo/ui/layouts/Stack';
import { AppText } from '@prumo/ui/theme/AppText';
import { AttemptCard } from '../../components/cards/study/AttemptCard';
import { FacetField } from '../../components/forms/study/FacetField';
import { QuizSizeField } from '../../components/forms/study/QuizSizeField';
import { NothingPublished } from '../../components/lists/NothingPublished';
import { useQuizSetup } from '../../hooks/study/useQuizSetup';
import { useAppSelector } from '../../hooks/useAppStore';
import { LISTED_ATTEMPTS } from '../../store/study/attemptsSlice';

export function QuizSetupScreen() {
  const { load, board, exam, topic, size, setSize, matching, start } = useQuizSetup();
  const attempts = useAppSelector((state) => state.attempts).slice(0, LISTED_ATTEMPTS);
  return (
    <>
      <Page load={load}>
        <PageTitle title="Quiz" subtitle="Escolha o que praticar agora." />
        {matching > 0 && (
          <>
            <Fieldset legend="1. Assunto">
              <FacetField
                {...board}
                label="Banca"
                all="Todas as bancas"
                countLabel={questionCount}
              />
              <FacetField
                {...exam}
                label="Prova"
                all="Todas as provas"
                countLabel={questionCount}
              />
              <FacetField {...topic} label="Tema" all="Todos os temas" countLabel={questionCount} />
            </Fieldset>
            <Fieldset legend="2. Número de questões">
              <QuizSizeField value={size} onChange={setSize} />
            </Fieldset>
          </>
        )}
        {load.data?.length === 0 && (
          <NothingPublished
            icon="head-question-outline"
            title="Nenhuma questão publicada"
            load={load}
          />
        )}
        {attempts.length > 0 && (
          <Stack>
            <GroupHeader title="Últimas tentativas" />
            {attempts.map((attempt) => (
              <AttemptCard key={attempt.id} attempt={attempt} />
            ))}
          </Stack>
        )}
      </Page>
      {matching > 0 && (
        <BottomBar>
          <AppText accessibilityLiveRegion="polite" variant="label" centered>
            {matchingLabel(matching, size)}
          </AppText>
          <Button icon="play" label="Começar" onPress={start} />
        </BottomBar>
      )}
    </>
  );
}
