import { NR_PDF_MAX_BYTES } from '@prumo/domain/dtos/nrEditing';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { readNrPdf } from '../../importers/nr/readNrPdf';
import { makeNrPdf, makePdf, pageBreak, type Pdf } from '../support/nrPdf';
import { PIXEL } from './drawings';

const scan = (pdf: Pdf) =>
  pdf.image(PIXEL, 0, 0, { width: pdf.page.width, height: pdf.page.height });

const textInLostFont = (pdf: Pdf) => pdf.addContent('BT /Lost 11 Tf 72 400 Td (Regar) Tj ET');
const lostPictureOnFullPage = (pdf: Pdf) => pdf.addContent(`q ${'1 w '.repeat(1000)} /Lost Do Q`);

describe('a file that is not an official NR', () => {
  it.each<[string, () => Buffer | Promise<Buffer>, string, RegExp]>([
    ['empty', () => Buffer.alloc(0), 'invalid_file', /não é um PDF/],
    ['a web page', () => Buffer.from('<html>Erro</html>'), 'invalid_file', /não é um PDF/],
    ['another document', () => makePdf((pdf) => pdf.text('Ata')), 'invalid_file', /título/],
    [
      'a handout on an NR',
      () => makePdf((pdf) => pdf.text('NR 35 - Apostila')),
      'invalid_file',
      /portarias/,
    ],
    ['a scan', () => makePdf(scan), 'invalid_file', /digitalizada/],
    [
      'a scan with recognised text',
      () => makeNrPdf({ body: [scan] }),
      'invalid_file',
      /digitalizada/,
    ],
    ['cut short', async () => (await makeNrPdf()).subarray(0, -200), 'invalid_file', /danificado/],
    ['missing a font', () => makeNrPdf({ body: [textInLostFont] }), 'invalid_file', /danificado/],
    [
      'missing a picture',
      () => makeNrPdf({ body: [lostPictureOnFullPage] }),
      'invalid_file',
      /danificado/,
    ],
    ['encrypted', () => makeNrPdf({ password: 'segredo' }), 'invalid_file', /senha/],
    ['over 30 MB', () => Buffer.alloc(NR_PDF_MAX_BYTES + 1), 'too_large', /30 MB/],
    [
      'over 1,000 pages',
      () => makeNrPdf({ body: Array.from({ length: 1000 }, () => pageBreak) }),
      'too_large',
      /1\.000 páginas/,
    ],
  ])('is refused with the cause when it is %s', async (_, make, code, cause) => {
    await expect(readNrPdf(await make())).rejects.toMatchObject({
      code,
      message: expect.stringMatching(cause),
    });
  });

  it("is refused wherever a stretch of a page's content is overwritten", async () => {
    const file = await makeNrPdf({ body: ['35.1.1 Regar cedo.', pageBreak, '35.1.2 Podar.'] });
    const places = [...file.toString('latin1').matchAll(/(?<=\nstream\n).*?(?=\nendstream)/gs)].map(
      ({ index, 0: content }) => fc.integer({ min: index, max: index + content.length - 8 }),
    );
    const property = fc.asyncProperty(fc.oneof(...places), async (at) => {
      await expect(readNrPdf(Buffer.from(file).fill(0, at, at + 8))).rejects.toThrow(/danificado/);
    });
    await fc.assert(property, { seed: 35 });
  });
});
