import { createHash, randomUUID } from 'node:crypto';
import type { NrStage } from '@prumo/domain/dtos/nrEditing';
import { brasiliaDayOf, brasiliaInstant } from '@prumo/domain/rules/dates';
import { applyCorrections } from '@prumo/domain/rules/nrParts';
import { and, eq, lte, sql } from 'drizzle-orm';
import type { PgUpdateSetSource } from 'drizzle-orm/pg-core';
import { nrs, nrTexts, nrVersions } from '../../data/tables/nrs';
import type { Context } from '../context';
import { withLock } from '../withLock';

export type NrText = Omit<
  typeof nrTexts.$inferSelect,
  'nrId' | 'stage' | 'bodyMarkup' | 'bodyHash'
>;

export type StoredNr = typeof nrs.$inferSelect & { current: NrText; waiting?: NrText };

export const nextVersion = sql<number>`nextval(${nrVersions.seqName})`;

export const hashOf = (markup: string) => createHash('sha1').update(markup).digest('hex');

export const isOfficial = (text: NrText) => text.officialTitle !== null;

/** The day from which a text holds. */
export const dateOf = ({ publishedOn, effectiveOn }: NrText) =>
  effectiveOn && effectiveOn > publishedOn ? effectiveOn : publishedOn;

export async function findStoredNr({ db }: Context, id: string): Promise<StoredNr | undefined> {
  const rows = await db
    .select({ nr: nrs, text: nrTexts })
    .from(nrs)
    .innerJoin(nrTexts, eq(nrTexts.nrId, nrs.id))
    .where(eq(nrs.id, id));
  const rowAt = (stage: NrStage) => rows.find(({ text }) => text.stage === stage);
  const current = rowAt('current');
  return current && { ...current.nr, current: current.text, waiting: rowAt('waiting')?.text };
}

/**
 * Runs every write to the NRs, one at a time across all servers, after putting due texts in force.
 * The lock lasts until the commit, so versions become visible in the order they were taken.
 */
export function withNrsLocked<Result>(
  context: Context,
  work: (locked: Context) => Promise<Result>,
) {
  return withLock(context, 'nrs', async (locked) => {
    await releaseDueTexts(locked);
    return work(locked);
  });
}

async function releaseDueTexts(locked: Context) {
  const due = await locked.db
    .select({ nrId: nrTexts.nrId })
    .from(nrTexts)
    .where(
      and(eq(nrTexts.stage, 'waiting'), lte(nrTexts.effectiveOn, brasiliaDayOf(locked.clock()))),
    )
    .orderBy(nrTexts.effectiveOn);
  for (const { nrId } of due) {
    const nr = await findStoredNr(locked, nrId);
    if (!nr?.waiting?.effectiveOn) continue;
    await putInForce(locked, nr, nr.waiting, brasiliaInstant(nr.waiting.effectiveOn));
    await dropWaitingText(locked, nrId);
  }
}

export const updateNr = ({ db }: Context, id: string, values: PgUpdateSetSource<typeof nrs> = {}) =>
  db
    .update(nrs)
    .set({ ...values, revision: sql`${nrs.revision} + 1` })
    .where(eq(nrs.id, id));

export async function storeText({ db }: Context, nrId: string, stage: NrStage, text: NrText) {
  const bodyMarkup = applyCorrections(text.sourceMarkup, text.corrections);
  const row = { ...text, nrId, stage, bodyMarkup, bodyHash: hashOf(bodyMarkup) };
  await db
    .insert(nrTexts)
    .values(row)
    .onConflictDoUpdate({ target: [nrTexts.nrId, nrTexts.stage], set: row });
}

export async function dropWaitingText(locked: Context, nrId: string) {
  await locked.db.delete(nrTexts).where(and(eq(nrTexts.nrId, nrId), eq(nrTexts.stage, 'waiting')));
  await updateNr(locked, nrId);
}

/** Gives phones this text as a new version, with an alert if the text has a summary. */
export async function putInForce(locked: Context, nr: StoredNr, text: NrText, at = locked.clock()) {
  const { current } = nr;
  const day = brasiliaDayOf(at);
  const alerts = text.summary ? [{ id: randomUUID(), date: day, summary: text.summary }] : [];
  const isNewer = dateOf(text) > nr.updatedAt;
  const replacesFile = isOfficial(current) && current.sourceMarkup !== text.sourceMarkup;
  const changesWording = alerts.length > 0 || text.publishedOn > current.publishedOn;
  await storeText(locked, nr.id, 'current', text);
  await updateNr(locked, nr.id, {
    version: nextVersion,
    changes: [...nr.changes, ...alerts],
    // A change that no newer portaria dates takes the day on which it was published here.
    ...(alerts.length > 0 && { updatedAt: day }),
    ...((isNewer || isOfficial(text) !== isOfficial(current)) && { updatedAt: dateOf(text) }),
    ...(changesWording && { changedAt: at.toISOString() }),
    ...(replacesFile && { replacedSources: [...nr.replacedSources, hashOf(current.sourceMarkup)] }),
  });
}
