import { loadStatus, type ServerData } from '@prumo/ui/feedback/LoadFallback';
import { useToast } from '@prumo/ui/feedback/Toast';
import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import type { ServerSource } from '../services/serverCache';
import { revalidate, serverQueries } from '../store/serverQueries';
import { useAppDispatch } from './useAppStore';
import { onForeground } from '../services/foreground';

/**
 * The one path to published content: shows the cached copy at once, asks the server each time the
 * screen comes into view, and says so when that fails. Pass the result to a page as its `load`.
 * The source must keep its identity between renders: make it a constant or memoise it.
 */
export function useServerData<Data>(source: ServerSource<Data>): ServerData<Data> {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const toast = useToast();
  const [refreshing, setRefreshing] = useState(false);
  const { currentData: copy } = serverQueries.useCachedCopyQuery(source);
  const [failedSource, setFailedSource] = useState<ServerSource<Data>>();

  const update = useCallback(async () => {
    const outcome = await dispatch(revalidate(source));
    setFailedSource(outcome === 'ready' ? undefined : source);
    if (outcome === 'stale' && navigation.isFocused()) {
      toast('Sem conexão. Mostrando dados salvos.');
    }
  }, [dispatch, navigation, source, toast]);

  useFocusEffect(useCallback(() => onForeground(update), [update]));

  const refresh = useCallback(() => {
    setRefreshing(true);
    void update().finally(() => setRefreshing(false));
  }, [update]);

  const failed = failedSource === source;
  return {
    data: copy?.data as Data | undefined,
    status: loadStatus({ hasData: Boolean(copy), failed, retrying: refreshing }),
    refreshing,
    refresh,
  };
}
