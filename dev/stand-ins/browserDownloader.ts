import {
  assertWholePdf,
  type Downloader,
  PDF_END_BYTES,
} from '@prumo/frontend/services/downloader';
import { writeBlob } from './browserFiles';

const bytesOf = async (blob: Blob) => new Uint8Array(await blob.arrayBuffer());

/** A browser reads only from sites that allow it with CORS headers, which a phone does not need. */
export const browserDownloader: Downloader = {
  async downloadPdf(url, path, { signal, onProgress }) {
    const { ok, status, headers, body } = await fetch(url, { signal });
    if (!ok || !body) throw new Error(`${url} answered ${status}.`);

    const totalBytes = Number(headers.get('content-length'));
    let bytesWritten = 0;
    const counter = new TransformStream<Uint8Array, Uint8Array>({
      transform(chunk, output) {
        bytesWritten += chunk.length;
        onProgress({ bytesWritten, totalBytes });
        output.enqueue(chunk);
      },
    });
    const pdf = await new Response(body.pipeThrough(counter), { headers }).blob();
    assertWholePdf(
      await bytesOf(pdf.slice(0, PDF_END_BYTES)),
      await bytesOf(pdf.slice(-PDF_END_BYTES)),
    );
    await writeBlob(path, pdf);
  },
};
