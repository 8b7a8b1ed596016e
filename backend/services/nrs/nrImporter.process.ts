import { readNrPdf } from '../../importers/nr/readNrPdf';
import { sanitizeMarkup } from '../../importers/nr/sanitizeMarkup';
import { answerRequests } from '../childProcess';
import { compareTexts } from './corrections';
import type { ImporterRequest } from './importerProcess';

async function read(bytes: Uint8Array) {
  const document = await readNrPdf(bytes);
  return { ...document, markup: sanitizeMarkup(document.markup) };
}

answerRequests(async (request: ImporterRequest) =>
  'bytes' in request ? read(request.bytes) : compareTexts(request),
);
