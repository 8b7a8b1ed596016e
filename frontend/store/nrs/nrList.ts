import { nrEntrySchema } from '@prumo/domain/models/nr';
import { z } from 'zod';
import type { AppThunk } from '../store';
import { listSynced, type NrAlert, syncFailed } from './nrsSlice';
import { sharedRun } from './sharedRun';

// No `since`: a restored server's versions can be below the phone's.
const LIST_PATH = '/nrs?body=false';
const listSchema = z.array(nrEntrySchema);

const announce =
  (alerts: NrAlert[]): AppThunk<Promise<void>> =>
  async (_dispatch, getState, { push }) => {
    if (alerts.length === 0 || !getState().nrs.pushOptIn) return;
    if (!(await push?.requestPermission())) return;
    for (const { nrId, summary } of alerts) await push?.announce?.({ nrId, summary });
  };

/** Fetches the list and writes an alert for each new change. Tells whether the server answered. */
export const refreshNrList = () =>
  sharedRun('list', async (dispatch, getState, { server, saveNow }) => {
    const before = getState().nrs;
    try {
      const { status, body, etag } = await server.get(LIST_PATH, before.etag);
      const list = status === 304 ? undefined : { entries: listSchema.parse(body), etag };
      dispatch(listSynced({ at: new Date().toISOString(), list }));
    } catch {
      dispatch(syncFailed());
      return false;
    }
    await saveNow();
    const added = getState().nrs.alerts.filter(({ id }) => !before.seenChangeIds.includes(id));
    // Nothing waits for the permission prompt, and an alert that is not announced is still listed.
    dispatch(announce(added)).catch(() => undefined);
    return true;
  });
