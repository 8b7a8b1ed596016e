import { isoInstant, nrId, uuid } from '@prumo/domain/models/fields';
import { nrChangeSchema, type NrEntry, nrEntrySchema } from '@prumo/domain/models/nr';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

const alertSchema = nrChangeSchema.extend({ nrId, read: z.boolean() });

export const nrsStateSchema = z.object({
  entries: z.array(nrEntrySchema),
  etag: z.string().optional(),
  /** Null until the first sync, which is the baseline. */
  syncedAt: isoInstant.nullable(),
  /** Never pruned: a change can leave the list with one backup and return with another. */
  seenChangeIds: z.array(uuid),
  /** Newest first. */
  alerts: z.array(alertSchema),
  /** The NRs whose new text has not been opened. */
  changed: z.record(nrId, z.literal(true)),
  /** The body hash of each text file, so that a sync opens none of them. */
  storedHashes: z.record(nrId, z.string()),
  pushOptIn: z.boolean(),
});

export type NrAlert = z.infer<typeof alertSchema>;

/** The fields that the schema leaves out last for one launch. */
export interface NrsState extends z.infer<typeof nrsStateSchema> {
  offline?: boolean;
  downloadingAll?: boolean;
}

const initialState: NrsState = {
  entries: [],
  syncedAt: null,
  seenChangeIds: [],
  alerts: [],
  changed: {},
  storedHashes: {},
  pushOptIn: true,
};

interface SyncResult {
  at: string;
  /** Absent when the server's list is the one already held. */
  list?: Pick<NrsState, 'entries' | 'etag'>;
}

// A change is marked as seen in the step that makes its alert, so no cut can lose or repeat one.
function takeChanges(nrs: NrsState, { id, changes }: NrEntry) {
  for (const change of changes) {
    if (nrs.seenChangeIds.includes(change.id)) continue;
    nrs.seenChangeIds.push(change.id);
    if (nrs.syncedAt === null) continue;
    nrs.alerts.unshift({ ...change, nrId: id, read: false });
    nrs.changed[id] = true;
  }
}

export const nrsSlice = createSlice({
  name: 'nrs',
  initialState,
  reducers: {
    listSynced(nrs, { payload: { at, list } }: PayloadAction<SyncResult>) {
      if (list) {
        list.entries.forEach((entry) => takeChanges(nrs, entry));
        nrs.alerts.sort((a, b) => b.date.localeCompare(a.date));
        nrs.entries = [...list.entries].sort((a, b) => a.number - b.number);
        nrs.etag = list.etag;
      }
      nrs.syncedAt = at;
      nrs.offline = false;
    },
    syncFailed(nrs) {
      nrs.offline = true;
    },
    textFileSeen(nrs, { payload }: PayloadAction<{ id: string; bodyHash: string | undefined }>) {
      if (payload.bodyHash === undefined) delete nrs.storedHashes[payload.id];
      else nrs.storedHashes[payload.id] = payload.bodyHash;
    },
    currentTextOpened(nrs, { payload: id }: PayloadAction<string>) {
      delete nrs.changed[id];
    },
    alertOpened(nrs, { payload: id }: PayloadAction<string>) {
      const alert = nrs.alerts.find((candidate) => candidate.id === id);
      if (alert) alert.read = true;
    },
    pushOptInSet(nrs, { payload }: PayloadAction<boolean>) {
      nrs.pushOptIn = payload;
    },
    downloadingAllSet(nrs, { payload }: PayloadAction<boolean>) {
      nrs.downloadingAll = payload;
    },
  },
});

export const {
  listSynced,
  syncFailed,
  textFileSeen,
  currentTextOpened,
  alertOpened,
  pushOptInSet,
  downloadingAllSet,
} = nrsSlice.actions;

export const entryOf = ({ entries }: NrsState, id: string) =>
  entries.find((entry) => entry.id === id);

/** Goes by the hash: after a restored backup, a version can be lower or belong to another text. */
export function hasCurrentText(nrs: NrsState, id: string): boolean {
  const stored = nrs.storedHashes[id];
  return stored !== undefined && stored === (entryOf(nrs, id)?.bodyHash ?? stored);
}
