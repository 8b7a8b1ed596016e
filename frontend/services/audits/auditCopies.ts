import { type Audit, auditSchema } from '@prumo/domain/models/audit';
import type { FileStore } from '../fileStore';
import { readStored, writeStored } from '../storedJson';
import { auditPaths } from './auditFiles';

// The app cannot force a write to the disk, and the system may put it off for half a minute. A power
// cut can leave any file that young empty, so each audit keeps two copies made further apart.
const SETTLED_AFTER_MS = 40_000;

async function copiesNewestFirst(files: FileStore, auditId: string) {
  const folder = auditPaths(auditId).copies;
  return (await files.list(folder))
    .map((name) => ({ path: `${folder}/${name}`, madeAt: parseInt(name, 10) }))
    .sort((a, b) => b.madeAt - a.madeAt);
}

const periodOf = ({ updatedAt }: Audit) => Math.floor(Date.parse(updatedAt) / SETTLED_AFTER_MS);

/** Call it after each save, with what was saved before. Most calls touch no file. */
export async function keepCopy(files: FileStore, audit: Audit, before: Audit | undefined) {
  if (before && periodOf(before) === periodOf(audit)) return;
  const now = Date.parse(audit.updatedAt);
  const copies = await copiesNewestFirst(files, audit.id);
  // A copy from the future was made before the phone's clock was set back.
  const latest = copies.find(({ madeAt }) => madeAt <= now);
  if (latest && now - latest.madeAt < SETTLED_AFTER_MS) return;

  await writeStored(files, `${auditPaths(audit.id).copies}/${now}.json`, audit);
  for (const copy of copies) if (copy !== latest) await files.remove(copy.path);
}

/** Rejects when no copy can be read. */
export async function readLatestCopy(files: FileStore, auditId: string): Promise<Audit> {
  for (const { path } of await copiesNewestFirst(files, auditId)) {
    const audit = await readStored(files, path, auditSchema).catch(() => null);
    if (audit) return audit;
  }
  throw new Error(`Audit ${auditId} has no readable copy.`);
}
