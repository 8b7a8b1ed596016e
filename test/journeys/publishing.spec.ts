import { servedRecords } from '../../backend/test/support/records';
import { expect, test } from '../support/journey';

// Run as markup, either tag would log an error, and a journey's console must stay clean.
const MARKUP = '<script>console.error(1)</script><img src onerror=console.error(2)> &amp;';
const marked = (text) => `${text} ${MARKUP}`;

/** How each kind is typed in the admin, and the way to its marked text in the app. */
const KINDS = [
  {
    resource: 'terms',
    area: 'Dicionário',
    fields: { Termo: 'Aba de exemplo', Definição: marked('Definição') },
    async open(phone) {
      await phone.openRow('Estudo', 'Dicionário');
      await phone.button('Aba de exemplo').click();
    },
  },
  {
    resource: 'tips',
    area: 'Dicas',
    fields: { Tema: 'Andaimes', Título: marked('Dica'), Texto: 'Texto de exemplo.' },
    open: (phone) => phone.openRow('Estudo', 'Dicas'),
  },
  {
    resource: 'books',
    area: 'Livros',
    fields: {
      Título: 'A amostra',
      Descrição: marked('Livro'),
      'Endereço do PDF': 'https://example.org/livro.pdf',
    },
    open: (phone) => phone.openRow('Estudo', 'Livros'),
  },
  {
    resource: 'questions',
    area: 'Questões',
    fields: {
      Banca: 'Banca de exemplo',
      Prova: 'Prova de exemplo',
      Ano: '2026',
      Tema: 'Tema de exemplo',
      Enunciado: marked('Enunciado'),
    },
    async finishForm(admin) {
      for (const index of [0, 1, 2, 3])
        await admin.field('Texto').nth(index).fill(`Opção ${index}`);
      await admin.getByRole('radio', { name: 'Correta' }).nth(1).click();
    },
    async open(phone) {
      await phone.openRow('Estudo', 'Quiz');
      await phone.button(/^Banca/).click();
      await phone.getByRole('radio', { name: 'Banca de exemplo' }).click();
      await phone.button('Começar').click();
    },
  },
  {
    resource: 'courses',
    area: 'Cursos',
    fields: {
      Título: 'Curso de exemplo',
      'Título da aula': 'Aula de exemplo',
      'Texto da aula': marked('Aula'),
    },
    async open(phone) {
      await phone.openRow('Estudo', 'Cursos');
      await phone.text('Curso de exemplo').click();
      await phone.text('Aula de exemplo').click();
    },
  },
  {
    resource: 'daily-talks',
    area: 'DDS',
    fields: { Data: '06/01/2027', Título: 'DDS de exemplo', Tema: 'Exemplo', Texto: marked('DDS') },
    open: (phone) => phone.openRow('Mais', 'DDS do dia'),
  },
  {
    resource: 'news',
    area: 'Notícias',
    fields: {
      Título: marked('Notícia'),
      Resumo: 'Resumo de exemplo.',
      'Endereço da notícia': 'https://example.org/noticia',
      'Data de publicação': '05/01/2027',
      'Hora (Brasília)': '22:30',
    },
    open: (phone) => phone.openRow('Mais', 'Notícias'),
  },
  {
    resource: 'vacancies',
    area: 'Vagas',
    fields: {
      Cargo: 'Cargo de exemplo',
      Cidade: 'Recife',
      Resumo: marked('Vaga'),
      'Endereço para se candidatar': 'https://example.org/vaga',
    },
    async finishForm(admin) {
      await admin.button('Estado').click();
      await admin.getByRole('radio', { name: 'PE' }).click();
    },
    open: (phone) => phone.openRow('Mais', 'Vagas'),
  },
  {
    resource: 'indicators',
    area: 'Indicadores',
    fields: {
      Nome: marked('Indicador'),
      Valor: '1.234,5',
      Período: '2026',
      Fonte: 'Fonte de exemplo',
      Grupo: 'Panorama',
      Posição: '1',
    },
    async open(phone) {
      await phone.openRow('Mais', 'Observatório');
      await expect(phone.text('1.234,5')).toBeVisible();
    },
  },
  {
    resource: 'holidays',
    area: 'Feriados',
    fields: { Data: '11/01/2027', Nome: marked('Feriado') },
    async open(phone) {
      await phone.openRow('Mais', 'Calculadora do eSocial');
      await phone.field(/^Data d/).fill('08/01/2027');
      await phone.button('Calcular').click();
    },
  },
];

async function publish(admin, { resource, area, fields, finishForm }) {
  await admin.openArea(area);
  await admin.button(/^Nov[oa] /).click();
  for (const [label, text] of Object.entries(fields)) await admin.field(label).fill(text);
  await finishForm?.(admin);
  await admin.getByRole('switch', { name: 'Publicar no app' }).click();
  await admin.review(`admin-${resource}-form`);
  await admin.button('Salvar e publicar').click();
  await expect(admin.text(/^\d+ registros?$/)).toBeVisible();
}

test('each kind of content goes from the admin to the app, and stays there offline', async ({
  admin,
  server,
  openPhone,
  travelTo,
}) => {
  test.slow();
  // The day before the starter talks begin is free for the editor's.
  await travelTo('2027-01-06T12:00:00Z');
  for (const kind of KINDS) await test.step(kind.area, () => publish(admin, kind));
  expect(await servedRecords(server, 'news')).toMatchObject([
    { publishedAt: '2027-01-06T01:30:00.000Z' },
  ]);
  await admin.openArea('Notícias');
  await expect(admin.text(/^05\/01\/2027, 22:30/)).toBeVisible();
  await admin.text(marked('Notícia')).click();
  await expect(admin.field('Hora (Brasília)')).toHaveValue('22:30');

  const phone = await openPhone();
  for (const connection of ['online', 'offline']) {
    for (const { resource, fields, open } of KINDS) {
      await test.step(`${resource}, ${connection}`, async () => {
        const text = Object.values(fields).find((typed) => typed.includes(MARKUP));
        const cache = `server-cache/${resource === 'questions' ? 'quiz' : resource}`;
        await phone.reload();
        await open(phone);
        await expect(phone.getByText(text).filter({ visible: true })).toBeVisible();
        await phone.expectStored(cache);
      });
    }
    await phone.goOffline();
  }
});
