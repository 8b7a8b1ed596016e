import type { QuizAttempt } from '@prumo/domain/models/quizAttempt';
import { finishedLabel, scoreLabel, scorePercent } from '@prumo/domain/rules/quiz';
import { RowCard } from '@prumo/ui/cards/RowCard';
import { useAppNavigation } from '../../../hooks/useAppNavigation';

interface AttemptCardProps {
  attempt: QuizAttempt;
}

export function AttemptCard({ attempt }: AttemptCardProps) {
  const navigation = useAppNavigation();
  return (
    <RowCard
      icon="history"
      title={`${scoreLabel(attempt)} · ${scorePercent(attempt)}% de acerto`}
      caption={finishedLabel(attempt)}
      onPress={() => navigation.navigate('QuizResult', { attemptId: attempt.id })}
    />
  );
}
