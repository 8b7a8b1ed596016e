import { listChecklists, publishChecklist } from '../../backend/services/checklists';
import { sampleChecklist } from '../../domain/test/support/audits';
import {
  answer,
  auditItem,
  exportPdf,
  fillRemark,
  finish,
  openAudit,
  QUICK_CHECKLIST,
  relaunchOnceSaved,
  startAudit,
} from '../support/audits';
import { expect, test } from '../support/journey';
import { onStoredFiles } from '../support/storedFiles';

test('check 1: a fresh install has no audits and offers a new one', async ({ phone }) => {
  await phone.openTab('Auditorias');
  await expect(phone.text('Nenhuma auditoria ainda')).toBeVisible();
  await phone.review('audits-empty');

  await phone.button('Nova auditoria').click();
  await phone.button('Começar auditoria').click();
  await expect(phone.text('Escolha um checklist.')).toBeVisible();
  await expect(phone.text('Preencha este campo.')).toBeVisible();
  await phone.review('audit-new');
  await phone.button('Checklist').click();
  await expect(phone.getByRole('radio', { name: QUICK_CHECKLIST })).toContainText('10 itens');
  await phone.review('audit-checklists');
});

test('check 2: six compliant, two non-compliant and two N/A finish at 75%', async ({ phone }) => {
  await startAudit(phone);
  await expect(phone.getByRole('radio', { checked: true })).toHaveCount(0);
  await phone.review('audit-run');
  await answer(phone, 'yynyaynyay');
  await expect(phone.text('10/10 respondidos')).toBeVisible();
  await phone.button('Concluir').click();

  await expect(phone.getByTestId('score')).toContainText('75%2 não conformidades');
  await expect(phone.text('Concluída')).toBeVisible();
  await phone.review('audit-report');
});

test('check 3: finishing with a gap is blocked, and scrolls to the gap', async ({ phone }) => {
  await startAudit(phone);
  await answer(phone, 'yn.yyyyyyy');
  await phone.button('Concluir').click();

  const gap = phone.getByTestId('item-3');
  await expect(phone.text('Para concluir, responda 1 item.')).toBeVisible();
  await expect(gap).toBeInViewport({ ratio: 1 });
  await expect(gap).toContainText('Falta responder este item');
  await phone.review('audit-gap');
  await gap.getByRole('radio', { name: 'N/A' }).click();
  await expect(gap).not.toContainText('Falta responder');

  const finding = await auditItem(phone, 2);
  await finding.getByRole('button', { name: 'Plano de ação' }).click();
  await fillRemark(finding, { Prazo: '150' });
  await auditItem(phone, 10);
  await phone.button('Concluir').click();
  await expect(phone.text('Para concluir, corrija o prazo do item 2.')).toBeVisible();
  await expect(finding.getByText('Informe uma data válida')).toBeInViewport({ ratio: 1 });
  await phone.review('audit-bad-date');

  await phone.button('Abrir o calendário').click();
  await phone.getByTestId('react-native-paper-dates-day-2027-0-15').click();
  await phone.review('audit-calendar');
  await phone.getByTestId('react-native-paper-dates-save').click();
  await finish(phone);
  await expect(phone.text('Prazo: 15/01/2027')).toBeVisible();
});

test('in 120 items, the gap at 87, any section and where the draft stopped are all at hand', async ({
  server,
  openPhone,
}) => {
  const { title } = await publishChecklist(server.context, sampleChecklist(120));
  const phone = await openPhone();
  await startAudit(phone, { checklist: title });
  await answer(phone, `${'yyyyyyyyyn'.repeat(8)}yyyyyy.${'y'.repeat(32)}a`);
  await expect(phone.text('119/120 respondidos')).toBeInViewport();
  await phone.button('Concluir').click();

  const gap = phone.getByTestId('item-87');
  await expect(gap).toBeInViewport({ ratio: 1 });
  await expect(gap).toContainText('Falta responder este item');

  await gap.getByRole('button', { name: /^Ler / }).click();
  await expect(phone.button('Índice')).toBeVisible();
  await phone.back();
  await expect(gap).toBeInViewport({ ratio: 1 });

  await phone.button('Ir para uma seção').click();
  await expect(phone.getByRole('button', { name: 'Seção 9' })).toContainText('9/10');
  await phone.review('audit-sections');
  await phone.getByRole('button', { name: 'Seção 3' }).click();
  await expect(phone.getByTestId('item-21')).toBeInViewport({ ratio: 1 });

  await relaunchOnceSaved(phone, '"na"');
  await openAudit(phone, 'Rascunho · 119/120');
  await expect(gap.getByRole('radiogroup')).toBeInViewport({ ratio: 1 });
  await phone.review('audit-resumed');
});

