import { mkdir } from 'node:fs/promises';
import { dirname } from 'node:path';
import sharp from 'sharp';

const PHONE_LOOKS = [{}, { colorScheme: 'dark', width: 390 }, { textScale: 1.5 }];
const ADMIN_LOOKS = [{}, { colorScheme: 'dark', width: 768 }];
const SETTLE_MS = 400;

/** Does what a phone's text size setting does. */
function scaleText(factor) {
  for (const { style } of document.getElementById('react-native-stylesheet').sheet.cssRules) {
    for (const property of ['fontSize', 'lineHeight']) {
      if (style?.[property].endsWith('px')) {
        style[property] = `${parseFloat(style[property]) * factor}px`;
      }
    }
  }
}

async function capture(page, usual, { colorScheme, width = usual.width, textScale = 1 }) {
  await page.emulateMedia({ colorScheme });
  await page.setViewportSize({ ...usual, width });
  await page.evaluate(scaleText, textScale);
  await page.waitForTimeout(SETTLE_MS);
  const picture = await page.screenshot();
  await page.evaluate(scaleText, 1 / textScale);
  await page.setViewportSize(usual);
  await page.emulateMedia({ colorScheme: 'light' });
  return picture;
}

/** One picture, side by side: as it is, dark at another width and, for the phone, with large text. */
export async function saveScreenshots(page, file) {
  const usual = page.viewportSize();
  const pictures = [];
  for (const look of usual.width < 768 ? PHONE_LOOKS : ADMIN_LOOKS) {
    pictures.push(await capture(page, usual, look));
  }
  await mkdir(dirname(file), { recursive: true });
  const join = { across: pictures.length, shim: 12, background: '#888' };
  await sharp(pictures, { join }).png().toFile(file);
  await page.waitForTimeout(SETTLE_MS);
}
