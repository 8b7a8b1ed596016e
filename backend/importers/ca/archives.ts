import { createReadStream } from 'node:fs';
import type { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { crc32, createInflateRaw } from 'node:zlib';
import { CA_EXPORT_MAX_BYTES } from '@prumo/domain/dtos/caBase';
import { Refusal } from '@prumo/domain/dtos/errors';
import yauzl, { type Entry } from 'yauzl';
import { damagedArchive, tooLarge } from './refusals';

const ZIP_SIGNATURE = '504b03';
const GZIP_SIGNATURE = '1f8b08';
const GZIP_HEADER_MAX_BYTES = 128 * 1024;
const GZIP_TRAILER_BYTES = 8;
const GZIP_FLAGS = { headerChecksum: 2, extra: 4, name: 8, comment: 16 };

const bytesAt = (path: string, start: number, length: number) =>
  buffer(createReadStream(path, { start, end: start + length - 1 }));

const signatureAt = async (path: string, start: number) =>
  (await bytesAt(path, start, 3)).toString('hex');

async function* withChecksum(stream: Readable): AsyncGenerator<Buffer, number> {
  let checksum = 0;
  for await (const chunk of stream) {
    checksum = crc32(chunk, checksum);
    yield chunk;
  }
  return checksum;
}

/** The largest file in a zip, which leaves out a read-me or a system's own entries. */
async function* unzip(path: string) {
  const zip = await yauzl.openPromise(path, { autoClose: false });
  try {
    let largest: Entry | undefined;
    for await (const entry of zip.eachEntry()) {
      if (entry.uncompressedSize > (largest?.uncompressedSize ?? 0)) largest = entry;
    }
    if (!largest) return;
    if (largest.uncompressedSize > CA_EXPORT_MAX_BYTES) throw tooLarge();
    const checksum = yield* withChecksum(await zip.openReadStreamPromise(largest));
    if (checksum !== largest.crc32) throw damagedArchive();
  } finally {
    zip.close();
  }
}

function gzipHeaderLength(head: Buffer) {
  const flags = head.readUInt8(3);
  let length = 10;
  if (flags & GZIP_FLAGS.extra) length += 2 + head.readUInt16LE(length);
  if (flags & GZIP_FLAGS.name) length = head.indexOf(0, length) + 1;
  if (flags & GZIP_FLAGS.comment) length = head.indexOf(0, length) + 1;
  return flags & GZIP_FLAGS.headerChecksum ? length + 2 : length;
}

/** Node's own gunzip fails on the HTML that the portal appends, and drops its last output. */
async function* gunzip(path: string) {
  let start = 0;
  while ((await signatureAt(path, start)) === GZIP_SIGNATURE) {
    start += gzipHeaderLength(await bytesAt(path, start, GZIP_HEADER_MAX_BYTES));
    const inflate = createInflateRaw({ chunkSize: 64 * 1024 });
    const file = createReadStream(path, { start }).on('error', (error) => inflate.destroy(error));
    const checksum = yield* withChecksum(file.pipe(inflate).on('close', () => file.destroy()));
    start += inflate.bytesWritten;
    const trailer = await bytesAt(path, start, GZIP_TRAILER_BYTES);
    if (trailer.length < GZIP_TRAILER_BYTES || trailer.readUInt32LE() !== checksum) {
      throw damagedArchive();
    }
    start += GZIP_TRAILER_BYTES;
  }
}

const UNPACKERS = new Map([
  [ZIP_SIGNATURE, unzip],
  [GZIP_SIGNATURE, gunzip],
]);

/** A file's content, unpacked if it is a zip or a gzip, whatever it is named. */
export async function* unpack(path: string): AsyncGenerator<Buffer> {
  const unpacker = UNPACKERS.get(await signatureAt(path, 0));
  if (!unpacker) return yield* createReadStream(path);
  try {
    yield* unpacker(path);
  } catch (error) {
    throw error instanceof Refusal ? error : damagedArchive();
  }
}
