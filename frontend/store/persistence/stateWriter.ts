import type { Audit } from '@prumo/domain/models/audit';
import { keepCopy } from '../../services/audits/auditCopies';
import { auditPaths } from '../../services/audits/auditFiles';
import type { FileStore } from '../../services/fileStore';
import { writeStored } from '../../services/storedJson';
import { type LoadedState, type SavedState, slicePath } from './loadSavedState';
import { savedSchemas } from './savedSlices';

/**
 * Returns a function that brings the files up to date, writing only the audits and slices that differ
 * from what is on disk. It tells whether all went well; what failed is tried on the next call.
 */
export function createStateWriter(
  files: FileStore,
  { saved, halfDeleted }: LoadedState,
  currentState: () => SavedState,
) {
  const slicesOnDisk = { ...saved };
  /** Undefined after a write or a deletion that did not finish, so the next call does it again. */
  const auditsOnDisk = new Map<string, Audit | undefined>(Object.entries(saved.audits));
  for (const id of halfDeleted) auditsOnDisk.set(id, undefined);

  async function saveAudit(audit: Audit) {
    const before = auditsOnDisk.get(audit.id);
    auditsOnDisk.set(audit.id, undefined);
    await writeStored(files, auditPaths(audit.id).record, audit);
    await keepCopy(files, audit, before).catch(() => undefined);
    auditsOnDisk.set(audit.id, audit);
  }

  async function deleteAudit(id: string) {
    const { record, folder } = auditPaths(id);
    // A null record lets the next launch finish a deletion that is cut short. A full disk cannot
    // take that write, and must still allow deleting.
    await writeStored(files, record, null).catch(() => files.remove(record));
    await files.removeFolder(folder);
    await files.remove(record);
    auditsOnDisk.delete(id);
  }

  async function saveSlice(name: string, slice: unknown) {
    await writeStored(files, slicePath(name), slice);
    slicesOnDisk[name] = slice;
  }

  async function saveChanges() {
    const state = currentState();
    const results = await Promise.allSettled([
      ...[...auditsOnDisk.keys()].filter((id) => !state.audits[id]).map(deleteAudit),
      ...Object.values(state.audits)
        .filter((audit) => audit !== auditsOnDisk.get(audit.id))
        .map(saveAudit),
      ...Object.keys(savedSchemas)
        .filter((name) => state[name] !== slicesOnDisk[name])
        .map((name) => saveSlice(name, state[name])),
    ]);
    return results.every(({ status }) => status === 'fulfilled');
  }

  // One at a time, so that an older state never lands on top of a newer one.
  let latest = Promise.resolve(true);
  return () => (latest = latest.then(saveChanges));
}
