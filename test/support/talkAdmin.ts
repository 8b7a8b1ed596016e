import { expect } from '@playwright/test';
import { monthLabel } from '../../domain/rules/dates';
import { weekLabel } from '../../domain/rules/pollWording';
import { TEST_LOGIN } from '../../dev/server/testLogin';

/** A sign-in lasts a week of the handed-in clock, so call this after a longer `travelTo`. */
export async function signInAgain(admin) {
  const { origin } = new URL(admin.url());
  await admin.request.post(`${origin}/admin/api/login`, { data: TEST_LOGIN });
  await admin.goto(`${origin}/admin`);
}

export const weekCard = (admin, weekStart) =>
  admin.getByRole('button', { name: `Semana de ${weekLabel(weekStart)}` });

export const talkCard = (admin, month) =>
  admin.getByRole('button', { name: new RegExp(`Palestra de ${monthLabel(month)}`) });

/** The controls of a poll form's theme, counted from 1. */
export function themeRow(admin, number) {
  const row = admin.getByRole('group', { name: `Tema ${number}`, exact: true });
  return {
    name: row.getByRole('textbox', { name: 'Nome do tema' }),
    description: row.getByRole('textbox', { name: 'Descrição' }),
    picker: row.getByRole('button', { name: 'Escolher um tema já usado' }),
  };
}

export async function openWeek(admin, weekStart) {
  await admin.openArea('Enquetes');
  await weekCard(admin, weekStart).click();
}

export async function openTalk(admin, month) {
  await admin.openArea('Palestras');
  await talkCard(admin, month).click();
}

/** Saves the open form and waits for it to close. */
export async function saveForm(admin) {
  await admin.button('Salvar').click();
  await expect(admin.button('Salvar')).toBeHidden();
}

/** Each theme is a name or `{theme, description}`. */
export async function planPoll(admin, { weekStart, themes }) {
  await openWeek(admin, weekStart);
  for (const [index, choice] of themes.entries()) {
    if (index >= 2) await admin.button('Adicionar tema').click();
    const row = themeRow(admin, index + 1);
    await row.name.fill(choice.theme ?? choice);
    if (choice.description) await row.description.fill(choice.description);
  }
  await saveForm(admin);
}

const TALK_FIELDS = {
  theme: 'Tema',
  speaker: 'Palestrante',
  credentials: 'Credenciais',
  day: 'Data',
  time: 'Hora (Brasília)',
  durationMinutes: 'Duração em minutos',
  streamUrl: 'Link da transmissão',
  recordingUrl: 'Link da gravação',
};

export async function fillTalk(admin, values) {
  for (const [name, value] of Object.entries(values)) {
    await admin.field(TALK_FIELDS[name]).fill(String(value));
  }
}

export async function bookTalk(admin, month, values) {
  await openTalk(admin, month);
  await fillTalk(admin, values);
  await saveForm(admin);
}

export const addRecording = (admin, month, recordingUrl) =>
  bookTalk(admin, month, { recordingUrl });
