import { Refusal } from '@prumo/domain/dtos/errors';
import { isLine, type Line, type PageBlock } from '../layout/blocks';
import { findDate } from './dates';

const TITLE = /^(?:NR|NORMA REGULAMENTADORA)[ -]*(?:N\.? ?[º°o] ?)?(\d{1,2}) ?[-–—:] ?(?=\S)/i;
const LINES_ABOVE_TITLE = 5;
const HISTORY_CAPTION = /^((Publicação|Alterações|Atualizações|Retificaç\S+|D\.O\.U\.?)[ /:]*)+$/i;
const PORTARIA = /^(?:Portaria|\p{Lu}{2,} n\b).*?\d.* de \d{4}\b/u;
const DOU_DATE = /\d\d\/\d\d\/\d\d(\d\d)?\)?$/;
const TAKES_EFFECT = /vig[êe]ncia|vigor/i;

export interface Header {
  number: number;
  title: string;
  portaria: string;
  publishedOn: string;
  effectiveOn: string | null;
  titleLines: Line[];
  /** What is said above the title, or between it and the list of portarias. */
  notes: PageBlock[];
  history: Line[];
  body: PageBlock[];
}

const notAnNr = (missing: string) =>
  new Refusal(
    'invalid_file',
    `O PDF não parece ser uma NR: a primeira página não traz ${missing}.`,
  );

/** The lines from `start` on, for as long as they pass the test. */
function linesWhile(blocks: readonly PageBlock[], start: number, test: (line: Line) => boolean) {
  const end = blocks.findIndex((block, index) => index >= start && !(isLine(block) && test(block)));
  return blocks.slice(start, end < 0 ? undefined : end).filter(isLine);
}

const isHistory = ({ text, phrases }: Line) =>
  HISTORY_CAPTION.test(text) ||
  PORTARIA.test(text) ||
  (DOU_DATE.test(text) && (phrases.length > 1 || text.split(' ').length <= 2));

/** Reads the top of page 1: the title, any notes beside it and the list of portarias. */
export function readHeader(blocks: readonly PageBlock[]): Header {
  const titleAt = blocks.findIndex((block) => isLine(block) && TITLE.test(block.text));
  if (titleAt < 0 || titleAt > LINES_ABOVE_TITLE) throw notAnNr('um título como "NR 35 - …"');
  const titleLines = linesWhile(
    blocks,
    titleAt,
    (line) =>
      TITLE.test(line.text) ||
      !(isHistory(line) || /^\(/.test(line.text) || TAKES_EFFECT.test(line.text)),
  );
  const heading = titleLines.map(({ text }) => text).join(' ');
  const notesAt = titleAt + titleLines.length;
  const notesBelow = linesWhile(blocks, notesAt, (line) => !isHistory(line));
  const history = linesWhile(blocks, notesAt + notesBelow.length, isHistory);
  const notes = [...blocks.slice(0, titleAt), ...notesBelow];
  const noteText = notes
    .filter(isLine)
    .map(({ text }) => text)
    .join(' ');

  return {
    number: Number(TITLE.exec(heading)?.[1]),
    title: heading.replace(TITLE, ''),
    ...newestPortaria(history),
    // The date of the portaria that a note cites is not the day that the text takes effect.
    effectiveOn: findDate(noteText.split(TAKES_EFFECT)[1]?.split(/portaria/i)[0] ?? ''),
    titleLines,
    notes,
    history,
    body: blocks.slice(notesAt + notesBelow.length + history.length),
  };
}

function newestPortaria(history: Line[]) {
  const entries: { portaria: string; publishedOn: string }[] = [];
  for (const { text } of history) {
    const portaria = PORTARIA.exec(text)?.[0];
    if (portaria) entries.push({ portaria, publishedOn: '' });
    const entry = entries.at(-1);
    // The DOU date may wrap to a line of its own.
    if (entry) entry.publishedOn ||= findDate(text.slice(portaria?.length)) ?? '';
  }
  const newest = entries.sort((a, b) => a.publishedOn.localeCompare(b.publishedOn)).at(-1);
  if (!newest?.publishedOn) throw notAnNr('a lista de portarias com as datas do D.O.U');
  return newest;
}
