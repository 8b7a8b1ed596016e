import { makeNrPdf } from '../../backend/test/support/nrPdf';
import { correctNrText, nrItem, publishNrText } from '../../backend/test/support/nrTexts';
import { expect, test } from '../support/journey';

const BODY = [
  '35.1 **Capítulo de exemplo**',
  '35.1.1 Exemplo de protecão com um erro de digitação.',
  'a) uma alínea de exemplo;',
  '35.1.2 Exemplo de item com ~~palavras revogadas~~ e palavras em vigor.',
];

async function upload(admin, buffer) {
  const file = { name: 'norma.pdf', mimeType: 'application/pdf', buffer };
  await admin.pickFiles(admin.button('Escolher o PDF'), file);
  await admin.button('Ler o PDF').click();
  await admin.button('Lendo o PDF…').waitFor({ state: 'hidden', timeout: 60_000 });
}

async function openNr(admin, id) {
  await admin.getByRole('searchbox', { name: 'Buscar por número ou título' }).fill(id);
  await admin.getByRole('button', { name: `${id} · ` }).click();
}

async function publish(admin, label = 'Publicar') {
  await admin.button(label).click();
  await expect(admin.getByRole('heading', { name: 'NRs', exact: true })).toBeVisible();
}

test('an editor’s upload reaches the phone’s badge, and keeps the editor’s correction', async ({
  admin,
  openPhone,
}) => {
  const preview = admin.frameLocator('iframe');
  await admin.getByText(/^Importe o texto oficial de 36 NRs/).click();
  await expect(admin.text('NR-2 · Inspeção Prévia')).toBeVisible();
  await admin.review('admin-nrs');
  await admin.button('Importar PDF').click();
  await upload(admin, Buffer.from('<html>Página não encontrada</html>'));
  await expect(admin.text('O arquivo não é um PDF.')).toBeVisible();
  await admin.review('admin-nr-refused');
  await admin.button('Remover o arquivo').click();
  await upload(admin, await makeNrPdf({ body: BODY }));
  await expect(preview.locator('del')).toHaveText('palavras revogadas');
  await publish(admin);

  const phone = await openPhone();
  await phone.openTab('NRs');
  await expect(phone.getByRole('button', { name: /^NR-1 / })).toBeVisible();

  await openNr(admin, 'NR-35');
  await admin.getByRole('searchbox', { name: 'Buscar item ou palavra' }).fill('DIGITACAO');
  await admin.button('Corrigir 35.1.1').click();
  const markup = admin.field('Marcação de 35.1.1');
  await markup.fill((await markup.inputValue()).replace('protecão', 'proteção'));
  await expect(preview.getByText('Exemplo de proteção')).toBeVisible();
  await admin.review('admin-nr-correction');
  await publish(admin);

  await admin.button('Importar PDF').click();
  await upload(admin, await makeNrPdf({ body: BODY }));
  await expect(admin.getByText(/^A NR-35 já tem as palavras deste arquivo/)).toBeVisible();
  await admin.button('Remover o arquivo').click();
  await upload(admin, await makeNrPdf({ body: [...BODY, '35.1.3 Exemplo de item novo.'] }));
  await expect(admin.field('Resumo do alerta')).toHaveValue('Incluído 35.1.3');
  await admin.field('Resumo do alerta').fill('Novo item de exemplo: 35.1.3');
  await admin.review('admin-nr-change');
  await preview.getByText('Exemplo de item novo.').click();
  await expect(admin.field('Marcação de 35.1.3')).toBeVisible();
  await publish(admin);

  await phone.reload();
  await phone.button('Alertas de NR: 1 não lido').click();
  await phone.getByRole('button', { name: /^NR-35 · .*Novo item de exemplo: 35\.1\.3/ }).click();
  await expect(phone.frameLocator('iframe').locator('body')).toContainText(
    /Exemplo de proteção.*Exemplo de item novo/s,
  );
});

test('an upload that meets a colleague’s correction keeps the work of both', async ({
  admin,
  server,
}) => {
  await publishNrText(server, 'NR-35', nrItem('35.1.1', 'Exemplo de protecão.'), {
    publishedOn: '2025-05-16',
  });
  await admin.openArea('NRs');
  await admin.button('Importar PDF').click();
  await upload(
    admin,
    await makeNrPdf({ body: [BODY[0], '35.1.1 Exemplo de protecão.', '35.1.2 Exemplo nvo.'] }),
  );
  await admin.frameLocator('iframe').getByText('Exemplo nvo.').click();
  await admin.field('Marcação de 35.1.2').fill(nrItem('35.1.2', 'Exemplo novo.'));
  await admin.field('Resumo do alerta').fill('Resumo de exemplo');

  await correctNrText(server, 'NR-35', nrItem('35.1.1', 'Exemplo de proteção.'));
  await admin.button('Publicar').click();
  await expect(admin.text(/^A NR mudou enquanto você conferia/)).toBeVisible({ timeout: 60_000 });
  await publish(admin);
  expect((await server.get('/nrs/NR-35')).body).toMatchObject({
    bodyMarkup: expect.stringMatching(/Exemplo de proteção.*Exemplo novo/s),
    changes: [{ summary: 'Resumo de exemplo' }],
  });
});

test('a future text is scheduled, reworded and discarded', async ({ admin, server }) => {
  const titleNote = '(Vigência a partir de 01 de junho de 2027)';
  await admin.openArea('NRs');
  await admin.button('Importar PDF').click();
  await upload(admin, await makeNrPdf({ titleNote, body: BODY }));
  await expect(admin.getByText(/^O texto que vale hoje ainda não foi importado/)).toBeVisible();
  await admin.field('Resumo do alerta').fill('');
  await admin.button('Agendar').click();
  await expect(admin.text('Diga o que mudou.')).toBeVisible();
  await admin.field('Resumo do alerta').fill('Resumo de exemplo');
  await admin.review('admin-nr-future');
  await publish(admin, 'Agendar');
  expect((await server.get('/nrs/NR-35')).body.nextTextOn).toBe('2027-06-01');

  await openNr(admin, 'NR-35');
  await expect(admin.text('Texto de 01/06/2027 em diante')).toBeVisible();
  await admin.review('admin-nr-two-texts');
  await admin.text('Texto de 01/06/2027 em diante').click();
  await expect(admin.field('Resumo do alerta')).toHaveValue('Resumo de exemplo');
  await admin.button('Excluir registro').click();
  await publish(admin, 'Excluir');
  expect((await server.get('/nrs/NR-35')).body.nextTextOn).toBeNull();
});
