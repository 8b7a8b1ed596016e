import { describe, expect, it } from 'vitest';
import { readNrPdf } from '../../importers/nr/readNrPdf';
import { makeNrPdf, type NrPdfOptions, pageBreak } from '../support/nrPdf';

const read = async (options: NrPdfOptions) => readNrPdf(await makeNrPdf(options));

describe("an NR's header", () => {
  it('gives the number, the whole title and the newest portaria', async () => {
    const title = 'UM TÍTULO COMPRIDO O BASTANTE PARA NÃO CABER EM UMA SÓ LINHA DA PRIMEIRA PÁGINA';
    const document = await read({
      number: 6,
      title,
      portarias: [
        ['Portaria MTE n.º 1.065, de 1º de julho de 2024', '02/07/24'],
        ['Portaria SSST nº 25, de 29 de dezembro de 1994', 'Rep. 15/12/95'],
      ],
      body: ['6.1 **Objetivo**', pageBreak, '6.1.1 Texto.'],
    });
    expect(document).toEqual({
      number: 6,
      title,
      portaria: 'Portaria MTE n.º 1.065, de 1º de julho de 2024',
      publishedOn: '2024-07-02',
      effectiveOn: null,
      pageCount: 2,
      markup: expect.stringContaining(`<h1>NR 6 - ${title}</h1>`),
    });
  });

  it('follows a list of portarias onto the second page', async () => {
    const portarias = Array.from({ length: 60 }, (_, index): [string, string] => [
      `Portaria SIT nº ${index + 1}, de 02 de março de 2020`,
      '03/03/20',
    ]);
    expect((await read({ portarias })).portaria).toMatch(/^Portaria SIT nº 60,/);
  });

  it.each([
    [
      '(Vigência a partir de 01 de junho de 2027 - Portaria nº 7, de 29 de maio de 2026)',
      '2027-06-01',
    ],
    ['(Portaria nº 7, de 29 de maio de 2026 - entra em vigor em 1º/06/2027)', '2027-06-01'],
    ['(Título alterado pela Portaria nº 7, de 29 de maio de 2026)', null],
    ['(Vide prazo de vigência na Portaria nº 7, de 29 de maio de 2026)', null],
  ])('dates the text from the note %s', async (titleNote, effectiveOn) => {
    const document = await read({ titleNote });
    expect(document).toMatchObject({ title: 'TRABALHO EM ALTURA', effectiveOn });
    expect(document.markup).toContain(titleNote);
  });

  it('takes the date from a running header, which it shows once', async () => {
    const { effectiveOn, markup } = await read({
      runningHeader: 'Entra em vigor no dia 03 de outubro de 2022',
      body: ['35.1 Um.', pageBreak, '35.2 Dois.', pageBreak, '35.3 Três.'],
    });
    expect(effectiveOn).toBe('2022-10-03');
    expect(markup.match(/Entra em vigor/g)).toHaveLength(1);
  });

  it("does not take one item's deferral for the date of the text", async () => {
    const body = ['(O item 35.1.1 entra em vigor em 02 de janeiro de 2030)', '35.1.1 Texto.'];
    expect((await read({ body })).effectiveOn).toBeNull();
  });
});
