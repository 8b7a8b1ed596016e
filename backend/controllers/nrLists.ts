import { Readable } from 'node:stream';
import { promisify } from 'node:util';
import { constants, crc32, deflateRaw, deflateRawSync } from 'node:zlib';
import type { NrEntry } from '@prumo/domain/models/nr';
import { LRUCache } from 'lru-cache';
import { hashOf } from '../services/nrs/texts';

// Every `since` selects other NRs, out of megabytes of text. So each NR is serialised and compressed
// once, ending on a byte boundary, and a reply strings the ones it needs into a single gzip stream.

interface Piece {
  plain: Buffer;
  deflated: Buffer;
}

type NrPiece = Piece & { version: number; hash: string };

type LoadNrs = () => Promise<NrEntry[]>;

const JOINABLE = { finishFlush: constants.Z_SYNC_FLUSH };
const GZIP_HEADER = Buffer.from([0x1f, 0x8b, 8, 0, 0, 0, 0, 0, 0, 255]);

const sign = (text: string, options = {}): Piece => ({
  plain: Buffer.from(text),
  deflated: deflateRawSync(text, options),
});
const [OPEN, COMMA, CLOSE] = [sign('[', JOINABLE), sign(',', JOINABLE), sign(']')];

// A gzip stream ends with a checksum of all of its text, which takes longer than sending it.
const trailers = new LRUCache<string, Buffer, Piece[]>({
  max: 100,
  memoMethod(_etag, _previous, { context: pieces }) {
    const trailer = Buffer.alloc(8);
    const checksum = pieces.reduce((sum, { plain }) => crc32(plain, sum), 0);
    const length = pieces.reduce((sum, { plain }) => sum + plain.length, 0);
    trailer.writeUInt32LE(checksum, 0);
    trailer.writeUInt32LE(length, 4);
    return trailer;
  },
});

function* gzipOf(pieces: Piece[], etag: string) {
  yield GZIP_HEADER;
  for (const { deflated } of pieces) yield deflated;
  yield trailers.memo(etag, { context: pieces });
}

async function preparePieces(load: LoadNrs, known: NrPiece[]) {
  const pieces: NrPiece[] = [];
  for (const nr of await load()) {
    const json = JSON.stringify(nr);
    const hash = hashOf(json);
    pieces.push(
      known.find((piece) => piece.hash === hash) ?? {
        hash,
        version: nr.version,
        plain: Buffer.from(json),
        deflated: await promisify(deflateRaw)(json, JOINABLE),
      },
    );
  }
  return pieces;
}

/** Gives the reply that lists the NRs above a version. It loads them again when `state` changes. */
export function createNrLists(load: LoadNrs) {
  let known: NrPiece[] = [];
  let latest: { state: string; pieces: Promise<NrPiece[]> } | undefined;

  async function currentPieces(state: string) {
    if (latest?.state !== state) latest = { state, pieces: preparePieces(load, known) };
    try {
      return (known = await latest.pieces);
    } catch (error) {
      latest = undefined;
      throw error;
    }
  }

  return async (since: number, state: string) => {
    const chosen = (await currentPieces(state)).filter(({ version }) => version > since);
    const pieces = [OPEN, ...chosen.flatMap((piece) => [COMMA, piece]).slice(1), CLOSE];
    const etag = `W/"${hashOf(chosen.map(({ hash }) => hash).join())}"`;
    return {
      etag,
      plain: Readable.from(pieces.map(({ plain }) => plain)),
      gzipped: Readable.from(gzipOf(pieces, etag)),
    };
  };
}
