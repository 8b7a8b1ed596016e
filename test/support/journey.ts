import { resolve } from 'node:path';
import { test as base, expect } from '@playwright/test';
import { startTestServer, templateFixture } from '../../backend/test/support/testServer';
import { adminActionsOf, phoneActionsOf, shortcutsOf } from './pageActions';
import { PHONE, startPreviewSite } from './previewSite';

export { expect };

// Importers start child processes, which inherit this loader to run TypeScript source.
process.execArgv.push('--import', 'tsx');

const DESKTOP = { viewport: { width: 1280, height: 900 }, locale: 'pt-BR', timezoneId: 'UTC' };

// Chromium logs every refused request, and Paper asks for a native animation driver even in a browser.
// Playwright's clock is a script, which the admin's script-free NR preview refuses.
const NOT_OURS =
  /^(Failed to load resource|Animated: `useNativeDriver` is not supported|Blocked script execution in 'about:srcdoc')/;

const isComplaint = (message) =>
  ['error', 'warning'].includes(message.type()) && !NOT_OURS.test(message.text());

/** The app saves on a short timer. A longer one in the same page fires after it, however busy the machine. */
function relaunchAfterSaving(page) {
  const reload = page.reload.bind(page);
  return () =>
    page.evaluate(() => new Promise((done) => setTimeout(done, 150))).then(() => reload());
}

/** Each journey gets the real server on a new database with the starter content. */
export const test = base.extend({
  site: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
    async ({}, use) => {
      const site = await startPreviewSite();
      await use(site);
      await site.stop();
    },
    { scope: 'worker' },
  ],

  template: templateFixture({ content: true }),

  server: async ({ site, template }, use) => {
    const server = await startTestServer({ template, adminFolder: resolve('admin/dist') });
    await site.use(server);
    await use({ ...server, url: await server.app.listen({ host: '127.0.0.1', port: 0 }) });
    server.app.server.closeAllConnections();
    await server.stop();
  },

  /** A browser profile of its own whose clock starts at the server's. Its console must stay clean. */
  openPage: async ({ browser, server }, use) => {
    const complaints = [];
    await use(async (options) => {
      const context = await browser.newContext(options);
      await context.clock.setSystemTime(server.context.clock());
      const page = await context.newPage();
      page.on('pageerror', (error) => complaints.push(error.stack));
      page.on('console', (message) => isComplaint(message) && complaints.push(message.text()));
      return Object.assign(page, shortcutsOf(page));
    });
    await Promise.all(browser.contexts().map((context) => context.close()));
    expect(complaints).toEqual([]);
  },

  /** Moves the clocks of the server and of every open page. */
  travelTo: ({ browser, server }, use) =>
    use(async (instant) => {
      server.setTime(instant);
      for (const context of browser.contexts()) await context.clock.setSystemTime(instant);
    }),

  /** A new installation. `prepare` gets its page before the app starts; `reload()` relaunches it. */
  openPhone: ({ openPage, site }, use) =>
    use(async ({ prepare, query = '', ...options } = {}) => {
      const page = await openPage({ ...PHONE, ...options });
      Object.assign(page, phoneActionsOf(page), { reload: relaunchAfterSaving(page) });
      await prepare?.(page);
      await page.goto(`${site.url}/${query}`);
      return page;
    }),

  openAdmin: ({ openPage, server }, use) =>
    use(async ({ signedIn = true, ...options } = {}) => {
      const page = await openPage({ ...DESKTOP, ...options });
      if (signedIn) {
        const { cookie } = await server.editor();
        await page.context().addCookies([{ ...cookie, domain: '127.0.0.1', path: '/admin' }]);
      }
      await page.goto(`${server.url}/admin`);
      return Object.assign(page, adminActionsOf(page));
    }),

  phone: async ({ openPhone }, use) => use(await openPhone()),
  admin: async ({ openAdmin }, use) => use(await openAdmin()),
});
