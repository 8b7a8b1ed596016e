import { auditSchema } from '@prumo/domain/models/audit';
import { z } from 'zod';
import { readLatestCopy } from '../../services/audits/auditCopies';
import { auditPaths } from '../../services/audits/auditFiles';
import type { FileStore } from '../../services/fileStore';
import { readStored } from '../../services/storedJson';
import type { AuditsById } from '../audits/auditsSlice';

/** A null record marks an audit whose deletion was cut short. */
const recordSchema = z.compile(auditSchema.nullable());

/** Opens each audit on its own, so that a damaged one costs no other. It writes nothing. */
export async function loadAudits(files: FileStore, ids: string[]) {
  const audits: AuditsById = {};
  const halfDeleted: string[] = [];
  const recovered: string[] = [];
  const unreadable: string[] = [];

  async function load(id: string) {
    try {
      const audit = await readStored(files, auditPaths(id).record, recordSchema);
      if (audit) audits[id] = audit;
      else halfDeleted.push(id);
    } catch (error) {
      // Only broken text gives way to a copy. After a failed read, the record may well be whole.
      if (!(error instanceof SyntaxError)) throw error;
      audits[id] = await readLatestCopy(files, id);
      recovered.push(id);
    }
  }

  await Promise.all(ids.map((id) => load(id).catch(() => unreadable.push(id))));
  return { audits, halfDeleted, faults: { recovered, unreadable } };
}
