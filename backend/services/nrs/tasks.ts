import type { EditorTask } from '@prumo/domain/dtos/editorTask';
import { and, eq, lt } from 'drizzle-orm';
import { nrs, nrTexts } from '../../data/tables/nrs';
import type { Context } from '../context';
import { listNrEntries } from './catalogue';

const MOST_NAMED = 5;

async function missingTexts(context: Context) {
  const entries = await listNrEntries(context);
  const ids = entries.filter(({ official, revoked }) => !official && !revoked).map(({ id }) => id);
  if (ids.length === 0) return [];
  const which = ids.length > MOST_NAMED ? `${ids.length} NRs` : ids.join(', ');
  return [`Importe o texto oficial de ${which}: o app mostra só um resumo.`];
}

async function outdatedTexts({ db }: Context) {
  const outdated = await db
    .select({ id: nrs.id })
    .from(nrs)
    .innerJoin(nrTexts, eq(nrTexts.nrId, nrs.id))
    .where(and(eq(nrTexts.stage, 'current'), lt(nrTexts.publishedOn, nrs.catalogueDate)))
    .orderBy(nrs.number);
  return outdated.map(({ id }) => `Importe um PDF mais novo da ${id}: há portaria posterior.`);
}

export async function findNrTasks(context: Context): Promise<EditorTask[]> {
  const messages = [...(await missingTexts(context)), ...(await outdatedTexts(context))];
  return messages.map((message) => ({ area: 'nrs', message }));
}
