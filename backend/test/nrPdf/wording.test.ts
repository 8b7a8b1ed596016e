import { describe, expect, it } from 'vitest';
import { pageBreak, type Pdf, put } from '../support/nrPdf';
import { markupOf, PIXEL, symbols } from './drawings';

const pointerTo = (page: number) =>
  `<p class="figure" data-page="${page}">Figura: veja a página ${page} do PDF oficial.</p>`;

describe("an NR's wording", () => {
  it('strikes exactly the words that a line is drawn through', async () => {
    const long = 'à noite e em todos os dias da semana, '.repeat(4).trim();
    expect(await markupOf(`Regar ~~${long}~~ de manhã.`)).toBe(
      `<p>Regar <del>${long}</del> de manhã.</p>`,
    );
  });

  it.each<[string, (pdf: Pdf) => void]>([
    ['an underline', (pdf) => pdf.rect(72, 401, 80, 0.6).fill()],
    ['a highlight', (pdf) => pdf.rect(72, 390, 80, 13).fill('yellow')],
    ['a white line', (pdf) => pdf.rect(72, 396.6, 80, 0.6).fill('white')],
    ['a border that the text overflows', (pdf) => pdf.rect(60, 397, 300, 40).stroke()],
  ])('does not take %s for a strike', async (_, draw) => {
    const markup = await markupOf((pdf) => put(pdf, 'Regar de manhã.', 72, 400), draw);
    expect(markup).toBe('<p>Regar de manhã.</p>');
  });

  it('reads the signs of the Symbol font', async () => {
    expect(await markupOf(symbols('B3 31 20 3C 33 20 A3 35 6D'))).toBe('<p>≥1 &lt;3 ≤5μ</p>');
  });

  it('keeps exponents and indices', async () => {
    expect(await markupOf('Até 10^^3^^ litros de H__2__O.')).toBe(
      '<p>Até 10<sup>3</sup> litros de H<sub>2</sub>O.</p>',
    );
  });

  it('keeps text that looks like markup as text', async () => {
    expect(await markupOf('Pá <script> & enxada.')).toBe('<p>Pá &lt;script&gt; &amp; enxada.</p>');
  });
});

describe("an NR's figures", () => {
  it('points to the page of a picture', async () => {
    const markup = await markupOf(pageBreak, 'Figura 1', (pdf) =>
      pdf.image(PIXEL, 72, 200, { width: 90 }),
    );
    expect(markup).toBe(`<p>Figura 1</p>${pointerTo(2)}`);
  });

  it('points once to a drawing, and keeps its labels', async () => {
    const markup = await markupOf((pdf) => {
      pdf.circle(200, 400, 80).stroke().circle(200, 400, 40).stroke();
      put(pdf, 'Poço', 190, 400);
    });
    expect(markup).toBe(`${pointerTo(1)}<p class="figure-text">Poço</p>`);
  });

  it('points to a fraction, which loses its shape as text', async () => {
    expect(await markupOf('V = ———— litros', 'área + 2')).toContain(`área + 2</p>${pointerTo(1)}`);
  });
});
