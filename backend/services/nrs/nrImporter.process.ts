import { Refusal } from '@prumo/domain/dtos/errors';
import { compareTexts } from './corrections';
import type { ImporterAnswer, ImporterRequest } from './importerProcess';
import { readOfficialPdf } from './readOfficialPdf';

async function answer(request: ImporterRequest): Promise<ImporterAnswer<unknown>> {
  try {
    return {
      result: 'bytes' in request ? await readOfficialPdf(request.bytes) : compareTexts(request),
    };
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    return { refusal: { code: error.code, message: error.message } };
  }
}

process.on('message', async (request: ImporterRequest) => process.send?.(await answer(request)));
