import sharp from 'sharp';
import {
  answer,
  auditItem,
  exportPdf,
  fillRemark,
  finish,
  openAudit,
  pickPhotos,
  relaunchOnceSaved,
  startAudit,
  thumbnails,
} from '../support/audits';
import { expect, test } from '../support/journey';
import { cameraPhoto, isUpright } from '../support/photos';

test('check 4: with no signal, an audit is shared as a PDF of its findings and their photos', async ({
  phone,
}) => {
  await phone.expectStored('server-cache/checklists.json');
  await phone.goOffline();
  await phone.reload();
  await startAudit(phone, { auditor: 'Técnica de exemplo' });
  await answer(phone, 'yynyaynyay');

  const card = await auditItem(phone, 7);
  await pickPhotos(card, [await cameraPhoto({ width: 4000 }), await cameraPhoto()]);
  await expect(thumbnails(card)).toHaveCount(2);
  await card.getByRole('button', { name: 'Plano de ação' }).click();
  await fillRemark(card, {
    'Ação corretiva': 'Substituir os talabartes',
    Responsável: 'Mestre de obras',
    Prazo: '15012027',
    Observação: 'Dois talabartes sem absorvedor',
  });
  await phone.review('audit-finding');

  await relaunchOnceSaved(phone, 'sem absorvedor');
  await openAudit(phone, 'Obra São João');
  await finish(phone);
  await thumbnails(phone).first().scrollIntoViewIfNeeded();
  await phone.review('audit-report-findings');
  await thumbnails(phone).first().click();
  const enlarged = phone.getByRole('dialog').getByRole('img');
  await expect
    .poll(async () =>
      isUpright(
        sharp(
          await sharp(await enlarged.screenshot())
            .resize(70, 100)
            .toBuffer(),
        ),
      ),
    )
    .toBe(true);
  await phone.button('Fechar').click();

  const exported = await exportPdf(phone);
  const { name, text, images } = await exportPdf(phone, 'Compartilhar');
  expect([exported.name, name]).toEqual(
    Array(2).fill('Inspecao_NR-35_Obra-Sao-Joao_2027-01-07.pdf'),
  );
  expect(text).toMatch(/PRM-\w{8} Revisão 1.*Obra São João.*07\/01\/2027.*Técnica de exemplo/);
  expect(text).toMatch(/75% de conformidade ?2 não conformidades/);
  expect(text).toMatch(
    /NC 1.*35\.6\.9\.1\.1.*Grau 4.*Dois talabartes sem absorvedor.*NC 2.*35\.5\.5.*Grau 3/,
  );
  expect(text).toMatch(/Plano de ação.*Substituir os talabartes Mestre de obras 15\/01\/2027/);
  expect(images.map(({ size }) => size)).toEqual([
    [960, 1280],
    [600, 800],
  ]);
  for (const { pixels, box } of images) {
    expect(await isUpright(pixels)).toBe(true);
    expect(box.width / box.height).toBeCloseTo(3 / 4, 1);
  }
});

