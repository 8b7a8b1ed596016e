import { EMPTY_REMARK } from '@prumo/domain/models/audit';
import { buildReport } from '@prumo/domain/rules/report';
import fc from 'fast-check';
import { Platform, Share } from 'react-native';
import { finishedOf, sampleChecklist } from '../../domain/test/support/audits';
import { cameraPhoto, grainyPhoto } from '../../test/support/photos';
import { deviceFiles } from '../services/device/deviceFiles';
import { devicePhotos } from '../services/device/devicePhotos';
import { devicePrinter } from '../services/device/devicePrinter';
import { deviceSharing } from '../services/device/deviceSharing';
import { exportReport } from '../services/report/exportReport';
import { reportHtml } from '../services/report/reportHtml';
import { saveNow } from '../store/store';
import { photoPaths, pickPhotos, savedAudit } from './support/audits';
import { disk } from './support/disk';
import { launch } from './support/launch';
import otherApps from './support/native/otherApps';

const reportOf = (audit) => buildReport(audit, sampleChecklist(audit.answers.length).items);
const print = (audit, photos?) =>
  exportReport({ files: deviceFiles, photos, printer: devicePrinter }, reportOf(audit));
const imagesIn = (page) => [...String(page).matchAll(/src="([^"]*)"/g)].map(([, source]) => source);

test("the PDF is A4 at a fixed text size, and is kept under the report's latest name", async () => {
  await print(finishedOf('yn'));
  const path = await print(finishedOf('yn', { site: 'A&B / Galpão 2' }));

  expect(otherApps.printToFileAsync.mock.lastCall[0]).toMatchObject({
    width: 595,
    height: 842,
    textZoom: 100,
    margins: { top: 40, right: 40, bottom: 40, left: 40 },
  });
  expect(path).toMatch(/\/reports\/Inspecao_NR-35_A-B-Galpao-2_2027-01-07\.pdf$/);
  expect([...disk.files(), ...disk.files(disk.cache)]).toEqual([path]);
});

test("photos travel inside the page, after the cache is emptied and the app's folder moves", async () => {
  const store = await launch({ photos: devicePhotos });
  const auditId = await savedAudit(store, 'ny');
  const photos = await Promise.all([400, 440, 480].map((width) => cameraPhoto({ width })));
  await pickPhotos(store, auditId, photos);
  await store.dispatch(saveNow());

  disk.emptyCache();
  disk.moveContainer('/B');
  const audit = (await launch()).getState().audits[auditId];
  const paths = photoPaths(store, auditId);
  const inline = paths.map((path) => `data:image/jpeg;base64,${disk.get(path).toString('base64')}`);
  expect(inline).toHaveLength(3);
  expect(imagesIn(disk.get(await print(audit)))).toEqual(inline);

  disk.lose(paths[0]);
  const page = String(disk.get(await print(audit)));
  expect(imagesIn(page)).toEqual(inline.slice(1));
  expect(page).toContain('Foto indisponível');
  expect(page).not.toContain('file:');
});

test('sixty heavy photos all print, in under 8 MB, and the audit keeps them as they were', async () => {
  const jpeg = await devicePhotos.toReportJpeg(disk.put('/DCIM/1.jpg', await grainyPhoto(1)));
  const paths = Array.from({ length: 60 }, (_, index) => `photos/${index}.jpg`);
  for (const path of paths) await deviceFiles.writeBase64(path, jpeg);
  const remarks = paths.map((path) => ({ ...EMPTY_REMARK, photoUris: [path] }));
  // All sixty are alike, so one is shrunk for them all.
  let shrunk;
  const photos = { toReportJpeg: (...call) => (shrunk ??= devicePhotos.toReportJpeg(...call)) };

  const images = imagesIn(disk.get(await print(finishedOf('n'.repeat(60), { remarks }), photos)));

  expect(images.length).toBe(60);
  expect(Buffer.byteLength(images.join(''), 'base64')).toBeLessThan(7_600_000);
  expect(await deviceFiles.sizeOf('photos')).toBe(60 * Buffer.byteLength(jpeg, 'base64'));
});

test('a page too long for Android is refused, and never saved as a blank PDF', async () => {
  await expect(devicePrinter.printToPdf('x'.repeat(16_000_000), 'a.pdf')).rejects.toThrow();
  expect(disk.files()).toEqual([]);
});

test('nothing typed in any field changes the tags of the page', () => {
  function tagsWith(text) {
    const remark = { note: text, action: text, responsible: text, dueDate: '', photoUris: [] };
    const audit = finishedOf('ny', {
      site: text,
      auditor: text,
      remarks: { 0: remark, 1: remark },
    });
    return reportHtml(reportOf(audit), {}, new Date(0)).match(/<style>[^<]*|<[^>]*>?/g);
  }
  const pieces = ['<script>', '</style>', '<!--', '"', "'", '>', '<', '&', '${x}', '\\', '\nx'];
  fc.assert(
    fc.property(fc.string({ unit: fc.constantFrom(...pieces), minLength: 1 }), (text) => {
      expect(tagsWith(text)).toEqual(tagsWith('texto'));
    }),
    { seed: 35 },
  );
});

test('an export that fills the storage fails, and leaves no half PDF with the audit', async () => {
  disk.failAfter(6, 'full');
  await expect(print(finishedOf('y'))).rejects.toThrow('ENOSPC');
  expect([...disk.files(), ...disk.files(disk.cache)]).toEqual([]);
});

describe('handing over', () => {
  const SHARED = [
    'file:///A/Documents/reports/Inspecao.pdf',
    expect.objectContaining({ mimeType: 'application/pdf', UTI: 'com.adobe.pdf' }),
  ];
  beforeEach(() => void disk.put('reports/Inspecao.pdf', '%PDF'));

  test('a file goes to the share sheet under its own name and type', async () => {
    await deviceSharing.shareFile('reports/Inspecao.pdf', 'pdf');
    expect(otherApps.shareAsync.mock.calls).toEqual([SHARED]);
  });

  test("a file opens in Android's viewer, or else in the share sheet", async () => {
    if (Platform.OS === 'android') {
      await deviceSharing.openFile('reports/Inspecao.pdf', 'pdf');
      expect(otherApps.startActivity).toHaveBeenCalledWith('android.intent.action.VIEW', {
        data: expect.stringMatching(/^content:.*Inspecao\.pdf$/),
        type: 'application/pdf',
        flags: 1,
      });
      otherApps.startActivity.mockRejectedValueOnce(new Error('No Activity found'));
    }
    await deviceSharing.openFile('reports/Inspecao.pdf', 'pdf');
    expect(otherApps.shareAsync.mock.calls).toEqual([SHARED]);
  });

  test('a text goes to the share sheet', async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'dismissedAction' });
    await deviceSharing.shareText('Olá');
    expect(share).toHaveBeenCalledWith({ message: 'Olá' });
  });
});
