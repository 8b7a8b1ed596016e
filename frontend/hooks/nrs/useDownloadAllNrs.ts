import { useState } from 'react';
import { downloadAllNrs, type DownloadProblem } from '../../store/nrs/nrDownloads';
import { downloadingAllSet, hasCurrentText } from '../../store/nrs/nrsSlice';
import { useAppDispatch, useAppSelector } from '../useAppStore';

export function useDownloadAllNrs() {
  const dispatch = useAppDispatch();
  const nrs = useAppSelector((state) => state.nrs);
  const [problem, setProblem] = useState<DownloadProblem>();
  return {
    done: nrs.entries.filter(({ id }) => hasCurrentText(nrs, id)).length,
    total: nrs.entries.length,
    running: nrs.downloadingAll === true,
    problem: nrs.downloadingAll ? undefined : problem,
    start: () => dispatch(downloadAllNrs()).then(setProblem),
    pause: () => dispatch(downloadingAllSet(false)),
  };
}
