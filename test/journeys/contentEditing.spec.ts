import { publishRecord, servedRecords } from '../../backend/test/support/records';
import { expect, test } from '../support/journey';

const row = (admin, name) => admin.getByRole('group', { name, exact: true });

async function openRecord(admin, area, title) {
  await admin.openArea(area);
  await admin.getByRole('searchbox').fill(title);
  await expect(admin.text('1 registro')).toBeVisible();
  await admin.text(title).click();
}

test('an editor pages, searches, drafts, publishes together and deletes', async ({
  admin,
  server,
}) => {
  const terms = await servedRecords(server, 'terms');
  await publishRecord(server, 'terms', { published: false });
  await admin.openArea('Dicionário');
  await admin.button('Próxima página').click();
  await expect(admin.text(terms[20].term)).toBeVisible();
  await admin.review('admin-terms');

  await admin.getByRole('searchbox').pressSequentially('ICAMENTO de exemplo', { delay: 20 });
  await expect(admin.text('Nada encontrado')).toBeVisible();
  await expect(admin.getByRole('searchbox')).toBeFocused();
  await admin.button('Novo termo').click();
  await admin.field('Termo').fill('Içamento de exemplo');
  await admin.button('Salvar rascunho').click();
  await expect(admin.text('Preencha este campo.')).toBeVisible();
  await admin.field('Definição').fill('Definição de exemplo.');
  await admin.button('Salvar rascunho').click();
  await expect(admin.button(/Içamento de exemplo/)).toContainText('Rascunho');
  expect(await servedRecords(server, 'terms')).toEqual(terms);

  await admin.button('Limpar a busca').click();
  await admin.getByRole('radio', { name: 'Rascunhos' }).click();
  await expect(admin.button('Publicar 2 rascunhos')).toBeVisible();
  await admin.review('admin-drafts');
  await admin.button('Publicar 2 rascunhos').click();
  await admin.button('Publicar').click();
  await expect(admin.text('Nenhum rascunho')).toBeVisible();

  await openRecord(admin, 'Dicionário', 'Içamento de exemplo');
  await admin.button('Excluir registro').click();
  const address = admin.url();
  await admin.review('admin-term-removal');
  expect(await servedRecords(server, 'terms')).toHaveLength(terms.length + 2);
  await admin.button('Excluir').click();
  await expect(admin.text('Nada encontrado')).toBeVisible();
  expect(await servedRecords(server, 'terms')).toHaveLength(terms.length + 1);

  await admin.goto(address);
  await expect(admin.text('Este registro não existe ou foi excluído.')).toBeVisible();
  await admin.goto(`${server.url}/admin/conteudo/outro`);
  await admin.button('Ir para o início').click();
  await expect(admin.text('A fazer')).toBeVisible();
});

test('a refused save keeps what was typed and overwrites nothing', async ({ admin, server }) => {
  const editor = await server.editor();
  const talk = await publishRecord(server, 'daily-talks', { date: '2027-06-01' });
  const path = `/daily-talks/${talk.id}`;
  await openRecord(admin, 'DDS', talk.title);
  await admin.field('Texto').fill('Meu texto.');
  await admin.field('Data').fill('08/01/2027');
  await admin.button('Salvar e publicar').click();
  await expect(admin.text(/^Já existe um DDS nesta data/)).toBeVisible();

  await editor.put(path, { ...talk, body: 'Texto de outra pessoa.' });
  await admin.field('Data').fill('02/06/2027');
  await admin.button('Salvar e publicar').click();
  await expect(admin.text(/^Outra pessoa alterou este registro/)).toBeVisible();
  await expect(admin.field('Texto')).toHaveValue('Meu texto.');
  await admin.review('admin-daily-talk-conflict');

  admin.once('dialog', (dialog) => dialog.accept());
  await admin.reload();
  await expect(admin.field('Texto')).toHaveValue('Texto de outra pessoa.');
});

test('the right answer and a lesson’s id move with their rows', async ({ admin, server }) => {
  const editor = await server.editor();
  const question = await publishRecord(server, 'questions');
  await openRecord(admin, 'Questões', question.stem);
  await admin.button('Remover Alternativa 3').click();
  await admin.button('Adicionar alternativa').click();
  await row(admin, 'Alternativa 4').getByRole('textbox').fill('Nova');
  await admin.button('Salvar e publicar').click();
  await expect(admin.text('Marque uma das alternativas como correta.')).toBeVisible();
  await admin.review('admin-question-unmarked');
  await row(admin, 'Alternativa 1').getByRole('radio').click();
  await row(admin, 'Alternativa 4').getByRole('radio').click();
  await expect(admin.text('Corrija os campos marcados.')).toBeHidden();
  await admin.button('Subir Alternativa 4').click();
  await admin.button('Salvar e publicar').click();
  await expect(admin.button('Nova questão')).toBeVisible();
  expect((await editor.get(`/questions/${question.id}`)).body).toMatchObject({
    options: ['Primeira', 'Segunda', 'Nova', 'Quarta'],
    correctIndex: 2,
  });

  const [{ id, title, lessons }] = await servedRecords(server, 'courses');
  await openRecord(admin, 'Cursos', title);
  await expect(admin.text(/fica no aparelho e o servidor não é consultado/)).toBeVisible();
  await admin.review('admin-course');
  await admin.button('Descer Aula 1').click();
  await admin.button('Editar Aula 1').click();
  await admin.field('Título da aula').fill('Aula revista');
  await admin.button('Salvar e publicar').click();
  await expect(admin.button('Novo curso')).toBeVisible();
  expect((await editor.get(`/courses/${id}`)).body.lessons).toEqual([
    { ...lessons[1], title: 'Aula revista' },
    lessons[0],
    ...lessons.slice(2),
  ]);
});
