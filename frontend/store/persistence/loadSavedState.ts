import { auditSchema } from '@prumo/domain/models/audit';
import type { z } from 'zod';
import { type FileStore, FOLDERS } from '../../services/fileStore';
import { loadInstallationId } from '../../services/installation';
import type { Services } from '../../services/services';
import { parseStored, readStored } from '../../services/storedJson';
import type { AuditsById } from '../audits/auditsSlice';
import { savedSchemas } from './savedSlices';

export interface SavedState {
  audits: AuditsById;
  [slice: string]: unknown;
}

export const slicePath = (name: string) => `${FOLDERS.state}/${name}.json`;

/** Opens each named audit file on its own, so that a damaged one costs no other. */
export async function loadAudits(files: FileStore, names: string[]) {
  const audits: AuditsById = {};
  const unreadableAudits: string[] = [];
  await Promise.all(
    names.map((name) =>
      readStored(files, `${FOLDERS.audits}/${name}`, auditSchema).then(
        (audit) => (audits[audit.id] = audit),
        () => unreadableAudits.push(name),
      ),
    ),
  );
  return { audits, unreadableAudits };
}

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
  const [{ audits, unreadableAudits }, ...slices] = await Promise.all([
    files.list(FOLDERS.audits).then((names) => loadAudits(files, names)),
    ...Object.entries(savedSchemas).map(([name, schema]) => loadSlice(files, name, schema)),
  ]);
  const saved = slices.reduce<SavedState>((state, slice) => ({ ...state, ...slice }), { audits });
  return { saved, unreadableAudits, installationId: await loadInstallationId(keyValues) };
}

export type LoadedState = Awaited<ReturnType<typeof loadSavedState>>;
