import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { zipSync } from 'fflate';
import iconv from 'iconv-lite';
import { importCaExport } from '../../services/ca/importing';

export const TITLES = (
  'NR Registro CA|DATA DE VALIDADE|SITUACAO|NR DO PROCESSO|CNPJ|RAZAO SOCIAL|NATUREZA|EQUIPAMENTO|' +
  'DESCRICAO EQUIPAMENTO|MARCA CA|REFERENCIA|COR|APROVADO PARA LAUDO|RESTRICAO LAUDO|' +
  'OBSERVACAO ANALISE LAUDO|CNPJ LABORATORIO|RAZAO SOCIAL LABORATORIO|NR LAUDO|NORMA'
).split('|');

/** The 19 cells of a row. */
export const caRow = (number, cells = {}) =>
  Object.values({
    number: String(number),
    validUntil: '31/12/2029',
    status: 'VÁLIDO',
    process: '46000000001202400',
    cnpj: '00000000000100',
    manufacturer: 'FÁBRICA DE EXEMPLO LTDA',
    origin: 'Nacional',
    equipment: 'ÓCULOS DE EXEMPLO',
    description: 'Armação de náilon; visor “incolor” – amostra.',
    brand: 'Na haste',
    reference: 'EX-1',
    colour: '',
    approvedFor: 'PROTEÇÃO DOS OLHOS CONTRA IMPACTOS.',
    restriction: '',
    remarks: '',
    laboratoryCnpj: '00000000000200',
    laboratory: 'LABORATÓRIO DE EXEMPLO',
    report: '1/2024',
    standard: 'NORMA DE EXEMPLO',
    ...cells,
  });

export const caRows = (count, cells?) =>
  Array.from({ length: count }, (_, index) => caRow(index + 1, cells));

const quoted = (cell) => `"${cell.replaceAll('"', '""')}"`;
const quotedIf = (needs) => (cell) => (needs.test(cell) ? quoted(cell) : cell);
const textOf = (rows, separator, write, end) =>
  rows.map((row) => row.map(write).join(separator) + end).join('');

/** Each way in which the Ministry writes rows, giving the file's bytes. */
export const FORMS = {
  older: (rows) => iconv.encode(textOf(rows, '|', String, '\r\n'), 'windows-1252'),
  newer: (rows) => Buffer.from(textOf([TITLES, ...rows], '|', quotedIf(/["|\n]/), '\n')),
  portal: (rows) => Buffer.from(`\uFEFF\uFEFF${textOf([TITLES, ...rows], ';', quoted, '\r\n')}`),
  portalWithFewQuotes: (rows) =>
    Buffer.from(`\uFEFF\uFEFF${textOf([TITLES, ...rows], ';', quotedIf(/[";\n]/), '\r\n')}`),
};

const PORTAL_PAGE = Buffer.from(`\r\n<!DOCTYPE html><html>${'<p>CAEPI</p>'.repeat(20_000)}</html>`);

export const PACKINGS = {
  plain: (bytes) => bytes,
  zip: (bytes) =>
    Buffer.from(zipSync({ 'leia-me.txt': Buffer.from('CAEPI'), 'tgg_export_caepi.txt': bytes })),
  gzip: (bytes) => gzipSync(bytes),
  gzipThenHtml: (bytes) => Buffer.concat([gzipSync(bytes), PORTAL_PAGE]),
};

export async function withFile(bytes, use) {
  const folder = await mkdtemp(join(tmpdir(), 'prumo-ca-'));
  try {
    await writeFile(join(folder, 'export'), bytes);
    return await use(join(folder, 'export'));
  } finally {
    await rm(folder, { recursive: true });
  }
}

export const importCas = (server, rows) =>
  withFile(FORMS.portal(rows), (path) => importCaExport(server.context, path)).finally(
    server.clearCache,
  );
