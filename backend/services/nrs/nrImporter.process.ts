import { Refusal } from '@prumo/domain/dtos/errors';
import { readNrPdf } from '../../importers/nr/readNrPdf';
import { sanitizeMarkup } from '../../importers/nr/sanitizeMarkup';
import { compareTexts } from './corrections';
import type { ImporterAnswer, ImporterRequest } from './importerProcess';

async function read(bytes: Uint8Array) {
  const document = await readNrPdf(bytes);
  return { ...document, markup: sanitizeMarkup(document.markup) };
}

async function answer(request: ImporterRequest): Promise<ImporterAnswer<unknown>> {
  try {
    return {
      result: 'bytes' in request ? await read(request.bytes) : compareTexts(request),
    };
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    return { refusal: { code: error.code, message: error.message } };
  }
}

process.on('message', async (request: ImporterRequest) => process.send?.(await answer(request)));