test('an edited audit is a new revision, and a deleted one leaves no photo or PDF', async ({
  phone,
}) => {
  const photo = await cameraPhoto();
  await startAudit(phone);
  await answer(phone, 'n');
  const card = phone.getByTestId('item-1');
  await pickPhotos(card, [Buffer.from('%PDF-1.7')], 'application/pdf');
  await expect(phone.getByText('O arquivo não foi anexado. Confira se é uma foto')).toBeVisible();
  await pickPhotos(card, [Buffer.from('not a picture')]);
  await expect(phone.text('O arquivo escolhido não pôde ser aberto como foto.')).toBeVisible();
  await pickPhotos(card, [photo, photo, photo, photo]);
  await expect(phone.text('Cada item aceita até 3 fotos.')).toBeVisible();
  await expect(thumbnails(card)).toHaveCount(3);
  await expect(phone.button('Galeria')).toBeHidden();
  await thumbnails(card).last().click();
  await phone.review('audit-photo');
  await phone.button('Remover foto').click();
  await answer(phone, 'naaaaaaaaa');
  await finish(phone);
  await expect(phone.getByTestId('score')).toContainText(/^0%1 não conformidade/);
  const [code] = (await exportPdf(phone)).text.match(/PRM-\w{8}/);

  await phone.button('Editar auditoria').click();
  await phone.button('Editar local, auditor e data').click();
  await phone.field('Local').fill('');
  await phone.button('Pronto').click();
  await expect(phone.text('Preencha este campo.')).toBeVisible();
  await phone.field('Local').fill('Torre B');
  await phone.field('Data').fill('01/03/2027');
  await phone.review('audit-details');
  await phone.button('Pronto').click();
  await answer(phone, 'a');
  await phone.back();
  await openAudit(phone, /Torre B.*Rascunho · 10\/10$/);
  await finish(phone);
  await expect(phone.getByTestId('score')).toContainText('—0 não conformidades');

  const second = await exportPdf(phone);
  expect(second.name).toBe('Inspecao_NR-35_Torre-B_2027-03-01.pdf');
  expect(second.text).toMatch(new RegExp(`${code} Revisão 2.*Torre B.*01/03/2027`));
  expect((await phone.storedFiles('audit')).join().match(/\.jpg|\.pdf/g)).toEqual([
    '.jpg',
    '.jpg',
    '.pdf',
  ]);

  await phone.button('Excluir auditoria').click();
  await phone.review('audit-delete');
  await phone.button('Cancelar').click();
  await phone.button('Excluir auditoria').click();
  await phone.button('Excluir').click();
  await expect(phone.text('Nenhuma auditoria ainda')).toBeVisible();
  await expect.poll(() => phone.storedFiles('audit')).toEqual([]);
});

test('what is typed stays text on screen and in the PDF, and never reaches the server', async ({
  openPhone,
}) => {
  const site = 'A&B / Galpão 2 <img src=x onerror=alert(1)>';
  const auditor = '</style><b>"Sigilo" &amp;</b>';
  const note = 'Talabarte <sem trava>, altura < 1,20 m\nSegunda linha';
  const plan = { 'Ação corretiva': '<script>alert(2)</script>', Responsável: '</td><!-- chefe' };
  const requests = [];
  const phone = await openPhone({
    prepare: (page) => page.on('request', (request) => requests.push(request)),
  });

  await startAudit(phone, { site, auditor });
  await answer(phone, 'nyyyyyyyyy');
  const card = await auditItem(phone, 1);
  await card.getByRole('button', { name: 'Plano de ação' }).click();
  await fillRemark(card, { Observação: note, ...plan });
  await pickPhotos(card, [await cameraPhoto()]);
  await expect(thumbnails(card)).toHaveCount(1);
  await finish(phone);
  const pdf = await exportPdf(phone, 'Compartilhar');

  for (const typed of [site, auditor, ...note.split('\n'), ...Object.values(plan)]) {
    await expect(phone.getByText(typed).filter({ visible: true })).toHaveCount(1);
    expect(pdf.text).toContain(typed);
  }
  expect(pdf.pages.map(({ text }) => text).join()).toContain(note);
  expect(pdf.name).toMatch(/^Inspecao_NR-35_A-B-Galpao-2[\w-]+\.pdf$/);

  const sent = requests.filter((request) => request.url().includes('/api/'));
  const bodies = sent.map((request) => request.postDataJSON()).filter(Boolean);
  const installationId = await phone.evaluate(() => localStorage['prumo.installationId']);
  expect(bodies).toEqual(
    ['app_opened', 'audit_finished', 'report_exported'].map((name) => ({ installationId, name })),
  );
  const heads = sent.map((request) => [decodeURIComponent(request.url()), request.headers()]);
  expect(JSON.stringify(heads)).not.toMatch(/Galp|Sigilo|Talabarte|alert\(|chefe|\.jpg/);
});
