import { readSavedCa, saveCa } from '../services/fieldwork/caLookup';
import { deviceFiles } from '../services/device/deviceFiles';
import { disk } from './support/disk';

const NOW = Date.parse('2027-01-07T12:00:00Z');

const recordOf = (number) => ({
  number,
  equipment: 'Luva de exemplo',
  manufacturer: 'Fabricante de exemplo',
  validUntil: null,
  status: 'valid',
  approvedFor: '',
  restriction: '',
  reference: '',
  description: '',
  remarks: '',
  dataDate: '2027-01-07',
});
const save = (number) => saveCa(deviceFiles, number, NOW, recordOf(number));
const isSaved = async (number) => Boolean(await readSavedCa(deviceFiles, number, NOW));

test('only the last 100 results are kept, and one that the server no longer has is dropped', async () => {
  for (let number = 1; number <= 101; number++) await save(String(number));
  await saveCa(deviceFiles, '50', NOW);
  expect(await Promise.all(['1', '2', '50', '101'].map(isSaved))).toEqual([
    false,
    true,
    false,
    true,
  ]);
});

test('a damaged cache starts over, and a full disk is no error', async () => {
  disk.put('server-cache/ca-lookups.json', '{"version":');
  expect(await isSaved('1')).toBe(false);
  await save('1');
  disk.fault = 'full';
  await save('2');
  expect([await isSaved('1'), await isSaved('2')]).toEqual([true, false]);
});
