import { addPoll } from '../../backend/test/support/polls';
import { publishRecord } from '../../backend/test/support/records';
import { expect, test } from '../support/journey';

const BAD_REPLIES = {
  'a captive portal': { contentType: 'text/html', body: '<h1>Conecte-se ao Wi-Fi</h1>' },
  'a portal that answers 404': { status: 404, contentType: 'text/html', body: '<h1>404</h1>' },
  'JSON of another shape': { json: [{ id: 1, title: null }] },
  'JSON null': { contentType: 'application/json', body: 'null' },
  'JSON cut short': { contentType: 'application/json', body: '[{"id":' },
};

async function expectContent(phone, when) {
  await expect(phone.text('Notícia de exemplo'), when).toBeVisible();
  await expect(phone.button(/^DDS de hoje/i), when).toBeVisible();
  await phone.openRow('Mais', 'Enquete');
  await expect(phone.text('Tema da semana'), when).toBeVisible();
  await phone.back();
  await phone.openTab('NRs');
  await expect(phone.button(/^NR-1 /), when).toBeVisible();
}

test.beforeEach(async ({ server }) => {
  await publishRecord(server, 'news');
  await addPoll(server, '2027-01-04', ['Tema da semana', 'Outro tema']);
});

test('a reply that is not the server’s leaves the cache as it was', async ({ phone }) => {
  await expectContent(phone, 'online');
  for (const [name, reply] of Object.entries(BAD_REPLIES)) {
    await phone.route('**/api/**', (route) => route.fulfill(reply));
    await phone.reload();
    await expect(phone.text(/Mostrando dados salvos/), name).toBeVisible();
    await expectContent(phone, name);
  }
});

test('fields that a later server adds are ignored', async ({ openPhone }) => {
  const withExtra = (_key, value) =>
    value?.constructor === Object ? { ...value, addedLater: [1] } : value;
  async function addFields(route) {
    const response = await route.fetch();
    const text = await response.text();
    await route.fulfill({ status: response.status(), json: text && JSON.parse(text, withExtra) });
  }
  const phone = await openPhone({ prepare: (page) => page.route('**/api/**', addFields) });
  await expectContent(phone, 'with extra fields');
  await phone.unrouteAll({ behavior: 'ignoreErrors' });
});

test('a server that never answers ends in Retry', async ({ openPhone }) => {
  const phone = await openPhone({ prepare: (page) => page.route('**/api/**', () => {}) });
  await phone.openRow('Mais', 'Notícias');
  await expect(phone.getByRole('progressbar', { name: 'Carregando' })).toBeVisible();
  await expect(phone.button('Tentar de novo')).toBeVisible();
});
