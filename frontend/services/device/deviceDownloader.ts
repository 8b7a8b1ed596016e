import { randomUUID } from 'expo-crypto';
import { File, Paths } from 'expo-file-system';
import { assertWholePdf, type Downloader, PDF_END_BYTES } from '../downloader';
import { discardCached, replaceFile } from './deviceFiles';

function checkEnds(file: File) {
  const handle = file.open();
  try {
    const head = handle.readBytes(PDF_END_BYTES);
    handle.offset = Math.max(0, file.size - PDF_END_BYTES);
    assertWholePdf(head, handle.readBytes(PDF_END_BYTES));
  } finally {
    handle.close();
  }
}

export const deviceDownloader: Downloader = {
  async downloadPdf(url, path, options) {
    // Android writes as it receives. In the cache, the system clears what a killed app leaves.
    const received = new File(Paths.cache, `${randomUUID()}.pdf`);
    const cachedUri = received.uri;
    try {
      // Android refuses an address whose spaces are not escaped.
      await File.downloadFileAsync(new URL(url).href, received, options);
      checkEnds(received);
      await replaceFile(path, (partial) => received.move(partial));
    } finally {
      discardCached(cachedUri);
    }
  },
};
