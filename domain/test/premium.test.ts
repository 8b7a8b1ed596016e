import fc from 'fast-check';
import { expect, test } from 'vitest';
import { isLocked } from '../rules/premium';

const UNTIL = '2027-02-06T09:00:00-03:00';
const END = Date.UTC(2027, 1, 6, 12);

test('a paid course is open until the instant Premium ends, and a free one always', () => {
  fc.assert(
    fc.property(fc.integer(), (msPastEnd) => {
      const now = new Date(END + msPastEnd);
      expect(isLocked({ paid: true }, UNTIL, now)).toBe(msPastEnd >= 0);
      expect(isLocked({ paid: true }, null, now)).toBe(true);
      expect(isLocked({ paid: false }, null, now)).toBe(false);
    }),
    { seed: 11, examples: [[-1], [0]] },
  );
});
