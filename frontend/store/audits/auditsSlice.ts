import {
  type Answer,
  type Audit,
  type AuditDetails,
  EMPTY_REMARK,
  type Remark,
} from '@prumo/domain/models/audit';
import { finishAudit, reopenAudit } from '@prumo/domain/rules/audit';
import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit';

export type AuditsById = Record<string, Audit>;

export interface ItemAddress {
  auditId: string;
  index: number;
}

/**
 * A reducer that replaces one audit and stamps it. It works on the plain state, because
 * drafting 500 audits or 500 answers would cost a visible part of each tap.
 */
function revise<Payload extends { auditId: string }>(
  change: (audit: Audit, payload: Payload) => Audit,
) {
  return {
    prepare: (payload: Payload) => ({ payload, meta: new Date().toISOString() }),
    reducer(
      draft: AuditsById,
      { payload, meta: updatedAt }: PayloadAction<Payload, string, string>,
    ) {
      const audits = original(draft) ?? draft;
      const audit = audits[payload.auditId];
      if (!audit) return audits;
      return Object.freeze({ ...audits, [audit.id]: { ...change(audit, payload), updatedAt } });
    },
  };
}

/** Any edit makes it a draft, so a report's revision always stands for one content. */
const edit = <Payload extends { auditId: string }>(
  change: (audit: Audit, payload: Payload) => Partial<Audit>,
) => revise<Payload>((audit, payload) => ({ ...reopenAudit(audit), ...change(audit, payload) }));

const editRemark = <Payload extends ItemAddress>(
  change: (remark: Remark, payload: Payload) => Partial<Remark>,
) =>
  edit<Payload>(({ remarks }, payload) => {
    const remark = remarks[payload.index] ?? EMPTY_REMARK;
    return { remarks: { ...remarks, [payload.index]: { ...remark, ...change(remark, payload) } } };
  });

export const auditsSlice = createSlice({
  name: 'audits',
  initialState: {} as AuditsById,
  reducers: {
    auditsAdded: (audits, { payload }: PayloadAction<AuditsById>) => ({
      ...payload,
      ...original(audits),
    }),
    auditDeleted(audits, { payload: auditId }: PayloadAction<string>) {
      delete audits[auditId];
    },
    auditFinished: revise<{ auditId: string }>(finishAudit),
    auditReopened: revise<{ auditId: string }>(reopenAudit),
    detailsChanged: edit<{ auditId: string; details: Partial<AuditDetails> }>(
      (_, { details }) => details,
    ),
    itemAnswered: edit<ItemAddress & { answer: Answer }>(({ answers }, { index, answer }) => ({
      answers: answers.map((given, position) => (position === index ? answer : given)),
    })),
    remarkChanged: editRemark<ItemAddress & { change: Partial<Remark> }>((_, { change }) => change),
    photoAttached: editRemark<ItemAddress & { path: string }>(({ photoUris }, { path }) => ({
      photoUris: [...photoUris, path],
    })),
    photoDetached: editRemark<ItemAddress & { path: string }>(({ photoUris }, { path }) => ({
      photoUris: photoUris.filter((kept) => kept !== path),
    })),
  },
});

export const {
  auditsAdded,
  auditDeleted,
  auditFinished,
  auditReopened,
  detailsChanged,
  itemAnswered,
  remarkChanged,
  photoAttached,
  photoDetached,
} = auditsSlice.actions;
