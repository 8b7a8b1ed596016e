import { review } from './review';

/** Runs in the page, where the stand-in for the phone's files keeps them in IndexedDB. */
async function listStoredFiles() {
  const result = (request) =>
    new Promise((done) => (request.onsuccess = () => done(request.result)));
  if ((await indexedDB.databases()).length === 0) return [];
  const database = await result(indexedDB.open('keyval-store'));
  return result(database.transaction('keyval').objectStore('keyval').getAllKeys());
}

/** Short ways to find what a user sees. Screens under the open one stay in the page, hidden. */
export const shortcutsOf = (page) => ({
  button: (name) => page.getByRole('button', { name, exact: true }),
  field: (name) => page.getByRole('textbox', { name, exact: true }),
  text: (text) => page.getByText(text, { exact: true }).filter({ visible: true }),
  review: (name) => review(page, name),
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
  storedFiles: async (prefix) =>
    (await page.evaluate(listStoredFiles)).filter((path) => path.startsWith(prefix)),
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
