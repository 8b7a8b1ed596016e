import { expect, test } from '../support/journey';

async function expectArea(admin, name) {
  await expect(admin.getByRole('heading', { name, exact: true })).toBeVisible();
  await expect(admin).toHaveTitle(`${name} · Painel do Prumo`);
}

test('the browser’s buttons retrace the menu, and a reloaded form returns to its list', async ({
  admin,
}) => {
  await admin.openArea('NRs');
  await expectArea(admin, 'NRs');
  await admin.openArea('Dicas');
  await expect(admin).toHaveURL(/tips$/);
  await admin.goBack();
  await expectArea(admin, 'NRs');
  await admin.goBack();
  await expectArea(admin, 'Início');
  await admin.goForward();
  await expectArea(admin, 'NRs');

  await admin.openArea('Dicionário');
  await admin.button('Novo termo').click();
  await expect(admin).toHaveURL(/novo$/);
  await admin.reload();
  await expect(admin.locator('[aria-current=page]')).toContainText('Dicionário');
  await admin.field('Termo').fill('Termo de exemplo');
  await admin.button('Sair').click();
  await admin.button('Continuar editando').click();
  await admin.field('Definição').fill('Definição de exemplo.');
  await admin.button('Salvar rascunho').click();
  await expectArea(admin, 'Dicionário');
});

test('on a narrow screen the closed menu takes no focus, and back leaves an area', async ({
  openAdmin,
}) => {
  const admin = await openAdmin({ viewport: { width: 360, height: 740 } });
  await expectArea(admin, 'Início');
  await admin.keyboard.press('Tab');
  await expect(admin.button('Abrir o menu')).toBeFocused();
  await admin.keyboard.press('Enter');
  await admin.openArea('Questões');
  await expect(admin.getByRole('radio', { name: 'Rascunhos' })).toBeInViewport({ ratio: 1 });
  await expect(admin.getByRole('navigation', { includeHidden: true })).not.toBeInViewport();
  await admin.review('admin-narrow');
  await admin.goBack();
  await expectArea(admin, 'Início');
});
