import { readdir, readFile } from 'node:fs/promises';
import { z } from 'zod';
import { loadedContent } from '../../data/tables/loadedContent';
import type { Context } from '../context';
import { checklistContent } from './checklistContent';
import type { ContentKind } from './contentKind';
import { nrContent } from './nrContent';
import { resourceContent } from './resourceContent';

const CONTENT_FOLDER = new URL('../../../content/', import.meta.url);
const KINDS = [nrContent, checklistContent, resourceContent].flat();

const recordsSchema = z.array(z.looseObject({ key: z.string() }));

async function readRecords(kind: ContentKind) {
  const folder = new URL(`${kind.folder}/`, CONTENT_FOLDER);
  const names = (await readdir(folder)).filter((name) => name.endsWith('.json')).sort();
  const files = await Promise.all(names.map((name) => readFile(new URL(name, folder), 'utf8')));
  return files.flatMap((file) => recordsSchema.parse(JSON.parse(file)));
}

/** Stores the records whose keys this database has never seen, and returns how many those were. */
export function storeOnce(context: Context, kind: ContentKind, records: { key: string }[]) {
  return context.db.transaction(async (db) => {
    const claimed = await db
      .insert(loadedContent)
      .values(records.map(({ key }) => ({ kind: kind.folder, key })))
      .onConflictDoNothing()
      .returning();
    const newKeys = new Set(claimed.map(({ key }) => key));
    const unseen = records.filter(({ key }) => newKeys.has(key));
    if (unseen.length > 0) await kind.store({ ...context, db }, unseen);
    return unseen.length;
  });
}

/** Loads `content/`, and returns how many records of each kind were new. */
export async function loadContent(context: Context, kinds = KINDS) {
  const added: Record<string, number> = {};
  for (const kind of kinds) {
    added[kind.folder] = await storeOnce(context, kind, await readRecords(kind));
  }
  return added;
}
