import type { Sharing } from '@prumo/frontend/services/services';
import { browserFiles } from './browserFiles';

async function download(path: string) {
  const href = await browserFiles.displayUri(path);
  if (!href) throw new Error(`${path} is missing.`);
  Object.assign(document.createElement('a'), { href, download: path.split('/').pop() }).click();
}

/** The share sheet: a file is downloaded, and a text goes to the clipboard. */
export const browserSharing: Sharing = {
  shareText: (text) => navigator.clipboard.writeText(text),
  shareFile: download,
  openFile: download,
};
