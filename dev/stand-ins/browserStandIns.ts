import type { Services } from '@prumo/frontend/services/services';
import { browserDownloader } from './browserDownloader';
import { browserFiles } from './browserFiles';
import { BrowserHtmlView } from './BrowserHtmlView';
import { browserPrinter } from './browserPrinter';
import { browserSharing } from './browserSharing';

/** What only a phone has, done with what a browser has. */
export function browserStandIns(): Partial<Services> {
  return {
    files: browserFiles,
    printer: browserPrinter,
    sharing: browserSharing,
    downloader: browserDownloader,
    HtmlView: BrowserHtmlView,
  };
}
