import type { QuizAttempt } from '../models/quizAttempt';
import type { Question } from '../models/study';
import { formatLocalDay, timeOf } from './dates';
import { wholePercent } from './percent';
import { countOf } from './text';

export const QUIZ_SIZES = [5, 10, 20] as const;

export const optionLetter = (index: number) => 'ABCDE'.charAt(index);

/** "B) Its wording". */
export const optionLabel = ({ options }: Question, index: number) =>
  `${optionLetter(index)}) ${options[index]}`;

/** Up to `size` different questions, each as likely as any other. `random` is like `Math.random`. */
export function drawQuestions(pool: readonly Question[], size: number, random: () => number) {
  const left = [...pool];
  const drawOne = () => left.splice(Math.floor(random() * left.length), 1);
  return Array.from({ length: size }, drawOne).flat();
}

export function gradeQuiz(questions: readonly Question[], answers: number[]) {
  const mistakes = questions.flatMap((question, index) => {
    const answer = answers[index];
    if (answer === undefined) throw new Error('A quiz is graded only when fully answered.');
    return answer === question.correctIndex ? [] : { number: index + 1, question, answer };
  });
  const questionIds = questions.map(({ id }) => id);
  return { questionIds, answers, score: questions.length - mistakes.length, mistakes };
}

export const questionCount = (count: number) => countOf(count, 'questão', 'questões');

/** How many questions match, and that the quiz will be shorter than asked when it will. */
export function matchingLabel(matching: number, size: number) {
  const available = countOf(matching, 'questão disponível', 'questões disponíveis');
  return matching < size
    ? `Só ${available}.\nO quiz terá ${matching} em vez de ${size}.`
    : available;
}

export const scoreLabel = ({ score, questionIds }: QuizAttempt) => `${score}/${questionIds.length}`;

export const scorePercent = ({ score, questionIds }: QuizAttempt) =>
  wholePercent(score, questionIds.length);

export function finishedLabel({ finishedAt }: QuizAttempt) {
  const instant = new Date(finishedAt);
  return `${formatLocalDay(instant)} às ${timeOf(instant)}`;
}
