export interface Downloader {
  /** Saves the PDF at `url` under a storage path, whole or not at all. */
  downloadPdf(url: string, path: string): Promise<void>;
}
