import { addPoll, addVotes, countsOf, playWeek } from '../../backend/test/support/polls';
import { expect, test } from '../support/journey';
import {
  card,
  expectRows,
  openPoll,
  SAVED_COPY_TOAST,
  THEMES,
  voteFor,
} from '../support/talkPhone';

const [HEIGHT, MIND, CONFINED] = THEMES.map(({ theme }) => theme);
const VOTES = '**/api/polls/*/votes';

const countsOn = async (server) => countsOf((await server.get('/polls/current')).body);

async function startPoll(server, counts) {
  await addVotes(server, await addPoll(server, '2027-01-04', THEMES), counts);
}

async function expectNothingCounted(phone) {
  await expect(phone.getByText(/^Voto não confirmado\./)).toBeVisible();
  await expect(phone.getByRole('radio', { checked: true })).toHaveCount(1);
  await expect(phone.getByRole('list', { name: 'Resultado' })).toHaveCount(0);
}

test('a vote is chosen, confirmed and remembered with its results, also offline', async ({
  server,
  openPhone,
}) => {
  await startPoll(server, [4, 3, 6]);
  const phone = await openPhone({ timezoneId: 'Asia/Tokyo' });
  await expect(card(phone, 'Encerra em 3 dias')).toContainText(HEIGHT);
  await phone.review('home-poll');
  await card(phone, 'Encerra em 3 dias').click();
  await expect(phone.text('domingo, 10/01, 23h59 (Brasília)')).toBeVisible();
  await expect(phone.text('Encerra em 3 dias e 14 h')).toBeVisible();
  await expect(phone.text(THEMES[0].description)).toBeVisible();
  await expect(phone.button('Confirmar voto')).toBeDisabled();
  await phone.getByRole('radio', { name: HEIGHT }).click();
  await phone.review('poll-ballot');

  await voteFor(phone, MIND);
  const results = [
    [HEIGHT, '29%', '4 votos'],
    [MIND, 'Seu voto', '29%', '4 votos'],
    [CONFINED, '43%', '6 votos'],
  ];
  await expectRows(phone, 'Resultado', results);
  await expect(phone.text('Voto confirmado. Obrigado!')).toBeVisible();
  await phone.review('poll-voted');

  await phone.goOffline();
  await phone.reload();
  await openPoll(phone);
  await expect(phone.text(SAVED_COPY_TOAST)).toBeVisible();
  await expectRows(phone, 'Resultado', results);
  await expect(phone.button('Confirmar voto')).toHaveCount(0);
});

test('check 5: voting again shows the results, and the counts do not change', async ({
  server,
  openPhone,
}) => {
  await startPoll(server, [0, 1, 1]);
  const phone = await openPhone();
  await openPoll(phone);
  const failures = [
    (route) => route.abort(),
    (route) => route.fulfill({ contentType: 'text/html', body: '<h1>Wi-Fi da obra</h1>' }),
    // The vote arrives, and only its answer is lost.
    (route) => route.fetch().then(() => route.abort('timedout')),
  ];
  for (const fail of failures) {
    expect(await countsOn(server)).toEqual([0, 1, 1]);
    let handled;
    const failed = new Promise((resolve) => (handled = resolve));
    await phone.route(VOTES, (route) => fail(route).then(handled), { times: 1 });
    await voteFor(phone, HEIGHT);
    await failed;
    await expectNothingCounted(phone);
  }
  expect(await countsOn(server)).toEqual([1, 1, 1]);
  await phone.review('poll-unconfirmed');

  await voteFor(phone, MIND);
  await expect(phone.text(`Já votado. Vale o seu voto em “${HEIGHT}”.`)).toBeVisible();
  await expectRows(phone, 'Resultado', [
    [HEIGHT, 'Seu voto', '33%', '1 voto'],
    [MIND, '33%', '1 voto'],
    [CONFINED, '33%', '1 voto'],
  ]);
  expect(await countsOn(server)).toEqual([1, 1, 1]);
  await phone.review('poll-repeated');
});

test('a poll that closes on screen says so, whatever the phone’s clock and signal', async ({
  server,
  openPhone,
}) => {
  await startPoll(server, [2, 2, 1]);
  await addPoll(server, '2027-01-11', [CONFINED, 'Ergonomia']);
  server.setTime('2027-01-11T02:50:00Z');
  const [online, offline, behind] = [await openPhone(), await openPhone(), await openPhone()];
  for (const phone of [online, offline, behind]) {
    await openPoll(phone);
    await phone.getByRole('radio', { name: MIND }).click();
  }
  await offline.goOffline();
  await behind.route('**/api/polls/current', (route) => route.abort());
  server.setTime('2027-01-11T03:00:00Z');
  for (const phone of [online, offline]) await phone.clock.fastForward('10:00');
  await expect(online.text('Enquete encerrada')).toBeVisible();
  expect(await online.text(SAVED_COPY_TOAST).count()).toBe(0);

  await expect(offline.getByText('O resultado final ainda não chegou')).toBeVisible();
  await expect(offline.button('Confirmar voto')).toHaveCount(0);
  await offline.review('poll-expired');
  await offline.goOnline();
  await offline.button('Atualizar').click();
  await behind.button('Confirmar voto').click();

  for (const phone of [online, offline, behind]) {
    await expect(phone.text('Enquete encerrada')).toBeVisible();
    await expectRows(phone, 'Resultado', [
      [HEIGHT, 'Vencedor', '40%', '2 votos'],
      [MIND, '40%', '2 votos'],
      [CONFINED, '20%', '1 voto'],
    ]);
  }
  await expect(behind.text('O prazo acabou, e seu voto não foi contado.')).toBeVisible();
  await expect(online.text('O prazo acabou, e seu voto não foi confirmado.')).toBeVisible();
  await online.review('poll-closed');

  await online.button('Ver a nova enquete').click();
  await expect(online.getByRole('radio', { checked: false })).toHaveCount(2);
  await expect(card(online, `Semana passada ${HEIGHT}`)).toContainText(
    'Empatou com 2 votos (40%) e venceu por vir antes na lista',
  );
  await online.review('poll-monday');
});

