import { csvTemplate } from '@prumo/domain/rules/csvColumns';
import { withoutAccents } from '@prumo/domain/rules/text';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { planImport } from '../../importers/csv/planImport';
import { checklistItemSheet } from '../../importers/csv/sheets/checklistItemSheet';
import { questionSheet } from '../../importers/csv/sheets/questionSheet';
import { termSheet } from '../../importers/csv/sheets/termSheet';
import { tipSheet } from '../../importers/csv/sheets/tipSheet';
import { BANK_HEADER, bankRow, csvFile, EXCEL_ANSI, EXCEL_UTF8 } from '../support/csvFiles';

const read = (sheet, file) => planImport(sheet, Buffer.from(file), new Map());
const problemsOf = async (sheet, file) => (await read(sheet, file)).preview.problems;
const problem = (line, cause) =>
  expect.objectContaining({ line, message: expect.stringContaining(cause) });

const TERMS = ['Termo', 'Definição'];
const ITEMS = ['Pergunta', 'Referência'];

describe('dialects', () => {
  const unit = fc.constantFrom(...'aeoNR15 ;,|\t"\'\n=.çãéõÊº–“”€');
  const cell = fc.string({ unit, maxLength: 14 }).filter((text) => text.trim() !== '');
  const dialect = fc.record({
    delimiter: fc.constantFrom(';', ',', '\t', '|'),
    lineEnd: fc.constantFrom('\n', '\r\n', '\r'),
    quoteAll: fc.boolean(),
    unterminated: fc.boolean(),
  });
  const encoding = fc.constantFrom(
    { encoding: 'utf-8' },
    { encoding: 'utf-8', bom: true },
    { encoding: 'windows-1252' },
    { encoding: 'utf-16le', bom: true },
  );
  const blankRows = fc.array(fc.constantFrom([], [' '], ['', '']), { maxLength: 2 });
  const title = fc.subarray([['Glossário; revisão 2, "final"'], ['Termo'], [], ['', '']]);
  const spelling = fc.constantFrom(String, withoutAccents, (name) => ` ${name.toUpperCase()} `);
  const entries = fc.array(fc.tuple(blankRows, cell, cell), { minLength: 1, maxLength: 6 });

  test('any table reads back the same, each row with its own line', () =>
    fc.assert(
      fc.asyncProperty(
        fc.record({ dialect, encoding, title, spelling, entries }),
        async ({ dialect, encoding, title, spelling, entries }) => {
          const table = [...title, TERMS.map((name) => spelling(name))];
          const expected = entries.map(([blanks, start, definition], index) => {
            table.push(...blanks);
            const line = String(csvFile(table)).split('\n').length;
            const sheetRow = table.push([`${start}#${index}`, definition]);
            const term = `${start}#${index}`.trim();
            return { line, sheetRow, title: term, details: [definition.trim()] };
          });
          const { preview } = await read(termSheet, csvFile(table, { ...dialect, ...encoding }));
          expect(preview).toMatchObject({ problems: [], rows: expected });
        },
      ),
      { seed: 5, numRuns: 300 },
    ));

  test('damaged bytes are read or refused, and never crash the reader', () => {
    const sample = csvFile([BANK_HEADER, bankRow('Qual "é";\no EPI?')], EXCEL_UTF8);
    const damage = fc.tuple(fc.nat(sample.length - 1), fc.constantFrom(0, 10, 34, 59, 195, 255));
    return fc.assert(
      fc.asyncProperty(fc.array(damage, { maxLength: 4 }), async (damages) => {
        const file = Buffer.from(sample);
        for (const [at, byte] of damages) file[at] = byte;
        await read(questionSheet, file).catch(({ code }) => expect(code).toBe('invalid_file'));
      }),
      { seed: 5, numRuns: 300 },
    );
  });

  test.each(['não', 'pé', 'põe', 'à', '1º', '“a” – b'])(
    'a Windows-1252 file whose only accent is in %s keeps it, however far down',
    async (word) => {
      for (const length of [0, 1500]) {
        const plain = Array.from({ length }, (_, n) => [`T${n}`, 'texto sem acento']);
        const rows = [['termo', 'definicao'], ...plain, ['x', word]];
        const file = csvFile(rows, { ...EXCEL_ANSI, unterminated: true });
        expect((await read(termSheet, file)).items.at(-1).definition).toBe(word);
      }
    },
  );

  test.each([EXCEL_UTF8, EXCEL_ANSI])('Excel’s $encoding keeps text as text', async (excel) => {
    const item = ['Há proteção?\r\nE sinalização?', '35.10'];
    const { items } = await read(checklistItemSheet, csvFile([ITEMS, item], excel));
    expect(items).toMatchObject([{ text: 'Há proteção?\nE sinalização?', reference: '35.10' }]);

    const row = bankRow('O que vence em 03/04/2027?', { year: '03/04/2027' });
    expect((await read(questionSheet, csvFile([BANK_HEADER, row], excel))).items).toMatchObject([
      { board: 'Exemplo', stem: 'O que vence em 03/04/2027?', year: 2027 },
    ]);
  });

  test('a hand-typed file may have loose quotes, spaces and a repeated header', async () => {
    const file =
      'sep=,\ntermo, definição\nA, "um, dois"\ntermo, definição\n"Quase" acidente,tubo\u00a0de 2"';
    expect((await read(termSheet, file)).items).toEqual([
      { term: 'A', definition: 'um, dois' },
      { term: '"Quase" acidente', definition: 'tubo de 2"' },
    ]);
  });

  test.each([
    ['questions', questionSheet],
    ['tips', tipSheet],
    ['terms', termSheet],
    ['checklist-items', checklistItemSheet],
  ])('the template for %s is in Excel’s dialect and imports back', async (resource, sheet) => {
    const template = csvTemplate(resource);
    expect(template).toMatch(/^\ufeff[^,]+;[^,]+\r\n.+\r\n$/);
    const { preview } = await read(sheet, template);
    expect(preview).toMatchObject({ counts: { new: 1 }, problems: [], ignoredColumns: [] });
  });
});

