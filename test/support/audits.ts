import { expect } from '@playwright/test';
import { readPdf } from './pdf';
import { onStoredFiles } from './storedFiles';

export const QUICK_CHECKLIST = 'Trabalho em altura: verificação rápida';

const ANSWERS = { y: 'Conforme', n: 'Não conforme', a: 'N/A' };

export async function startAudit(
  phone,
  { site = 'Obra São João', checklist = QUICK_CHECKLIST, auditor, date } = {},
) {
  await phone.openTab('Auditorias');
  await phone.button('Nova auditoria').click();
  await phone.button('Checklist').click();
  await phone.getByRole('radio', { name: checklist }).click();
  await phone.field('Local').fill(site);
  if (auditor) await phone.field('Auditor (opcional)').fill(auditor);
  if (date) await phone.field('Data').fill(date);
  await phone.button('Começar auditoria').click();
  await expect(phone.getByTestId('item-1')).toBeVisible();
}

/** An item's card. The list draws only the cards near the screen, so this scrolls towards it. */
export async function auditItem(phone, position) {
  const card = phone.getByTestId(`item-${position}`);
  await expect(async () => {
    await phone.evaluate((wanted) => {
      const distance = (drawn) => Math.abs(drawn.dataset.testid.slice('item-'.length) - wanted);
      const cards = [...document.querySelectorAll('[data-testid^=item-]')];
      cards.sort((a, b) => distance(a) - distance(b))[0].scrollIntoView({ block: 'center' });
    }, position);
    expect(await card.isVisible()).toBe(true);
  }).toPass({ intervals: [20], timeout: 60_000 });
  return card;
}

/** One letter an item: y for compliant, n for non-compliant, a for N/A, and a dot to skip it. */
export async function answer(phone, letters) {
  for (const [index, letter] of [...letters].entries()) {
    if (letter === '.') continue;
    const card = await auditItem(phone, index + 1);
    await card.getByRole('radio', { name: ANSWERS[letter], exact: true }).click();
  }
}

export const openAudit = (phone, site) => phone.getByRole('button', { name: site }).click();

export async function finish(phone) {
  await phone.button('Concluir').click();
  await expect(phone.getByTestId('score')).toBeVisible();
}

export const thumbnails = (scope) => scope.getByRole('button', { name: 'Abrir a foto' });

export async function pickPhotos(card, buffers, mimeType = 'image/jpeg') {
  const files = buffers.map((buffer, index) => ({ name: `IMG_${index}`, mimeType, buffer }));
  await card.page().pickFiles(card.getByRole('button', { name: 'Galeria' }), files);
}

/** Types into an item's fields, by label. */
export async function fillRemark(card, texts) {
  for (const [name, text] of Object.entries(texts))
    await card.getByRole('textbox', { name }).fill(text);
}

export async function exportPdf(phone, button = 'Exportar PDF') {
  const { name, buffer } = await phone.fileDownloadedBy(phone.button(button));
  return { ...(await readPdf(buffer)), name };
}

/** Relaunches on the list of audits, once one of them is saved with the text. */
export async function relaunchOnceSaved(phone, text) {
  await expect(async () => {
    const records = await phone.storedFiles('audits/');
    const saved = await Promise.all(records.map((path) => onStoredFiles(phone, 'get', path)));
    expect(saved.join()).toContain(text);
  }).toPass({ timeout: 20_000 });
  await phone.reload();
  await phone.openTab('Auditorias');
}
