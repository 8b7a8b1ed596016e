import { nrItem, publishNrText } from '../../backend/test/support/nrTexts';
import { expect, test } from '../support/journey';

const itemOf = (admin, number) => admin.getByRole('group', { name: `Item ${number}`, exact: true });

async function fillItem(admin, number, fields) {
  for (const [name, value] of Object.entries(fields)) {
    await itemOf(admin, number).getByRole('textbox', { name }).fill(value);
  }
}

const published = async (server, title) =>
  (await server.get('/checklists')).body.find((checklist) => checklist.title === title);

test('an editor creates a checklist, and deletes it', async ({ admin, server }) => {
  await admin.openArea('Checklists');
  await admin.button('Novo checklist').click();
  await admin.field('Título').fill('Checklist de exemplo');
  await fillItem(admin, 1, { Seção: 'Pisos', Pergunta: 'Primeira?', 'Código da infração': '12' });
  await admin.button('Publicar a versão 1').click();
  await expect(admin.text('Use o formato da NR-28, como 135174-5.')).toBeVisible();
  await admin.review('admin-checklist-new');

  await admin.button('NR').click();
  await admin.getByRole('radio', { name: 'NR-8 · Edificações' }).click();
  await fillItem(admin, 1, { 'Item da NR': '8.3.1', 'Código da infração': '' });
  await admin.button('Adicionar item').click();
  await fillItem(admin, 2, {
    Pergunta: 'Segunda?',
    'Item da NR': '8.3.2',
    'Grau da infração': '3',
  });
  await admin.button('Subir Item 2').click();
  await admin.button('Publicar a versão 1').click();
  await expect(admin.text('2 itens · versão 1, de 07/01/2027')).toBeVisible();
  expect((await published(server, 'Checklist de exemplo')).items).toMatchObject([
    { order: 1, section: 'Pisos', text: 'Segunda?', infractionGrade: 3 },
    { order: 2, section: 'Pisos', text: 'Primeira?', infractionCode: null },
  ]);

  await admin.text('NR-8 · Checklist de exemplo').click();
  await admin.button('Excluir registro').click();
  await admin.button('Excluir').click();
  await expect(admin.text('Registro excluído.')).toBeVisible();
  expect(await published(server, 'Checklist de exemplo')).toBeUndefined();
});

test('a changed NR sends the editor to its checklist, until a new version is out', async ({
  openAdmin,
  server,
}) => {
  const title = 'Equipamentos de proteção individual';
  const before = await published(server, title);
  server.setTime('2027-01-08T12:00:00Z');
  await publishNrText(server, 'NR-6', nrItem('6.5.2', 'Exemplo.'));
  await publishNrText(server, 'NR-6', nrItem('6.5.2', 'Outro exemplo.'));

  const admin = await openAdmin();
  const task = admin.text(`Revise o checklist “${title}”: a NR-6 mudou em 08/01/2027.`);
  await task.click();
  await expect(admin.button('Importar CSV')).toBeVisible();
  await expect(admin.text(`NR-6 · ${title}`)).toBeVisible();
  await admin.review('admin-checklists');
  await admin.text('Revisar: a NR mudou em 08/01/2027').click();
  await expect(admin.text('Última alteração da NR, em 08/01/2027: Alterado 6.5.2')).toBeVisible();
  await admin.button('Remover Item 1').click();
  await expect(itemOf(admin, 1)).toContainText(before.items[1].text);
  await admin.button('Editar Item 2').click();
  await fillItem(admin, 2, { Pergunta: 'Pergunta de exemplo?' });
  await admin.review('admin-checklist');
  await admin.button('Publicar a versão 2').click();
  await expect(admin.text('Versão 2 publicada.')).toBeVisible();

  const wording = ({ items }) => items.map(({ text }) => text);
  expect(wording(await published(server, title))).toEqual(
    wording(before).slice(1).with(1, 'Pergunta de exemplo?'),
  );
  await admin.openArea('Início');
  await expect(admin.getByText(/^Importe o texto oficial de 35 NRs/)).toBeVisible();
  await expect(task).toHaveCount(0);
});
