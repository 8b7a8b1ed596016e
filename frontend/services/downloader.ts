export interface DownloadProgress {
  bytesWritten: number;
  /** Not above zero when the site does not say. */
  totalBytes: number;
}

interface DownloadOptions {
  signal: AbortSignal;
  onProgress: (progress: DownloadProgress) => void;
}

export interface Downloader {
  /** Saves the PDF at `url` under a storage path, whole or not at all. */
  downloadPdf(url: string, path: string, options: DownloadOptions): Promise<void>;
}

/** The site answered with something else, such as its error page or a Wi-Fi sign-in page. */
export class NotPdfError extends Error {}

/** How much of each end of a file `assertWholePdf` takes. */
export const PDF_END_BYTES = 4096;

// A PDF laid out for the web also has an end mark near its start, where the offset is zero.
const END_MARK = /startxref\s+0*[1-9]\d*\s*%%EOF/;

/** From a site that states no length, a cut connection looks like the end of the file. */
export function assertWholePdf(head: Uint8Array, tail: Uint8Array) {
  if (!String.fromCharCode(...head).includes('%PDF-')) throw new NotPdfError();
  if (!END_MARK.test(String.fromCharCode(...tail))) throw new Error('The PDF is cut short.');
}
