import { isDeepStrictEqual } from 'node:util';
import { Refusal } from '@prumo/domain/dtos/errors';
import type { NrDraft, NrEdit, NrStage, NrTexts } from '@prumo/domain/dtos/nrEditing';
import { splitNrParts } from '@prumo/domain/rules/nrParts';
import type { Context } from '../context';
import { unknownNr } from './catalogue';
import { carryCorrections, cleanCorrections, labelOf } from './corrections';
import {
  dropWaitingText,
  findStoredNr,
  isOfficial,
  type NrText,
  putInForce,
  type StoredNr,
  storeText,
  updateNr,
  withNrsLocked,
} from './texts';

/** An NR that is not stored yet has revision 0. */
export function draftOf(nrId: string, stage: NrStage, text: NrText, nr?: StoredNr): NrDraft {
  const { title, portaria, publishedOn, effectiveOn, pdfUrl, sourceMarkup, corrections } = text;
  return {
    nrId,
    stage,
    official: isOfficial(text),
    portaria,
    publishedOn,
    effectiveOn,
    sourceMarkup,
    alerts: stage === 'waiting' ? 'always' : 'if_change',
    labels: Object.fromEntries(splitNrParts(sourceMarkup).map((part) => [part.key, labelOf(part)])),
    edit: {
      revision: nr?.revision ?? 0,
      revoked: nr?.revoked ?? false,
      title,
      pdfUrl,
      corrections,
      kind: text.summary ? 'change' : 'correction',
      summary: text.summary ?? '',
    },
  };
}

export async function getNrTexts(context: Context, id: string): Promise<NrTexts> {
  const nr = await withNrsLocked(context, (locked) => findStoredNr(locked, id));
  if (!nr) throw unknownNr();
  return {
    current: draftOf(id, 'current', { ...nr.current, summary: null }, nr),
    waiting: nr.waiting ? draftOf(id, 'waiting', nr.waiting, nr) : null,
    changes: nr.changes,
  };
}

/** What an edit decides about a text. */
export function decisionsOf(edit: NrEdit, { sourceMarkup, alerts }: NrDraft) {
  if (alerts === 'always' && edit.kind !== 'change') {
    throw new Refusal('invalid_request', 'Um texto com vigência futura sempre gera alerta.');
  }
  return {
    title: edit.title,
    pdfUrl: edit.pdfUrl,
    corrections: cleanCorrections(sourceMarkup, edit.corrections),
    summary: edit.kind === 'change' && alerts !== 'never' ? edit.summary : null,
  };
}

async function findUnedited(locked: Context, id: string, stage: NrStage, revision: number) {
  const nr = await findStoredNr(locked, id);
  if (!nr) throw unknownNr();
  if (nr.revision !== revision) throw new Refusal('edit_conflict');
  const text = nr[stage];
  if (!text) throw new Refusal('not_found', 'Esta NR não tem texto à espera da vigência.');
  return { nr, text };
}

/** New corrections to the text in force also go to the items that its successor keeps. */
async function correctWaitingText(
  locked: Context,
  { id, current, waiting }: StoredNr,
  next: NrText,
) {
  if (!waiting || !isOfficial(current)) return;
  const carriedFrom = (before: NrText) =>
    carryCorrections({ before, after: waiting.sourceMarkup }).corrections;
  const inherited = carriedFrom(current);
  const own = Object.entries(waiting.corrections).filter(([key, text]) => text !== inherited[key]);
  const corrections = { ...carriedFrom(next), ...Object.fromEntries(own) };
  await storeText(locked, id, 'waiting', { ...waiting, corrections });
}

export function editNrText(context: Context, id: string, stage: NrStage, edit: NrEdit) {
  return withNrsLocked(context, async (locked) => {
    const { nr, text } = await findUnedited(locked, id, stage, edit.revision);
    const edited = { ...text, ...decisionsOf(edit, draftOf(id, stage, text)) };
    if (stage === 'waiting') {
      await storeText(locked, id, stage, edited);
    } else if (
      edit.revoked === nr.revoked &&
      isDeepStrictEqual(edited, { ...text, summary: null })
    ) {
      throw new Refusal('not_allowed', 'Nada mudou: o texto publicado já é este.');
    } else {
      await putInForce(locked, nr, edited);
      await correctWaitingText(locked, nr, edited);
    }
    await updateNr(locked, id, { revoked: edit.revoked });
  });
}

export function cancelWaitingText(context: Context, id: string, revision: number) {
  return withNrsLocked(context, async (locked) => {
    await findUnedited(locked, id, 'waiting', revision);
    await dropWaitingText(locked, id);
  });
}
