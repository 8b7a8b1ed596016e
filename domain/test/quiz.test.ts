import fc from 'fast-check';
import { expect, test } from 'vitest';
import { narrowBy } from '../rules/facets';
import { drawQuestions, gradeQuiz, matchingLabel, QUIZ_SIZES } from '../rules/quiz';

const SEEDED = { seed: 12 };

const poolOf = (length) => Array.from({ length }, (_, id) => ({ id }));

test('a draw has the size asked for, or all there is, and no question twice', () => {
  const randoms = fc.infiniteStream(fc.double({ min: 0, max: 1, maxExcluded: true, noNaN: true }));
  fc.assert(
    fc.property(fc.nat(30), fc.constantFrom(...QUIZ_SIZES), randoms, (length, size, stream) => {
      const pool = Object.freeze(poolOf(length));
      const drawn = drawQuestions(pool, size, () => stream.next().value);
      expect(drawn).toHaveLength(Math.min(size, length));
      expect(pool.filter((question) => drawn.includes(question))).toHaveLength(drawn.length);
    }),
    SEEDED,
  );
});

test('every order of the questions is as likely as any other', () => {
  const orders = [0.1, 0.5, 0.9].flatMap((first) =>
    [0.25, 0.75].map((second) => {
      const randoms = [first, second];
      return JSON.stringify(drawQuestions(poolOf(3), 5, () => randoms.shift() ?? 0));
    }),
  );
  expect(new Set(orders).size).toBe(6);
});

test('the score counts the right answers, and the mistakes are all the others', () => {
  fc.assert(
    fc.property(fc.array(fc.tuple(fc.nat(4), fc.nat(4)), { maxLength: 20 }), (turns) => {
      const questions = turns.map(([correctIndex], id) => ({ id, correctIndex }));
      const answers = turns.map(([correctIndex, miss]) => (correctIndex + miss) % 5);
      const { score, mistakes } = gradeQuiz(questions, answers);
      expect(score).toBe(turns.filter(([, miss]) => miss === 0).length);
      expect(mistakes).toHaveLength(turns.length - score);
      for (const { number, question, answer } of mistakes) {
        expect([question, answer]).toEqual([questions[number - 1], answers[number - 1]]);
        expect(answer).not.toBe(question.correctIndex);
      }
    }),
    SEEDED,
  );
});

test('setup says when the quiz will be shorter than asked', () => {
  expect(matchingLabel(5, 5)).toBe('5 questões disponíveis');
  expect(matchingLabel(1, 5)).toBe('Só 1 questão disponível.\nO quiz terá 1 em vez de 5.');
});

const TOPICS = ['NR-10', 'Ética', 'NR-4', 'ETICA', 'Ruído', 'andaimes'];

test('a filter offers each value once, from A to Z, with numbers in order', () => {
  const { facets } = narrowBy(
    TOPICS.map((topic) => ({ topic })),
    'topic',
    '',
  );
  expect(facets.map(({ label }) => label)).toEqual(['andaimes', 'Ética', 'NR-4', 'NR-10', 'Ruído']);
});

test('the choices of a filter share out every item, and one that is gone filters nothing', () => {
  fc.assert(
    fc.property(fc.array(fc.record({ topic: fc.constantFrom(...TOPICS) })), (items) => {
      const { facets } = narrowBy(items, 'topic', '');
      const shared = facets.flatMap(({ value }) => narrowBy(items, 'topic', value).items);
      expect(shared).toHaveLength(items.length);
      expect(items.every((item) => shared.includes(item))).toBe(true);
      expect(narrowBy(items, 'topic', 'gone')).toMatchObject({ value: '', items });
    }),
    SEEDED,
  );
});
