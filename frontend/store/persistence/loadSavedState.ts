import type { z } from 'zod';
import { type FileStore, FOLDERS } from '../../services/fileStore';
import { loadInstallationId } from '../../services/installation';
import type { Services } from '../../services/services';
import { parseStored } from '../../services/storedJson';
import type { AuditsById } from '../audits/auditsSlice';
import { loadAudits } from './loadAudits';
import { savedSchemas } from './savedSlices';

export interface SavedState {
  audits: AuditsById;
  [slice: string]: unknown;
}

export const slicePath = (name: string) => `${FOLDERS.state}/${name}.json`;

const idOf = (fileName: string) => fileName.replace(/\.json$/, '');

async function loadSlice(files: FileStore, name: string, schema: z.ZodType) {
  const text = await files.readText(slicePath(name));
  if (text === null) return {};
  try {
    return { [name]: parseStored(text, schema) };
  } catch {
    // The slice starts over and will be saved again, so what it held is set aside first.
    await files.writeText(slicePath(`${name}.damaged`), text);
    return {};
  }
}

/** Rejects when storage does not answer: starting empty would later overwrite what is there. */
export async function loadSavedState({ files, keyValues }: Services) {
  const [{ audits, halfDeleted, faults }, ...slices] = await Promise.all([
    files.list(FOLDERS.audits).then((names) => loadAudits(files, names.map(idOf))),
    ...Object.entries(savedSchemas).map(([name, schema]) => loadSlice(files, name, schema)),
  ]);
  const saved = slices.reduce<SavedState>((state, slice) => ({ ...state, ...slice }), { audits });
  return { saved, halfDeleted, faults, installationId: await loadInstallationId(keyValues) };
}

export type LoadedState = Awaited<ReturnType<typeof loadSavedState>>;
