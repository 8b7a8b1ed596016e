import { firstGap, tally } from '@prumo/domain/rules/audit';
import { countOf } from '@prumo/domain/rules/text';
import { useToast } from '@prumo/ui/feedback/Toast';
import { auditFinished } from '../../store/audits/auditsSlice';
import { track } from '../../store/statistics';
import { useAppNavigation } from '../useAppNavigation';
import { useAppStore } from '../useAppStore';

/** Finishes the audit and opens its report, or else hands the first item in the way to `showGap`. */
export function useFinishAudit(
  auditId: string,
  showGap: (index: number, missing: 'answer' | 'dueDate') => void,
) {
  const { dispatch, getState } = useAppStore();
  const navigation = useAppNavigation();
  const toast = useToast();

  return function finish() {
    const audit = getState().audits[auditId];
    if (!audit) return;
    const gap = firstGap(audit);
    if (gap === null) {
      dispatch(auditFinished({ auditId }));
      dispatch(track('audit_finished'));
      toast(null);
      navigation.replace('Report', { auditId });
      return;
    }
    const unanswered = audit.answers.length - tally(audit.answers).answered;
    const missing = audit.answers[gap] === null ? 'answer' : 'dueDate';
    const tasks = {
      answer: `responda ${countOf(unanswered, 'item', 'itens')}`,
      dueDate: `corrija o prazo do item ${gap + 1}`,
    };
    toast(`Para concluir, ${tasks[missing]}.`, 'error');
    showGap(gap, missing);
  };
}
