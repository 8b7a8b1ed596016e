import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { PAGE_MARGIN_PT } from '../report/reportStyles';
import type { Printer } from '../services';
import { discardCached, replaceFile } from './deviceFiles';

const A4_POINTS = { width: 595, height: 842 };

// Android takes the margins from the page's @page rule, and iOS only from this option.
const margins = {
  top: PAGE_MARGIN_PT,
  right: PAGE_MARGIN_PT,
  bottom: PAGE_MARGIN_PT,
  left: PAGE_MARGIN_PT,
};

// Left unset, Android's web view would print at the phone's text size.
const textZoom = 100;

// Android's web view takes a page as base64 of up to 20 MiB, and shows a longer one blank.
const MAX_PAGE_LENGTH = 15_000_000;

export const devicePrinter: Printer = {
  async printToPdf(html, path) {
    if (html.length > MAX_PAGE_LENGTH) throw new Error('The page is too long to print.');
    const { uri } = await printToFileAsync({ html, margins, textZoom, ...A4_POINTS });
    await replaceFile(path, (partial) => new File(uri).move(partial)).finally(() =>
      discardCached(uri),
    );
  },
};
