import { tally } from '@prumo/domain/rules/audit';
import { Meter } from '@prumo/ui/feedback/Meter';
import { Button } from '@prumo/ui/fields/Button';
import { BottomBar } from '@prumo/ui/layouts/BottomBar';
import { Row, Stack } from '@prumo/ui/layouts/Stack';
import { AppText } from '@prumo/ui/theme/AppText';
import { useAppSelector } from '../../hooks/useAppStore';

interface ProgressProps {
  auditId: string;
  total: number;
}

function Progress({ auditId, total }: ProgressProps) {
  const answered = useAppSelector(({ audits }) => tally(audits[auditId]?.answers ?? []).answered);
  return (
    <>
      <AppText variant="label">{`${answered}/${total} respondidos`}</AppText>
      <Meter label="Progresso da auditoria" percent={(100 * answered) / total} />
    </>
  );
}

interface AuditProgressBarProps extends ProgressProps {
  onFinish: () => void;
}

export function AuditProgressBar({ onFinish, ...progress }: AuditProgressBarProps) {
  return (
    <BottomBar>
      <Row gap="lg">
        <Stack gap="xs" grow>
          <Progress {...progress} />
        </Stack>
        <Button icon="flag-checkered" label="Concluir" onPress={onFinish} />
      </Row>
    </BottomBar>
  );
}
