import { Meter } from '@prumo/ui/feedback/Meter';
import { Button } from '@prumo/ui/fields/Button';
import { BottomBar } from '@prumo/ui/layouts/BottomBar';
import { Row, Stack } from '@prumo/ui/layouts/Stack';
import { AppText } from '@prumo/ui/theme/AppText';
import { QuestionPage } from '../../components/layouts/study/QuestionPage';
import { LeaveGuard } from '../../components/navigation/LeaveGuard';
import { useQuizRun } from '../../hooks/study/useQuizRun';
import type { ScreenProps } from '../../hooks/useAppNavigation';

const LEAVING = {
  title: 'Sair do quiz?',
  consequence: 'As respostas deste quiz não serão guardadas.',
  keep: 'Continuar',
  discard: 'Sair',
};

/** Opened with the questions themselves, so that a refreshed list cannot change a running quiz. */
export function QuizRunScreen({ route }: ScreenProps<'QuizRun'>) {
  const { questions } = route.params;
  const { index, answer, answered, give, next, finish } = useQuizRun(questions);
  const question = questions[index];
  const total = questions.length;
  const action =
    index + 1 < total
      ? { label: 'Próxima', onPress: next }
      : { label: 'Concluir', onPress: finish };
  return (
    <>
      {question && (
        <QuestionPage
          key={index}
          title={`Questão ${index + 1} de ${total}`}
          question={question}
          answer={answer}
          onAnswer={give}
        />
      )}
      <BottomBar>
        <Row gap="lg">
          <Stack gap="xs" grow>
            <AppText variant="label">
              {answered === 0 ? 'Vale a primeira resposta' : `${answered}/${total} respondidas`}
            </AppText>
            <Meter label="Progresso do quiz" percent={(100 * answered) / total} />
          </Stack>
          <Button {...action} disabled={answer === undefined} />
        </Row>
      </BottomBar>
      <LeaveGuard unsaved wording={LEAVING} />
    </>
  );
}
