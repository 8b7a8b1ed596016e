import AsyncStorage from '@react-native-async-storage/async-storage';
import { renderHook, waitFor } from '@testing-library/react-native';
import { useOpenedStore } from '../hooks/useOpenedStore';
import { deviceFiles } from '../services/device/deviceFiles';
import { itemAnswered } from '../store/audits/auditsSlice';
import { saveNow } from '../store/store';
import { savedAudit } from './support/audits';
import { disk } from './support/disk';

jest.useFakeTimers();

test('when Android makes the screens anew, answers not yet saved are still there', async () => {
  const services = { files: deviceFiles, keyValues: AsyncStorage };
  async function open() {
    const { result, unmount } = renderHook(() => useOpenedStore(services));
    await waitFor(() => expect(result.current.store).toBeDefined());
    unmount();
    return result.current.store;
  }

  const store = await open();
  const auditId = await savedAudit(store, '.');
  disk.fault = 'full';
  store.dispatch(itemAnswered({ auditId, index: 0, answer: 'no' }));
  await store.dispatch(saveNow());

  expect((await open()).getState()).toMatchObject({
    audits: { [auditId]: { answers: ['no'] } },
    storage: { writeFailed: true },
  });
});
