import type { AuditItem } from '@prumo/domain/models/audit';
import { EmptyState } from '@prumo/ui/feedback/EmptyState';
import type { ReactNode } from 'react';
import { useAuditItemsQuery } from '../../../store/audits/auditQueries';

interface WithAuditItemsProps {
  auditId: string;
  children: (items: readonly AuditItem[]) => ReactNode;
}

/** Reads the audit's own copy of its checklist, and draws its children with it. */
export function WithAuditItems({ auditId, children }: WithAuditItemsProps) {
  const { currentData: items, isError, refetch } = useAuditItemsQuery(auditId);
  if (items) return children(items);
  return (
    isError && (
      <EmptyState
        icon="file-alert-outline"
        title="Não foi possível abrir esta auditoria"
        message="O checklist dela não pôde ser lido. Nada foi apagado."
        action={{ label: 'Tentar de novo', icon: 'refresh', onPress: refetch }}
      />
    )
  );
}
