import { useEffect, useState } from 'react';
import type { Services } from '../services/services';
import { loadSavedState } from '../store/persistence/loadSavedState';
import { type AppStore, createStore } from '../store/store';

const SLOW_AFTER_MS = 5000;

// Android mounts the app anew when it recreates the activity, while the JavaScript runs on. A second
// store would lack what is unsaved, and the first one's downloads would write over its files.
const openStores = new WeakMap<Services, AppStore>();

/** Opens the store. A slow load offers a retry too, but is still taken if it ends first. */
export function useOpenedStore(services: Services) {
  const [store, setStore] = useState(openStores.get(services));
  const [attempt, setAttempt] = useState(0);
  const [stuckAttempt, setStuckAttempt] = useState<number>();

  useEffect(() => {
    if (openStores.has(services)) return;
    let superseded = false;
    const giveUp = () => superseded || setStuckAttempt(attempt);
    const timer = setTimeout(giveUp, SLOW_AFTER_MS);
    void loadSavedState(services)
      .then(async (loaded) => {
        if (superseded) return;
        const opened = await createStore(services, loaded);
        openStores.set(services, opened);
        setStore(opened);
      })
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
