import { type NrDocument, readNrPdf } from '../../importers/nr/readNrPdf';
import { sanitizeMarkup } from '../../importers/nr/sanitizeMarkup';

export async function readOfficialPdf(bytes: Uint8Array): Promise<NrDocument> {
  const document = await readNrPdf(bytes);
  return { ...document, markup: sanitizeMarkup(document.markup) };
}
