import sanitizeHtml from 'sanitize-html';
import { referenceOf } from './anchors';

const TITLE = 'Título';
const PREAMBLE = 'Preâmbulo';
const INLINE_TAG = /^(strong|em|b|i|del|sup|sub|a|span)$/;
/** The list of portarias, a SUMÁRIO and a figure's page number say nothing of their own. */
const UNCOMPARED = ['history', 'contents', 'figure'];
const STRIKE_MARK = '\u0336';
/** "35.7.", "35.7 -" and "35.7" are one number. */
const LABEL_END = /(?<=^[\d.]*\d)(\.-?|-)(?![\d.])/;

/** Evens out what typing and layout vary: spaces, dashes, quotes and the ways to write "nº". */
const normalize = (text: string) =>
  text
    .normalize()
    .replace(/\b(n)\s*\.?\s*(?:[º°]|\^o)\.?|\b(n)\.o\b/gi, 'nº')
    .replace(/°|\^[oº]/g, 'º')
    .replace(/[¹²³]/g, (digit) => `^${digit.normalize('NFKC')}`)
    .replace(/[–—−]/g, '-')
    .replace(/[“”‘’']/g, '"')
    .replace(/\s+/g, ' ')
    // Only between digits does a space change the meaning.
    .replace(/(?<!\d) | (?!\d)/g, '');

interface Run {
  text: string;
  struck: boolean;
}

/** A strike counts by the letters that it covers, not by the punctuation at its ends. */
const comparable = ({ text, struck }: Run) =>
  struck ? normalize(text).replace(/[\p{L}\d]/gu, `$&${STRIKE_MARK}`) : normalize(text);

/**
 * The wording under each reference, in a form made only to be compared. Unnumbered text counts
 * under the item or heading before it, so all of the markup belongs to some reference.
 */
export function readWording(markup: string): Map<string, string> {
  const runsByReference = new Map<string, Run[]>();
  const open: { name: string; ignored: boolean }[] = [];
  let reference = PREAMBLE;

  function write(text: string) {
    if (open.some(({ ignored }) => ignored)) return;
    const struck = open.some(({ name }) => name === 'del');
    const runs = runsByReference.get(reference) ?? [];
    const last = runs.at(-1);
    if (last && (last.struck === struck || text.trim() === '')) last.text += text;
    else runsByReference.set(reference, [...runs, { text, struck }]);
  }

  sanitizeHtml(markup, {
    textFilter(text) {
      write(text);
      return '';
    },
    onOpenTag(name, { id, class: className }) {
      if (name === 'h1') reference = TITLE;
      else if (id) reference = referenceOf(id);
      if (!INLINE_TAG.test(name)) write(' ');
      // A value that moves to another column, or becomes an exponent, is a change.
      if (name === 'td' || name === 'th') write('|');
      if (name === 'sup') write('^');
      if (className === 'figure') write('[figura]');
      open.push({ name, ignored: UNCOMPARED.includes(className ?? '') });
    },
    onCloseTag(name) {
      open.pop();
      if (name === 'h1') reference = PREAMBLE;
    },
  });

  const wording = [...runsByReference].map(
    ([key, runs]) => [key, runs.map(comparable).join('').replace(LABEL_END, '')] as const,
  );
  return new Map(wording.filter(([, text]) => text !== ''));
}
