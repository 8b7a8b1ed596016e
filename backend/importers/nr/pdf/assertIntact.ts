import { inflateSync } from 'node:zlib';
import { Refusal } from '@prumo/domain/dtos/errors';

/** How far from each end of the file a PDF's opening and closing marks may be. */
const MARK_REACH = 1024;
const MAX_UNPACKED_BYTES = 256 * 1024 * 1024;
const PACKED_STREAM = /\/Filter[\s[]*\/FlateDecode(?:(?!endobj).){0,1000}?stream\r?\n/gs;

export const damaged = (cause?: unknown) =>
  Object.assign(
    new Refusal('invalid_file', 'O PDF está danificado ou incompleto. Baixe o arquivo de novo.'),
    { cause },
  );

/** pdf.js would show what it can of a damaged file, and the rest would be lost unseen. */
export function assertIntact(bytes: Uint8Array) {
  const text = Buffer.from(bytes).toString('latin1');
  if (!text.slice(0, MARK_REACH).includes('%PDF-')) {
    throw new Refusal('invalid_file', 'O arquivo não é um PDF.');
  }
  if (!text.slice(-MARK_REACH).includes('%%EOF')) throw damaged();
  if (/\/Encrypt\s*(\d+ \d+ R|<<)/.test(text)) {
    throw new Refusal('invalid_file', 'O PDF está protegido por senha. Envie o arquivo oficial.');
  }

  let room = MAX_UNPACKED_BYTES;
  for (const { index, 0: opening } of text.matchAll(PACKED_STREAM)) {
    try {
      // Unlike pdf.js, zlib checks each stream against its checksum.
      room -= inflateSync(bytes.subarray(index + opening.length), { maxOutputLength: room }).length;
    } catch (error) {
      if (!(error instanceof RangeError)) throw damaged(error);
      throw new Refusal(
        'too_large',
        'O PDF passa de 256 MB descompactado: pode ser uma imagem digitalizada.',
      );
    }
  }
}
