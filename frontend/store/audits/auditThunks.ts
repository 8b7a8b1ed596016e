import { type AuditDetails, MAX_PHOTOS } from '@prumo/domain/models/audit';
import type { Checklist } from '@prumo/domain/models/checklist';
import { startAudit } from '@prumo/domain/rules/audit';
import { randomUUID } from 'expo-crypto';
import { auditPaths } from '../../services/auditFiles';
import type { PhotoSource } from '../../services/services';
import { writeStored } from '../../services/storedJson';
import { loadAudits } from '../persistence/loadSavedState';
import { auditsFoundUnreadable } from '../storageSlice';
import type { AppThunk } from '../store';
import { auditsAdded, type ItemAddress, photoAttached, photoDetached } from './auditsSlice';

/** Stores the audit's own copy of the checklist first, so that no audit exists without one. */
export const createAudit =
  (checklist: Checklist, details: AuditDetails): AppThunk<Promise<string>> =>
  async (dispatch, _, { files }) => {
    const id = randomUUID();
    await writeStored(files, auditPaths(id).items, checklist.items);
    dispatch(auditsAdded({ [id]: startAudit(id, checklist, details, new Date()) }));
    return id;
  };

export type PhotoProblem = 'denied' | 'too-many' | 'not-an-image' | 'not-saved';

/** Attaches every chosen photo that it can, and tells what went wrong with any other. */
export const attachPhotos =
  (item: ItemAddress, source: PhotoSource): AppThunk<Promise<PhotoProblem | undefined>> =>
  async (dispatch, getState, { photos, files, saveNow }) => {
    const room = () =>
      MAX_PHOTOS - (getState().audits[item.auditId]?.remarks[item.index]?.photoUris.length ?? 0);

    // Android may end the app while the camera is in front.
    await saveNow();
    const picked = await photos.pick(source, room()).catch(() => 'not-an-image' as const);
    if (typeof picked === 'string') return picked;

    let problem: PhotoProblem | undefined;
    for (const uri of picked) {
      const jpeg = await photos.toReportJpeg(uri).catch(() => null);
      if (room() <= 0) return 'too-many';
      if (jpeg === null) {
        problem = 'not-an-image';
        continue;
      }
      const path = `${auditPaths(item.auditId).photos}/${randomUUID()}.jpg`;
      try {
        await files.writeBase64(path, jpeg);
      } catch {
        return 'not-saved';
      }
      dispatch(photoAttached({ ...item, path }));
    }
    return problem;
  };

export const removePhoto =
  (item: ItemAddress, path: string): AppThunk<Promise<void>> =>
  async (dispatch, getState, { files, saveNow }) => {
    dispatch(photoDetached({ ...item, path }));
    await saveNow();
    // While the saved audit still names the file, it stays. A leftover goes with the audit's folder.
    if (!getState().storage.writeFailed) await files.remove(path).catch(() => undefined);
  };

export const rereadUnreadableAudits =
  (): AppThunk<Promise<void>> =>
  async (dispatch, getState, { files }) => {
    const { audits, unreadableAudits } = await loadAudits(
      files,
      getState().storage.unreadableAudits,
    );
    dispatch(auditsAdded(audits));
    dispatch(auditsFoundUnreadable(unreadableAudits));
  };
