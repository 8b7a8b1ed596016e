import { shallowEqual } from 'react-redux';
import { useAppSelector } from '../useAppStore';

/** What identifies an audit. It leaves the answers out, so that a tap redraws only its own row. */
export function useAuditHeading(auditId: string) {
  return useAppSelector(({ audits }) => {
    const audit = audits[auditId];
    if (!audit) return undefined;
    const { nrId, checklistTitle, site, auditor, date } = audit;
    return { nrId, checklistTitle, site, auditor, date };
  }, shallowEqual);
}
