import { DAY_MS } from '@prumo/domain/rules/dates';
import type { PushArrival, PushMessage } from '../../services/pushChannel';
import type { AppThunk } from '../store';
import { downloadWanted } from './nrDownloads';
import { refreshNrList } from './nrList';
import { alertOpened } from './nrsSlice';

/** Updates the list, then the texts that changed or are kept here. Tells whether the list came. */
export const syncNrs = (): AppThunk<Promise<boolean>> => async (dispatch) => {
  const answered = await dispatch(refreshNrList());
  if (answered)
    await dispatch(downloadWanted((nrs, id) => id in nrs.changed || id in nrs.storedHashes));
  return answered;
};

/** Syncs when the last try failed, is a day old, or lies a day ahead of a clock that was set back. */
export const syncNrsIfDue =
  (now: Date): AppThunk<Promise<void>> =>
  async (dispatch, getState) => {
    const { offline, syncedAt } = getState().nrs;
    const recent = syncedAt && Math.abs(now.getTime() - Date.parse(syncedAt)) < DAY_MS;
    if (offline || !recent) await dispatch(syncNrs());
  };

/** A message only prompts a sync, so one that repeats, or that the server never sent, adds nothing. */
export const takePushMessage =
  (message: PushMessage, how: PushArrival): AppThunk<Promise<void>> =>
  async (dispatch, getState) => {
    const itsAlert = () =>
      getState().nrs.alerts.find(
        ({ nrId, summary }) => nrId === message.nrId && summary === message.summary,
      );
    await dispatch(syncNrs());
    // That sync may have shared a request that left before the change was published.
    if (!itsAlert()) await dispatch(syncNrs());
    const alert = itsAlert();
    if (alert && how === 'tapped') dispatch(alertOpened(alert.id));
  };
