import { configureStore } from '@reduxjs/toolkit';
import { serverQueries } from './serverQueries';
import { signInSlice } from './signInSlice';

export const store = configureStore({
  reducer: { signIn: signInSlice.reducer, [serverQueries.reducerPath]: serverQueries.reducer },
  middleware: (defaults) =>
    defaults({ serializableCheck: false, immutableCheck: false }).concat(serverQueries.middleware),
});

export type RootState = ReturnType<typeof store.getState>;
