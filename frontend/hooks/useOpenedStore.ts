import { useEffect, useState } from 'react';
import type { Services } from '../services/services';
import { loadSavedState } from '../store/persistence/loadSavedState';
import { type AppStore, createStore } from '../store/store';

const SLOW_AFTER_MS = 5000;

/** Opens the store. A slow load offers a retry too, but is still taken if it ends first. */
export function useOpenedStore(services: Services) {
  const [store, setStore] = useState<AppStore>();
  const [attempt, setAttempt] = useState(0);
  const [stuckAttempt, setStuckAttempt] = useState<number>();

  useEffect(() => {
    let superseded = false;
    const giveUp = () => superseded || setStuckAttempt(attempt);
    const timer = setTimeout(giveUp, SLOW_AFTER_MS);
    void loadSavedState(services)
      .then(async (loaded) => superseded || setStore(await createStore(services, loaded)))
      .catch(giveUp)
      .finally(() => clearTimeout(timer));
    return () => {
      superseded = true;
      clearTimeout(timer);
    };
  }, [services, attempt]);

  return {
    store,
    stuck: stuckAttempt !== undefined,
    retrying: stuckAttempt !== attempt,
    retry: () => setAttempt(attempt + 1),
  };
}
