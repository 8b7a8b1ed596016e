import { describe, expect, it } from 'vitest';
import { readNrPdf } from '../../importers/nr/readNrPdf';
import { sanitizeMarkup } from '../../importers/nr/sanitizeMarkup';
import { makeNrPdf, type NrPdfBlock } from '../support/nrPdf';
import { PIXEL, table } from './drawings';

describe('sanitizeMarkup', () => {
  it.each([
    ['<p onclick="x()" style="display:none" class="alinea ad">a</p>', '<p class="alinea">a</p>'],
    ['<script>x()</script><style>p{}</style><p>a</p>', '<p>a</p>'],
    ['<img src="https://example.org/a.png"><iframe src="https://example.org"></iframe>', ''],
    ['<a href="javascript:x()">a</a>', '<a>a</a>'],
    ['<a href="https://example.org" target="_top">a</a>', '<a href="https://example.org">a</a>'],
    ['<s>a</s><strike>b</strike>', '<del>a</del><del>b</del>'],
  ])('turns %s into %s', (html, clean) => {
    expect(sanitizeMarkup(html)).toBe(clean);
  });

  it('leaves an imported text as it is', async () => {
    const body: NrPdfBlock[] = [
      '35.1 **Objetivo**',
      `35.1.1 Caixa d'água "cheia" & ~~limpa~~, < 2 m^^3^^:`,
      'a) tampada.',
      table([
        [{ text: 'Um\nDois', columns: 2 }, null],
        ['1', '2'],
      ]),
      (pdf) => pdf.image(PIXEL, { width: 90 }),
    ];
    const { markup } = await readNrPdf(await makeNrPdf({ body }));
    expect(sanitizeMarkup(markup)).toBe(markup);
  });
});
