import { describe, expect, it } from 'vitest';
import { columns, type NrPdfBlock, pageBreak } from '../support/nrPdf';
import { markupOf, type Slot, table } from './drawings';

const html = (rows: string[][]) =>
  `<table>${rows.map((row) => `<tr><td>${row.join('</td><td>')}</td></tr>`).join('')}</table>`;

const HEADINGS = ['Planta', 'Verão', 'Inverno'];
const PLANTS = [HEADINGS, ['Alface', '', '2'], ['Couve', '3', '1']];

describe("an NR's tables", () => {
  it.each<[string, NrPdfBlock]>([
    ['tags and borders', table(PLANTS)],
    ['tags alone', table(PLANTS, { ruled: false })],
    ['borders alone', table(PLANTS, { tagged: false })],
    ['neither', columns([72, 200, 320], PLANTS)],
  ])('keeps each value in its column, given %s', async (_, block) => {
    expect(await markupOf('Quadro 1', block)).toBe(`<p>Quadro 1</p>${html(PLANTS)}`);
  });

  it.each([true, false])(
    'reads merged and wrapped cells on a landscape page (tagged: %s)',
    async (tagged) => {
      const rows: Slot[][] = [
        [{ text: 'Planta', rows: 2 }, { text: 'Litros', columns: 2 }, null],
        [null, 'Verão', 'Inverno'],
        ['Alface de folha \ncrespa', '4', '2'],
      ];
      const markup = await markupOf(
        (pdf) => pdf.addPage({ size: 'A4', layout: 'landscape' }),
        table(rows, { tagged }),
      );
      expect(markup).toBe(
        '<table><tr><td rowspan="2">Planta</td><td colspan="2">Litros</td></tr>' +
          '<tr><td>Verão</td><td>Inverno</td></tr>' +
          '<tr><td>Alface de folha crespa</td><td>4</td><td>2</td></tr></table>',
      );
    },
  );

  it('joins a table over two pages, with its headings once and its cut row whole', async () => {
    const markup = await markupOf(
      table([HEADINGS, ['Alface de', '4', '2']]),
      pageBreak,
      table([HEADINGS, ['folha crespa', '', ''], ['Couve', '3', '1']]),
    );
    expect(markup).toBe(
      html([HEADINGS, ['Alface de folha crespa', '4', '2'], ['Couve', '3', '1']]),
    );
  });

  it('drops a cell’s hyphen only from a word that the text also has whole', async () => {
    const markup = await markupOf(
      'A profundidade da cova, sem nhexano.',
      table([['Profun-\ndidade \n(cm)', 'Couve-\nflor', 'n-\nhexano']]),
    );
    expect(markup).toContain(html([['Profundidade<br />(cm)', 'Couve-flor', 'n-hexano']]));
  });

  it('makes rows of the last two values of lists that a border cuts', async () => {
    const markup = await markupOf(
      table([
        ['10 \n20 \n30 ', '1 \n2 \n3 '],
        ['> 30 < 40 \n> 40 ', '4 \n5 '],
      ]),
    );
    expect(markup).toBe(
      html([
        ['10', '1'],
        ['20', '2'],
        ['30', '3'],
        ['&gt; 30 &lt; 40', '4'],
        ['&gt; 40', '5'],
      ]),
    );
  });

  it('mends a number that its cell is too narrow for', async () => {
    const markup = await markupOf(table([['Lote', '1234567890123456\n78']]));
    expect(markup).toBe(html([['Lote', '123456789012345678']]));
  });

  it.each([
    ['side by side', '5 \n7 \n9 '],
    ['with one slipped by a line', '\n5 \n7 \n9 '],
  ])('makes rows of lists that are set %s', async (_, litres) => {
    const markup = await markupOf(
      table([
        ['Graus', 'Litros'],
        ['20 \n25 \n30 ', litres],
      ]),
    );
    expect(markup).toBe(
      html([
        ['Graus', 'Litros'],
        ['20', '5'],
        ['25', '7'],
        ['30', '9'],
      ]),
    );
  });
});
