import { z } from 'zod';
import type { FileStore } from './fileStore';

/** Raise it when a stored shape changes, and convert the older versions in `parseStored`. */
const STORAGE_VERSION = 1;

const envelopeSchema = z.object({ version: z.literal(STORAGE_VERSION), data: z.unknown() });

/** Throws when the text is damaged, or was written by a later release. */
export const parseStored = <Data>(text: string, schema: z.ZodType<Data>) =>
  schema.parse(envelopeSchema.parse(JSON.parse(text)).data);

/** Rejects when the file is missing, unreadable or damaged. */
export async function readStored<Data>(files: FileStore, path: string, schema: z.ZodType<Data>) {
  const text = await files.readText(path);
  if (text === null) throw new Error(`${path} is missing.`);
  return parseStored(text, schema);
}

export const writeStored = (files: FileStore, path: string, data: unknown) =>
  files.writeText(path, JSON.stringify({ version: STORAGE_VERSION, data }));
