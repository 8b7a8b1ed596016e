import type { AppThunk } from '../store';

type Work<Result> = AppThunk<Promise<Result>>;

const runsByStore = new WeakMap<object, Map<string, Promise<unknown>>>();

/** While `work` runs, whoever asks for the same key gets that run's result and starts no other. */
export const sharedRun =
  <Result>(key: string, work: Work<Result>): Work<Result> =>
  (dispatch, _getState, extra) => {
    const runs = runsByStore.get(extra) ?? new Map<string, Promise<unknown>>();
    const run = runs.get(key) ?? dispatch(work).finally(() => runs.delete(key));
    runsByStore.set(extra, runs.set(key, run));
    return run as Promise<Result>;
  };
