import { formatDay } from '@prumo/domain/rules/dates';
import { IconButton } from '@prumo/ui/fields/IconButton';
import { ListPage } from '@prumo/ui/layouts/ListPage';
import { PageTitle } from '@prumo/ui/layouts/PageTitle';
import { useState } from 'react';
import { AuditItemCard } from '../../components/cards/audits/AuditItemCard';
import { WithAuditItems } from '../../components/layouts/audits/WithAuditItems';
import { AuditProgressBar } from '../../components/navigation/audits/AuditProgressBar';
import { useAuditHeading } from '../../hooks/audits/useAuditHeading';
import { useAuditScroll } from '../../hooks/audits/useAuditScroll';
import { useFinishAudit } from '../../hooks/audits/useFinishAudit';
import type { ScreenProps } from '../../hooks/useAppNavigation';

export function AuditRunScreen({ route, navigation }: ScreenProps<'AuditRun'>) {
  const { auditId } = route.params;
  const heading = useAuditHeading(auditId);
  const scroll = useAuditScroll(auditId, route.params.index);
  const [showGaps, setShowGaps] = useState(false);
  const finish = useFinishAudit(auditId, (index, missing) => {
    setShowGaps(true);
    scroll.toGap(index, missing);
  });
  if (!heading) return null;

  const title = (
    <PageTitle
      title={heading.site}
      subtitle={`${heading.nrId} · ${heading.checklistTitle} · ${formatDay(heading.date)}`}
      trailing={
        <IconButton
          tonal
          icon="pencil-outline"
          label="Editar local, auditor e data"
          onPress={() => navigation.navigate('AuditDetails', { auditId })}
        />
      }
    />
  );
  return (
    <WithAuditItems auditId={auditId}>
      {(items) => (
        <>
          <ListPage
            anchored
            ref={scroll.list}
            onLoad={scroll.resume}
            header={title}
            items={items}
            keyOf={({ id }) => id}
            groupOf={({ section }) => section}
            renderItem={(item, index) => (
              <AuditItemCard
                auditId={auditId}
                index={index}
                nrId={heading.nrId}
                item={item}
                showGaps={showGaps}
              />
            )}
          />
          <AuditProgressBar
            auditId={auditId}
            items={items}
            onJump={scroll.toItem}
            onFinish={finish}
          />
        </>
      )}
    </WithAuditItems>
  );
}
