import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { auditDetailsSchema, EMPTY_REMARK } from '../models/audit';
import {
  finishAudit,
  firstGap,
  formatScore,
  reopenAudit,
  resumeIndex,
  tally,
} from '../rules/audit';
import { wholePercent } from '../rules/percent';
import { answersOf, draftOf, finishedOf, SAMPLE_DETAILS } from './support/audits';

const SEEDED = { seed: 35 };

describe('the score', () => {
  test.each([
    [6, 2, 2, '75%'],
    [23, 17, 0, '58%'],
    [1, 7, 0, '13%'],
    [1, 2, 9, '33%'],
    [0, 4, 0, '0%'],
    [4, 0, 1, '100%'],
    [0, 0, 5, '—'],
  ])('%i compliant, %i non-compliant and %i N/A give %s', (yes, no, na, shown) => {
    const audit = finishedOf('y'.repeat(yes) + 'n'.repeat(no) + 'a'.repeat(na));
    expect([audit.status, formatScore(audit.score)]).toEqual(['finished', shown]);
  });

  test('is the nearest whole number, halves up, for every checklist of up to 1,000 items', () => {
    const wrong = [];
    for (let total = 1; total <= 1000; total++) {
      for (let part = 0; part <= total; part++) {
        const twiceTheError = 2 * (wholePercent(part, total) * total - 100 * part);
        if (twiceTheError <= -total || twiceTheError > total) wrong.push([part, total]);
      }
    }
    expect(wrong).toEqual([]);
  });

  test('ignores N/A and unanswered items, and never falls when a finding is corrected', () => {
    const scoreOf = (letters) => tally(answersOf(letters)).score;
    fc.assert(
      fc.property(fc.stringMatching(/^n[yna.]{0,80}$/), (letters) => {
        expect(scoreOf(letters)).toBe(scoreOf(letters.replace(/[a.]/g, '')));
        expect(scoreOf(letters.replace('n', 'y'))).toBeGreaterThanOrEqual(scoreOf(letters));
      }),
      SEEDED,
    );
  });
});

describe('finishing', () => {
  test('needs every answer, and names the first that is missing', () => {
    fc.assert(
      fc.property(fc.stringMatching(/^[yna.]{1,8}$/), (letters) => {
        const gap = letters.includes('.') ? letters.indexOf('.') : null;
        expect(firstGap(draftOf(letters))).toBe(gap);
        expect(finishedOf(letters).status).toBe(gap === null ? 'finished' : 'draft');
      }),
      SEEDED,
    );
  });

  test.each([
    ['yn', '15/0', 1],
    ['yn', '31/02/2027', 1],
    ['yn', '0027-02-15', 1],
    ['yn', '2027-02-15', null],
    ['yn', '', null],
    ['yy', '15/0', null],
  ])('with answers %s and the due date "%s", the gap is %s', (letters, dueDate, gap) => {
    expect(firstGap(draftOf(letters, { remarks: { 1: { ...EMPTY_REMARK, dueDate } } }))).toBe(gap);
  });

  test('the revision rises only when a reopened audit is finished again', () => {
    const first = finishedOf('yn');
    expect(finishAudit(first)).toMatchObject({ revision: 1, score: 50 });

    const reopened = reopenAudit(first);
    expect(reopened).toMatchObject({ status: 'draft', revision: 1, score: null });
    const second = finishAudit({ ...reopened, answers: answersOf('yy') });
    expect(second).toMatchObject({ status: 'finished', revision: 2, score: 100 });
  });
});

test.each([
  ['....', 0],
  ['y.n.', 2],
  ['y.ny', 1],
  ['yyny', 0],
])('a draft answered %s opens at index %i', (letters, index) => {
  expect(resumeIndex(draftOf(letters))).toBe(index);
});

test.each([
  [{ site: 'x'.repeat(80), auditor: 'x'.repeat(60) }, true],
  [{ site: 'x'.repeat(81) }, false],
  [{ site: '   ' }, false],
  [{ auditor: 'x'.repeat(61) }, false],
  [{ date: '2027-02-29' }, false],
])('the details %j are valid: %s', (details, valid) => {
  expect(auditDetailsSchema.safeParse({ ...SAMPLE_DETAILS, ...details }).success).toBe(valid);
});
