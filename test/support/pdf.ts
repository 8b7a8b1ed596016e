import { getDocument, OPS, Util } from 'pdfjs-dist/legacy/build/pdf.mjs';
import sharp from 'sharp';

/** Each image's pixels, and the box in which it is drawn, in points from the bottom left. */
async function imagesOf(page) {
  const { fnArray, argsArray } = await page.getOperatorList();
  const matrices = [[1, 0, 0, 1, 0, 0]];
  const images = [];
  for (const [step, operator] of fnArray.entries()) {
    if (operator === OPS.save) matrices.push(matrices.at(-1));
    if (operator === OPS.restore) matrices.pop();
    if (operator === OPS.transform) matrices.push(Util.transform(matrices.pop(), argsArray[step]));
    if (operator !== OPS.paintImageXObject) continue;

    const [name] = argsArray[step];
    const objects = name.startsWith('g_') ? page.commonObjs : page.objs;
    const { data, width, height } = await new Promise((found) => objects.get(name, found));
    const [boxWidth, , , boxHeight, left, bottom] = matrices.at(-1);
    images.push({
      size: [width, height],
      pixels: sharp(data, { raw: { width, height, channels: data.length / width / height } }),
      box: { left, bottom, width: boxWidth, height: boxHeight },
    });
  }
  return images;
}

async function readPage(page) {
  const { items } = await page.getTextContent();
  return {
    size: page.view.slice(2),
    text: items.map(({ str, hasEOL }) => (hasEOL ? `${str}\n` : str)).join(''),
    images: await imagesOf(page),
  };
}

/** What a reader sees of a PDF. Its `text` is on one line; each page's keeps the line breaks. */
export async function readPdf(bytes) {
  const pdf = await getDocument({ data: new Uint8Array(bytes), verbosity: 0 }).promise;
  const pages = [];
  for (let number = 1; number <= pdf.numPages; number++)
    pages.push(await readPage(await pdf.getPage(number)));
  await pdf.destroy();
  return {
    pages,
    text: pages.map(({ text }) => text.replace(/\s+/g, ' ')).join(' '),
    images: pages.flatMap(({ images }) => images),
  };
}
