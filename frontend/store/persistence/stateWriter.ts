import { auditPaths } from '../../services/auditFiles';
import type { FileStore } from '../../services/fileStore';
import { writeStored } from '../../services/storedJson';
import { type SavedState, slicePath } from './loadSavedState';
import { savedSchemas } from './savedSlices';

/**
 * Returns a function that brings the files up to a state, writing only the audits and slices that
 * differ from what is on disk. It tells whether all went well; what failed is tried on the next call.
 */
export function createStateWriter(files: FileStore, loaded: SavedState) {
  const onDisk: SavedState = { ...loaded, audits: { ...loaded.audits } };

  async function saveAudit(id: string, { audits }: SavedState) {
    const { record, folder } = auditPaths(id);
    const audit = audits[id];
    if (audit) {
      await writeStored(files, record, audit);
      onDisk.audits[id] = audit;
    } else {
      await files.remove(record);
      await files.removeFolder(folder);
      delete onDisk.audits[id];
    }
  }

  async function saveSlice(name: string, state: SavedState) {
    await writeStored(files, slicePath(name), state[name]);
    onDisk[name] = state[name];
  }

  async function saveChanges(state: SavedState) {
    const auditIds = new Set([...Object.keys(state.audits), ...Object.keys(onDisk.audits)]);
    const results = await Promise.allSettled([
      ...[...auditIds]
        .filter((id) => state.audits[id] !== onDisk.audits[id])
        .map((id) => saveAudit(id, state)),
      ...Object.keys(savedSchemas)
        .filter((name) => state[name] !== onDisk[name])
        .map((name) => saveSlice(name, state)),
    ]);
    return results.every(({ status }) => status === 'fulfilled');
  }

  // One at a time, so that an older state never lands on top of a newer one.
  let latest = Promise.resolve(true);
  return (state: SavedState) => (latest = latest.then(() => saveChanges(state)));
}
