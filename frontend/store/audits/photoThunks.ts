import { MAX_PHOTOS } from '@prumo/domain/models/audit';
import { randomUUID } from 'expo-crypto';
import { z } from 'zod';
import { auditPaths } from '../../services/audits/auditFiles';
import { FOLDERS } from '../../services/fileStore';
import type { PhotoSource } from '../../services/photos';
import { readStored, writeStored } from '../../services/storedJson';
import type { AppThunk } from '../store';
import { type ItemAddress, photoAttached, photoDetached } from './auditsSlice';

export type PhotoProblem = 'too-many' | 'not-an-image' | 'not-saved' | `${PhotoSource}-failed`;

/** The item for which a picker was last opened. */
const PICKING_FOR = `${FOLDERS.state}/picking-for.json`;

const itemAddressSchema = z.object({ auditId: z.string(), index: z.int() });

/** Attaches every picked file that it can, and tells what went wrong with any other. */
const attachPicked =
  (item: ItemAddress, uris: string[]): AppThunk<Promise<PhotoProblem | undefined>> =>
  async (dispatch, getState, { photos, files }) => {
    async function attach(uri: string): Promise<PhotoProblem | undefined> {
      const jpeg = await photos.toReportJpeg(uri);
      // Preparing a photo takes long enough for the audit to be deleted meanwhile.
      const audit = getState().audits[item.auditId];
      if (!audit) return;
      if (jpeg === null) return 'not-an-image';
      if ((audit.remarks[item.index]?.photoUris.length ?? 0) >= MAX_PHOTOS) return 'too-many';
      const path = `${auditPaths(audit.id).photos}/${randomUUID()}.jpg`;
      await files.writeBase64(path, jpeg);
      dispatch(photoAttached({ ...item, path }));
    }

    let problem: PhotoProblem | undefined;
    for (const uri of uris)
      problem = (await attach(uri).catch(() => 'not-saved' as const)) ?? problem;
    return problem;
  };

export const attachPhotos =
  (
    item: ItemAddress,
    source: PhotoSource,
  ): AppThunk<Promise<PhotoProblem | 'denied' | undefined>> =>
  async (dispatch, getState, { photos, files, saveNow }) => {
    // Android may end the app while the picker is in front.
    await saveNow();
    const attached = getState().audits[item.auditId]?.remarks[item.index]?.photoUris.length ?? 0;
    const picked = await writeStored(files, PICKING_FOR, item).then(
      () => photos.pick(source, MAX_PHOTOS - attached).catch(() => `${source}-failed` as const),
      () => 'not-saved' as const,
    );
    return typeof picked === 'string' ? picked : dispatch(attachPicked(item, picked));
  };

/** Attaches what was picked after Android had ended the app. Gives null when there is nothing. */
export const attachInterruptedPhotos =
  (): AppThunk<Promise<{ item: ItemAddress; problem?: PhotoProblem } | null>> =>
  async (dispatch, getState, { photos, files }) => {
    const uris = await photos.pickedBeforeRestart();
    if (uris.length === 0) return null;
    const item = await readStored(files, PICKING_FOR, itemAddressSchema);
    const problem = await dispatch(attachPicked(item, uris));
    return getState().audits[item.auditId] ? { item, problem } : null;
  };

export const removePhoto =
  (item: ItemAddress, path: string): AppThunk<Promise<void>> =>
  async (dispatch, getState, { files, saveNow }) => {
    dispatch(photoDetached({ ...item, path }));
    await saveNow();
    // While the saved audit still names the file, it stays. A leftover goes with the audit's folder.
    if (!getState().storage.writeFailed) await files.remove(path).catch(() => undefined);
  };
