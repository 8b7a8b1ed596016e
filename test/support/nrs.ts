import { expect } from '@playwright/test';
import { onStoredFiles } from './storedFiles';

export const nrRow = (phone, id) => phone.getByRole('button', { name: new RegExp(`^${id} `) });

export const nrText = (phone) => phone.locator('iframe:visible').contentFrame();

export async function findNr(phone, search) {
  await phone.openTab('NRs');
  await phone.getByRole('searchbox', { name: 'Número ou título' }).fill(search);
}

/** Opens an NR from the list, and gives its text. */
export async function openNr(phone, id) {
  await findNr(phone, id);
  await nrRow(phone, id).click();
  return nrText(phone);
}

/** Waits until the first sync is on disk, so that a relaunch is not a new baseline. */
export const baselineSaved = (phone) =>
  expect
    .poll(() => onStoredFiles(phone, 'get', 'state/nrs.json').then(String))
    .toMatch(/"syncedAt":"/);
