import { addStudySamples } from '../../dev/server/samples/studySamples';
import { expect, test } from '../support/journey';

const LESSON_TEXT = /^Esta aula é uma amostra/;

async function openPaidLesson(phone) {
  await phone.openRow('Estudo', 'Cursos');
  await phone.button(/^Exemplo: como conduzir/).click();
  await phone.button(/^Exemplo: fazer a equipe falar/).click();
}

async function pay(phone, ending) {
  await phone.button('Assinar').click();
  await phone.button(ending).click();
}

test.beforeEach(({ server }) => addStudySamples(server.context));

test('check 11: a paid lesson opens Premium, and opens itself after the purchase', async ({
  phone,
  travelTo,
}) => {
  await openPaidLesson(phone);
  await expect(phone.getByRole('radio')).toHaveText([/mensal.*9,90/, /anual.*99,00/]);
  await phone.review('premium-plans');

  await pay(phone, 'Cancelar compra');
  await expect(phone.text('Compra cancelada. Nada mudou.')).toBeVisible();
  await pay(phone, 'Simular falha');
  await expect(phone.text(/^A loja não concluiu a compra/)).toBeVisible();
  await expect(phone.text(LESSON_TEXT)).toBeHidden();
  await pay(phone, 'Aprovar compra');
  await expect(phone.text(LESSON_TEXT)).toBeVisible();
  expect(await phone.linkOpenedBy(phone.button('Assistir ao vídeo'))).toBe(
    'https://example.org/videos/dds',
  );

  await test.step('restore brings it back once the app’s data is gone', async () => {
    await phone.evaluate(() => void indexedDB.deleteDatabase('keyval-store'));
    await phone.reload();
    await openPaidLesson(phone);
    await phone.button('Restaurar compras').click();
    await expect(phone.text('Assinatura restaurada.')).toBeVisible();
    await expect(phone.text(LESSON_TEXT)).toBeVisible();
  });

  await test.step('it outlives a relaunch, with no server', async () => {
    await phone.goOffline();
    await phone.reload();
    await phone.openRow('Estudo', 'Premium');
    await expect(phone.text('Ativa até 06/02/2027')).toBeVisible();
    await phone.review('premium-active');
    await phone.back();
    await openPaidLesson(phone);
    await expect(phone.text(LESSON_TEXT)).toBeVisible();
  });

  await test.step('expiry locks the open lesson, and restore does not undo that', async () => {
    await travelTo('2027-02-07T12:00:00Z');
    await phone.returnToForeground();
    await expect(phone.text(LESSON_TEXT)).toBeHidden();
    await phone.review('lesson-locked');
    await phone.button('Ver o Premium').click();
    await expect(phone.text('Sua assinatura terminou em 06/02/2027.')).toBeVisible();
    await phone.reload();
    await phone.openRow('Mais', 'Configurações');
    await phone.button('Restaurar compras').click();
    await expect(phone.text('A loja não encontrou nenhuma assinatura ativa.')).toBeVisible();
  });
});

test('with no store, free lessons open and Premium shows no price', async ({ openPhone }) => {
  const phone = await openPhone({ query: '?billing=none' });
  await phone.openRow('Estudo', 'Cursos');
  await expect(phone.text(/^(Grátis|Pago)$/)).toHaveText(['Grátis', 'Grátis', 'Pago']);
  await phone.review('courses');
  await phone.button(/^GRO e PGR/).click();
  await phone.button(/Aula 4/).click();
  await phone.button('Próxima aula').click();
  await expect(phone.text(/^Aula 5 de 5/)).toBeVisible();
  await phone.review('lesson');
  await phone.button('Voltar ao curso').click();
  await phone.back();

  await phone.button(/^Exemplo: como conduzir/).click();
  await expect(phone.text(/Só com o Premium/)).toHaveCount(3);
  await phone.review('course-locked');
  await phone.button(/Aula 1/).click();
  await expect(phone.text(/^As assinaturas ainda não estão disponíveis/)).toBeVisible();
  await expect(phone.text(/R\$|^Assinar$/)).toHaveCount(0);
  await phone.review('premium-unavailable');
  await phone.button('Ver os cursos').click();
  await expect(phone.button(/^GRO e PGR/)).toBeVisible();
});
