import { useEffect } from 'react';
import { onForeground } from '../../services/foreground';
import { syncNrs, syncNrsIfDue } from '../../store/nrs/nrSync';
import { useAppDispatch } from '../useAppStore';

const CHECK_EVERY_MS = 60_000;

/** Syncs on launch, and from then on daily: while the app is open or when it comes back. */
export function useNrSync() {
  const dispatch = useAppDispatch();
  useEffect(() => {
    void dispatch(syncNrs());
    const check = () => dispatch(syncNrsIfDue(new Date()));
    const timer = setInterval(check, CHECK_EVERY_MS);
    const stopListening = onForeground(check);
    return () => {
      clearInterval(timer);
      stopListening();
    };
  }, [dispatch]);
}
