import { questionCount } from '@prumo/domain/rules/quiz';
import { ListPage } from '@prumo/ui/layouts/ListPage';
import { PageTitle } from '@prumo/ui/layouts/PageTitle';
import { MistakeCard } from '../../components/cards/study/MistakeCard';
import type { ScreenProps } from '../../hooks/useAppNavigation';
import { useAppSelector } from '../../hooks/useAppStore';
import { selectAttempt } from '../../store/study/attemptsSlice';

export function QuizReviewScreen({ route }: ScreenProps<'QuizReview'>) {
  const attempt = useAppSelector((state) => selectAttempt(state, route.params.attemptId));
  const mistakes = attempt?.mistakes ?? [];
  return (
    <ListPage
      header={
        <PageTitle
          title="Revisão"
          subtitle={`${questionCount(mistakes.length)} para estudar de novo.`}
        />
      }
      items={mistakes}
      keyOf={({ question }) => question.id}
      groupOf={({ number }) => `Questão ${number}`}
      renderItem={(mistake) => <MistakeCard {...mistake} />}
    />
  );
}
