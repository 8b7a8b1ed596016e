import { z } from 'zod';
import { FOLDERS } from './fileStore';
import { refusalCode } from './serverClient';
import type { Services } from './services';
import { readStored, writeStored } from './storedJson';

/** Something the server publishes: where it is, and how to check what comes back. */
export interface ServerSource<Data> {
  path: string;
  parse: (body: unknown) => Data;
}

/** With a nullable schema, the server's "not found" is the value null and not a failure. */
export const serverSource = <Data>(path: string, schema: z.ZodType<Data>): ServerSource<Data> => ({
  path,
  parse: (body) => schema.parse(body),
});

const copySchema = z.object({ etag: z.string().optional(), data: z.unknown() });

export type ServerCopy = z.infer<typeof copySchema>;

const cachePath = ({ path }: ServerSource<unknown>) =>
  `${FOLDERS.serverCache}/${path.slice(1).replace(/[^\w-]/g, '_')}.json`;

/** The last good reply, or null. A damaged copy is as good as none. */
export function readCachedCopy({ files }: Services, source: ServerSource<unknown>) {
  return readStored(files, cachePath(source), copySchema)
    .then(({ etag, data }): ServerCopy => ({ etag, data: source.parse(data) }))
    .catch(() => null);
}

/** Asks the server, and rejects unless the reply is what the source expects. Only then is it kept. */
export async function fetchCopy(
  { server, files }: Services,
  source: ServerSource<unknown>,
  known: ServerCopy | null,
) {
  const reply = await server.get(source.path, known?.etag);
  if (reply.status === 304 && known) return known;
  const missing = refusalCode(reply) === 'not_found';
  const found = reply.status === 200 && reply.body !== null;
  if (!found && !missing) throw new Error(`${source.path} answered ${reply.status}.`);

  const copy: ServerCopy = { etag: reply.etag, data: source.parse(missing ? null : reply.body) };
  // The screen does not wait for the disk, and a full one must not hide what has just arrived.
  writeStored(files, cachePath(source), copy).catch(() => undefined);
  return copy;
}
