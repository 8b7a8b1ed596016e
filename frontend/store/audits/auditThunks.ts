import type { AuditDetails } from '@prumo/domain/models/audit';
import type { Checklist } from '@prumo/domain/models/checklist';
import { startAudit } from '@prumo/domain/rules/audit';
import { randomUUID } from 'expo-crypto';
import { auditPaths } from '../../services/audits/auditFiles';
import { writeStored } from '../../services/storedJson';
import { loadAudits } from '../persistence/loadAudits';
import { auditFaultsFound } from '../storageSlice';
import type { AppThunk } from '../store';
import { auditsAdded } from './auditsSlice';

/** Stores the audit's own copy of the checklist first, so that no audit exists without one. */
export const createAudit =
  (checklist: Checklist, details: AuditDetails): AppThunk<Promise<string>> =>
  async (dispatch, _, { files }) => {
    const id = randomUUID();
    await writeStored(files, auditPaths(id).items, checklist.items);
    dispatch(auditsAdded({ [id]: startAudit(id, checklist, details, new Date()) }));
    return id;
  };

export const rereadUnreadableAudits =
  (): AppThunk<Promise<void>> =>
  async (dispatch, getState, { files }) => {
    const { audits, faults } = await loadAudits(files, getState().storage.unreadable);
    dispatch(auditsAdded(audits));
    dispatch(auditFaultsFound(faults));
  };
