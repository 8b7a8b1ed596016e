import type { Nr } from '@prumo/domain/models/nr';
import { useCallback, useEffect, useState } from 'react';
import { downloadNr, type DownloadProblem, openNrText } from '../../store/nrs/nrDownloads';
import { currentTextOpened, entryOf, hasCurrentText } from '../../store/nrs/nrsSlice';
import { track } from '../../store/statistics';
import { useAppDispatch, useAppSelector } from '../useAppStore';
import { useNrListLoad } from './useNrListLoad';

export type DownloadState = 'running' | DownloadProblem;

/** The file's text, read again after a download: undefined until it is read, null if there is none. */
function useStoredText(nrId: string) {
  const dispatch = useAppDispatch();
  const storedHash = useAppSelector(({ nrs }) => nrs.storedHashes[nrId]);
  const [nr, setNr] = useState<Nr | null>();
  useEffect(() => {
    let superseded = false;
    void dispatch(openNrText(nrId)).then((found) => superseded || setNr(found));
    return () => {
      superseded = true;
    };
  }, [dispatch, nrId, storedHash]);
  return nr;
}

/** Gives the stored text at once, and downloads it where it is missing or out of date. */
export function useNrText(nrId: string) {
  const dispatch = useAppDispatch();
  const nr = useStoredText(nrId);
  const { refresh, refreshing } = useNrListLoad();
  const entry = useAppSelector(({ nrs }) => entryOf(nrs, nrId));
  const current = useAppSelector(({ nrs }) => hasCurrentText(nrs, nrId));
  const syncedAt = useAppSelector(({ nrs }) => nrs.syncedAt);
  const [download, setDownload] = useState<DownloadState>();

  const update = useCallback(async () => {
    setDownload((last) => last ?? 'running');
    setDownload(await dispatch(downloadNr(nrId)));
  }, [dispatch, nrId]);

  // Each sync that gets through is a new chance for a download that failed.
  useEffect(() => {
    if (!current) void update();
  }, [current, syncedAt, update]);

  useEffect(() => {
    if (nr && nr.bodyHash === entry?.bodyHash) dispatch(currentTextOpened(nr.id));
  }, [dispatch, entry, nr]);

  useEffect(() => dispatch(track('nr_opened')), [dispatch]);

  return {
    nr,
    entry,
    download: current ? undefined : download,
    retrying: refreshing,
    retry() {
      refresh();
      void update();
    },
  };
}
