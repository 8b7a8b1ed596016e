import { analyse } from 'chardet';

const SAMPLE_BYTES = 16 * 1024;
// What chardet gives UTF-8 when nothing speaks for it or against it.
const NO_EVIDENCE = 10;

/**
 * Unicode where chardet finds it, or else Brazil's code page. Its guesses among the other code pages
 * are left out, since on a short text they turn "ã" into "ă".
 */
export function encodingOf(bytes: Buffer): string {
  const firstAccent = Math.max(0, bytes.toString('latin1').search(/[\x80-\xff]/));
  const guesses = analyse(bytes.subarray(firstAccent, firstAccent + SAMPLE_BYTES));
  const unicode = guesses.find(
    (guess) => /^UTF/.test(guess.name) && guess.confidence > NO_EVIDENCE,
  );
  return unicode?.name ?? 'windows-1252';
}
