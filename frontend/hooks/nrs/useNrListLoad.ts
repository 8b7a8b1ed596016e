import { type LoadState, loadStatus } from '@prumo/ui/feedback/LoadFallback';
import { useToast } from '@prumo/ui/feedback/Toast';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { syncNrs } from '../../store/nrs/nrSync';
import { useAppDispatch, useAppSelector } from '../useAppStore';

/** Syncs when the screen comes into view, which is also how it learns that the phone is offline. */
export function useNrListLoad(): LoadState {
  const dispatch = useAppDispatch();
  const toast = useToast();
  const [refreshing, setRefreshing] = useState(false);
  const status = useAppSelector(({ nrs: { syncedAt, offline = false } }) =>
    loadStatus({ hasData: syncedAt !== null, failed: offline, retrying: refreshing }),
  );

  useFocusEffect(useCallback(() => void dispatch(syncNrs()), [dispatch]));

  async function refresh() {
    setRefreshing(true);
    if (!(await dispatch(syncNrs()))) toast('Sem conexão com o servidor.');
    setRefreshing(false);
  }

  return { status, refreshing, refresh };
}