describe('refused files', () => {
  test.each([
    ['an .xlsx or .ods', 'PK\x03\x04\x14\0', 'é uma planilha'],
    ['an .xls', Buffer.from('d0cf11e0a1b11ae1', 'hex'), 'é uma planilha'],
    ['a web page', '<html><table><tr><td>Termo', 'não é um CSV'],
    ['an empty file', '\ufeff\r\n', 'está vazio'],
    ['no header', 'EPI;Equipamento', 'colunas “Termo” e “Definição”'],
    ['a missing column', 'Lista\nTermo;Nota\na;b', 'Linha 2: falta a coluna “Definição”'],
    ['a doubled column', 'Termo;Definição;DEFINICAO\na;b;c', '“Definição” aparece duas vezes'],
    ['a header alone', 'Termo;Definição\n;\n', 'nenhuma linha abaixo'],
  ])('%s', async (_name, file, cause) => {
    await expect(read(termSheet, file)).rejects.toThrow(cause);
  });

  test('over 50,000 rows, not counting the blank ones at the end', async () => {
    const full = `Termo;Definição\n${';\n'.repeat(49_998)}EPI;Luva\n`;
    const { items } = await read(termSheet, full + '; ;;\r\n'.repeat(1_000_000));
    expect(items).toEqual([{ term: 'EPI', definition: 'Luva' }]);
    await expect(read(termSheet, `${full}EPC;Rede`)).rejects.toThrow('passa de 50.000 linhas');
  });
});