test('a phone whose clock is ahead votes in the server’s last second', async ({
  server,
  openPhone,
}) => {
  await startPoll(server, []);
  server.setTime('2027-01-11T02:59:59Z');
  const phone = await openPhone();
  await phone.clock.setSystemTime('2027-01-13T12:00:00Z');
  await openPoll(phone);
  await voteFor(phone, CONFINED);
  await expect(phone.text('Seu voto')).toBeVisible();
  expect(await countsOn(server)).toEqual([0, 0, 1]);
});

test('each screen offers Retry with nothing saved, and says when there is nothing yet', async ({
  server,
  openPhone,
  travelTo,
}) => {
  const phone = await openPhone({ prepare: (page) => page.goOffline() });
  async function retryUntil(text, picture) {
    await expect(phone.text('Não foi possível carregar')).toBeVisible();
    await phone.goOnline();
    await phone.button('Tentar de novo').click();
    await expect(phone.text(text)).toBeVisible();
    await phone.review(picture);
    await phone.goOffline();
  }
  await openPoll(phone);
  await retryUntil('Nenhuma enquete ainda', 'poll-none');
  await phone.button('Ver as palestras').click();
  await retryUntil('Nenhuma palestra ainda', 'talks-none');
  await card(phone, 'Corrida de janeiro').click();
  await retryUntil('Ainda sem líder', 'race-none');

  await startPoll(server, []);
  await travelTo('2027-01-11T12:00:00Z');
  await phone.goOnline();
  await phone.reload();
  await openPoll(phone);
  await expect(phone.text('Semana sem vencedor')).toBeVisible();
  await expectRows(
    phone,
    'Resultado',
    THEMES.map(({ theme }) => [theme, '0%', 'Nenhum voto']),
  );
  await phone.review('poll-no-votes');
});

test('earlier races and their talks say why each theme won', async ({ server, openPhone }) => {
  await playWeek(server, '2026-10-05', { [CONFINED]: 2, [MIND]: 1 });
  await playWeek(server, '2026-11-02', { [HEIGHT]: 1, [MIND]: 2 });
  await playWeek(server, '2026-11-09', { [HEIGHT]: 2, [MIND]: 1 });
  await playWeek(server, '2026-12-07', { [HEIGHT]: 0, [MIND]: 0 });
  server.setTime('2027-01-07T12:00:00Z');
  const theme = 'Ergonomia <na prática>: avaliação preliminar, pausas e mobiliário no escritório';
  await (
    await server.editor()
  ).post('/talks', { month: '2027-01', theme, startsAt: '2027-01-07T11:50:00Z' });
  const phone = await openPhone();

  await phone.openRow('Mais', 'Palestras');
  await expect(card(phone, CONFINED)).toContainText(/Não foi agendada.*Venceu mais semanas/);
  await expect(card(phone, MIND)).toContainText('Desempate: venceu primeiro');
  await phone.review('talks-list');
  await card(phone, theme).click();
  await expect(phone.text('Escolha da equipe: não houve tema vencedor em dezembro.')).toBeVisible();
  await expect(phone.text('O link da transmissão ainda não foi divulgado.')).toBeVisible();
  await phone.review('talk-team-choice');

  await card(phone, 'Todas as palestras').click();
  await card(phone, 'Corrida de janeiro').click();
  await expect(phone.button('Próximo mês')).toBeDisabled();
  await phone.button('Mês anterior').click();
  await expect(card(phone, 'Tema de janeiro')).toContainText('Escolha da equipe');
  await phone.button('Mês anterior').click();
  await expect(card(phone, `Tema de dezembro ${MIND}`)).toContainText('vencido primeiro, em 08/11');
  await phone.review('race-decided');
  await card(phone, `15 nov ${HEIGHT}`).click();
  await expectRows(phone, 'Resultado', [
    [HEIGHT, 'Vencedor', '67%', '2 votos'],
    [MIND, '33%', '1 voto'],
  ]);
  await phone.review('race-week');
  await phone.button('Fechar').click();
  await phone.button('Mês anterior').click();
  await expect(card(phone, `Tema de novembro ${CONFINED}`)).toContainText('1 vitória semanal');
  await expect(phone.button('Mês anterior')).toBeDisabled();
});
