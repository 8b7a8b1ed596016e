import { useCallback, useState } from 'react';
import { asFailure, type Failure } from '../services/serverClient';

/** Runs work that the server may refuse, keeping its progress and its failure for the page to show. */
export function useAttempt() {
  const [busy, setBusy] = useState(false);
  const [failure, setFailure] = useState<Failure>();

  async function attempt(work: () => Promise<unknown>) {
    setBusy(true);
    setFailure(undefined);
    await work().catch((error: unknown) => setFailure(asFailure(error)));
    setBusy(false);
  }

  const clearFailure = useCallback(() => setFailure(undefined), []);
  return { attempt, busy, failure, clearFailure };
}
