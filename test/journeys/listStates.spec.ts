import { expect, test } from '../support/journey';
import { SAVED_COPY_TOAST } from '../support/talkPhone';

/** Where each server list is, and a text of the fake server's that it shows. */
const LISTS = [
  { tab: 'NRs', sample: /NR de exemplo/, whenCached: /^Offline/ },
  { tab: 'Auditorias', row: 'Nova auditoria', sample: 'Começar auditoria' },
  { tab: 'Estudo', row: 'Quiz', sample: /1 questão/ },
  { tab: 'Estudo', row: 'Cursos', sample: 'Curso de exemplo' },
  { tab: 'Estudo', row: 'Dicionário', sample: 'Termo de exemplo' },
  { tab: 'Estudo', row: 'Dicas', sample: 'Dica de exemplo' },
  { tab: 'Estudo', row: 'Livros', sample: 'Livro de exemplo' },
  { tab: 'Mais', row: 'DDS', sample: 'DDS de exemplo' },
  { tab: 'Mais', row: 'Enquete', sample: 'Tema de exemplo 1' },
  { tab: 'Mais', row: 'Corrida', sample: /vota[çr]/i, whenEmpty: 'Ainda sem líder' },
  { tab: 'Mais', row: 'Palestras', sample: 'Palestra de exemplo' },
  { tab: 'Mais', row: 'Notícias', sample: 'Notícia de exemplo' },
  { tab: 'Mais', row: 'Vagas', sample: 'Vaga de exemplo' },
  { tab: 'Mais', row: 'Observatório', sample: 'Indicador de exemplo' },
];

/** Opens every list, and expects to see all that `signsOf` gives for it. */
async function expectEveryList(phone, state, signsOf) {
  for (const list of LISTS) {
    await (list.row ? phone.openRow(list.tab, list.row) : phone.openTab(list.tab));
    const name = list.row ?? list.tab;
    for (const sign of signsOf(list)) await expect(sign.first(), name).toBeVisible();
    // The frames are the same in every list, so each is reviewed only when pictures are asked for.
    if (process.env.SCREENSHOTS || name === 'Vagas') await phone.review(`${state}-${name}`);
    if (list.row) await phone.back();
    // Ends this list's toast, so that the next one has to show its own.
    await phone.clock.fastForward(5000);
  }
}

test('every list shows that it is loading', async ({ openPhone }) => {
  const phone = await openPhone({ query: '?server=fixtures&delay=600000' });
  await expect(phone.text('Carregando…')).toHaveCount(4);
  await expectEveryList(phone, 'loading', () => [
    phone.getByRole('progressbar', { name: 'Carregando' }),
  ]);
});

test('every list says when it is empty', async ({ openPhone }) => {
  const phone = await openPhone({ query: '?server=empty' });
  await expectEveryList(phone, 'empty', ({ whenEmpty = /^Nenhuma? / }) => [phone.text(whenEmpty)]);
});

test('every list offers Retry when it fails with nothing cached', async ({ openPhone }) => {
  const phone = await openPhone({ query: '?server=failure' });
  await expect(phone.button(/^Tentar de novo: /)).toHaveCount(4);
  await phone.review('home-failed');
  await expectEveryList(phone, 'failed', () => [phone.button('Tentar de novo')]);
});

test('every list shows its cache after a relaunch with the server down', async ({
  openPhone,
  site,
}) => {
  const phone = await openPhone({ query: '?server=fixtures' });
  await expectEveryList(phone, 'ready', ({ sample }) => [phone.text(sample)]);
  await phone.expectStored('server-cache/indicators');

  await phone.goto(`${site.url}/?server=failure`);
  await expectEveryList(phone, 'cached', ({ sample, whenCached = SAVED_COPY_TOAST }) => [
    phone.text(whenCached),
    phone.text(sample),
  ]);
});

test('one failing card does not blank Home, and Retry mends it', async ({ openPhone }) => {
  const phone = await openPhone({
    prepare: (page) => page.route('**/api/news*', (route) => route.abort()),
  });
  await expect(phone.button(/^Tentar de novo: /)).toHaveCount(1);
  await expect(phone.button(/^DDS de hoje/i)).toBeVisible();

  await phone.unroute('**/api/news*');
  await phone.button('Tentar de novo: Notícias').click();
  await expect(phone.text('Nenhuma notícia por enquanto.')).toBeVisible();
});
