import { Refusal } from '@prumo/domain/dtos/errors';
import type { Nr, NrEntry } from '@prumo/domain/models/nr';
import { brasiliaDayOf } from '@prumo/domain/rules/dates';
import { and, eq, type SQL, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { nrs, nrTexts } from '../../data/tables/nrs';
import type { Context } from '../context';
import { withNrsLocked } from './texts';

const waiting = alias(nrTexts, 'waiting');

/** One statement, so that what it gives was all true at one moment. */
const selectNrs = ({ db }: Context, bodyMarkup: SQL<string>, filter?: SQL) =>
  db
    .select({
      id: nrs.id,
      number: nrs.number,
      title: nrTexts.title,
      version: nrs.version,
      bodyHash: nrTexts.bodyHash,
      updatedAt: nrs.updatedAt,
      revoked: nrs.revoked,
      official: sql<boolean>`${nrTexts.officialTitle} is not null`,
      portaria: nrTexts.portaria,
      pageUrl: nrs.pageUrl,
      pdfUrl: nrTexts.pdfUrl,
      nextTextOn: waiting.effectiveOn,
      changes: nrs.changes,
      bodyMarkup,
    })
    .from(nrs)
    .innerJoin(nrTexts, and(eq(nrTexts.nrId, nrs.id), eq(nrTexts.stage, 'current')))
    .leftJoin(waiting, and(eq(waiting.nrId, nrs.id), eq(waiting.stage, 'waiting')))
    .where(filter)
    .orderBy(nrs.number);

/** Whoever first reads after a text's day has come puts it in force, so no timer can miss it. */
async function readNrs(context: Context, bodyMarkup: SQL<string>, filter?: SQL): Promise<Nr[]> {
  const found = await selectNrs(context, bodyMarkup, filter);
  const today = brasiliaDayOf(context.clock());
  return found.some(({ nextTextOn }) => nextTextOn && nextTextOn <= today)
    ? withNrsLocked(context, (locked) => selectNrs(locked, bodyMarkup, filter))
    : found;
}

const BODY = sql<string>`${nrTexts.bodyMarkup}`;
const NO_BODY = sql<string>`''`;

const withoutBody = ({ bodyMarkup, ...entry }: Nr): NrEntry => entry;

export const listNrs = (context: Context) => readNrs(context, BODY);

export const listNrEntries = async (context: Context) =>
  (await readNrs(context, NO_BODY)).map(withoutBody);

export const unknownNr = () => new Refusal('not_found', 'NR não encontrada.');

export async function getNr(context: Context, id: string) {
  const [nr] = await readNrs(context, BODY, eq(nrs.id, id));
  if (!nr) throw unknownNr();
  return nr;
}
