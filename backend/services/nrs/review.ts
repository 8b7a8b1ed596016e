import { Refusal } from '@prumo/domain/dtos/errors';
import type { NrDraft, NrStage, NrWarning } from '@prumo/domain/dtos/nrEditing';
import { brasiliaDayOf, formatDay } from '@prumo/domain/rules/dates';
import type { NrDocument } from '../../importers/nr/readNrPdf';
import type { Context } from '../context';
import type { Comparison, TextPair } from './corrections';
import { draftOf } from './editing';
import {
  findStoredNr,
  hashOf,
  isOfficial,
  type NrText,
  type StoredNr,
  withNrsLocked,
} from './texts';
import { readableTitle } from './titles';

/** What publishing a file would do. With the same words as the last one, there is no draft. */
export interface Review {
  nrId: string;
  draft?: NrDraft;
  warnings: NrWarning[];
  droppedCorrections: string[];
}

function assertNotOlder(document: NrDocument, text: NrText | undefined, name: string) {
  if (!text || document.publishedOn >= text.publishedOn) return;
  throw new Refusal(
    'not_allowed',
    `O arquivo (D.O.U. de ${formatDay(document.publishedOn)}) é mais antigo que o ${name} da ` +
      `NR-${document.number} (D.O.U. de ${formatDay(text.publishedOn)}).`,
  );
}

function warningsFor(document: NrDocument, stage: NrStage, nr?: StoredNr) {
  const { publishedOn, markup } = document;
  const applies: Record<NrWarning, unknown> = {
    behind_catalogue: nr?.catalogueDate && publishedOn < nr.catalogueDate,
    // The Ministry has changed items under the same header, so a date cannot tell every older file.
    replaced_before: nr?.replacedSources.includes(hashOf(markup)),
    no_text_in_force: stage === 'waiting' && !(nr && isOfficial(nr.current)),
    replaces_waiting: stage === 'waiting' && nr?.waiting,
    newer_than_waiting: stage === 'current' && nr?.waiting && publishedOn >= nr.waiting.publishedOn,
  };
  return (Object.keys(applies) as NrWarning[]).filter((warning) => applies[warning]);
}

function textOf(document: NrDocument, previous?: NrText, nr?: StoredNr) {
  const { title, portaria, publishedOn, effectiveOn, markup } = document;
  const addresses = [previous && { ...previous, url: previous.pdfUrl }, nr?.cataloguePdf];
  return {
    title:
      previous?.officialTitle === title ? previous.title : readableTitle(title, previous?.title),
    officialTitle: title,
    portaria,
    publishedOn,
    effectiveOn,
    pdfUrl: addresses.find((pdf) => pdf?.publishedOn === publishedOn)?.url ?? null,
    sourceMarkup: markup,
  };
}

/** Compares a file with the last imported text of its NR. It publishes nothing. */
export async function reviewDocument(
  context: Context,
  document: NrDocument,
  compare: (pair: TextPair) => Comparison | Promise<Comparison>,
): Promise<Review> {
  const { number, effectiveOn, markup, portaria } = document;
  if (number < 1) throw new Refusal('invalid_file', 'O PDF não parece ser uma NR: não há NR 0.');
  const nrId = `NR-${number}`;
  const nr = await withNrsLocked(context, (locked) => findStoredNr(locked, nrId));
  const stage = effectiveOn && effectiveOn > brasiliaDayOf(context.clock()) ? 'waiting' : 'current';
  const inForce = nr && isOfficial(nr.current) ? nr.current : undefined;
  const waiting = stage === 'waiting' ? nr?.waiting : undefined;
  const warnings = warningsFor(document, stage, nr);

  const compareWith = (before?: NrText) => before && compare({ before, after: markup });
  const fromInForce = await compareWith(inForce);
  const fromWaiting = await compareWith(waiting);
  const isWaitingAlready = fromWaiting?.summary === null && waiting?.effectiveOn === effectiveOn;
  if (fromInForce?.summary === null || isWaitingAlready) {
    const stillTrue = warnings.filter((warning) => warning === 'no_text_in_force');
    return { nrId, warnings: stillTrue, droppedCorrections: [] };
  }
  assertNotOlder(document, inForce, 'texto em vigor');
  // A file whose stated day has come must not cancel the postponement that is waiting.
  if (effectiveOn && effectiveOn > (nr?.waiting?.publishedOn ?? '')) {
    assertNotOlder(document, nr?.waiting, 'texto futuro');
  }

  const { corrections = {}, droppedCorrections = [] } = fromWaiting ?? fromInForce ?? {};
  const isFirst = stage === 'current' && !inForce;
  const summary = isFirst ? null : (fromInForce?.summary ?? `Novo texto em vigor: ${portaria}`);
  const text = { ...textOf(document, waiting ?? nr?.current, nr), corrections, summary };
  const draft = draftOf(nrId, stage, text, nr);
  return {
    nrId,
    draft: isFirst ? { ...draft, alerts: 'never' } : draft,
    warnings,
    droppedCorrections,
  };
}
