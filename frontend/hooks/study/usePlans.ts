import type { LoadState } from '@prumo/ui/feedback/LoadFallback';
import { useState } from 'react';
import { usePlansQuery } from '../../store/study/purchases';

/** The store's plans, asked for each time, since prices change. There are none without a store. */
export function usePlans() {
  const { data, isFetching, isError, refetch } = usePlansQuery(undefined, {
    refetchOnMountOrArgChange: true,
  });
  const [chosenId, choose] = useState<string>();
  const settled = isError ? 'failed' : 'ready';
  const load: LoadState = {
    status: isFetching ? 'loading' : settled,
    refreshing: false,
    refresh: refetch,
  };
  const plans = (load.status === 'ready' && data) || [];
  return { load, plans, chosen: plans.find(({ id }) => id === chosenId) ?? plans[0], choose };
}
