import type { Report } from '@prumo/domain/rules/report';
import { Button, ButtonRow } from '@prumo/ui/fields/Button';
import { BottomBar } from '@prumo/ui/layouts/BottomBar';
import { useReportExport } from '../../../hooks/audits/useReportExport';

const BUTTONS = [
  { handover: 'openFile', label: 'Exportar PDF', icon: 'file-pdf-box', variant: 'outlined' },
  { handover: 'shareFile', label: 'Compartilhar', icon: 'share-variant', variant: 'filled' },
] as const;

interface ReportExportBarProps {
  report: Report;
}

export function ReportExportBar({ report }: ReportExportBarProps) {
  const { running, exportTo } = useReportExport(report);
  return (
    <BottomBar>
      <ButtonRow>
        {BUTTONS.map(({ handover, ...button }) => (
          <Button
            key={handover}
            {...button}
            busy={running === handover}
            disabled={running && running !== handover}
            onPress={() => exportTo(handover)}
          />
        ))}
      </ButtonRow>
    </BottomBar>
  );
}
