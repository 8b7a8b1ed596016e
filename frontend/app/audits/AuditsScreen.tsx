import { EmptyState } from '@prumo/ui/feedback/EmptyState';
import { ListPage } from '@prumo/ui/layouts/ListPage';
import { PageTitle } from '@prumo/ui/layouts/PageTitle';
import { AuditCard } from '../../components/cards/audits/AuditCard';
import { AuditFaultNotices } from '../../components/cards/audits/AuditFaultNotices';
import { useAuditList } from '../../hooks/audits/useAuditList';
import { useAppNavigation } from '../../hooks/useAppNavigation';

export function AuditsScreen() {
  const navigation = useAppNavigation();
  const audits = useAuditList();
  const add = { label: 'Nova auditoria', onPress: () => navigation.navigate('NewAudit') };
  return (
    <ListPage
      header={
        <>
          <PageTitle
            title="Auditorias"
            subtitle="Inspecione com os checklists das NRs, mesmo sem sinal."
          />
          <AuditFaultNotices audits={audits} />
        </>
      }
      items={audits}
      keyOf={({ id }) => id}
      renderItem={(audit) => (
        <AuditCard
          audit={audit}
          onPress={() =>
            navigation.navigate(audit.status === 'draft' ? 'AuditRun' : 'Report', {
              auditId: audit.id,
            })
          }
        />
      )}
      add={audits.length > 0 ? add : undefined}
      empty={
        <EmptyState
          icon="clipboard-check-outline"
          title="Nenhuma auditoria ainda"
          message="Escolha um checklist, responda no local e envie o relatório em PDF."
          action={{ ...add, icon: 'plus' }}
        />
      }
    />
  );
}
