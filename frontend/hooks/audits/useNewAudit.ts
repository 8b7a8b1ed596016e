import { zodResolver } from '@hookform/resolvers/zod';
import { type NewAudit, newAuditSchema } from '@prumo/domain/models/audit';
import { dayOf } from '@prumo/domain/rules/dates';
import { useToast } from '@prumo/ui/feedback/Toast';
import { useForm } from 'react-hook-form';
import { CHECKLISTS } from '../../services/offlineSources';
import { createAudit } from '../../store/audits/auditThunks';
import { useAppNavigation } from '../useAppNavigation';
import { useAppDispatch } from '../useAppStore';
import { useServerData } from '../useServerData';

export function useNewAudit() {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const toast = useToast();
  const checklists = useServerData(CHECKLISTS);
  const form = useForm<NewAudit>({
    resolver: zodResolver(newAuditSchema),
    defaultValues: { checklistId: '', site: '', auditor: null, date: dayOf(new Date()) },
  });

  const start = form.handleSubmit(async ({ checklistId, ...details }) => {
    const checklist = checklists.data?.find(({ id }) => id === checklistId);
    if (!checklist) return form.setValue('checklistId', '', { shouldValidate: true });
    try {
      navigation.replace('AuditRun', { auditId: await dispatch(createAudit(checklist, details)) });
    } catch {
      toast('A auditoria não foi criada. Libere espaço no aparelho e tente de novo.', 'error');
    }
  });

  return { checklists, form, start };
}
