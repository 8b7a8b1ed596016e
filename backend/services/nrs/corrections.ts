import { Refusal } from '@prumo/domain/dtos/errors';
import {
  applyCorrections,
  type NrCorrections,
  type NrPart,
  OPENING,
  splitNrParts,
} from '@prumo/domain/rules/nrParts';
import { compareMarkup, summarizeChange } from '../../importers/nr/compareMarkup';
import { referenceOf } from '../../importers/nr/markup/anchors';
import { sanitizeMarkup } from '../../importers/nr/sanitizeMarkup';

export interface TextPair {
  before: { sourceMarkup: string; corrections: NrCorrections };
  after: string;
}

export interface Comparison {
  /** The drafted alert. Null when the words are the same. */
  summary: string | null;
  corrections: NrCorrections;
  droppedCorrections: string[];
}

export function labelOf({ key, anchor }: NrPart) {
  const reference = anchor === OPENING ? 'Abertura' : referenceOf(anchor);
  return key === anchor ? reference : `${reference}, trecho${key.slice(anchor.length)}`;
}

const draftSummary = (before: string, after: string) =>
  summarizeChange(compareMarkup(before, after));

/** The part of the new text that says what this one said. */
function counterpartOf(part: NrPart, parts: NrPart[]) {
  const rivals = parts.filter(({ anchor }) => anchor === part.anchor);
  return (
    rivals.find(({ key, markup }) => key === part.key && !draftSummary(part.markup, markup)) ??
    rivals.find(({ markup }) => markup.trim() === part.markup.trim())
  );
}

/** Keeps each correction whose part has the same official words in the new text. */
export function carryCorrections({ before, after }: TextPair) {
  const [oldParts, newParts] = [splitNrParts(before.sourceMarkup), splitNrParts(after)];
  const oldAnchors = new Set(oldParts.map(({ anchor }) => anchor));
  const added = new Set(newParts.map(({ anchor }) => anchor).filter((id) => !oldAnchors.has(id)));
  const corrections: NrCorrections = {};
  const droppedCorrections: string[] = [];
  let followsDropped = false;

  for (const part of oldParts) {
    const correction = before.corrections[part.key];
    // An emptied part's words were moved into the part before, and return if that correction goes.
    const isOrphan: boolean = followsDropped && correction?.trim() === '';
    followsDropped = false;
    if (correction === undefined) continue;
    const counterpart = isOrphan ? undefined : counterpartOf(part, newParts);
    if (counterpart) {
      // An item that the editor typed in ahead of the file now comes from the file.
      const kept = splitNrParts(correction).filter(({ anchor }) => !added.has(anchor));
      corrections[counterpart.key] = kept.map(({ markup }) => markup).join('');
    } else {
      droppedCorrections.push(labelOf(part));
      followsDropped = true;
    }
  }
  return { corrections, droppedCorrections };
}

export const compareTexts = (pair: TextPair): Comparison => ({
  summary: draftSummary(pair.before.sourceMarkup, pair.after),
  ...carryCorrections(pair),
});

/** Each part is sanitised alone, so that a tag left open cannot strike out the items after it. */
export function cleanCorrections(sourceMarkup: string, typed: NrCorrections): NrCorrections {
  const originals = new Map(splitNrParts(sourceMarkup).map(({ key, markup }) => [key, markup]));
  const corrections: NrCorrections = {};
  for (const [key, markup] of Object.entries(typed)) {
    if (!originals.has(key)) throw new Refusal('invalid_request', 'O trecho corrigido não existe.');
    const clean = sanitizeMarkup(markup);
    if (clean.trim() !== originals.get(key)?.trim()) corrections[key] = clean;
  }
  assertReadable(applyCorrections(sourceMarkup, corrections));
  return corrections;
}

function assertReadable(body: string) {
  if (body.trim() === '') throw new Refusal('invalid_request', 'O texto não pode ficar vazio.');
  const seen = new Set<string>();
  for (const [, anchor = ''] of body.matchAll(/<\w+ id="([^"]*)"/g)) {
    if (seen.has(anchor)) {
      throw new Refusal('invalid_request', `Dois trechos usam id="${anchor}". Mude um deles.`);
    }
    seen.add(anchor);
  }
}
