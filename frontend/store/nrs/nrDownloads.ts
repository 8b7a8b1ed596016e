import { fetchNrText, readNrText, writeNrText } from '../../services/nrs/nrTexts';
import type { AppThunk } from '../store';
import { refreshNrList } from './nrList';
import {
  downloadingAllSet,
  entryOf,
  hasCurrentText,
  type NrsState,
  textFileSeen,
} from './nrsSlice';
import { sharedRun } from './sharedRun';

export type DownloadProblem = 'connection' | 'storage';

type Download = AppThunk<Promise<DownloadProblem | undefined>>;

/** Reads a text's file, and corrects the record of it where the file was lost or damaged. */
export const openNrText =
  (id: string): AppThunk<ReturnType<typeof readNrText>> =>
  async (dispatch, getState, { files }) => {
    const recorded = getState().nrs.storedHashes[id];
    const nr = await readNrText(files, id);
    const replacedMeanwhile = getState().nrs.storedHashes[id] !== recorded;
    if (!replacedMeanwhile) dispatch(textFileSeen({ id, bodyHash: nr?.bodyHash }));
    return nr;
  };

const replaceText =
  (id: string): Download =>
  async (dispatch, getState, { server, files }) => {
    if (hasCurrentText(getState().nrs, id)) return;
    const listedHash = () => entryOf(getState().nrs, id)?.bodyHash;
    const askedFor = listedHash();
    const nr = await fetchNrText(server, id);
    if (!nr) return 'connection';
    try {
      await writeNrText(files, nr);
    } catch {
      return 'storage';
    }
    dispatch(textFileSeen({ id, bodyHash: nr.bodyHash }));
    // A newer text was listed while this one was on its way.
    if (listedHash() !== askedFor) return dispatch(replaceText(id));
  };

/** Brings one text up to date. On a problem, the old file stays as it is. */
export const downloadNr = (id: string) => sharedRun(id, replaceText(id));

/** A text that fails holds no other back, as long as the server still answers. */
export const downloadWanted =
  (isWanted: (nrs: NrsState, id: string) => boolean): Download =>
  async (dispatch, getState) => {
    let lastProblem: DownloadProblem | undefined;
    for (const { id } of getState().nrs.entries) {
      if (!isWanted(getState().nrs, id)) continue;
      const problem = await dispatch(downloadNr(id));
      lastProblem = problem ?? lastProblem;
      if (problem === 'storage' || (problem && !(await dispatch(refreshNrList())))) break;
    }
    return lastProblem;
  };

/** Fetches whatever is missing, so running it again resumes. `downloadingAllSet(false)` pauses it. */
export const downloadAllNrs = (): Download => async (dispatch) => {
  dispatch(downloadingAllSet(true));
  const problem = await dispatch(
    sharedRun('all', async () =>
      (await dispatch(refreshNrList()))
        ? dispatch(downloadWanted((nrs) => nrs.downloadingAll === true))
        : 'connection',
    ),
  );
  dispatch(downloadingAllSet(false));
  return problem;
};
