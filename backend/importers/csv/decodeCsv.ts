import { Refusal } from '@prumo/domain/dtos/errors';
import iconv from 'iconv-lite';
import { encodingOf } from '../textEncoding';

const SAVE_AS_CSV =
  'No Excel ou no LibreOffice, use “Salvar como”, escolha CSV e envie esse arquivo.';

// A zip (.xlsx, .ods) and an Office compound file (.xls), whatever the file is named.
const WORKBOOK_SIGNATURES = ['504b0304', 'd0cf11e0'];
// Binary data, a PDF, or the HTML and XML that some systems export as ".xls".
const NOT_CSV = /^[^]{0,16}\0|^%PDF-|^\s{0,9}<(\?xml|!doctype|html|table)/i;

export function decodeCsv(bytes: Buffer): string {
  if (WORKBOOK_SIGNATURES.includes(bytes.toString('hex', 0, 4))) {
    const cause = 'Este arquivo é uma planilha (.xlsx, .xls ou .ods), e não um CSV.';
    throw new Refusal('invalid_file', `${cause} ${SAVE_AS_CSV}`);
  }
  const text = iconv.decode(bytes, encodingOf(bytes));
  if (NOT_CSV.test(text)) {
    throw new Refusal('invalid_file', `Este arquivo não é um CSV. ${SAVE_AS_CSV}`);
  }
  if (text.trim() === '') throw new Refusal('invalid_file', 'O arquivo está vazio.');
  return text;
}
