import type { Mistake } from '@prumo/domain/models/quizAttempt';
import { optionLabel } from '@prumo/domain/rules/quiz';
import { Card } from '@prumo/ui/cards/Card';
import { StatusChip } from '@prumo/ui/cards/StatusChip';
import { Stack } from '@prumo/ui/layouts/Stack';
import { AppText } from '@prumo/ui/theme/AppText';
import { QuestionStem } from './QuestionStem';

export function MistakeCard({ question, answer }: Mistake) {
  return (
    <Card>
      <Stack gap="lg">
        <QuestionStem question={question} />
        <Stack gap="xs">
          <StatusChip icon="close" tone="error" label="Sua resposta" />
          <AppText>{optionLabel(question, answer)}</AppText>
        </Stack>
        <Stack gap="xs">
          <StatusChip icon="check" tone="success" label="Resposta correta" />
          <AppText variant="label">{optionLabel(question, question.correctIndex)}</AppText>
          {question.explanation ? <AppText color="muted">{question.explanation}</AppText> : null}
        </Stack>
      </Stack>
    </Card>
  );
}
