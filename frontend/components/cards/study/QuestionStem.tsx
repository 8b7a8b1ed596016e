import type { Question } from '@prumo/domain/models/study';
import { StatusChip } from '@prumo/ui/cards/StatusChip';
import { Stack } from '@prumo/ui/layouts/Stack';
import { AppText } from '@prumo/ui/theme/AppText';

interface QuestionStemProps {
  question: Question;
}

export function QuestionStem({ question }: QuestionStemProps) {
  return (
    <Stack gap="sm">
      <StatusChip icon="tag-outline" label={question.topic} />
      <AppText variant="reading">{question.stem}</AppText>
    </Stack>
  );
}