test('audits keep their checklist when a new version is published', async ({ phone, server }) => {
  await startAudit(phone, { site: 'Galpão pronto' });
  await answer(phone, 'yynyaynyay');
  await finish(phone);
  await phone.back();
  await startAudit(phone, { site: 'Galpão em curso' });
  await answer(phone, 'yyn');

  const first = (await listChecklists(server.context)).find(
    ({ title }) => title === QUICK_CHECKLIST,
  );
  const [one, two, dropped, reworded, ...rest] = first.items;
  const items = [
    { ...one, text: 'Item novo?' },
    one,
    two,
    { ...reworded, text: 'Item reescrito?' },
    ...rest,
  ];
  await publishChecklist(server.context, { nrId: first.nrId, title: first.title, items }, first);
  server.clearCache();
  await relaunchOnceSaved(phone, '"no",null');

  await startAudit(phone, { site: 'Galpão novo' });
  await expect(phone.getByTestId('item-1')).toContainText('Item novo?');
  await phone.back();
  await expect(phone.getByRole('button', { name: 'Galpão' })).toHaveCount(3);
  await expect(phone.getByRole('button', { name: 'Galpão pronto' })).toContainText(
    /NR-35 · 07\/01\/2027.*Concluída75%2 NC/,
  );
  await phone.review('audits-list');

  await openAudit(phone, 'Galpão em curso');
  await expect(await auditItem(phone, 3)).toContainText(dropped.text);
  await expect(await auditItem(phone, 4)).toContainText(reworded.text);
  await phone.back();

  await openAudit(phone, 'Galpão pronto');
  const { text } = await exportPdf(phone);
  for (const kept of ['versão 1', '75%', dropped.text, reworded.text]) expect(text).toContain(kept);
  expect(text).not.toMatch(/Item novo|Item reescrito/);
});

for (const [timezoneId, offset] of [
  ['America/Sao_Paulo', '-03:00'],
  ['America/Rio_Branco', '-05:00'],
]) {
  test(`at 21:30 in ${timezoneId}, no date is a day off`, async ({ openPhone, travelTo }) => {
    await travelTo(`2027-01-07T21:30:00${offset}`);
    const phone = await openPhone({ timezoneId });
    for (const date of [undefined, '01/03/2027']) {
      await startAudit(phone, { date });
      await phone.back();
      await expect(phone.text(`NR-35 · ${date ?? '07/01/2027'}`)).toBeVisible();
    }
  });
}

test('storage that fails to write, to open or to keep a file whole is shown, and loses no audit', async ({
  openPhone,
}) => {
  function failWhileAsked() {
    for (const method of ['put', 'getAllKeys']) {
      const real = IDBObjectStore.prototype[method];
      IDBObjectStore.prototype[method] = function (...values) {
        if (sessionStorage.failing === method) throw new Error('Storage failed.');
        return real.apply(this, values);
      };
    }
  }
  const phone = await openPhone({ prepare: (page) => page.addInitScript(failWhileAsked) });
  const fail = (method) => phone.evaluate((name) => (sessionStorage.failing = name), method);
  await startAudit(phone);
  await expect.poll(() => phone.storedFiles('audit')).toHaveLength(3);

  await fail('put');
  await answer(phone, 'y');
  await expect(phone.getByRole('alert')).toContainText('As últimas alterações não foram salvas');
  await phone.review('audit-write-failed');
  await fail('');
  await phone.button('Salvar de novo').click();
  await expect(phone.button('Salvar de novo')).toBeHidden();

  await fail('getAllKeys');
  await phone.reload();
  await expect(phone.text('Não foi possível abrir seus dados')).toBeVisible();
  await phone.review('storage-problem');
  await fail('');
  await phone.button('Tentar de novo').click();
  await phone.openTab('Auditorias');
  await expect(phone.text('Rascunho · 1/10')).toBeVisible();

  const [record] = await phone.storedFiles('audits/');
  for (const path of [record, 'audits/other.json'])
    await onStoredFiles(phone, 'put', '{"ver', path);
  await relaunchOnceSaved(phone, '{"ver');
  await expect(phone.getByText('“Obra São João” estava danificada e foi recuperada')).toBeVisible();
  await expect(phone.getByText('Não foi possível abrir 1 auditoria.')).toBeVisible();
  await phone.review('audits-damaged');
});
