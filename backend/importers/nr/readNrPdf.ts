import { Refusal } from '@prumo/domain/dtos/errors';
import { NR_PDF_MAX_BYTES, NR_PDF_TOO_LARGE } from '@prumo/domain/dtos/nrEditing';
import { layOutPage } from './layout/layOutPage';
import { hasInk } from './layout/lines';
import { dropRunningText, type LaidOutPage } from './layout/runningText';
import { readHeader } from './markup/header';
import { renderMarkup } from './markup/renderMarkup';
import { type Box, heightOf, widthOf } from './pdf/geometry';
import { type Page, readPages } from './pdf/readPages';

/** A picture that covers this share of a page is a scan of it. */
const SCAN_COVERAGE = 0.85;

export interface NrDocument {
  number: number;
  title: string;
  /** The newest in the header's list: "Portaria MTE nº 765, de 15 de maio de 2025". */
  portaria: string;
  /** That portaria's DOU date, as YYYY-MM-DD. */
  publishedOn: string;
  /** Only a date stated beside the title on page 1; a single item's deferral is not one. */
  effectiveOn: string | null;
  pageCount: number;
  markup: string;
}

/**
 * Reads one of the Ministry's NR PDFs. Any other file throws a `Refusal` that says why.
 * pdf/ finds what each page paints, layout/ and tables/ sort it into blocks, and markup/ writes them.
 */
export async function readNrPdf(bytes: Uint8Array): Promise<NrDocument> {
  if (bytes.length > NR_PDF_MAX_BYTES) {
    throw new Refusal('too_large', NR_PDF_TOO_LARGE);
  }
  const pages: LaidOutPage[] = [];
  for await (const page of readPages(bytes)) {
    const blocks = layOutPage(page);
    if (page.number === 1) {
      assertNotScanned(page);
      // A file that is no NR is refused here, before its other pages are read.
      readHeader(blocks);
    }
    pages.push({ height: heightOf(page.bounds), blocks });
  }
  const header = readHeader(dropRunningText(pages).flat());
  const { number, title, portaria, publishedOn, effectiveOn } = header;
  const markup = renderMarkup(header);
  return { number, title, portaria, publishedOn, effectiveOn, pageCount: pages.length, markup };
}

/** Recognised text over a scan is refused too, since it cannot tell what is struck out. */
function assertNotScanned({ glyphs, shapes, bounds }: Page) {
  const areaOf = (box: Box) => widthOf(box) * heightOf(box);
  const smallestScan = glyphs.some(hasInk) ? areaOf(bounds) * SCAN_COVERAGE : 0;
  if (shapes.some((shape) => shape.kind === 'image' && areaOf(shape) > smallestScan)) {
    throw new Refusal(
      'invalid_file',
      'O PDF é uma imagem digitalizada. Envie o arquivo com texto publicado pelo Ministério.',
    );
  }
}
