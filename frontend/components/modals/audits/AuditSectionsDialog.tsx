import type { AuditItem } from '@prumo/domain/models/audit';
import { formatNonConformities } from '@prumo/domain/rules/audit';
import { buildReport, type ReportSection } from '@prumo/domain/rules/report';
import { Card } from '@prumo/ui/cards/Card';
import { Dialog } from '@prumo/ui/feedback/Dialog';
import { Row, Stack } from '@prumo/ui/layouts/Stack';
import { AppText } from '@prumo/ui/theme/AppText';
import { Icon } from '@prumo/ui/theme/Icon';
import { useAppSelector } from '../../../hooks/useAppStore';

interface SectionRowProps {
  section: ReportSection;
  /** Gets the index of the section's first unanswered item, or of its first item. */
  onChoose: (index: number) => void;
}

function SectionRow({ section: { title, lines, totals }, onChoose }: SectionRowProps) {
  const unanswered = lines.find(({ answer }) => answer === null);
  const position = (unanswered ?? lines[0])?.position ?? 1;
  return (
    <Card onPress={() => onChoose(position - 1)}>
      <Row>
        {unanswered ? (
          <Icon name={totals.answered > 0 ? 'circle-slice-4' : 'circle-outline'} color="primary" />
        ) : (
          <Icon name="check-circle" color="primary" />
        )}
        <Stack gap="none" grow>
          <AppText variant="label">{title}</AppText>
          {totals.no > 0 && (
            <AppText variant="captionBold" color="error">
              {formatNonConformities(totals.no)}
            </AppText>
          )}
        </Stack>
        <AppText color="muted">{`${totals.answered}/${lines.length}`}</AppText>
      </Row>
    </Card>
  );
}

interface AuditSectionsDialogProps extends Pick<SectionRowProps, 'onChoose'> {
  auditId: string;
  items: readonly AuditItem[];
  onClose: () => void;
}

/** A walk-through seldom follows the checklist's order, so any section is two taps away. */
export function AuditSectionsDialog({
  auditId,
  items,
  onChoose,
  onClose,
}: AuditSectionsDialogProps) {
  const audit = useAppSelector(({ audits }) => audits[auditId]);
  if (!audit) return null;
  return (
    <Dialog title="Ir para a seção" onClose={onClose}>
      <Stack gap="sm">
        {buildReport(audit, items).sections.map((section) => (
          <SectionRow key={section.title} section={section} onChoose={onChoose} />
        ))}
      </Stack>
    </Dialog>
  );
}
