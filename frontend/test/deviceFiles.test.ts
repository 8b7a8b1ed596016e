import fc from 'fast-check';
import { deviceFiles as files, discardCached } from '../services/device/deviceFiles';
import { disk } from './support/disk';

test('files are written, read, listed, measured and removed by relative path', async () => {
  await files.writeText('a/nota 1.json', 'ação');
  await files.writeBase64('a/b/photo.jpg', 'AAEC');

  expect(await files.readText('a/nota 1.json')).toBe('ação');
  expect(await files.readBase64('a/b/photo.jpg')).toBe('AAEC');
  expect(await files.displayUri('a/b/photo.jpg')).toBe('file:///A/Documents/a/b/photo.jpg');
  expect(await files.list('a')).toEqual(['nota 1.json']);
  expect(await files.sizeOf('a')).toBe(9);

  await files.remove('a/nota 1.json');
  expect(disk.files()).toEqual(['a/b/photo.jpg']);
  await files.removeFolder('a');
  expect(disk.files()).toEqual([]);
});

test('what is missing is no fault, but what cannot be read is', async () => {
  expect([await files.readText('a/x'), await files.displayUri('a/x')]).toEqual([null, null]);
  expect([await files.list('a'), await files.sizeOf('a')]).toEqual([[], 0]);
  await files.remove('a/x');
  await files.removeFolder('a');

  await files.writeText('a/x', 'text');
  disk.onRead = () => Promise.reject(new Error('EIO'));
  await expect(files.readText('a/x')).rejects.toThrow('EIO');
});

test('of writes to one file at once, the last stays', async () => {
  await Promise.all(['1', '2', '3'].map((text) => files.writeText('a/x', text)));
  expect([disk.files(), await files.readText('a/x')]).toEqual([['a/x'], '3']);
});

test('through any run of writes cut short, a file is its old text or its new one', async () => {
  const faults = fc.array(fc.tuple(fc.nat(9), fc.constantFrom('kill', 'full')), { minLength: 4 });
  await fc.assert(
    fc.asyncProperty(faults, async (planned) => {
      disk.reset();
      let known = 'first';
      await files.writeText('a/x', known);
      for (const [turn, [changes, fault]] of planned.entries()) {
        const next = `text ${turn}`;
        disk.failAfter(changes, fault);
        const allowed = await files.writeText('a/x', next).then(
          () => [next],
          () => [known, next],
        );
        // A full disk is still full at the next read.
        if (fault === 'kill') disk.heal();
        known = await files.readText('a/x');
        expect(allowed).toContain(known);
        expect(await files.list('a')).toEqual(['x']);
        disk.heal();
      }
      await files.remove('a/x');
      expect(await files.readText('a/x')).toBeNull();
    }),
    { seed: 35, numRuns: 60 },
  );
});

test('only a file in the cache is ever discarded', () => {
  [`${disk.cache}/copy.jpg`, '/DCIM/original.jpg'].forEach((path) =>
    discardCached(disk.put(path, 'photo')),
  );
  expect(disk.files(disk.cache)).toEqual([]);
  expect(disk.get('/DCIM/original.jpg')).toBeDefined();
});
