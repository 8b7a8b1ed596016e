import type { Report } from '@prumo/domain/rules/report';
import { useToast } from '@prumo/ui/feedback/Toast';
import { useState } from 'react';
import { exportReport } from '../../services/report/exportReport';
import { track } from '../../store/statistics';
import { useAppDispatch } from '../useAppStore';
import { useServices } from '../useServices';

type Handover = 'openFile' | 'shareFile';

/** Makes the PDF, then opens it in the phone's viewer or in its share sheet. */
export function useReportExport(report: Report) {
  const services = useServices();
  const dispatch = useAppDispatch();
  const toast = useToast();
  const [running, setRunning] = useState<Handover>();

  async function exportTo(handover: Handover) {
    setRunning(handover);
    try {
      const path = await exportReport(services, report);
      dispatch(track('report_exported'));
      setRunning(undefined);
      await services.sharing[handover](path, 'pdf');
    } catch {
      setRunning(undefined);
      toast('Não foi possível exportar o PDF. Confira o espaço livre e tente de novo.', 'error');
    }
  }

  return { running, exportTo };
}
