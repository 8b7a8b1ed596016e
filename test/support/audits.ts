import { expect } from '@playwright/test';

export const QUICK_CHECKLIST = 'Trabalho em altura: verificação rápida';

const ANSWERS = { y: 'Conforme', n: 'Não conforme', a: 'N/A' };

export async function startAudit(
  phone,
  { site = 'Obra São João', checklist = QUICK_CHECKLIST, date } = {},
) {
  await phone.openTab('Auditorias');
  await phone.button('Nova auditoria').click();
  await phone.button('Checklist').click();
  await phone.getByRole('radio', { name: checklist }).click();
  await phone.field('Local').fill(site);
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
