import type { Downloader } from '@prumo/frontend/services/downloader';
import { writeBlob } from './browserFiles';

export const browserDownloader: Downloader = {
  downloadPdf: async (url, path) => writeBlob(path, await (await fetch(url)).blob()),
};
