import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

interface StorageHealth {
  writeFailed: boolean;
  /** Names of the audit files that could not be opened. They are left untouched. */
  unreadableAudits: string[];
}

const initialState: StorageHealth = { writeFailed: false, unreadableAudits: [] };

export const storageSlice = createSlice({
  name: 'storage',
  initialState,
  reducers: {
    writeSettled(health, { payload }: PayloadAction<{ failed: boolean }>) {
      health.writeFailed = payload.failed;
    },
    auditsFoundUnreadable(health, { payload }: PayloadAction<string[]>) {
      health.unreadableAudits = payload;
    },
  },
});

export const { writeSettled, auditsFoundUnreadable } = storageSlice.actions;
