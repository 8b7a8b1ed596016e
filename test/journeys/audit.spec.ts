import { answer, startAudit } from '../support/audits';
import { expect, test } from '../support/journey';

test('check 1: a fresh install has no audits and offers a new one', async ({ phone }) => {
  await phone.openTab('Auditorias');
  await expect(phone.text('Nenhuma auditoria ainda')).toBeVisible();
  await phone.review('audits-empty');

  await phone.button('Nova auditoria').click();
  await phone.button('Começar auditoria').click();
  await expect(phone.text('Escolha um checklist.')).toBeVisible();
  await expect(phone.text('Preencha este campo.')).toBeVisible();
  await phone.review('audit-new');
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
