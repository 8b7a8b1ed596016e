import { Refusal } from '@prumo/domain/dtos/errors';
import { getDocument, VerbosityLevel } from 'pdfjs-dist/legacy/build/pdf.mjs';
import { assertIntact, damaged } from './assertIntact';
import type { Drawing } from './drawing';
import { readDrawing } from './readDrawing';
import { type PageTags, readTags } from './tags';

const MAX_PAGES = 1000;

export interface Page extends Drawing {
  number: number;
  tags: PageTags;
}

/** Gives one page at a time, so that a wrong file is refused after its first. */
export async function* readPages(bytes: Uint8Array): AsyncGenerator<Page> {
  assertIntact(bytes);
  const loading = getDocument({
    // pdf.js takes the buffer away from its owner, so it gets a copy.
    data: new Uint8Array(bytes),
    verbosity: VerbosityLevel.ERRORS,
    stopAtErrors: true,
    isEvalSupported: false,
    fontExtraProperties: true,
  });
  try {
    const pdf = await loading.promise;
    if (pdf.numPages > MAX_PAGES) {
      throw new Refusal('too_large', 'O PDF passa do limite de 1.000 páginas.');
    }
    for (let number = 1; number <= pdf.numPages; number++) {
      const page = await pdf.getPage(number);
      const drawing = await readDrawing(page);
      // Even an NR's blank pages carry a footer or a space, so this one has lost its content.
      if (number > 1 && drawing.glyphs.length + drawing.shapes.length === 0) throw damaged();
      yield { ...drawing, number, tags: readTags(await page.getStructTree()) };
      page.cleanup();
    }
  } catch (error) {
    throw error instanceof Refusal ? error : damaged(error);
  } finally {
    await loading.destroy();
  }
}
