import { type BaseQueryFn, createApi } from '@reduxjs/toolkit/query/react';
import type { Services } from '../services/services';

type Work = (services: Services) => Promise<unknown>;

const runWithServices: BaseQueryFn<Work, unknown, string> = async (work, { extra }) => {
  try {
    // Frozen at the top, a long list is not walked by Immer when it enters the store.
    return { data: Object.freeze(await work(extra as Services)) };
  } catch (error) {
    return { error: String(error) };
  }
};

/** Whatever is read on demand, from files or the server. Each subject injects its own endpoints. */
export const queries = createApi({
  reducerPath: 'queries',
  baseQuery: runWithServices,
  endpoints: () => ({}),
});
