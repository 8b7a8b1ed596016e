import { loadStatus, type ServerData } from '@prumo/ui/feedback/LoadFallback';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo } from 'react';
import type { z } from 'zod';
import { asFailure } from '../services/serverClient';
import { serverQueries } from '../store/serverQueries';

/**
 * Reads a path under /admin/api: when the page comes into view, after every write and, if asked,
 * at an interval. Pass the result to a page as its `load`. The schema must be a constant.
 */
export function useServerData<Data>(
  path: string,
  schema: z.ZodType<Data>,
  pollingInterval?: number,
): ServerData<Data> {
  const { currentData, error, isFetching, refetch } = serverQueries.useReadQuery(path, {
    pollingInterval,
  });
  const data = useMemo(() => schema.safeParse(currentData).data, [schema, currentData]);
  const refresh = useCallback(() => void refetch(), [refetch]);
  useFocusEffect(refresh);

  const hasData = data !== undefined;
  return {
    data,
    status: loadStatus({ hasData, failed: Boolean(error) || !hasData, retrying: isFetching }),
    problem: error && asFailure(error).message,
    refreshing: false,
    refresh,
  };
}
