import { correctNrText, nrItem, publishNrText } from '../../backend/test/support/nrTexts';
import { startAudit } from '../support/audits';
import { expect, test } from '../support/journey';
import { findNr, nrRow, nrText, openNr } from '../support/nrs';

const FILLER = 'Texto de exemplo, sem valor legal, que ocupa algumas linhas da tela. ';

const chapter = (number) =>
  `<h2 id="item-${number}">${number} Capítulo de exemplo</h2>\n` +
  Array.from({ length: 30 }, (_, at) =>
    nrItem(`${number}.${at + 1}`, FILLER.repeat(1 + (at % 5))),
  ).join('');

const WIDE_ROW = `<tr>${'<td>Coluna de exemplo</td>'.repeat(8)}<td>Proteção na tabela</td></tr>`;

const NR_6 = [
  '<h1>NR 06 - AMOSTRA</h1>',
  '<p class="history">Portaria de exemplo</p>',
  nrItem('6.0.1', 'Amostra sobre <strong>proteção</strong> individual, que cita a NR-6 e a NR-16.'),
  chapter('6.1'),
  chapter('6.2'),
  '<h2 id="anexo-i"><del>ANEXO I</del> (Revogado)</h2>',
  '<p><del>Espaço de PROTEÇÃO.</del> <a href="https://example.org/ato">Ato de exemplo</a></p>',
  '<p class="figure" data-page="7">Figura: veja a página 7 do PDF oficial.</p>',
  `<table>${WIDE_ROW}</table>`,
].join('\n');

test('search ignores accents, case and how an NR is spelled, in the list and in a text', async ({
  server,
  openPhone,
}) => {
  await publishNrText(server, 'NR-6', NR_6);
  const phone = await openPhone();
  const searches = {
    ESPACO: ['NR-33'],
    protecao: ['NR-6', 'NR-23'],
    nr6: ['NR-6'],
    'NR 06': ['NR-6'],
  };
  for (const [search, ids] of Object.entries(searches)) {
    await findNr(phone, search);
    await expect(nrRow(phone, 'NR-\\d+')).toHaveCount(ids.length);
    for (const id of ids) await expect(nrRow(phone, id)).toBeVisible();
  }
  await findNr(phone, 'nr 99');
  await expect(phone.text('Nenhuma NR encontrada')).toBeVisible();

  const text = await openNr(phone, 'NR-6');
  const current = text.locator('mark[aria-current]');
  async function expectMatch(count, ...wording) {
    await expect(current).toHaveText(wording);
    await expect(current.first()).toBeInViewport();
    await expect(phone.text(count)).toBeVisible();
  }
  await phone.button('Buscar no texto').click();
  const box = phone.getByRole('searchbox', { name: 'Buscar no texto' });
  await box.fill('nr6');
  await expectMatch('1 de 2', 'NR 06');
  await box.fill('ESPACO');
  await expectMatch('1 de 1', 'Espaço');
  await box.fill('NR 06');
  await phone.button('Próximo resultado').click();
  await expectMatch('2 de 2', 'NR-6');
  await box.fill('portaria');
  await expectMatch('1 de 1', 'Portaria');
  await box.fill('protecao individual');
  await expectMatch('1 de 1', 'proteção', 'individual');
  await box.fill('valor legal');
  await phone.button('Resultado anterior').click();
  await expectMatch('180 de 180', 'valor legal');

  await box.fill('protecao');
  await expectMatch('1 de 3', 'proteção');
  await phone.button('Próximo resultado').click();
  await expectMatch('2 de 3', 'PROTEÇÃO');
  await phone.review('nr-reader-search');
  await phone.button('Próximo resultado').click();
  await expectMatch('3 de 3', 'Proteção');

  await box.fill('(.*');
  await expect(phone.text('Nenhum resultado')).toBeVisible();
  await box.fill('amostra');
  await phone.button('Fechar a busca').click();
  await expect(text.locator('mark')).toHaveCount(0);
  await expect(text.locator('h1')).toHaveText('NR 06 - AMOSTRA');
});

