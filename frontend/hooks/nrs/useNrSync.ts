import { useEffect } from 'react';
import { repeatWhileOpen } from '../../services/foreground';
import { syncNrs, syncNrsIfDue } from '../../store/nrs/nrSync';
import { useAppDispatch } from '../useAppStore';

const CHECK_EVERY_MS = 60_000;

/** Syncs on launch, and from then on daily: while the app is open or when it comes back. */
export function useNrSync() {
  const dispatch = useAppDispatch();
  useEffect(() => {
    void dispatch(syncNrs());
    return repeatWhileOpen(() => dispatch(syncNrsIfDue(new Date())), CHECK_EVERY_MS);
  }, [dispatch]);
}
