import { addVotes } from '../../backend/test/support/polls';
import { expect, test } from '../support/journey';
import { addRecording, bookTalk, planPoll, signInAgain } from '../support/talkAdmin';
import {
  card,
  expectRows,
  letTimePass,
  SAVED_COPY_TOAST,
  THEMES,
  voteFor,
} from '../support/talkPhone';

const [A, B] = THEMES.map(({ theme }) => theme);
const STREAM = 'https://example.org/ao-vivo';
const RECORDING = 'https://example.org/gravacao';

/** Votes for A and B by week. The wins end 2–2 and the votes 18–37. */
const JANUARY = {
  '2026-12-28': [10, 9],
  '2027-01-04': [2, 20],
  '2027-01-11': [0, 0],
  '2027-01-18': [5, 5],
  '2027-01-25': [1, 3],
};

test('a month of polls chooses a talk, which is booked, goes live and is recorded', async ({
  server,
  openAdmin,
  openPhone,
  travelTo,
}) => {
  await travelTo('2026-12-27T15:00:00Z');
  const admin = await openAdmin();
  for (const weekStart of Object.keys(JANUARY)) {
    await planPoll(admin, { weekStart, themes: THEMES.slice(0, 2) });
  }
  const santos = await openPhone();
  const manaus = await openPhone({ timezoneId: 'America/Manaus' });
  await expect(santos.text('Nenhuma enquete aberta ainda.')).toBeVisible();

  await test.step('installations vote week by week', async () => {
    for (const [week, counts] of Object.entries(JANUARY).filter(([, [votes]]) => votes > 0)) {
      await travelTo(`${week}T12:00:00Z`);
      for (const [phone, theme] of [
        [santos, A],
        [manaus, B],
      ]) {
        await phone.reload();
        await card(phone, 'Encerra em 6 dias').click();
        await voteFor(phone, theme);
        await expect(phone.text('Voto confirmado. Obrigado!')).toBeVisible();
      }
      const { body: poll } = await server.get('/polls/current');
      await addVotes(
        server,
        poll,
        counts.map((votes) => votes - 1),
      );
    }
  });

  await test.step('the last week turns the race', async () => {
    await card(santos, 'Corrida de janeiro').click();
    await expect(santos.text('Esta é a última semana')).toBeVisible();
    await expectRows(santos, 'Placar', [
      ['1º', A, '2 vitórias · 17 votos'],
      ['2º', B, '1 vitória · 34 votos'],
    ]);
    await santos.review('race-running');
    await expect(card(santos, `10 jan ${B}`)).toContainText('Venceu com 20 votos (91%)');
    await expect(santos.text('Sem vencedor')).toBeVisible();
    await card(santos, '31 jan Em votação').scrollIntoViewIfNeeded();
    await santos.review('race-weeks');

    await travelTo('2027-02-01T03:00:00Z');
    await letTimePass(santos);
    await expectRows(santos, 'Placar', [
      ['1º', B, '2 vitórias · 37 votos'],
      ['2º', A, '2 vitórias · 18 votos'],
    ]);
    await card(santos, `Tema de fevereiro ${B}`).click();
    await expect(santos.text('Tema definido, data em breve')).toBeVisible();
    await expect(santos.text(/desempate por ter mais votos em janeiro: 37 a 18/)).toBeVisible();
    await santos.review('talk-unscheduled');
    await santos.back();
    await santos.button('Próximo mês').click();
    await expect(card(santos, `Semana passada ${B}`)).toBeVisible();
    await santos.review('race-first-week');
  });

  await test.step('the editor books it', async () => {
    await signInAgain(admin);
    await bookTalk(admin, '2027-02', {
      speaker: 'Palestrante de exemplo',
      credentials: 'Psicologia do trabalho',
      day: '18/02/2027',
      time: '19:00',
      durationMinutes: 90,
      streamUrl: STREAM,
    });
    for (const phone of [santos, manaus]) await phone.reload();
    await card(manaus, 'Agendada').scrollIntoViewIfNeeded();
    await manaus.review('home-talk');
    for (const phone of [santos, manaus]) {
      await card(phone, `Próxima palestra ${B}`).click();
      await expect(phone.text('quinta-feira, 18/02/2027, 19h (Brasília)')).toBeVisible();
      await expect(phone.text('Psicologia do trabalho')).toBeVisible();
    }
    await expect(manaus.text('18h no horário local')).toBeVisible();
    await expect(santos.text(/horário local/)).toHaveCount(0);
    await manaus.review('talk-scheduled');

    const event = await manaus.fileDownloadedBy(manaus.button('Adicionar à agenda'));
    expect(event.name).toBe('palestra-2027-02.ics');
    expect(String(event.buffer)).toContain('DTSTART:20270218T220000Z\r\nDTEND:20270218T233000Z');
    await manaus.button('Compartilhar').click();
    await expect
      .poll(() => manaus.evaluate(() => navigator.clipboard.readText()))
      .toContain(`19h (Brasília)\nTransmissão: ${STREAM}`);
  });

  await test.step('it goes live and ends by the clock, also with no signal', async () => {
    await santos.goOffline();
    await santos.reload();
    await santos.openRow('Mais', 'Palestras');
    await expect(santos.text(SAVED_COPY_TOAST)).toBeVisible();
    await expect(card(santos, B)).toContainText('Agendada');

    async function expectStateAt(instant, state) {
      await travelTo(instant);
      for (const phone of [santos, manaus]) {
        await letTimePass(phone);
        await expect(phone.text(state)).toBeVisible();
      }
    }
    await expectStateAt('2027-02-18T22:00:00Z', 'Ao vivo');
    expect(await manaus.linkOpenedBy(manaus.button('Assistir ao vivo'))).toBe(STREAM);
    await manaus.review('talk-live');
    await expectStateAt('2027-02-18T23:30:00Z', 'Gravação em breve');
    await expect(card(manaus, 'Assistir')).toHaveCount(0);
    await manaus.review('talk-ended');
  });

  await test.step('the recording is published', async () => {
    await signInAgain(admin);
    await addRecording(admin, '2027-02', RECORDING);
    await santos.goOnline();
    await card(santos, B).click();
    await expect(santos.text('Gravada')).toBeVisible();
    expect(await santos.linkOpenedBy(santos.button('Assistir à gravação'))).toBe(RECORDING);
    await santos.review('talk-recorded');
  });
});
