import type { Audit } from '@prumo/domain/models/audit';
import { countOf } from '@prumo/domain/rules/text';
import { Notice } from '@prumo/ui/feedback/Notice';
import { useAppDispatch, useAppSelector } from '../../../hooks/useAppStore';
import { rereadUnreadableAudits } from '../../../store/audits/auditThunks';

interface AuditFaultNoticesProps {
  audits: Audit[];
}

/** Tells of the audits that did not open as they were last saved. */
export function AuditFaultNotices({ audits }: AuditFaultNoticesProps) {
  const dispatch = useAppDispatch();
  const { recovered, unreadable } = useAppSelector(({ storage }) => storage);
  return (
    <>
      {audits
        .filter(({ id }) => recovered.includes(id))
        .map(({ id, site }) => (
          <Notice
            key={id}
            tone="warning"
            message={`A auditoria “${site}” estava danificada e foi recuperada de uma cópia. Confira as últimas respostas.`}
          />
        ))}
      {unreadable.length > 0 && (
        <Notice
          tone="warning"
          message={`Não foi possível abrir ${countOf(unreadable.length, 'auditoria', 'auditorias')}. Nada foi apagado do aparelho.`}
          action={{ label: 'Tentar de novo', onPress: () => dispatch(rereadUnreadableAudits()) }}
        />
      )}
    </>
  );
}
