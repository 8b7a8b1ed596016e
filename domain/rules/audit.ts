import type { Answer, Audit, AuditDetails, Remark } from '../models/audit';
import type { Checklist } from '../models/checklist';
import { isoDate } from '../models/fields';
import { wholePercent } from './percent';
import { countOf } from './text';

export interface Tally extends Record<Answer, number> {
  answered: number;
  /** Null when no item applies. */
  score: number | null;
}

export function tally(answers: readonly (Answer | null)[]): Tally {
  const counts = { yes: 0, no: 0, na: 0 };
  for (const answer of answers) if (answer) counts[answer] += 1;
  const applicable = counts.yes + counts.no;
  const score = applicable === 0 ? null : wholePercent(counts.yes, applicable);
  return { ...counts, answered: applicable + counts.na, score };
}

export const formatScore = (score: number | null) => (score === null ? '—' : `${score}%`);

export const formatNonConformities = (count: number) =>
  countOf(count, 'não conformidade', 'não conformidades');

export function startAudit(
  id: string,
  checklist: Checklist,
  details: AuditDetails,
  now: Date,
): Audit {
  return {
    ...details,
    id,
    checklistId: checklist.id,
    checklistVersion: checklist.version,
    checklistTitle: checklist.title,
    nrId: checklist.nrId,
    status: 'draft',
    score: null,
    revision: 0,
    updatedAt: now.toISOString(),
    answers: checklist.items.map(() => null),
    remarks: {},
  };
}

export const hasBadDueDate = (remark: Remark | undefined) =>
  Boolean(remark?.dueDate) && !isoDate.safeParse(remark?.dueDate).success;

/** Whether the item keeps the audit from finishing: it has no answer, or a half-typed due date. */
function isGap({ answers, remarks }: Audit, index: number): boolean {
  return answers[index] === null || (answers[index] === 'no' && hasBadDueDate(remarks[index]));
}

export function firstGap(audit: Audit): number | null {
  const index = audit.answers.findIndex((_, position) => isGap(audit, position));
  return index < 0 ? null : index;
}

/** Where a draft opens: at the furthest answer, or once the last item has one, at what is missing. */
export function resumeIndex(audit: Audit): number {
  const furthest = audit.answers.map(Boolean).lastIndexOf(true);
  return furthest < audit.answers.length - 1 ? Math.max(furthest, 0) : (firstGap(audit) ?? 0);
}

export function finishAudit(audit: Audit): Audit {
  if (audit.status === 'finished' || firstGap(audit) !== null) return audit;
  const { score } = tally(audit.answers);
  return { ...audit, status: 'finished', score, revision: audit.revision + 1 };
}

export const reopenAudit = (audit: Audit): Audit => ({ ...audit, status: 'draft', score: null });
