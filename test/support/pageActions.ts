import { readFile } from 'node:fs/promises';
import { expect } from '@playwright/test';
import { review } from './review';
import { onStoredFiles } from './storedFiles';

/** Short ways to find what a user sees. Screens under the open one stay in the page, hidden. */
export const shortcutsOf = (page) => ({
  button: (name) => page.getByRole('button', { name, exact: true }),
  field: (name) => page.getByRole('textbox', { name, exact: true }),
  text: (text) => page.getByText(text, { exact: true }).filter({ visible: true }),
  review: (name) => review(page, name),
  /** Presses a control, and answers the file dialog that it opens. */
  async pickFiles(control, files) {
    const [chooser] = await Promise.all([page.waitForEvent('filechooser'), control.click()]);
    await chooser.setFiles(files);
  },
  async fileDownloadedBy(control) {
    const [download] = await Promise.all([page.waitForEvent('download'), control.click()]);
    return { name: download.suggestedFilename(), buffer: await readFile(await download.path()) };
  },
});

export const phoneActionsOf = (page) => ({
  openTab: (name) => page.getByRole('tab', { name }).click(),
  /** Opens the row of the Estudo or Mais tab whose title starts so. */
  async openRow(tab, title) {
    await page.openTab(tab);
    await page.getByRole('button', { name: new RegExp(`^${title}`) }).click();
  },
  back: () => page.button('Voltar').click(),
  goOffline: () => page.route('**/api/**', (route) => route.abort()),
  goOnline: () => page.unroute('**/api/**'),
  returnToForeground: () =>
    page.evaluate(() => document.dispatchEvent(new Event('visibilitychange'))),
  storedFiles: async (prefix) =>
    ((await onStoredFiles(page, 'getAllKeys')) ?? []).filter((path) => path.startsWith(prefix)),
  /** Waits for the one file whose path starts so. */
  expectStored: (prefix) => expect.poll(() => page.storedFiles(prefix)).toHaveLength(1),
  /** The address that pressing a control hands to the browser. Nothing is loaded from it. */
  async linkOpenedBy(control) {
    await page.evaluate(() => {
      window.openedLink = new Promise((resolve) => (window.open = resolve));
    });
    await control.click();
    return page.evaluate(() => window.openedLink);
  },
});

export const adminActionsOf = (page) => ({
  openArea: (name) =>
    page.getByRole('navigation').getByRole('button', { name, exact: true }).click(),
});