test('the reader has contents, scrolls wide tables, opens links outside and keeps its place', async ({
  server,
  openPhone,
  travelTo,
}) => {
  await publishNrText(server, 'NR-6', NR_6);
  const phone = await openPhone();
  const text = await openNr(phone, 'NR-6');
  await text.getByText('Publicação e alterações').click();
  await expect(text.getByText('Portaria de exemplo')).toBeVisible();

  await phone.button('Índice').click();
  await expect(phone.text('ANEXO I')).toHaveCSS('text-decoration-line', 'line-through');
  await phone.review('nr-contents');
  await phone.button('ANEXO I (Revogado)').click();
  await expect(text.locator('table')).toBeInViewport();
  const overflowOf = (tag) =>
    text.locator(tag).evaluate((box) => box.scrollWidth - box.clientWidth);
  expect(await overflowOf('table')).toBeGreaterThan(0);
  expect(await overflowOf('html')).toBe(0);

  const { pdfUrl } = (await server.get('/nrs/NR-6')).body;
  expect(await phone.linkOpenedBy(text.getByText('Ato de exemplo'))).toBe(
    'https://example.org/ato',
  );
  expect(await phone.linkOpenedBy(text.getByText('Figura:'))).toBe(`${pdfUrl}#page=7`);

  await phone.button('Índice').click();
  await phone.button('6.2 Capítulo de exemplo').click();
  const place = text.getByRole('heading', { name: '6.2 Capítulo' });
  await expect(place).toBeInViewport();
  await phone.emulateMedia({ colorScheme: 'dark' });
  await expect(text.locator('html')).toHaveCSS('background-color', 'rgb(28, 27, 31)');
  await expect(place).toBeInViewport();

  // A browser has no system text size, so the page gets the message that Android would deliver.
  await text.locator('style').evaluate(({ textContent }) => {
    const css = textContent.replace('font-size: 100%', 'font-size: 200%');
    document.dispatchEvent(
      new MessageEvent('message', { data: JSON.stringify({ type: 'restyle', css }) }),
    );
  });
  await expect(text.locator('body')).toHaveCSS('font-size', '32px');
  await expect(place).toBeInViewport();

  await correctNrText(server, 'NR-6', NR_6.replace('Amostra sobre', 'Amostra corrigida sobre'));
  await travelTo('2027-01-09T12:00:00Z');
  await phone.returnToForeground();
  await expect(text.getByText('Amostra corrigida')).toBeAttached();
  await expect(place).toBeInViewport();
});

test("a checklist item's reference opens the text at that item, or says why not", async ({
  server,
  phone,
}) => {
  await startAudit(phone);
  await phone.button('Ler 35.4.1 na NR-35').click();
  await expect(phone.text('Resumo. Não é o texto oficial.')).toBeVisible();
  await expect(phone.getByText('A referência 35.4.1 não está neste resumo.')).toBeVisible();
  const { pageUrl } = (await server.get('/nrs/NR-35')).body;
  expect(await phone.linkOpenedBy(phone.button('Site do Ministério'))).toBe(pageUrl);
  await phone.review('nr-reader-summary');
  await phone.back();

  const chapters = ['35.2', '35.3', '35.4', '35.5'].map(chapter).join('');
  await publishNrText(server, 'NR-35', `<h1>NR-35 de exemplo</h1>\n${chapters}`);
  await phone.button('Ler 35.4.1 na NR-35').click();
  await expect(nrText(phone).locator('.cited strong')).toHaveText('35.4.1');
  await expect(nrText(phone).locator('.cited')).toBeInViewport({ ratio: 1 });
  await expect(phone.getByRole('status')).toHaveCount(0);
  await phone.review('nr-reader-reference');
  await phone.back();

  await phone.button('Ler 35.4.4.1 na NR-35').click();
  await expect(phone.getByText('A referência 35.4.4.1 não está neste texto.')).toBeVisible();
});

test('a revoked NR says so, and nothing in its markup runs, loads or navigates', async ({
  server,
  site,
  phone,
}) => {
  const outside = `${site.url}/outside`;
  const run = "document.title='ran'";
  const bodyMarkup = `<h1 style="display:none">Amostra</h1><style>h1 { display: none }</style>
    <script>${run}</script><script src="${outside}"></script><img src="${outside}" onerror="${run}">
    <p onclick="${run}">Manipulador</p><a href="javascript:${run}">Endereço</a>
    <form action="${outside}"><button>Formulário</button></form><link rel="stylesheet" href="${outside}">
    <META http-equiv="refresh" content="0;url=${outside}"><iframe src="${outside}"></iframe>
    <p>Fim</p><script src="${outside}" `;
  const json = { ...(await server.get('/nrs/NR-2')).body, bodyMarkup };
  await phone.route('**/api/nrs/NR-2', (route) => route.fulfill({ json }));
  const loaded = [];
  await phone.route(`${outside}*`, (route) => loaded.push(route.request().url()));
  // Chromium logs each thing that it blocks.
  phone.removeAllListeners('console');

  const text = await openNr(phone, 'NR-2');
  await expect(phone.text('Norma revogada: não está mais em vigor.')).toBeVisible();
  await phone.review('nr-reader-revoked');
  for (const name of ['Manipulador', 'Formulário', 'Endereço']) await text.getByText(name).click();
  await expect(phone.text('Não foi possível abrir o link.')).toBeVisible();

  await expect(text.getByRole('heading', { name: 'Amostra' })).toBeVisible();
  await expect(text.getByText('Fim')).toBeVisible();
  expect(await text.locator('html').evaluate(() => document.title)).toBe('');
  expect(loaded).toEqual([]);
});
