import { once } from 'node:events';
import { createServer } from 'node:http';
import { books } from '../../backend/data/tables/study';
import { publishRecord, SAMPLE_RECORDS } from '../../backend/test/support/records';
import { expect, test as journey } from '../support/journey';

const PDF = `%PDF-1.4\n${'%'.repeat(2_000_000)}\nstartxref\n9\n%%EOF\n`;
const FIRST_HALF = PDF.slice(0, PDF.length / 2);

const test = journey.extend({
  /** A book's site, whose replies the test writes by hand. */
  bookSite: async ({ server }, use) => {
    const site = createServer().listen(0, '127.0.0.1');
    await once(site, 'listening');
    const pdfUrl = `http://127.0.0.1:${site.address().port}/livro.pdf`;
    // Straight into the table, since the admin takes no such plain-http address.
    await server.context.db
      .insert(books)
      .values({ ...SAMPLE_RECORDS.books, title: 'A amostra', pdfUrl, published: true });
    await use(site);
    site.close().closeAllConnections();
  },
});

test('the dictionary and the tips ignore accents, case and how an NR is written', async ({
  phone,
  server,
}) => {
  await publishRecord(server, 'terms', { term: 'ábaco de exemplo', definition: 'Veja a NR-6.' });
  await phone.openRow('Estudo', 'Dicionário');
  await expect(phone.button('ábaco de exemplo')).toBeInViewport();
  await expect(phone.text('A')).toHaveCount(1);
  await phone.review('dictionary');

  const search = phone.getByRole('searchbox');
  for (const [typed, found] of [
    ['nr6', 'ábaco de exemplo'],
    ['protecao', /Proteção/],
    ['NR 06', 'ábaco de exemplo'],
    ['ESPACO', 'Espaço confinado'],
  ]) {
    await search.fill('xyzw');
    await expect(phone.text('Nenhum termo encontrado')).toBeVisible();
    await search.fill(typed);
    await expect(phone.button(found).first()).toBeVisible();
  }
  await phone.review('dictionary-search');
  await phone.button('Espaço confinado').click();
  await expect(phone.getByRole('heading', { name: 'Espaço confinado' })).toBeVisible();
  await phone.review('term');

  await phone.reload();
  await phone.openRow('Estudo', 'Dicas');
  const groups = phone.getByRole('heading', { level: 2 });
  await expect(groups).toHaveText(['CAT']);
  await phone.review('tips');
  await phone.button(/^Tema:/).click();
  await phone.getByRole('radio', { name: 'Permissão de trabalho' }).click();
  await search.fill('ESPACO');
  await expect(groups).toHaveText(['Permissão de trabalho']);
  await expect(phone.text(/espaço/i).first()).toBeVisible();
  await search.fill('xyzw');
  await expect(phone.text('Nenhuma dica encontrada')).toBeVisible();
  await phone.review('tips-none-found');
});

test('each study list tells a failed load from an empty one', async ({ openPhone }) => {
  const offline = await openPhone({ prepare: (page) => page.goOffline() });
  const empty = await openPhone({ query: '?server=empty' });
  for (const row of ['Quiz', 'Cursos', 'Dicionário', 'Dicas', 'Livros']) {
    await offline.openRow('Estudo', row);
    await expect(offline.button('Tentar de novo')).toBeVisible();
    await offline.back();
    await empty.openRow('Estudo', row);
    await expect(empty.text(/^Nenhuma? \S+ publicad[oa]$/)).toBeVisible();
    if (row === 'Quiz') await empty.review('quiz-empty');
    await empty.back();
  }
});

test('a book counts as downloaded only when whole, and then opens offline', async ({
  phone,
  bookSite,
}) => {
  const download = phone.button('Baixar A amostra');
  async function startDownload(headers = {}) {
    const [[, reply]] = await Promise.all([once(bookSite, 'request'), download.click()]);
    return reply.writeHead(200, { 'access-control-allow-origin': '*', ...headers });
  }
  await phone.openRow('Estudo', 'Livros');

  (await startDownload({ 'content-length': PDF.length })).write(FIRST_HALF);
  await phone.back();
  await phone.openRow('Estudo', 'Livros');
  await expect(phone.text('Baixando: 1 MB de 2 MB')).toBeVisible();
  await phone.review('books-downloading');
  await phone.button('Cancelar o download').click();

  (await startDownload()).end('<html>Em manutenção</html>');
  await expect(phone.text(/^O site do livro não enviou um PDF/)).toBeVisible();
  (await startDownload()).end(FIRST_HALF);
  await expect(phone.text(/^O livro não foi baixado/)).toBeVisible();
  expect(await phone.storedFiles('books/')).toEqual([]);

  (await startDownload()).end(PDF);
  await expect(phone.text('Baixado · 2 MB')).toBeVisible();
  await phone.review('books-downloaded');
  bookSite.close();
  await phone.goOffline();
  await phone.reload();
  await phone.openRow('Estudo', 'Livros');
  const opened = await phone.fileDownloadedBy(phone.button('Abrir A amostra'));
  expect(opened.name).toBe('A-amostra.pdf');
  expect(opened.buffer.toString('latin1')).toBe(PDF);

  await phone.button('Excluir do aparelho').click();
  await phone.button('Excluir').click();
  await expect(download).toBeVisible();
  expect(await phone.storedFiles('books/')).toEqual([]);
});