describe('bad rows', () => {
  test.each([
    ['at the end', 'c;"aberta\nd;e\n'],
    ['before another quoted cell', 'c;"aberta\nd;"e"\nf;g\n'],
  ])('an unclosed quote %s swallows no row unnoticed', async (_name, rest) => {
    const problems = await problemsOf(termSheet, `Termo;Definição\na;"b\nb"\n\n${rest}`);
    expect(problems).toEqual([problem(5, 'não as fecha')]);
  });

  test('a text cut in two by an unquoted separator is not kept by half', async () => {
    const problems = await problemsOf(termSheet, 'Termo,Definição,\nEPI,luva, bota');
    expect(problems).toEqual([problem(2, '“bota” ficou além da última coluna')]);
  });

  test.each(['cp850', 'macintosh'])('the accents of %s are called unreadable', async (encoding) => {
    const file = csvFile(
      [
        ['Termo', 'Significado'],
        ['EPI', 'Proteção'],
      ],
      { encoding },
    );
    expect(await problemsOf(termSheet, file)).toEqual([problem(2, 'CSV UTF-8')]);
  });

  test('two definitions of one term are a problem, and a plain repeat is not', async () => {
    const rows = [TERMS, ['EPI', 'Proteção'], ['epi', 'protecao'], ['EPI', 'Outra']];
    const { preview } = await read(termSheet, csvFile(rows));
    expect(preview.counts).toMatchObject({ new: 1, repeated: 1 });
    expect(preview.problems).toEqual([problem(4, 'Repete a linha 2 com outra definição')]);
  });

  test('a NUL is named by its row', async () => {
    const problems = await problemsOf(termSheet, csvFile([TERMS, ['EPI', 'Luva\0']]));
    expect(problems).toEqual([problem(2, 'caractere inválido')]);
  });

  test('reading stops at the hundredth problem', async () => {
    const { preview } = await read(termSheet, `Termo;Definição\n${'a;\n'.repeat(101)}`);
    expect([preview.problems.length, preview.stoppedEarly]).toEqual([100, true]);
  });
});

describe('questions', () => {
  const readOne = (changes) =>
    read(questionSheet, csvFile([BANK_HEADER, bankRow('Qual?', changes)]));

  test.each(['c', '(C)', 'c)', 'Letra C'])('the answer %s is the third', async (answer) => {
    expect((await readOne({ answer })).items[0].correctIndex).toBe(2);
  });

  test.each(['Anulada', 'QUESTÃO ANULADA', 'X', '*'])('%s leaves it out', async (answer) => {
    const { items, preview } = await readOne({ answer });
    expect([items, preview.problems, preview.counts.annulled]).toEqual([[], [], 1]);
  });

  test.each([
    [{ answer: '2' }, 'Gabarito “2”: Use uma letra de A a E'],
    [{ answer: '' }, 'Preencha a coluna “Gabarito”.'],
    [{ answer: 'E', options: ['a', 'b', 'c', 'd', ''] }, 'A alternativa E está vazia.'],
    [{ options: ['a', '', 'c', 'd', 'e'] }, 'Preencha a coluna “Alternativa B”.'],
    [{ year: '24' }, 'Ano “24”: Informe um número inteiro de 1970'],
  ])('%j is refused', async (changes, cause) => {
    expect((await readOne(changes)).preview.problems).toEqual([problem(2, cause)]);
  });
});

describe('references', () => {
  const readOne = (reference) => read(checklistItemSheet, csvFile([ITEMS, ['Há?', reference]]));

  test.each(['35.10', '1.4.1', '10.2.10', '35.3.1 "b"', 'Anexo II 3.1'])(
    '%s stays',
    async (text) => {
      expect((await readOne(text)).items[0].reference).toBe(text);
    },
  );

  test.each(["'35.10", '="35.10"'])('%s loses its guard', async (text) => {
    expect((await readOne(text)).items[0].reference).toBe('35.10');
  });

  test.each(['01/04/2001', '2001-04-01', '01.04.01', '10/fev', 'out/35', '10-Feb', '36982'])(
    '%s was turned into a date',
    async (text) => {
      expect((await readOne(text)).preview.problems).toEqual([problem(2, 'o item em data')]);
    },
  );

  test('35,1 was turned into a number', async () => {
    expect((await readOne('35,1')).preview.problems).toEqual([problem(2, 'o item em número')]);
  });
});
