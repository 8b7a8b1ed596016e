import { useEffect } from 'react';
import { AppState } from 'react-native';
import { onForeground } from '../services/foreground';
import { KEPT_FOR_OFFLINE } from '../services/offlineSources';
import { revalidate } from '../store/serverQueries';
import { track } from '../store/statistics';
import { saveNow } from '../store/store';
import { useNrSync } from './nrs/useNrSync';
import { useAppDispatch } from './useAppStore';

/** What the app does by itself, whichever screen is open. */
export function useBackgroundWork() {
  const dispatch = useAppDispatch();
  useNrSync();

  useEffect(() => {
    dispatch(track('app_opened'));
    return onForeground(() => KEPT_FOR_OFFLINE.forEach((source) => dispatch(revalidate(source))));
  }, [dispatch]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', () => dispatch(saveNow()));
    return () => subscription.remove();
  }, [dispatch]);
}
