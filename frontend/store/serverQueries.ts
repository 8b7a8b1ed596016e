import {
  fetchCopy,
  readCachedCopy,
  type ServerCopy,
  type ServerSource,
} from '../services/serverCache';
import { queries } from './queries';
import type { AppThunk } from './store';

type Source = ServerSource<unknown>;

const byPath = {
  serializeQueryArgs: ({ queryArgs }: { queryArgs: Source }) => ({ path: queryArgs.path }),
  structuralSharing: false,
};

const cachedQueries = queries.injectEndpoints({
  endpoints: (build) => ({
    cachedCopy: build.query<ServerCopy | null, Source>({
      ...byPath,
      query: (source) => (services) => readCachedCopy(services, source),
    }),
  }),
});

/** `cachedCopy` is the one copy that screens show; `revalidation` brings it up to date. */
export const serverQueries = cachedQueries.injectEndpoints({
  endpoints: (build) => ({
    revalidation: build.query<unknown, Source>({
      ...byPath,
      // It holds no data, and dropping an unused entry would abort a request that is under way.
      keepUnusedDataFor: Infinity,
      queryFn: (source, { dispatch }, _options, run) =>
        run(async (services) => {
          const { endpoints, util } = cachedQueries;
          const known = await dispatch(
            endpoints.cachedCopy.initiate(source, { subscribe: false }),
          ).unwrap();
          const copy = await fetchCopy(services, source, known);
          if (copy !== known)
            await dispatch(util.upsertQueryData('cachedCopy', source, Object.freeze(copy)));
          return null;
        }),
    }),
  }),
});

/** Asks the server for a source. On `stale` that failed, and an older copy is there to show. */
export const revalidate =
  (source: Source): AppThunk<Promise<'ready' | 'stale' | 'failed'>> =>
  async (dispatch, getState) => {
    const { cachedCopy, revalidation } = serverQueries.endpoints;
    const { isError } = await dispatch(
      revalidation.initiate(source, { subscribe: false, forceRefetch: true }),
    );
    if (!isError) return 'ready';
    return cachedCopy.select(source)(getState()).data ? 'stale' : 'failed';
  };
