import { zodResolver } from '@hookform/resolvers/zod';
import { type AuditDetails, auditDetailsSchema } from '@prumo/domain/models/audit';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { detailsChanged } from '../../store/audits/auditsSlice';
import { useAppDispatch } from '../useAppStore';
import { useAuditHeading } from './useAuditHeading';

/** A form that saves as it is typed. While a field is invalid, the audit keeps what it opened with. */
export function useAuditDetailsForm(auditId: string) {
  const dispatch = useAppDispatch();
  const form = useForm<AuditDetails>({
    resolver: zodResolver(auditDetailsSchema),
    mode: 'onTouched',
    defaultValues: useAuditHeading(auditId),
  });
  const { getValues, subscribe } = form;

  useEffect(() => {
    const opened = getValues();
    const { site, auditor, date } = auditDetailsSchema.shape;
    const validPart = auditDetailsSchema.extend({
      site: site.catch(opened.site),
      auditor: auditor.catch(opened.auditor),
      date: date.catch(opened.date),
    });
    return subscribe({
      formState: { values: true },
      callback: ({ values }) =>
        dispatch(detailsChanged({ auditId, details: validPart.parse(values) })),
    });
  }, [auditId, dispatch, getValues, subscribe]);

  return form;
}
