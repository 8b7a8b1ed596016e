import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** The IDs of the audits that did not open as they were last saved. */
interface AuditFaults {
  /** Their record was broken, so they were opened from a slightly older copy. */
  recovered: string[];
  /** They could not be opened, and are left untouched. */
  unreadable: string[];
}

interface StorageHealth extends AuditFaults {
  writeFailed: boolean;
}

const initialState: StorageHealth = { writeFailed: false, recovered: [], unreadable: [] };

export const storageSlice = createSlice({
  name: 'storage',
  initialState,
  reducers: {
    writeSettled(health, { payload }: PayloadAction<{ failed: boolean }>) {
      health.writeFailed = payload.failed;
    },
    auditFaultsFound(health, { payload }: PayloadAction<AuditFaults>) {
      health.recovered.push(...payload.recovered);
      health.unreadable = payload.unreadable;
    },
  },
});

export const { writeSettled, auditFaultsFound } = storageSlice.actions;
