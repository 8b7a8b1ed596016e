import type { AppThunk } from '../store';

type Work<Result> = AppThunk<Promise<Result>>;

/** While `work` runs, whoever asks for the same key gets that run's result and starts no other. */
export const sharedRun =
  <Result>(key: string, work: Work<Result>): Work<Result> =>
  (dispatch, _getState, { runs }) => {
    const run = runs.get(key) ?? dispatch(work).finally(() => runs.delete(key));
    runs.set(key, run);
    return run as Promise<Result>;
  };
