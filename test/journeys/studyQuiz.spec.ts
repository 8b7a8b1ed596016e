import { publishRecord, servedRecords } from '../../backend/test/support/records';
import { expect, test } from '../support/journey';

const RIGHT = 'C) Terceira';
const WRONG = 'A) Primeira';

const option = (phone, name) => phone.getByRole('radio', { name });

async function choose(phone, field, name) {
  await phone.button(new RegExp(`^${field}:`)).click();
  await option(phone, name).click();
}

test('check 12: three right of five shows 3/5, and the review lists two', async ({
  phone,
  server,
}) => {
  const questions = [];
  for (const number of [1, 2, 3, 4, 5]) {
    const wording = {
      stem: `Pergunta ${number}?`,
      explanation: `Explicação da Pergunta ${number}?`,
    };
    questions.push(await publishRecord(server, 'questions', wording));
  }
  await phone.openRow('Estudo', 'Quiz');
  await choose(phone, 'Banca', 'Banca de exemplo');
  await expect(phone.text('Só 5 questões disponíveis. O quiz terá 5 em vez de 10.')).toBeVisible();
  await phone.button('Começar').click();

  // Neither the running quiz nor its review may follow what the editor now does.
  const editor = await server.editor();
  for (const { id, revision } of questions.slice(2))
    await editor.delete(`/questions/${id}?revision=${revision}`);
  for (const question of questions.slice(0, 2))
    await editor.put(`/questions/${question.id}`, { ...question, stem: 'Outra?', correctIndex: 0 });

  const served = await servedRecords(server, 'questions');
  expect(served.filter(({ stem }) => stem === 'Outra?')).toHaveLength(2);

  const missed = [];
  const statistic = phone.waitForRequest((request) =>
    request.postData()?.includes('quiz_finished'),
  );
  for (const [index, answer] of [RIGHT, WRONG, RIGHT, WRONG, RIGHT].entries()) {
    await expect(phone.text(`Questão ${index + 1} de 5`)).toBeVisible();
    const stem = await phone.text(/^Pergunta \d/).textContent();
    const onward = phone.button(index < 4 ? 'Próxima' : 'Concluir');
    await expect(onward).toBeDisabled();
    await option(phone, answer).click();
    await option(phone, 'D) Quarta').click({ force: true });
    await expect(option(phone, answer)).toBeChecked();
    await expect(phone.text(answer === RIGHT ? 'Você acertou!' : /A correta é a C/)).toBeVisible();
    await expect(phone.text(`Explicação da ${stem}`)).toBeVisible();
    if (answer === WRONG) missed.push(stem);
    await onward.click();
  }
  await expect(phone.text('3/5')).toBeVisible();
  await statistic;
  await phone.review('quiz-result');
  await phone.button('Novo quiz').click();
  await expect(phone.text(/^Só 2 questões/)).toBeVisible();
  await phone.review('quiz-setup');

  await phone.expectStored('state/attempts');
  await phone.reload();
  await phone.openRow('Estudo', 'Quiz');
  await phone.button(/^3\/5 · 60% de acerto 07\/01\/2027/).click();
  await phone.button('Revisar 2 erros').click();
  await expect(phone.text(/^Pergunta \d/)).toHaveText(missed);
  await expect(phone.text(/^[A-D]\) /)).toHaveText([WRONG, RIGHT, WRONG, RIGHT]);
  await phone.review('quiz-review');
});

test('a quiz runs offline, and leaving it asks first', async ({ phone }) => {
  await phone.openTab('Estudo');
  await phone.review('study-hub');
  await phone.expectStored('server-cache/quiz');
  await phone.goOffline();
  await phone.reload();
  await phone.openRow('Estudo', 'Quiz');
  await choose(phone, 'Tema', 'NR-35');
  await option(phone, '5 questões').click();
  await phone.button('Começar').click();
  await option(phone, /^A\) /).click();
  await expect(phone.text(/^Você (acertou|errou)/)).toBeInViewport();
  await phone.review('quiz-feedback');

  await phone.back();
  await phone.review('quiz-leave');
  await phone.button('Continuar').click();
  await phone.button('Próxima').click();
  await expect(phone.text('Questão 2 de 5')).toBeInViewport();
  await phone.review('quiz-question');
  await phone.back();
  await phone.button('Sair').click();
  await expect(phone.button('Começar')).toBeVisible();
  await expect(phone.text('Últimas tentativas')).toBeHidden();
});
