import { isoDate } from '@prumo/domain/models/fields';
import { type Question, questionSchema } from '@prumo/domain/models/study';
import { CSV_COLUMNS } from '@prumo/domain/rules/csvColumns';
import { parseDay } from '@prumo/domain/rules/dates';
import { foldText } from '@prumo/domain/rules/text';
import { z } from 'zod';
import type { Cells, Sheet } from '../sheet';
import { blankOr, wholeNumberIn } from './cells';

const LETTERS = ['A', 'B', 'C', 'D', 'E'];
const ANNULLED = /^(x|\*+|nul[ao])$|\b(anulad|cancelad)[ao]\b/;

const { board, exam, year, topic, stem, options, explanation } = questionSchema.shape;

/** "b", "(B)" and "Letra B" are all B. */
const letterIn = (cell: string) => cell.replace(/^(letra|alternativa)|[\s().]/gi, '').toUpperCase();

function yearIn(cell: string) {
  const day = cell.length > 4 && isoDate.safeParse(parseDay(cell) ?? cell).data;
  return wholeNumberIn(day ? day.slice(0, 4) : cell);
}

/** Banks name an exam by its agency and its post, in two columns. */
const withPost = ({ exam = '', post = '', ...cells }: Cells) => ({
  ...cells,
  exam: exam.includes(post) ? exam : [exam, post].filter(Boolean).join(' – '),
});

const rowSchema = z
  .object({
    board,
    exam,
    year: z.preprocess(yearIn, year),
    topic: blankOr(topic, ''),
    stem: stem.refine((text) => !/^\d+$/.test(text), 'Informe o texto da questão, e não o número.'),
    optionA: options.element,
    optionB: options.element,
    optionC: options.element,
    optionD: options.element,
    optionE: blankOr(options.element, ''),
    answer: z.preprocess(letterIn, z.enum(LETTERS, 'Use uma letra de A a E, ou “Anulada”.')),
    explanation,
  })
  .refine(({ answer, optionE }) => answer !== 'E' || optionE !== '', {
    path: ['answer'],
    error: 'A alternativa E está vazia.',
  })
  .transform(({ optionA, optionB, optionC, optionD, optionE, answer, ...question }) => ({
    ...question,
    options: [optionA, optionB, optionC, optionD, optionE].filter(Boolean),
    correctIndex: LETTERS.indexOf(answer),
  }));

export const questionSheet: Sheet<Omit<Question, 'id'>> = {
  columns: CSV_COLUMNS.questions,
  schema: z.preprocess(withPost, rowSchema),
  annulled: ({ answer = '', stem = '' }) =>
    ANNULLED.test(foldText(answer))
      ? { title: stem, caption: '', details: [`Gabarito: ${answer}`] }
      : undefined,
  // Many questions share a stem such as "Assinale a alternativa correta".
  identity: (question) => [question.stem, ...question.options],
  substance: { label: 'outro gabarito', of: ({ correctIndex }) => [correctIndex] },
  describe: (question) => ({
    title: question.stem,
    caption: [question.board, question.exam, question.year, question.topic]
      .filter(Boolean)
      .join(' · '),
    details: [
      ...question.options.map((text, index) => `${LETTERS[index]}) ${text}`),
      `Gabarito: ${LETTERS[question.correctIndex]}. ${question.explanation}`.trim(),
    ],
  }),
};
