import type { Question } from '@prumo/domain/models/study';
import { gradeQuiz } from '@prumo/domain/rules/quiz';
import { randomUUID } from 'expo-crypto';
import { useRef, useState } from 'react';
import { track } from '../../store/statistics';
import { quizFinished } from '../../store/study/attemptsSlice';
import { useAppNavigation } from '../useAppNavigation';
import { useAppDispatch } from '../useAppStore';

export function useQuizRun(questions: readonly Question[]) {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const [index, setIndex] = useState(0);
  const [answers, setAnswers] = useState<number[]>([]);
  const finished = useRef(false);

  function finish() {
    // The button can still be pressed while its screen slides away.
    if (finished.current) return;
    finished.current = true;
    const id = randomUUID();
    const finishedAt = new Date().toISOString();
    dispatch(quizFinished({ id, finishedAt, ...gradeQuiz(questions, answers) }));
    dispatch(track('quiz_finished'));
    navigation.replace('QuizResult', { attemptId: id });
  }

  return {
    index,
    answer: answers[index],
    answered: answers.length,
    /** The first answer is final. */
    give: (answer: number) =>
      setAnswers((given) => (given.length === index ? [...given, answer] : given)),
    next: () => setIndex(answers.length),
    finish,
  };
}
