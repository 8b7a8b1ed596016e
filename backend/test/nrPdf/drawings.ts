import { readNrPdf } from '../../importers/nr/readNrPdf';
import { makeNrPdf, type NrPdfBlock, type Pdf, put } from '../support/nrPdf';

const [LEFT, CELL_WIDTH, LINE_HEIGHT] = [72, 110, 14];

export const PIXEL =
  'data:image/png;base64,iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAAAAAA6fptVAAAACklEQVR4nGNgAAAAAgABSK+kcQAAAABJRU5ErkJggg==';

/** The markup of a PDF with this body, less the title, the portarias and the line ends. */
export async function markupOf(...body: NrPdfBlock[]) {
  const { markup } = await readNrPdf(await makeNrPdf({ body }));
  return markup.replace(/^(<h1>|<p class="history">).*|\n/gm, '');
}

/** A string is a cell whose `\n` starts a new line; null is a slot that a merged cell covers. */
export type Slot = string | null | { text: string; columns?: number; rows?: number };

export const table =
  (rows: Slot[][], { tagged = true, ruled = true } = {}) =>
  (pdf: Pdf) => {
    const cells = rows.map((row) =>
      row.map((slot) => (typeof slot === 'string' ? { text: slot } : slot)),
    );
    const height =
      6 + LINE_HEIGHT * Math.max(...cells.flat().map((cell) => cell?.text.split('\n').length ?? 1));
    const top = pdf.y;
    const tableTag = tagged ? pdf.struct('Table') : undefined;
    if (tableTag) pdf.addStructure(tableTag);

    cells.forEach((row, rowIndex) => {
      const cellTags: ReturnType<Pdf['struct']>[] = [];
      row.forEach((cell: Exclude<Slot, string>, column) => {
        if (!cell) return;
        const [x, y] = [LEFT + column * CELL_WIDTH, top + rowIndex * height];
        const box = [x, y, CELL_WIDTH * (cell.columns ?? 1), height * (cell.rows ?? 1)] as const;
        if (ruled) pdf.rect(...box).stroke();
        // As Word does, clip each cell's text to the cell.
        pdf
          .save()
          .rect(...box)
          .clip();
        const content = tagged && pdf.markStructureContent('P');
        cell.text
          .split('\n')
          .forEach((line, at) => put(pdf, line || ' ', x + 5.4, y + LINE_HEIGHT * (at + 1)));
        if (content) {
          pdf.endMarkedContent();
          cellTags.push(pdf.struct('TD', {}, [pdf.struct('P', {}, [content])]));
        }
        pdf.restore();
      });
      tableTag?.add(pdf.struct('TR', {}, cellTags));
    });
    tableTag?.end();
    pdf.y = top + rows.length * height + LINE_HEIGHT;
  };

/** Codes of the Symbol font, in hexadecimal, mapped to U+F0xx as Word maps them. */
export const symbols = (codes: string) => (pdf: Pdf) => {
  const toUnicode = pdf.ref({});
  toUnicode.end(
    '1 begincodespacerange <00> <FF> endcodespacerange 1 beginbfrange <00> <FF> <F000> endbfrange',
  );
  const font = pdf.ref({
    Type: 'Font',
    Subtype: 'Type1',
    BaseFont: 'Symbol',
    ToUnicode: toUnicode,
  });
  font.end(undefined);
  pdf.page.fonts.Symbol = font;
  pdf.y += LINE_HEIGHT;
  pdf.addContent(`BT /Symbol 11 Tf 1 0 0 -1 ${LEFT} ${pdf.y} Tm <${codes}> Tj ET`);
};
