import { publishRecord } from '../../backend/test/support/records';
import { expect, test } from '../support/journey';

/** Opens the calculator with no signal, on the holidays that the first launch fetched. */
async function openCalculatorOffline(phone) {
  await phone.expectStored('server-cache/holidays');
  await phone.goOffline();
  await phone.reload();
  await phone.openRow('Mais', 'Calculadora do eSocial');
}

async function calculate(phone, date) {
  await phone.field(/^Data d/).fill(date);
  await phone.button('Calcular').click();
  return phone.getByRole('dialog');
}

test('check 8: an accident on a Friday is due on the next Monday', async ({ phone }) => {
  await openCalculatorOffline(phone);
  await phone.review('esocial-form');
  await expect(await calculate(phone, '08/01/2027')).toContainText('11/01/2027segunda-feira');
  await expect(phone.text('09/01/2027: sábado')).toBeVisible();

  await phone.button('Fechar').click();
  await phone.getByRole('switch', { name: 'Houve morte' }).click();
  await expect(await calculate(phone, '10/01/2027')).toContainText('imediato10/01/2027domingo');
});

test('check 9: an exposure dated 3 March is due on 15 April', async ({ phone }) => {
  await openCalculatorOffline(phone);
  await phone.getByRole('radio', { name: 'S-2240' }).click();
  await expect(phone.getByRole('switch')).toBeHidden();
  await expect(await calculate(phone, '03/03/2027')).toContainText('Envie até15/04/2027');

  await phone.button('Fechar').click();
  await phone.getByRole('radio', { name: 'S-2220' }).click();
  await expect(phone.text(/exame admissional/)).toBeVisible();
  await expect(await calculate(phone, '20/10/2027')).toContainText('Envie até16/11/2027');
  await expect(phone.text(/15\/11\/2027: feriado nacional, Proclamação/)).toBeVisible();
  await phone.review('esocial-deadline');

  await phone.button('Fechar').click();
  await expect(await calculate(phone, '20/10/2040')).toContainText('só os fins de semana');
});

test('the daily talk is read offline all week, shared and recorded', async ({
  phone,
  server,
  travelTo,
}) => {
  const [today, , , sunday] = (await server.get('/daily-talks')).body;
  await expect(phone.text(today.title)).toBeVisible();
  await phone.expectStored('server-cache/daily-talks');
  await phone.goOffline();
  await travelTo('2027-01-10T12:00:00Z');
  await phone.reload();
  await phone.text(sunday.title).click();

  await phone.button('Compartilhar').click();
  const shared = await phone.evaluate(() => navigator.clipboard.readText());
  expect(shared).toContain(sunday.title);
  expect(shared).toContain(sunday.body.slice(-20));

  await phone.button('Marcar como ministrado').click();
  for (const headcount of ['0', '1000', '2,5', '']) {
    await phone.field('Participantes').fill(headcount);
    await phone.button('Registrar').click();
    await expect(phone.text('Informe um número inteiro de 1 a 999.')).toBeVisible();
  }
  await phone.review('daily-talk-delivery');
  await phone.field('Participantes').fill('999');
  await phone.button('Registrar').click();
  await phone.button('Marcar como ministrado').click();
  await phone.field('Participantes').fill('1');
  await phone.button('Registrar').click();
  await phone.review('daily-talk');

  await phone.reload();
  await phone.openRow('Mais', 'DDS do dia');
  await phone.text('2 registros · último em 10/01/2027').click();
  await expect(phone.text('10/01/2027 · 999 participantes')).toBeVisible();
  await expect(phone.text('10/01/2027 · 1 participante')).toBeVisible();
  await phone.review('deliveries');

  await travelTo('2027-02-01T12:00:00Z');
  await phone.reload();
  await expect(phone.text('DDS de 14/01/2027')).toBeVisible();
});

test('news is paged newest first, and Home shows three', async ({ server, openPhone }) => {
  for (let day = 10; day <= 31; day += 1) {
    const publishedAt = `2026-12-${day}T12:00:00Z`;
    await publishRecord(server, 'news', {
      title: `Notícia ${day}`,
      publishedAt,
      url: `${server.url}/health?${day}`,
    });
  }
  const phone = await openPhone();
  await expect(phone.text(/^Notícia \d+$/)).toHaveText(['Notícia 31', 'Notícia 30', 'Notícia 29']);
  await phone.button('Ver todas as notícias').click();
  await phone.button('Próxima página').click();
  await expect(phone.text(/^Notícia \d+$/)).toHaveText(['Notícia 11', 'Notícia 10']);
  await phone.review('news');

  expect(await phone.linkOpenedBy(phone.text('Notícia 10'))).toBe(`${server.url}/health?10`);
});

test('a cached vacancy shows on its 30th day and not on its 31st', async ({
  server,
  phone,
  travelTo,
}) => {
  const older = await publishRecord(server, 'vacancies', {
    role: 'Vaga antiga',
    postedAt: '2026-12-08',
  });
  await publishRecord(server, 'vacancies', { role: 'Vaga nova', postedAt: '2027-01-05' });
  await phone.openRow('Mais', 'Vagas');
  expect(await phone.linkOpenedBy(phone.button('Candidatar-se: Vaga antiga'))).toBe(older.applyUrl);
  await phone.review('vacancies');

  await phone.goOffline();
  await travelTo('2027-01-08T03:00:00Z');
  await phone.reload();
  await phone.openRow('Mais', 'Vagas');
  await expect(phone.text('Vaga nova')).toBeVisible();
  await expect(phone.text('Vaga antiga')).toBeHidden();
});

test('the observatory shows its figures, and the official sites open outside', async ({
  phone,
}) => {
  await phone.openTab('Mais');
  await phone.review('more');
  expect(await phone.linkOpenedBy(phone.text('Sistema eSocial'))).toBe(
    'https://login.esocial.gov.br/login.aspx',
  );

  await phone.openRow('Mais', 'Observatório');
  await expect(phone.text('8.824.286')).toBeVisible();
  await expect(phone.text(/^Fonte: SmartLab/).first()).toBeVisible();
  await phone.review('observatory');
  expect(await phone.linkOpenedBy(phone.text('Observatório SmartLab'))).toBe(
    'https://smartlabbr.org/sst',
  );
});

test('settings show the storage in use and what leaves the phone', async ({ phone }) => {
  await phone.expectStored('server-cache/checklists');
  await phone.openRow('Mais', 'Configurações');
  const storage = phone.getByRole('group', { name: 'Espaço usado' });
  await expect(storage).toContainText('Auditorias, fotos e PDFs0 kB');
  await expect(storage).toContainText(/Conteúdo para uso sem sinal\d{3} kB/);
  await phone.review('settings');

  await phone.text('Sobre e privacidade').click();
  await expect(phone.text(/^Desinstalar o Prumo apaga as suas auditorias/)).toBeVisible();
  await phone.review('privacy');
});
