import { type Credentials, editorSchema } from '@prumo/domain/dtos/auth';
import type { LoadState } from '@prumo/ui/feedback/LoadFallback';
import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { serverQueries } from '../store/serverQueries';
import { signedIn, signedOut } from '../store/signInSlice';
import type { RootState } from '../store/store';
import { useServerWrite } from './useServerWrite';

export function useSignIn() {
  const dispatch = useDispatch();
  const write = useServerWrite();
  return {
    ...useSelector((state: RootState) => state.signIn),
    async signIn(credentials: Credentials) {
      await write('POST', '/login', credentials);
      dispatch(signedIn(credentials.login));
    },
    async signOut() {
      await write('POST', '/logout');
      dispatch(signedOut());
    },
  };
}

/** Asks the server whose cookie the browser still holds, if anyone's. */
export function useRememberedSignIn(): LoadState {
  const dispatch = useDispatch();
  const { data, isFetching, refetch } = serverQueries.useReadQuery('/me');
  const login = editorSchema.safeParse(data).data?.login;
  useEffect(() => {
    if (login) dispatch(signedIn(login));
  }, [dispatch, login]);
  return {
    status: isFetching || login ? 'loading' : 'failed',
    refreshing: false,
    refresh: refetch,
  };
}
