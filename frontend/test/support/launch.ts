import AsyncStorage from '@react-native-async-storage/async-storage';
import { deviceFiles } from '../../services/device/deviceFiles';
import type { Services } from '../../services/services';
import { loadSavedState } from '../../store/persistence/loadSavedState';
import { queries } from '../../store/queries';
import { createStore } from '../../store/store';
import { disk } from './disk';

const unreachable = () => Promise.reject(new Error('Network Error'));

export const NO_NETWORK = { get: unreachable, post: unreachable };

let endApp = () => {};

export const killApp = () => endApp();

afterEach(killApp);

/**
 * Opens the real store on the phone's file service, with no network unless a server is given.
 * The app launched before is killed first: what it had not saved is lost, and the storage stays.
 */
export async function launch(given: Partial<Services> = {}) {
  killApp();
  if (disk.fault === 'kill') disk.heal();

  let running = true;
  const files = new Proxy(given.files ?? deviceFiles, {
    get: (target, method) => (running ? target[method] : () => new Promise(() => {})),
  });
  const services = { server: NO_NETWORK, keyValues: AsyncStorage, ...given, files } as Services;
  const store = await createStore(services, await loadSavedState(services));
  endApp = () => {
    running = false;
    store.dispatch(queries.util.resetApiState());
  };
  return store;
}
