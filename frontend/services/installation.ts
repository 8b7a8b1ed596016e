import { randomUUID } from 'expo-crypto';
import type { Services } from './services';

const KEY = 'prumo.installationId';

/** The random ID that stands for this installation, made on the first launch. */
export async function loadInstallationId(keyValues: Services['keyValues']): Promise<string> {
  const stored = await keyValues.getItem(KEY);
  if (stored) return stored;
  const id = randomUUID();
  await keyValues.setItem(KEY, id);
  return id;
}
