import { expect } from '@playwright/test';

export const THEMES = [
  { theme: 'Trabalho em altura', description: 'Ancoragem, resgate e análise de risco' },
  { theme: 'Riscos psicossociais', description: 'Como incluir a saúde mental no PGR' },
  { theme: 'Espaços confinados', description: 'Permissão de entrada e medição de gases' },
];

export const SAVED_COPY_TOAST = 'Sem conexão. Mostrando dados salvos.';

export const card = (phone, words) => phone.getByRole('button', { name: words });

export const openPoll = (phone) => phone.openRow('Mais', 'Enquete da semana Vote no próximo tema$');

export async function voteFor(phone, theme) {
  await phone.getByRole('radio', { name: theme }).click();
  await phone.button('Confirmar voto').click();
}

/** Each row of a list holds its texts in that order, whatever icons stand between them. */
export function expectRows(phone, list, rows) {
  const literal = (text) => text.replace(/[()]/g, '\\$&');
  const patterns = rows.map((texts) => new RegExp(`^${texts.map(literal).join('\\W*')}$`));
  return expect(phone.getByRole('list', { name: list }).getByRole('listitem')).toHaveText(patterns);
}

/** Fires the timers by which screens notice the time, in place of waiting for them. */
export const letTimePass = (phone) => phone.clock.fastForward(30_000);
