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

// The offset must not be zero: a linearised PDF has such an end mark near its start.
const END_MARK = /startxref\s+0*[1-9]\d*\s*%%EOF/;

/** Checks both ends: when a site states no length, a cut download looks like a finished one. */
export function assertWholePdf(head: Uint8Array, tail: Uint8Array) {
  if (!String.fromCharCode(...head).includes('%PDF-')) throw new NotPdfError();
  if (!END_MARK.test(String.fromCharCode(...tail))) throw new Error('The PDF is cut short.');
}
