import storage from '@react-native-async-storage/async-storage/jest/async-storage-mock';
import { loadInstallationId } from '../services/installation';

test('each installation makes a random ID once and keeps it', async () => {
  const id = await loadInstallationId(storage);
  expect(await loadInstallationId(storage)).toBe(id);

  await storage.clear();
  expect(await loadInstallationId(storage)).not.toBe(id);
});
