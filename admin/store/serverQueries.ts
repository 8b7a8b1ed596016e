import { type BaseQueryFn, createApi } from '@reduxjs/toolkit/query/react';
import { asFailure, type Failure, send, type ServerRequest } from '../services/serverClient';
import { signInRefused } from './signInSlice';

const askServer: BaseQueryFn<ServerRequest, unknown, Failure> = async (request, { dispatch }) => {
  try {
    return { data: await send(request) };
  } catch (thrown) {
    const error = asFailure(thrown);
    if (error.code === 'unauthenticated') dispatch(signInRefused());
    return { error };
  }
};

/** Few pages are open at once, so any write that succeeds simply rereads them all. */
export const serverQueries = createApi({
  reducerPath: 'server',
  baseQuery: askServer,
  tagTypes: ['Everything'],
  // A form must never open on an old copy of its record.
  keepUnusedDataFor: 0,
  endpoints: (build) => ({
    read: build.query<unknown, string>({
      query: (path) => ({ method: 'GET', path }),
      providesTags: ['Everything'],
    }),
    write: build.mutation<unknown, ServerRequest>({
      query: (request) => request,
      invalidatesTags: (_reply, failure) => (failure ? [] : ['Everything']),
    }),
  }),
});
