import { saveEditor } from '../../backend/services/editors';
import { TEST_LOGIN } from '../../dev/server/testLogin';
import { expect, test } from '../support/journey';

const NEW_PASSWORD = 'outra senha bem comprida';

async function signIn(admin, password) {
  await admin.field('Usuário').fill(TEST_LOGIN.login);
  await admin.field('Senha').fill(password);
  await admin.field('Senha').press('Enter');
}

test('an editor signs in, changes the password and signs out', async ({ server, openAdmin }) => {
  await saveEditor(server.context, TEST_LOGIN);
  const admin = await openAdmin({ signedIn: false });
  await signIn(admin, 'senha errada');
  await expect(admin.text('Usuário ou senha incorretos.')).toBeVisible();
  await admin.review('admin-login');

  await signIn(admin, TEST_LOGIN.password);
  await expect(admin.text('A fazer')).toBeVisible();
  await admin.openArea('Alterar senha');
  await expect(admin).toHaveURL(`${server.url}/admin/senha`);
  await admin.reload();
  await admin.field('Senha atual').fill('não é esta');
  await admin.field('Nova senha').fill(NEW_PASSWORD);
  await admin.field('Repita a nova senha').fill(NEW_PASSWORD);
  await admin.button('Salvar').click();
  await expect(admin.text('A senha atual está incorreta.')).toBeVisible();
  await admin.review('admin-password');

  await admin.field('Senha atual').fill(TEST_LOGIN.password);
  await admin.button('Salvar').click();
  await expect(admin.text('Senha alterada.')).toBeVisible();
  await admin.review('admin-home');

  await admin.button('Sair').click();
  await expect(admin.button('Entrar')).toBeVisible();
  await admin.reload();
  await signIn(admin, NEW_PASSWORD);
  await expect(admin.text('A fazer')).toBeVisible();
});

test('what was typed outlives a stray click and an expired sign-in', async ({
  admin,
  travelTo,
}) => {
  await admin.openArea('Alterar senha');
  await admin.field('Senha atual').fill(TEST_LOGIN.password);
  await admin.field('Nova senha').fill(NEW_PASSWORD);
  await admin.field('Repita a nova senha').fill(NEW_PASSWORD);
  await admin.openArea('Início');
  await admin.button('Continuar editando').click();

  await travelTo('2027-01-20T12:00:00Z');
  await admin.button('Salvar').click();
  await expect(admin.text(/Seu acesso expirou/)).toBeVisible();
  await signIn(admin, TEST_LOGIN.password);
  await expect(admin.field('Nova senha')).toHaveValue(NEW_PASSWORD);

  await admin.openArea('Início');
  await admin.button('Descartar').click();
  await expect(admin.text('A fazer')).toBeVisible();
});
