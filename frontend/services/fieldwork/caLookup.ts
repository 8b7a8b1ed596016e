import { type CaRecord, caRecordSchema } from '@prumo/domain/models/ca';
import { DAY_MS } from '@prumo/domain/rules/dates';
import { z } from 'zod';
import { type FileStore, FOLDERS } from '../fileStore';
import { refusalCode, type ServerClient } from '../serverClient';
import { readStored, writeStored } from '../storedJson';

const CACHE_PATH = `${FOLDERS.serverCache}/ca-lookups.json`;
const KEPT_FOR_MS = 7 * DAY_MS;
const MOST_KEPT = 100;

const cacheSchema = z.array(z.object({ ca: caRecordSchema, savedAt: z.number() }));

export type CaProblem = 'missing' | 'unavailable' | 'offline';

type CaAnswer = { ca: CaRecord; problem?: never } | { ca?: never; problem: CaProblem };

/** Only our own server can say that a CA does not exist: a captive portal's 404 is no answer. */
export async function askForCa(server: ServerClient, number: string): Promise<CaAnswer> {
  const reply = await server.get(`/ca/${number}`).catch(() => undefined);
  const { data: ca } = caRecordSchema.safeParse(reply?.body);
  if (ca) return { ca };
  const code = reply && refusalCode(reply);
  if (!code) return { problem: 'offline' };
  return { problem: code === 'not_found' ? 'missing' : 'unavailable' };
}

/** Newest first. A damaged cache is as good as none, and so is a date far in the future. */
async function readCache(files: FileStore, now: number) {
  const entries = await readStored(files, CACHE_PATH, cacheSchema).catch(() => []);
  return entries.filter(({ savedAt }) => Math.abs(now - savedAt) <= KEPT_FOR_MS);
}

export const readSavedCa = async (files: FileStore, number: string, now: number) =>
  (await readCache(files, now)).find(({ ca }) => ca.number === number);

/** Keeps what the server said of a number. With no record, the number is forgotten. */
export async function saveCa(files: FileStore, number: string, now: number, ca?: CaRecord) {
  const others = (await readCache(files, now)).filter((entry) => entry.ca.number !== number);
  const entries = ca ? [{ ca, savedAt: now }, ...others] : others;
  // A full disk must not spoil a lookup that worked.
  await writeStored(files, CACHE_PATH, entries.slice(0, MOST_KEPT)).catch(() => undefined);
}
