import iconv from 'iconv-lite';

export const EXCEL_UTF8 = { delimiter: ';', lineEnd: '\r\n', encoding: 'utf-8', bom: true };
export const EXCEL_ANSI = { delimiter: ';', lineEnd: '\r\n', encoding: 'windows-1252' };

export const BANK_HEADER = [
  ...['Banca', 'Orgao', 'Ano', 'Assunto', 'Enunciado'],
  ...[...'ABCDE'].map((letter) => `Alternativa_${letter}`),
  ...['Gabarito', 'Comentario'],
];

/** A row under BANK_HEADER. */
export function bankRow(stem, changes = {}) {
  const { year = '2024', topic = 'EPI', answer = 'B', explanation = '' } = changes;
  const { options = ['Capacete', 'Protetor auditivo', 'Óculos', 'Luva', 'Perneira'] } = changes;
  return ['Exemplo', 'Órgão de exemplo', year, topic, stem, ...options, answer, explanation];
}

/** The bytes of a table as a spreadsheet would save it. */
export function csvFile(rows, dialect = {}) {
  const { delimiter = ',', lineEnd = '\n', encoding = 'utf-8', bom, quoteAll } = dialect;
  const written = (cell) =>
    quoteAll || cell.includes(delimiter) || /["\r\n]/.test(cell)
      ? `"${cell.replaceAll('"', '""')}"`
      : cell;
  const text = rows.map((cells) => cells.map(written).join(delimiter)).join(lineEnd);
  return iconv.encode(dialect.unterminated ? text : text + lineEnd, encoding, { addBOM: bom });
}

export async function uploadCsv(server, path, file, query = {}) {
  const form = new FormData();
  form.append('file', new Blob([file]), 'planilha.csv');
  const request = new Response(form);
  const body = Buffer.from(await request.arrayBuffer());
  const editor = await server.editor();
  const url = `/csv/${path}?${new URLSearchParams(query)}`;
  return editor.post(url, body, Object.fromEntries(request.headers));
}
