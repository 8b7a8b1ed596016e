import { buildReport, type Report } from '@prumo/domain/rules/report';
import { Notice } from '@prumo/ui/feedback/Notice';
import { IconButton } from '@prumo/ui/fields/IconButton';
import { GroupHeader } from '@prumo/ui/layouts/GroupHeader';
import { ListPage } from '@prumo/ui/layouts/ListPage';
import { PageTitle } from '@prumo/ui/layouts/PageTitle';
import { useEffect } from 'react';
import { FindingCard } from '../../components/cards/audits/FindingCard';
import { ReportSummary } from '../../components/cards/audits/ReportSummary';
import { WithAuditItems } from '../../components/layouts/audits/WithAuditItems';
import { ReportExportBar } from '../../components/navigation/audits/ReportExportBar';
import type { ScreenProps } from '../../hooks/useAppNavigation';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { auditReopened } from '../../store/audits/auditsSlice';

interface ReportPageProps {
  report: Report;
}

function ReportPage({ report }: ReportPageProps) {
  const dispatch = useAppDispatch();
  const { id: auditId, site, nrId, checklistTitle } = report.audit;
  const edit = (
    <IconButton
      tonal
      icon="pencil-outline"
      label="Editar auditoria"
      onPress={() => dispatch(auditReopened({ auditId }))}
    />
  );
  return (
    <>
      <ListPage
        header={
          <>
            <PageTitle title={site} subtitle={`${nrId} · ${checklistTitle}`} trailing={edit} />
            <ReportSummary report={report} />
            <GroupHeader title="Não conformidades" />
          </>
        }
        items={report.findings}
        keyOf={({ id }) => id}
        renderItem={(finding) => <FindingCard finding={finding} />}
        empty={<Notice tone="muted" message="Nenhuma foi registrada nos itens verificados." />}
      />
      <ReportExportBar report={report} />
    </>
  );
}

export function ReportScreen({ route, navigation }: ScreenProps<'Report'>) {
  const { auditId } = route.params;
  const audit = useAppSelector(({ audits }) => audits[auditId]);

  // Edit reopens it, and so does a photo that was still being prepared when it was finished.
  useEffect(() => {
    if (audit?.status === 'draft') navigation.replace('AuditRun', { auditId });
  }, [audit?.status, auditId, navigation]);

  if (audit?.status !== 'finished') return null;
  return (
    <WithAuditItems auditId={auditId}>
      {(items) => <ReportPage report={buildReport(audit, items)} />}
    </WithAuditItems>
  );
}
