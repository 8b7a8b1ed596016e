import type { CsvPlace } from '../dtos/csvImport';

/** "Linha 7", or "Linha 7 (5 na planilha)" where a spreadsheet numbers the row otherwise. */
export const placeLabel = ({ line, sheetRow }: CsvPlace) =>
  line === sheetRow ? `Linha ${line}` : `Linha ${line} (${sheetRow} na planilha)`;
