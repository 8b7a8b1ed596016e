import { gzipSync } from 'node:zlib';
import fc from 'fast-check';
import { gzipSync as gzipWithName, zipSync } from 'fflate';
import { expect, test } from 'vitest';
import { readExport } from '../../importers/ca/readExport';
import { caRow, caRows, FORMS, PACKINGS, TITLES, withFile } from '../support/caExports';

const TODAY = '2027-01-07';
const SEEDED = { seed: 6, numRuns: 60 };

async function read(bytes) {
  const cas = {};
  const store = async (batch) => batch.forEach((ca) => (cas[ca.number] = ca));
  return { ...(await withFile(bytes, (path) => readExport(path, TODAY, store))), cas };
}

const textsOf = (...extras) => {
  const unit = fc.constantFrom('luva', 'ação', '“', '–', '"', ';', ',', ' ', '7', ...extras);
  const text = fc.string({ unit, maxLength: 6 }).map((drawn) => drawn.trim());
  const cells = { manufacturer: text, description: text, approvedFor: text, remarks: text };
  return fc.array(fc.record(cells), { minLength: 1, maxLength: 5 });
};

test.each([
  ['older', textsOf().filter((rows) => !rows.flatMap(Object.values).join().includes('""'))],
  ['newer', textsOf('|')],
  ['newer', textsOf('\n')],
  ['portal', textsOf('|', '\n')],
  ['portalWithFewQuotes', textsOf('|', '\n')],
])('any text in the %s form comes back as written, packed or not', (form, texts) =>
  fc.assert(
    fc.asyncProperty(texts, fc.constantFrom(...Object.keys(PACKINGS)), async (rows, packing) => {
      const bytes = FORMS[form](rows.map((cells, index) => caRow(index + 1, cells)));
      const { cas, ...report } = await read(PACKINGS[packing](bytes));
      expect(Object.values(cas)).toMatchObject(rows);
      expect(report).toMatchObject({ rowsRead: rows.length, rowsRefused: 0 });
    }),
    SEEDED,
  ),
);

test('the older header is no row, and accents may first come late in a file', async () => {
  const plain = { status: 'VENCIDO', manufacturer: '', equipment: '', description: '' };
  const rows = [...caRows(2000, { ...plain, approvedFor: '', laboratory: '' }), caRow(2001)];
  const header = ['#NRRegistroCA', 'DataValidade', 'Situacao'];
  for (const bytes of [FORMS.older([header, ...rows]), FORMS.newer(rows)]) {
    expect(await read(bytes)).toMatchObject({
      rowsRead: 2001,
      casStored: 2001,
      cas: { 2001: { description: 'Armação de náilon; visor “incolor” – amostra.' } },
    });
  }
});

test.each(['|', ';'])('a quote that never closes swallows no CA, between %s', async (separator) => {
  const remarks = ['"Abre', 'Nada', 'Fecha"', 'Fim'];
  const lines = remarks.map((text, index) =>
    caRow(index + 1, { description: '', remarks: text }).join(separator),
  );
  const { cas } = await read(lines.join('\n'));
  expect(Object.values(cas).map((ca) => ca.remarks)).toEqual(remarks);
});

test.each(['manufacturer', 'description', 'remarks'])(
  'a stray pipe in the %s moves no other cell',
  async (column) => {
    const { cas } = await read(FORMS.older([caRow(1), caRow(2, { [column]: 'TR|ÊS' })]));
    expect(cas[2]).toEqual({ ...cas[1], number: 2, [column]: 'TR|ÊS' });
  },
);

test('an export that went through a spreadsheet reads the same', async () => {
  const cells = { approvedFor: '', restriction: 'NÃO ENSAIADO.' };
  const saved = caRow('27.200', { ...cells, validUntil: '2029-12-31 00:00:00' });
  const text = [[...TITLES, 'NOTA'], [...saved, 'conferir'], []]
    .map((row) => row.join('\t'))
    .join('\r\n');
  expect(await read(Buffer.from(`\uFEFF${text}`, 'utf16le'))).toEqual(
    await read(FORMS.older([caRow(27200, cells)])),
  );
});

test('the latest date wins, then the stricter status, then the later process, in any order', () => {
  const rows = [
    caRow(1, { validUntil: '30/11/2013', status: 'CANCELADO' }),
    caRow(1, { validUntil: '07/10/2029' }),
    caRow('001', { validUntil: '' }),
    caRow(2),
    caRow(2, { status: 'SUSPENSO' }),
    caRow(3, { process: '46000000913201511', reference: 'antiga' }),
    caRow(3, { process: '46000000534201611', reference: 'nova' }),
    caRow(4, { validUntil: '' }),
  ];
  return fc.assert(
    fc.asyncProperty(fc.shuffledSubarray(rows, { minLength: rows.length }), async (shuffled) => {
      expect((await read(FORMS.older(shuffled))).cas).toMatchObject({
        1: { validUntil: '2029-10-07', status: 'valid' },
        2: { status: 'suspended' },
        3: { reference: 'nova' },
        4: { validUntil: null, status: 'valid' },
      });
    }),
    { ...SEEDED, numRuns: 30 },
  );
});

