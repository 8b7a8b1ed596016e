import { createReadStream } from 'node:fs';
import { readdir, stat } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { Refusal } from '@prumo/domain/dtos/errors';
import { NR_PDF_MAX_BYTES, NR_PDF_TOO_LARGE } from '@prumo/domain/dtos/nrEditing';
import { eq } from 'drizzle-orm';
import { nrs, nrTexts } from '../../data/tables/nrs';
import type { Context } from '../context';

const DOWNLOAD_TIMEOUT_MS = 60_000;

export interface PdfSource {
  name: string;
  url?: string;
  read: () => Promise<Buffer>;
}

async function readWithinLimit(stream: AsyncIterable<Uint8Array>) {
  const chunks: Uint8Array[] = [];
  let size = 0;
  for await (const chunk of stream) {
    size += chunk.length;
    if (size > NR_PDF_MAX_BYTES) throw new Refusal('too_large', NR_PDF_TOO_LARGE);
    chunks.push(chunk);
  }
  return Buffer.concat(chunks);
}

async function pdfsIn(folder: string) {
  const names = (await readdir(folder)).filter((name) => /^[^.].*\.pdf$/i.test(name)).sort();
  if (names.length === 0) throw new Error(`There is no PDF at the top level of ${folder}.`);
  return names.map((name) => join(folder, name));
}

/** The file itself, or the PDFs at the top level of a folder. */
export async function pdfsAt(path: string): Promise<PdfSource[]> {
  const found = await stat(path).catch(() => undefined);
  if (!found) throw new Error(`Cannot find ${path}.`);
  return (found.isDirectory() ? await pdfsIn(path) : [path]).map((file) => ({
    name: basename(file),
    read: () => readWithinLimit(createReadStream(file)),
  }));
}

async function download(url: string) {
  const response = await fetch(url, { signal: AbortSignal.timeout(DOWNLOAD_TIMEOUT_MS) }).catch(
    (error: Error) => {
      const { message } = error.cause instanceof Error ? error.cause : error;
      throw new Error(`Cannot reach ${url} (${message}).`);
    },
  );
  if (!response.ok || !response.body) throw new Error(`${url} answered ${response.status}.`);
  return readWithinLimit(response.body);
}

/** The address recorded for each text, and the catalogue's unless a newer file was imported. */
export async function recordedPdfs({ db }: Context): Promise<PdfSource[]> {
  const { pdfUrl, publishedOn, officialTitle } = nrTexts;
  const texts = await db
    .select({ id: nrs.id, listed: nrs.cataloguePdf, pdfUrl, publishedOn, officialTitle })
    .from(nrs)
    .innerJoin(nrTexts, eq(nrTexts.nrId, nrs.id))
    .orderBy(nrs.number, nrTexts.stage);
  const isOutdone = (id: string, day: string) =>
    texts.some(
      (text) =>
        text.id === id &&
        (text.pdfUrl ? text.publishedOn >= day : text.officialTitle && text.publishedOn > day),
    );
  const addresses = texts.flatMap(({ id, pdfUrl, listed }) => [
    ...(pdfUrl ? [pdfUrl] : []),
    ...(listed && !isOutdone(id, listed.publishedOn) ? [listed.url] : []),
  ]);
  return [...new Set(addresses)].map((url) => ({
    name: basename(url),
    url,
    read: () => download(url),
  }));
}
