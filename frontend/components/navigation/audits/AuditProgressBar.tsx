import type { AuditItem } from '@prumo/domain/models/audit';
import { tally } from '@prumo/domain/rules/audit';
import { Meter } from '@prumo/ui/feedback/Meter';
import { Button } from '@prumo/ui/fields/Button';
import { IconButton } from '@prumo/ui/fields/IconButton';
import { BottomBar } from '@prumo/ui/layouts/BottomBar';
import { Row, Stack } from '@prumo/ui/layouts/Stack';
import { AppText } from '@prumo/ui/theme/AppText';
import { memo, useDeferredValue, useState } from 'react';
import { useAppSelector } from '../../../hooks/useAppStore';
import { AuditSectionsDialog } from '../../modals/audits/AuditSectionsDialog';

interface ProgressProps {
  answered: number;
  total: number;
}

const Progress = memo(function Progress({ answered, total }: ProgressProps) {
  return (
    <>
      <AppText variant="label">{`${answered}/${total} respondidos`}</AppText>
      <Meter label="Progresso da auditoria" percent={(100 * answered) / total} />
    </>
  );
});

interface DeferredProgressProps {
  auditId: string;
  total: number;
}

/** Follows the painted answer, which then needs no layout pass. */
function DeferredProgress({ auditId, total }: DeferredProgressProps) {
  const answered = useAppSelector(({ audits }) => tally(audits[auditId]?.answers ?? []).answered);
  return <Progress answered={useDeferredValue(answered)} total={total} />;
}

interface AuditProgressBarProps {
  auditId: string;
  items: readonly AuditItem[];
  onJump: (index: number) => void;
  onFinish: () => void;
}

export function AuditProgressBar({ auditId, items, onJump, onFinish }: AuditProgressBarProps) {
  const [choosing, setChoosing] = useState(false);

  function jump(index: number) {
    setChoosing(false);
    onJump(index);
  }

  return (
    <BottomBar>
      <Row>
        <IconButton
          tonal
          icon="format-list-bulleted"
          label="Ir para uma seção"
          onPress={() => setChoosing(true)}
        />
        <Stack gap="xs" grow>
          <DeferredProgress auditId={auditId} total={items.length} />
        </Stack>
        <Button label="Concluir" onPress={onFinish} />
      </Row>
      {choosing && (
        <AuditSectionsDialog
          auditId={auditId}
          items={items}
          onChoose={jump}
          onClose={() => setChoosing(false)}
        />
      )}
    </BottomBar>
  );
}