test('each refused row is named by its line and cause', async () => {
  const report = await read(
    FORMS.portal([
      caRow(1, { description: 'Uma\nduas\ntrês linhas' }),
      caRow('12a4'),
      caRow(3, { validUntil: '31/02/2027' }),
      caRow(4, { status: 'EM ANÁLISE' }),
      caRow(5).slice(0, 9),
      caRow(6),
    ]),
  );
  expect(report).toMatchObject({ rowsRead: 6, casStored: 2, rowsRefused: 4 });
  expect(report.refusals).toEqual([
    { line: 5, cause: '“12a4”, na 1ª coluna, não é um número de CA.' },
    { line: 6, cause: 'CA 3: a validade “31/02/2027” não é uma data em dd/mm/aaaa.' },
    { line: 7, cause: 'CA 4: a situação “EM ANÁLISE” é desconhecida.' },
    { line: 8, cause: 'CA 5: há 9 colunas, e não 19.' },
  ]);
});

test('the data is dated by which CAs had expired, and one mistyped row cannot freshen it', async () => {
  const dateOf = async (expired, valid) => {
    const rows = [
      ...expired.map((validUntil) => ({ validUntil, status: 'VENCIDO' })),
      ...valid.map((validUntil) => ({ validUntil })),
    ];
    return (await read(FORMS.older(rows.map((cells, index) => caRow(index + 1, cells))))).dataDate;
  };
  expect(await dateOf(['25/11/2016', '01/01/2027'], ['08/12/2016', '02/05/2020'])).toBe(
    '2016-11-26',
  );
  expect(await dateOf(['25/11/2016', '06/01/2027', '01/01/2030'], ['07/01/2027'])).toBe(TODAY);
  expect(await dateOf([], ['08/12/2016', '31/12/2029'])).toBe('2016-12-08');
});

test.each(Object.keys(FORMS))('the %s form cut inside a row is refused', async (form) => {
  const whole = FORMS[form](caRows(2, form === 'older' ? {} : { remarks: 'a; b; c; d; e;\nf' }));
  const lastRowStart = whole.indexOf('\n', whole.indexOf('NORMA DE EXEMPLO')) + 1;
  for (let end = lastRowStart + 2; end < whole.lastIndexOf('1/2024'); end += 3) {
    await expect(read(whole.subarray(0, end)), `cut at ${end}`).rejects.toThrow(/incompleto/);
  }
});

test.each(['zip', 'gzip'])('a %s that is cut anywhere is refused', (packing) => {
  const whole = PACKINGS[packing](FORMS.newer(caRows(50)));
  return fc.assert(
    fc.asyncProperty(fc.integer({ min: 3, max: whole.length - 1 }), async (end) => {
      await expect(read(whole.subarray(0, end))).rejects.toThrow(/incompleto ou danificado/);
    }),
    SEEDED,
  );
});

test('an archive whose content fails its checksum is refused', async () => {
  const text = FORMS.newer(caRows(3));
  const stored = { level: 0 };
  for (const bytes of [gzipSync(text, stored), Buffer.from(zipSync({ 'ca.txt': text }, stored))]) {
    bytes.write('2039', bytes.indexOf('2029'));
    await expect(read(bytes)).rejects.toThrow(/danificado/);
  }
});

test('a gzip may name its file and come in several members', async () => {
  const text = FORMS.portal(caRows(10));
  const members = [text.subarray(0, 999), text.subarray(999)];
  const bytes = Buffer.concat(members.map((part) => gzipWithName(part, { filename: 'ca.csv' })));
  expect(await read(bytes)).toMatchObject({ casStored: 10, rowsRefused: 0 });
});

test('over 1 GB unpacked is refused', async () => {
  const tenMegabytes = gzipSync(Buffer.alloc(10_000_000, '\n'));
  await expect(read(Buffer.concat(Array(101).fill(tenMegabytes)))).rejects.toThrow(/1 GB/);
});

test('a file of another kind is refused with its cause', async () => {
  const swapped = TITLES.with(7, TITLES[5]).with(5, TITLES[7]);
  await expect(read(FORMS.older([swapped, caRow(1)]))).rejects.toThrow(/RAZAO SOCIAL” é a 8ª/);
  await expect(read('')).rejects.toThrow(/nenhum CA/);
  await expect(read('<html>Fora do ar</html>')).rejects.toThrow(/Linha 1: “<html>/);
  await expect(read('x'.repeat(2_000_000))).rejects.toThrow(/não se divide em linhas/);
  await fc.assert(
    fc.asyncProperty(fc.uint8Array({ maxLength: 2000, size: 'max' }), async (bytes) => {
      await expect(read(bytes)).rejects.toMatchObject({ code: 'invalid_file' });
    }),
    SEEDED,
  );
});
