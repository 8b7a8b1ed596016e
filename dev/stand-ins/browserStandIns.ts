import type { Services } from '@prumo/frontend/services/services';
import { browserDownloader } from './browserDownloader';
import { browserFiles } from './browserFiles';
import { BrowserHtmlView } from './BrowserHtmlView';
import { browserPrinter } from './browserPrinter';
import { browserSharing } from './browserSharing';
import { keepCoveredScreensLaidOut } from './coveredScreens';
import { createFakeServer } from './fakeServer/fakeServer';

/**
 * What only a phone has, done with what a browser has. `?server=…` also replaces the server, and
 * `?billing=none` takes the store away.
 */
export function browserStandIns(): Partial<Services> {
  keepCoveredScreensLaidOut();
  const query = new URLSearchParams(location.search);
  const behaviour = query.get('server');
  return {
    ...(behaviour && { server: createFakeServer(behaviour, Number(query.get('delay'))) }),
    ...(query.get('billing') === 'none' && { billing: undefined }),
    files: browserFiles,
    printer: browserPrinter,
    sharing: browserSharing,
    downloader: browserDownloader,
    HtmlView: BrowserHtmlView,
  };
}
