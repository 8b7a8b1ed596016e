import { addPoll, addVotes, playWeek } from '../../backend/test/support/polls';
import { expect, test } from '../support/journey';
import {
  addRecording,
  bookTalk,
  fillTalk,
  openTalk,
  openWeek,
  planPoll,
  saveForm,
  signInAgain,
  talkCard,
  themeRow,
  weekCard,
} from '../support/talkAdmin';

const NOISE = { theme: 'Ruído', description: 'Da medição ao controle na fonte.' };

test('an editor plans weeks ahead, watches the votes and corrects a misspelling', async ({
  admin,
  server,
  travelTo,
}) => {
  await planPoll(admin, { weekStart: '2027-01-04', themes: ['Ergonmia', NOISE, 'Calor'] });
  const poll = (await server.get('/polls/current')).body;

  await weekCard(admin, '2027-01-04').click();
  await admin.button('Remover Tema 1').click();
  await addVotes(server, poll, [5, 3]);
  await expect(admin.text('63% · 5 votos')).toBeVisible();
  await admin.button('Salvar').click();
  await expect(admin.text(/^A enquete já tem votos: não é possível/)).toBeVisible();
  await admin.review('admin-poll-overtaken');

  await admin.button('Desfazer minhas alterações').click();
  await expect(themeRow(admin, 1).name).toHaveValue('Ergonmia');
  await expect(admin.text(/^A enquete já tem votos: não é possível/)).toBeHidden();
  for (const locked of ['Remover Tema 1', 'Adicionar tema', 'Excluir registro']) {
    await expect(admin.button(locked)).toBeHidden();
  }
  await themeRow(admin, 1).name.fill('Ergonomia');
  await admin.review('admin-poll-locked');
  await saveForm(admin);
  await expect(weekCard(admin, '2027-01-04')).toContainText(/Ergonomia\s*63% · 5 votos/);

  await weekCard(admin, '2027-01-11').click();
  await admin.review('admin-poll-new');
  await admin.button('Copiar os temas da semana de 04/01 a 10/01').click();
  await expect(themeRow(admin, 2).description).toHaveValue(NOISE.description);
  await saveForm(admin);
  await expect(weekCard(admin, '2027-01-11')).toContainText('Ergonomia · Ruído · Calor');

  await weekCard(admin, '2027-01-18').click();
  await themeRow(admin, 1).picker.click();
  await admin.getByRole('searchbox').fill('ruido');
  await admin.review('admin-theme-picker');
  await admin.getByRole('dialog').getByRole('button', { name: 'Ruído' }).click();
  await expect(themeRow(admin, 1).description).toHaveValue(NOISE.description);
  await themeRow(admin, 2).name.fill(' RUIDO ');
  await admin.button('Salvar').click();
  await expect(admin.text('Este tema já está na enquete.')).toBeVisible();
  await themeRow(admin, 2).name.fill('Vibração');
  await saveForm(admin);

  await travelTo('2027-01-11T03:00:00Z');
  await expect(admin.text('Ergonomia: 1 vitória, 5 votos')).toBeVisible();
  await admin.review('admin-polls');
  await weekCard(admin, '2027-01-18').click();
  await admin.button('Excluir registro').click();
  await admin.button('Excluir').click();
  await expect(weekCard(admin, '2027-01-18')).toContainText('Ainda sem enquete.');

  await weekCard(admin, '2027-01-04').click();
  await expect(admin.text('“Ergonomia” venceu a semana.')).toBeVisible();
  await expect(admin.button('Salvar')).toBeHidden();
  await admin.review('admin-poll-closed');
});

test('the second of two editors is told, and keeps what was typed', async ({ admin, server }) => {
  const poll = await addPoll(server, '2027-01-04', ['Calor', 'Ruído']);
  await openWeek(admin, '2027-01-04');
  await themeRow(admin, 2).name.fill('Poeira');

  const options = [poll.options[0], { theme: 'Vibração' }];
  await (await server.editor()).put(`/polls/${poll.id}`, { ...poll, options });
  await expect(admin.text('Vibração')).toBeVisible();
  await admin.button('Salvar').click();

  await expect(admin.getByRole('alert')).toContainText('Outra pessoa alterou este registro.');
  await expect(themeRow(admin, 2).name).toHaveValue('Poeira');
  expect((await server.get('/polls/current')).body.options).toMatchObject(options);
});

test('an editor whose browser is in UTC books talks in Brasília time', async ({
  admin,
  server,
  travelTo,
}) => {
  await admin.openArea('Palestras');
  await expect(talkCard(admin, '2027-01')).toContainText('Escolha o tema deste mês.');
  await admin.review('admin-talks-launch');
  await bookTalk(admin, '2027-01', {
    theme: 'Quedas',
    speaker: 'Palestrante de exemplo',
    day: '31/01/2027',
    time: '22h30',
  });

  await playWeek(server, '2027-01-04', { Calor: 2, Ruído: 1 });
  await playWeek(server, '2027-01-11', { Calor: 0, Ruído: 4 });
  await travelTo('2027-02-01T03:00:00Z');
  await signInAgain(admin);
  await expect(admin.text('A palestra de janeiro de 2027 está sem gravação.')).toBeVisible();

  await openTalk(admin, '2027-02');
  await expect(admin.text(/no desempate por ter mais votos em janeiro: 5 a 2/)).toBeVisible();
  await expect(admin.field('Tema')).toBeHidden();
  await fillTalk(admin, {
    speaker: 'Palestrante de exemplo',
    day: '18/03/2027',
    time: '25:00',
    streamUrl: 'ftp://example.org/ao-vivo',
  });
  await admin.button('Salvar').click();
  await expect(admin.text('Informe a hora, como 19:00.')).toBeVisible();
  await expect(admin.text(/comece com http:\/\/ ou https:\/\//)).toBeVisible();
  await admin.review('admin-talk-form');
  await fillTalk(admin, { time: '19:00', streamUrl: 'https://example.org/ao-vivo' });
  await expect(admin.text('Escolha uma data dentro do mês da palestra.')).toBeVisible();

  await fillTalk(admin, { day: '18/02/2027' });
  await admin.route('**/admin/api/talks/*', (route) => route.abort(), { times: 1 });
  await admin.button('Salvar').click();
  await expect(admin.text(/O servidor não respondeu/)).toBeVisible();
  await saveForm(admin);
  await expect(talkCard(admin, '2027-02')).toContainText('18/02/2027, 19h (Brasília)');
  await admin.review('admin-talks');

  await addRecording(admin, '2027-01', 'https://example.org/gravacao');
  expect((await server.get('/talks')).body).toMatchObject([
    {
      theme: 'Ruído',
      status: 'scheduled',
      startsAt: '2027-02-18T22:00:00.000Z',
      link: 'https://example.org/ao-vivo',
    },
    {
      theme: 'Quedas',
      status: 'recorded',
      startsAt: '2027-02-01T01:30:00.000Z',
      link: 'https://example.org/gravacao',
    },
  ]);
});
