import {
  combineReducers,
  configureStore,
  type ThunkAction,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { persistReducer, persistStore } from 'redux-persist';
import type { Services } from '../services/services';
import { auditsSlice } from './audits/auditsSlice';
import type { LoadedState, SavedState } from './persistence/loadSavedState';
import { savedReducers } from './persistence/savedSlices';
import { createStateWriter } from './persistence/stateWriter';
import { queries } from './queries';
import { auditFaultsFound, storageSlice, writeSettled } from './storageSlice';
import { bookDownloadsSlice } from './study/bookDownloadsSlice';

// Long enough for a tap to be painted before its write starts.
const WRITE_DELAY_MS = 30;

const rootReducer = combineReducers({
  ...savedReducers,
  audits: auditsSlice.reducer,
  storage: storageSlice.reducer,
  bookDownloads: bookDownloadsSlice.reducer,
  [queries.reducerPath]: queries.reducer,
});

interface ThunkExtra extends Services {
  installationId: string;
  /** Writes whatever is unsaved at once. A failure shows in `storage.writeFailed`. */
  saveNow: () => Promise<void>;
  /** The work that `sharedRun` has under way, by key. */
  runs: Map<string, Promise<unknown>>;
}

export type RootState = ReturnType<typeof rootReducer>;
export type AppThunk<Result = void> = ThunkAction<Result, RootState, ThunkExtra, UnknownAction>;
export type AppStore = Awaited<ReturnType<typeof createStore>>;

export const saveNow = (): AppThunk<Promise<void>> => (_dispatch, _getState, extra) =>
  extra.saveNow();

/**
 * Builds the store from storage that has already been read. Left to read for itself,
 * redux-persist answers a slow or failed read by saving an empty state over the user's.
 */
export async function createStore(services: Services, loaded: LoadedState) {
  const { saved, faults, installationId } = loaded;
  const write = createStateWriter(services.files, loaded, (): SavedState => ({
    ...store.getState(),
  }));

  async function save(): Promise<void> {
    const failed = !(await write());
    if (failed !== store.getState().storage.writeFailed) store.dispatch(writeSettled({ failed }));
  }

  const persistence = {
    key: 'prumo',
    whitelist: ['audits', ...Object.keys(savedReducers)],
    timeout: 0,
    throttle: WRITE_DELAY_MS,
    serialize: false,
    deserialize: false,
    storage: {
      getItem: async () => saved,
      setItem: save,
      removeItem: () => Promise.reject(new Error('Saved state is never purged.')),
    },
  };
  const extraArgument: ThunkExtra = {
    ...services,
    installationId,
    saveNow: save,
    runs: new Map(),
  };
  const store = configureStore({
    reducer: persistReducer<RootState>(persistence, rootReducer),
    // Both checks walk the whole state on every action, which makes a dev build crawl.
    middleware: (defaults) =>
      defaults({
        thunk: { extraArgument },
        serializableCheck: false,
        immutableCheck: false,
      }).concat(queries.middleware),
  });

  await new Promise<void>((rehydrated) => persistStore(store, null, rehydrated));
  store.dispatch(auditFaultsFound(faults));
  return store;
}
