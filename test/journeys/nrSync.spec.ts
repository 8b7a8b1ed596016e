import { nrItem, publishNrText } from '../../backend/test/support/nrTexts';
import { expect, test } from '../support/journey';
import { baselineSaved, findNr, nrRow, nrText, openNr } from '../support/nrs';

const OFFLINE = 'Offline — última sincronização em 07/01/2027';

const sample = (number, wording) =>
  `<h1>NR-${number} de exemplo</h1>\n${nrItem(`${number}.1.1`, 'Primeiro item de exemplo.')}${nrItem(`${number}.1.2`, wording)}`;

test('check 6: offline, a downloaded NR shows in full under the banner', async ({
  server,
  openPhone,
}) => {
  await publishNrText(server, 'NR-6', sample(6, 'Último item de exemplo.'));
  const phone = await openPhone();
  const lastItem = (await openNr(phone, 'NR-6')).getByText('Último item de exemplo.');
  await expect(lastItem).toBeVisible();
  await expect(phone.text(OFFLINE)).toBeHidden();

  await phone.back();
  await phone.goOffline();
  await nrRow(phone, 'NR-6').click();
  await expect(phone.text(OFFLINE)).toBeVisible();

  await phone.reload();
  await openNr(phone, 'NR-6');
  await expect(lastItem).toBeVisible();
  await expect(phone.text(OFFLINE)).toBeVisible();
  await phone.review('nr-reader-offline');

  await phone.back();
  const other = await openNr(phone, 'NR-35');
  await expect(phone.text('Download necessário quando estiver online')).toBeVisible();
  await phone.review('nr-download-needed');
  await phone.goOnline();
  await phone.button('Tentar de novo').click();
  await expect(other.getByRole('heading', { name: 'Trabalho em Altura' })).toBeVisible();
});

test('check 7: after a relaunch, a changed NR is flagged and has one unread alert', async ({
  server,
  openPhone,
}) => {
  await publishNrText(server, 'NR-10', sample(10, 'Redação antiga.'));
  const phone = await openPhone();
  await phone.button('Alertas de NR').click();
  await expect(phone.text('Nenhum alerta')).toBeVisible();
  await phone.review('nr-alerts-empty');
  await baselineSaved(phone);

  await publishNrText(server, 'NR-10', sample(10, 'Redação nova.'));
  await phone.reload();
  await expect(phone.button('Alertas de NR: 1 não lido')).toContainText('1');
  await phone.reload();
  await findNr(phone, '10');
  await expect(nrRow(phone, 'NR-10')).toContainText(/Alterada.*Baixada/);
  await phone.review('nr-list-changed');

  await phone.button('Alertas de NR: 1 não lido').click();
  await expect(nrRow(phone, 'NR-10')).toContainText(/07\/01\/2027.*Alterado 10\.1\.2.*Não lido/);
  await phone.review('nr-alerts');
  await nrRow(phone, 'NR-10').click();
  await expect(nrText(phone).getByText('Redação nova.')).toBeVisible();

  await phone.back();
  await expect(nrRow(phone, 'NR-10')).not.toContainText('Não lido');
  await phone.back();
  await expect(phone.button('Alertas de NR')).toBeVisible();
  await expect(nrRow(phone, 'NR-10')).not.toContainText('Alterada');
});

test('a future text is announced, then arrives by the daily sync with a notification', async ({
  server,
  openPhone,
  travelTo,
}) => {
  await publishNrText(server, 'NR-10', sample(10, 'Redação antiga.'));
  await publishNrText(server, 'NR-10', sample(10, 'Redação futura.'), {
    effectiveOn: '2027-01-09',
    summary: 'Nova redação de exemplo',
  });
  const phone = await openPhone({
    // Headless Chromium denies notifications, so the page records them.
    prepare: (page) =>
      page.addInitScript(`window.raised = [];
        window.Notification = class {
          static requestPermission = async () => 'granted';
          constructor(title, options) { raised.push(Object.assign(this, { title }, options)); }
        };`),
  });
  const text = await openNr(phone, 'NR-10');
  await expect(text.getByText('Redação antiga.')).toBeVisible();
  await expect(phone.text('Um novo texto entra em vigor em 09/01/2027.')).toBeVisible();
  await phone.review('nr-reader-future');

  await phone.route('**/api/nrs/NR-10', (route) => route.abort());
  await travelTo('2027-01-09T12:00:00Z');
  await phone.returnToForeground();
  await expect(phone.getByText('Este texto está desatualizado.')).toBeVisible();
  await expect(text.getByText('Redação antiga.')).toBeVisible();
  await phone.review('nr-reader-outdated');
  await phone.back();
  await expect(nrRow(phone, 'NR-10')).toContainText('Alterada');
  expect(await phone.evaluate(() => window.raised.map(({ data }) => data))).toEqual([
    { nrId: 'NR-10', summary: 'Nova redação de exemplo' },
  ]);

  await phone.unroute('**/api/nrs/NR-10');
  await phone.evaluate(() => window.raised[0].onclick());
  await expect(text.getByText('Redação futura.')).toBeVisible();
  await expect(phone.getByRole('status')).toHaveCount(0);
  await phone.back();
  await expect(phone.button('Alertas de NR')).toBeVisible();
});

test('"download all" shows its progress and resumes where the signal was lost', async ({
  openPhone,
}) => {
  const phone = await openPhone({ prepare: (page) => page.goOffline() });
  await phone.openTab('NRs');
  await expect(phone.text('Não foi possível carregar')).toBeVisible();
  await phone.review('nr-list-failed');
  await phone.goOnline();
  await phone.button('Tentar de novo').click();
  await expect(phone.text('0 de 38 baixadas')).toBeVisible();
  await phone.review('nr-list');

  const loseSignal = (route) => phone.goOffline().then(() => route.abort());
  await phone.route('**/api/nrs/NR-21', loseSignal);
  await phone.button('Baixar todas as NRs').click();
  await expect(phone.button('Continuar o download')).toBeVisible();
  await expect(phone.text('20 de 38 baixadas')).toBeVisible();
  await phone.review('nr-download-stopped');

  await phone.unrouteAll();
  const fetched = [];
  phone.on('request', (request) => request.url().includes('/nrs/') && fetched.push(request));
  await phone.button('Continuar o download').click();
  await expect(phone.text('38 de 38 baixadas')).toBeVisible();
  expect(fetched).toHaveLength(18);
  expect(await phone.storedFiles('nrs/')).toHaveLength(38);
  await phone.review('nr-list-downloaded');
});
