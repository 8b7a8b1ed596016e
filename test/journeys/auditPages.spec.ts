import { writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import sharp from 'sharp';
import { EMPTY_REMARK } from '../../domain/models/audit';
import { buildReport } from '../../domain/rules/report';
import { finishedOf, sampleChecklist } from '../../domain/test/support/audits';
import { expect, test } from '../support/journey';
import { readPdf } from '../support/pdf';
import { cameraPhoto, grainyPhoto } from '../support/photos';

// To Node, the phone's workspace is CommonJS.
const { reportHtml } = createRequire(import.meta.url)('../../frontend/services/report/reportHtml');

const LONGEST_NOTE = 'Guarda-corpo solto na laje. '.repeat(18).slice(0, 500);

/** Prints a 30-item audit with a finding for each three photos. */
async function print(site, photos) {
  const remarks = Array.from({ length: photos.length / 3 }, (_, index) => ({
    ...EMPTY_REMARK,
    note: LONGEST_NOTE,
    photoUris: [0, 1, 2].map((place) => String(index * 3 + place)),
  }));
  const audit = finishedOf('n'.repeat(remarks.length).padEnd(30, 'y'), { remarks });
  const report = buildReport(audit, sampleChecklist(30).items);
  const html = reportHtml(
    report,
    photos.map((photo) => photo.toString('base64')),
    new Date(),
  );
  const reply = await fetch(`${site.url}/printer/print`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify({ html }),
  });
  const bytes = Buffer.from(await reply.arrayBuffer());
  if (process.env.SCREENSHOTS)
    await writeFile(`${process.env.SCREENSHOTS}/report-${remarks.length}.pdf`, bytes);
  return bytes;
}

for (const findings of [0, 1, 12, 20]) {
  test(`a report of ${findings} findings is A4, with no blank page and nothing split`, async ({
    site,
  }) => {
    const photos = await Promise.all(
      Array.from({ length: findings * 3 }, (_, label) => cameraPhoto({ label, width: 320 })),
    );
    const { pages, text, images } = await readPdf(await print(site, photos));

    expect(images).toHaveLength(findings * 3);
    for (const [index, page] of pages.entries()) {
      expect(page.size).toEqual([expect.closeTo(595, -0.5), expect.closeTo(842, -0.5)]);
      expect(page.text).toContain(`Página ${index + 1} de ${pages.length}`);
      expect(page.text).toMatch(/Exemplo \d|Resultado|Assinaturas/);
      expect(page.images).toHaveLength(3 * (page.text.split('Observação:').length - 1));
      for (const { box } of page.images) {
        expect(Math.min(box.left, box.bottom)).toBeGreaterThan(39);
        expect(box.bottom + box.height).toBeLessThan(842 - 39);
        expect(box.left + box.width).toBeLessThan(595 - 39);
      }
    }
    expect(pages.at(-1).text).toMatch(/Assinaturas.*pela inspeção.*pelo local/s);
    expect(text.split('Checklist completo')[1].match(/Pergunta de exemplo/g)).toHaveLength(30);
    expect(text).not.toMatch(/aprovad/i);
  });
}

test('a PDF is its photos plus under 400 kB, so thirty of 250 kB stay under 8 MB', async ({
  site,
}) => {
  const grain = await sharp(await grainyPhoto(1))
    .resize(1200)
    .raw()
    .toBuffer({ resolveWithObject: true });
  const photos = await Promise.all(
    Array.from({ length: 30 }, (_, left) =>
      sharp(grain.data, { raw: grain.info })
        .extract({ left, top: 0, width: 1024, height: 768 })
        .jpeg({ quality: 50 })
        .toBuffer(),
    ),
  );
  const besidesPhotos = (await print(site, photos)).length - Buffer.concat(photos).length;
  expect(besidesPhotos).toBeGreaterThan(0);
  expect(besidesPhotos).toBeLessThan(400_000);
});
