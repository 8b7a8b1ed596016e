import { deviceDownloader } from '../services/device/deviceDownloader';
import { cancelBookDownload, downloadBook, openBook, removeBook } from '../store/study/bookThunks';
import { disk } from './support/disk';
import { launch } from './support/launch';
import { downloads } from './support/native/fileSystem';

const WEB_LAYOUT_START = '%PDF-1.6\nstartxref\n0\n%%EOF\n';
const PDF = `${WEB_LAYOUT_START}${'x'.repeat(10_000)}\nstartxref\r\n116\r\n%%EOF\r\n\0\0\0`;
const ADDRESS = 'https://example.org/um%20livro.pdf';
const BOOK = {
  id: '00000000-0000-4000-8000-000000000001',
  title: 'Ruído: 100% / exemplo?',
  authors: '',
  year: null,
  summary: 'Resumo.',
  pdfUrl: 'https://example.org/um livro.pdf',
  coverUrl: null,
};
const PATH = `books/${BOOK.id}/Ruido-100-exemplo.pdf`;

const openFile = jest.fn();
const launchApp = () => launch({ downloader: deviceDownloader, sharing: { openFile } });
const pdfsAnywhere = () => [...disk.entries.keys()].filter((path) => path.includes('.pdf'));

function expectNothingKept(store) {
  const { books, bookDownloads } = store.getState();
  expect([books, bookDownloads, pdfsAnywhere()]).toEqual([{}, {}, []]);
}

async function launchWithBook() {
  downloads.set(ADDRESS, { body: PDF });
  const store = await launchApp();
  expect(await store.dispatch(downloadBook(BOOK))).toBeUndefined();
  return store;
}

test('a downloaded book opens offline after an update moves the app, until it is removed', async () => {
  await launchWithBook();
  expect(pdfsAnywhere()).toHaveLength(1);
  downloads.clear();
  disk.emptyCache();
  disk.moveContainer('/B');

  const store = await launchApp();
  expect(store.getState().books[BOOK.id].bytes).toBe(PDF.length);
  await store.dispatch(openBook(BOOK.id));
  expect(openFile).toHaveBeenCalledWith(PATH, 'pdf');
  expect(String(disk.get(PATH))).toBe(PDF);

  await store.dispatch(removeBook(BOOK.id));
  expectNothingKept(store);
});

test.each([
  ['an error page sent as a success', { body: '<html>Erro</html>' }, 'notPdf'],
  ['an empty reply', { body: '' }, 'notPdf'],
  ['a refusal', { body: PDF, status: 404 }, 'notDownloaded'],
  ['a cut connection', { body: PDF, cut: true }, 'notDownloaded'],
  ['half a file sent as a success', { body: PDF.slice(0, 6000) }, 'notDownloaded'],
  ['a file cut at its early end mark', { body: WEB_LAYOUT_START }, 'notDownloaded'],
])('%s leaves no book and no file', async (_name, reply, problem) => {
  downloads.set(ADDRESS, reply);
  const store = await launchApp();
  expect(await store.dispatch(downloadBook(BOOK))).toBe(problem);
  expectNothingKept(store);
});

test('a download shows its progress, ignores a second tap and cancels without complaint', async () => {
  downloads.set(ADDRESS, { body: PDF, after: new Promise(() => {}) });
  const store = await launchApp();
  const first = store.dispatch(downloadBook(BOOK));
  await store.dispatch(downloadBook(BOOK));
  expect(store.getState().bookDownloads[BOOK.id]).toEqual({
    bytesWritten: PDF.length >> 1,
    totalBytes: PDF.length,
  });

  cancelBookDownload(BOOK.id);
  expect(await first).toBeUndefined();
  expectNothingKept(store);
});

test('a cancel that comes too late to stop the transfer still keeps nothing', async () => {
  downloads.set(ADDRESS, { body: PDF });
  const store = await launchApp();
  store.subscribe(() => {
    if (store.getState().bookDownloads[BOOK.id]?.bytesWritten === PDF.length)
      cancelBookDownload(BOOK.id);
  });
  await store.dispatch(downloadBook(BOOK));
  expectNothingKept(store);
});

test('a book whose file is gone is offered for download again', async () => {
  const store = await launchWithBook();
  disk.lose(PATH);
  expect(await store.dispatch(openBook(BOOK.id))).toBe('fileLost');
  expect(openFile).not.toHaveBeenCalled();
  expectNothingKept(store);
});
