import {
  type Answer,
  type Audit,
  type AuditItem,
  EMPTY_REMARK,
  type Remark,
} from '../models/audit';
import { tally, type Tally } from './audit';
import { groupBy } from './groupBy';
import { withoutAccents } from './text';

/** An item with what the auditor recorded for it. */
export interface ReportLine extends AuditItem, Remark {
  /** Its place in the checklist, from 1. */
  position: number;
  answer: Answer | null;
}

export interface Finding extends ReportLine {
  /** "NC 1" is the gravest. */
  label: string;
}

export interface ReportSection {
  title: string;
  lines: ReportLine[];
  totals: Tally;
}

/** What the report screen and the PDF both show. */
export interface Report {
  audit: Audit;
  code: string;
  totals: Tally;
  sections: ReportSection[];
  findings: Finding[];
}

function sectionsOf(lines: ReportLine[]): ReportSection[] {
  return [...groupBy(lines, ({ section }) => section)].map(([title, own]) => ({
    title,
    lines: own,
    totals: tally(own.map(({ answer }) => answer)),
  }));
}

const trimmed = (remark: Remark): Remark => ({
  ...remark,
  note: remark.note.trim(),
  action: remark.action.trim(),
  responsible: remark.responsible.trim(),
});

const gravestFirst = (a: ReportLine, b: ReportLine) =>
  (b.infractionGrade ?? 0) - (a.infractionGrade ?? 0) || a.position - b.position;

export function buildReport(audit: Audit, items: readonly AuditItem[]): Report {
  const lines = items.map((item, index) => ({
    ...item,
    ...trimmed(audit.remarks[index] ?? EMPTY_REMARK),
    position: index + 1,
    answer: audit.answers[index] ?? null,
  }));
  return {
    audit,
    code: `PRM-${audit.id.replace(/\W/g, '').slice(0, 8).toUpperCase()}`,
    totals: tally(audit.answers),
    sections: sectionsOf(lines),
    findings: lines
      .filter(({ answer }) => answer === 'no')
      .sort(gravestFirst)
      .map((line, index) => ({ ...line, label: `NC ${index + 1}` })),
  };
}

export const formatGrade = (grade: number | null) =>
  grade === null ? 'Sem grau' : `Grau ${grade}`;

/** Plain ASCII, so that every mail program and messenger keeps the name. */
export function reportFileName({ nrId, site, date }: Audit): string {
  const siteWords = withoutAccents(site).match(/[a-z\d]+/gi);
  return `${['Inspecao', nrId, siteWords?.join('-'), date].filter(Boolean).join('_')}.pdf`;
}
