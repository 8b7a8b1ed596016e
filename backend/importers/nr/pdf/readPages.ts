import { Refusal } from '@prumo/domain/dtos/errors';
import { getDocument, VerbosityLevel } from 'pdfjs-dist/legacy/build/pdf.mjs';
import type { Drawing } from './drawing';
import { readDrawing } from './readDrawing';
import { type PageTags, readTags } from './tags';

const MAX_PAGES = 1000;
/** How far from each end of the file a PDF's opening and closing marks may be. */
const MARK_REACH = 1024;
const DAMAGED = 'O PDF está danificado ou incompleto. Baixe o arquivo de novo.';

export interface Page extends Drawing {
  number: number;
  tags: PageTags;
}

/** Gives one page at a time, so that a wrong file is refused after its first. */
export async function* readPages(bytes: Uint8Array): AsyncGenerator<Page> {
  assertWholePdf(bytes);
  const loading = getDocument({
    // pdf.js takes the buffer away from its owner, so it gets a copy.
    data: new Uint8Array(bytes),
    verbosity: VerbosityLevel.ERRORS,
    stopAtErrors: true,
    isEvalSupported: false,
    fontExtraProperties: true,
  });
  try {
    const pdf = await loading.promise;
    if (pdf.numPages > MAX_PAGES) {
      throw new Refusal('too_large', 'O PDF passa do limite de 1.000 páginas.');
    }
    for (let number = 1; number <= pdf.numPages; number++) {
      const page = await pdf.getPage(number);
      yield { ...(await readDrawing(page)), number, tags: readTags(await page.getStructTree()) };
      page.cleanup();
    }
  } catch (error) {
    throw asRefusal(error);
  } finally {
    await loading.destroy();
  }
}

/** pdf.js would rebuild what it can of a cut download, and the rest would be lost unseen. */
function assertWholePdf(bytes: Uint8Array) {
  if (!Buffer.from(bytes.subarray(0, MARK_REACH)).includes('%PDF-')) {
    throw new Refusal('invalid_file', 'O arquivo não é um PDF.');
  }
  if (!Buffer.from(bytes.subarray(-MARK_REACH)).includes('%%EOF')) {
    throw new Refusal('invalid_file', DAMAGED);
  }
}

function asRefusal(error: unknown): Refusal {
  if (error instanceof Refusal) return error;
  const locked = error instanceof Error && error.name === 'PasswordException';
  const message = locked ? 'O PDF está protegido por senha. Envie o arquivo oficial.' : DAMAGED;
  return Object.assign(new Refusal('invalid_file', message), { cause: error });
}
