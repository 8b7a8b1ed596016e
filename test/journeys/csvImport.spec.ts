import { readFile } from 'node:fs/promises';
import { BANK_HEADER, bankRow, csvFile, EXCEL_ANSI } from '../../backend/test/support/csvFiles';
import { expect, test } from '../support/journey';

async function pick(admin, buffer, name = 'planilha.csv') {
  const remove = admin.button('Remover o arquivo');
  if (await remove.isVisible()) await remove.click();
  const file = { name, mimeType: 'text/csv', buffer };
  await admin.pickFiles(admin.button('Escolher o arquivo CSV'), file);
}

async function openImport(admin, area) {
  await admin.openArea(area);
  await admin.button('Importar CSV').click();
}

const choose = (admin, name) => admin.getByRole('radio', { name }).click();
const summary = (admin) => admin.getByRole('status', { name: 'Resumo da prévia' });

const examWith = (answer) =>
  csvFile(
    [
      ['Prova de exemplo'],
      [...BANK_HEADER, 'Numero'],
      bankRow('O ruído passa do limite.\r\nQual EPI protege a audição?', { topic: '' }),
      bankRow('Qual EPI protege as mãos?', { answer, explanation: 'A luva – de raspa.' }),
      bankRow('Qual EPI protege tudo?', { answer: 'Anulada' }),
    ],
    EXCEL_ANSI,
  );

test('an editor corrects an exam’s file, and imports it once', async ({ admin, server }) => {
  await openImport(admin, 'Questões');
  await expect(admin.button('Importar')).toBeDisabled();
  await admin.review('csv-start');

  await pick(admin, Buffer.alloc(11_000_000, 'a'));
  await expect(admin.text(/passa de 10 MB/)).toBeVisible();
  await pick(admin, Buffer.from('PK\x03\x04'), 'prova.xlsx');
  await expect(admin.text(/use “Salvar como”, escolha CSV/)).toBeVisible();
  await admin.review('csv-refused');

  await admin.route('**/preview*', (route) => route.abort(), { times: 1 });
  await pick(admin, examWith('F'));
  await admin.button('Tentar de novo').click();
  await expect(admin.text('Linha 5 (4 na planilha)')).toBeVisible();
  await expect(admin.text(/^Gabarito “F”: Use uma letra/)).toBeVisible();
  await expect(admin.button('Importar')).toBeDisabled();
  await admin.review('csv-problems');

  await pick(admin, examWith('D'));
  await expect(summary(admin)).toHaveText(/2 linhas novas.*1 anulada/);
  await admin.button('Importar 2 questões').click();
  await expect(admin.text('Preencha este campo.')).toBeVisible();
  await admin.field('Tema padrão').fill('Ruído');
  await admin.review('csv-choices');
  await admin.text('Qual EPI protege tudo?').scrollIntoViewIfNeeded();
  await admin.review('csv-rows');
  await admin.button('Importar 2 questões').click();
  await expect(admin.text('Importação concluída: 2 questões.')).toBeVisible();
  await expect(admin.button('Publicar 2 rascunhos')).toBeVisible();
  await expect(admin.text('Rascunho')).toHaveCount(2);
  const { body } = await (await server.editor()).get('/questions?status=draft');
  expect(body.items).toMatchObject([
    { topic: 'EPI', correctIndex: 3, explanation: 'A luva – de raspa.' },
    { topic: 'Ruído', correctIndex: 1, explanation: '' },
  ]);

  await admin.button('Importar CSV').click();
  await pick(admin, examWith('D'));
  await expect(summary(admin)).toHaveText(/2 já existem/);
  await expect(admin.button('Importar')).toBeDisabled();
  await admin.review('csv-nothing-new');
});

test('templates import back, and items make a checklist and then its next version', async ({
  admin,
  server,
}) => {
  async function pickTemplate() {
    const download = admin.waitForEvent('download');
    await admin.button('Baixar modelo').click();
    const template = await readFile(await (await download).path());
    expect(template.toString('hex', 0, 3)).toBe('efbbbf');
    await pick(admin, template, (await download).suggestedFilename());
  }
  async function nameChecklist() {
    await admin.button('NR').click();
    await choose(admin, /^NR-35/);
    await admin.field('Título').fill('Checklist de exemplo');
  }
  const find = async (path, title) =>
    (await server.get(path)).body.find((record) => record.title === title);

  await openImport(admin, 'Dicas');
  await pickTemplate();
  await choose(admin, /^Publicar agora/);
  await admin.button('Publicar 1 dica').click();
  await expect(admin.text('Importação concluída: 1 dica.')).toBeVisible();
  expect(await find('/tips', 'Exemplo: confira o capacete')).toMatchObject({ topic: 'EPI' });

  await openImport(admin, 'Checklists');
  await pickTemplate();
  await admin.button('Publicar a versão 1').click();
  await expect(admin.text('Informe a NR e o título.')).toBeVisible();
  await admin.review('csv-new-checklist');
  await nameChecklist();
  await admin.button('Publicar a versão 1').click();
  await expect(admin.text('Versão 1 publicada.')).toBeVisible();

  await admin.button('Importar CSV').click();
  const rows = [1, 2, 3, 4].map((n) => [`Pergunta de exemplo ${n}?`, '35.10']);
  await pick(admin, csvFile([['Pergunta', 'Referência'], ...rows]));
  await nameChecklist();
  await expect(admin.text(/já existe. Escolha-o como destino/)).toBeVisible();
  await admin.review('csv-title-taken');
  await admin.button('Checklist: Novo checklist').click();
  await choose(admin, /Checklist de exemplo/);
  await choose(admin, /^Substituir/);
  await expect(summary(admin)).toHaveText(/1 item sai.*4 linhas novas/);
  await admin.review('csv-replace');
  await admin.button('Mostrar mais: 4 linhas novas').scrollIntoViewIfNeeded();
  await admin.review('csv-more-rows');
  await admin.button('Mostrar mais: 4 linhas novas').click();
  await expect(admin.text('Pergunta de exemplo 4?')).toBeVisible();
  await choose(admin, /^Acrescentar/);
  await admin.button('Publicar a versão 2').click();
  await expect(admin.text('Versão 2 publicada.')).toBeVisible();
  expect(await find('/checklists', 'Checklist de exemplo')).toMatchObject({
    version: 2,
    items: [{ reference: '35.4.1' }, ...rows.map(([text, reference]) => ({ text, reference }))],
  });
});
