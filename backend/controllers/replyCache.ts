import { createHash } from 'node:crypto';
import type { Readable } from 'node:stream';
import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import type { FastifyReply } from 'fastify';
import { LRUCache } from 'lru-cache';

const FRESH_FOR_MS = 1000;
const MAX_BYTES = 48 * 1024 * 1024;

/** A JSON body that is serialised and compressed once, however often it is sent. */
interface PreparedReply<Body = Buffer> {
  etag: string;
  plain: Body;
  gzipped: Body;
}

export async function prepareReply(
  body: unknown,
  previous?: PreparedReply,
): Promise<PreparedReply> {
  const plain = Buffer.from(JSON.stringify(body));
  const etag = `W/"${createHash('sha1').update(plain).digest('base64url')}"`;
  return previous?.etag === etag
    ? previous
    : { etag, plain, gzipped: await promisify(gzip)(plain) };
}

export function sendPrepared(
  reply: FastifyReply,
  { etag, plain, gzipped }: PreparedReply<Buffer | Readable>,
) {
  const { headers } = reply.request;
  reply.headers({ etag, 'cache-control': 'no-cache', vary: 'accept-encoding, origin' });
  if (headers['if-none-match'] === etag) return reply.code(304).send();
  reply.type('application/json; charset=utf-8');
  return headers['accept-encoding']?.includes('gzip')
    ? reply.header('content-encoding', 'gzip').send(gzipped)
    : reply.send(plain);
}

export type Load = () => Promise<unknown>;

interface Source {
  /** Fastify does not serialise what it returns, so it applies the reply's schema. */
  load: Load;
  /** For a large reply: a quick read whose result changes whenever the reply would. */
  loadStamp?: Load;
}

type CachedReply = PreparedReply & { stamp?: string };

async function refresh({ load, loadStamp }: Source, previous?: CachedReply): Promise<CachedReply> {
  const readStamp = async () => loadStamp && JSON.stringify(await loadStamp());
  const stamp = await readStamp();
  if (stamp && stamp === previous?.stamp) return previous;
  const reply = await prepareReply(await load(), previous);
  // After a write during the load, it is not known which of the two stamps the reply has.
  return { ...reply, stamp: stamp === (await readStamp()) ? stamp : undefined };
}

/** Keeps published replies for a second, so every server shows an edit with no message between them. */
export function createReplyCache() {
  const replies = new LRUCache<string, CachedReply, Source>({
    max: 2000,
    maxSize: MAX_BYTES,
    sizeCalculation: ({ plain, gzipped }) => plain.length + gzipped.length,
    ttl: FRESH_FOR_MS,
    ignoreFetchAbort: true,
    fetchMethod: (_key, previous, { context: source }) => refresh(source, previous),
  });
  const prepare = (key: string, load: Load, loadStamp?: Load) =>
    replies.forceFetch(key, { context: { load, loadStamp } });
  return {
    prepare,
    send: async (reply: FastifyReply, key: string, load: Load, loadStamp?: Load) =>
      sendPrepared(reply, await prepare(key, load, loadStamp)),
    clear: () => replies.clear(),
  };
}

export type ReplyCache = ReturnType<typeof createReplyCache>;
