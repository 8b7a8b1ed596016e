import { formatNonConformities, formatScore } from '@prumo/domain/rules/audit';
import { formatDay } from '@prumo/domain/rules/dates';
import type { Report, ReportSection } from '@prumo/domain/rules/report';
import { countOf } from '@prumo/domain/rules/text';
import { Card } from '@prumo/ui/cards/Card';
import { DetailLine } from '@prumo/ui/cards/DetailLine';
import { HeroCard } from '@prumo/ui/cards/HeroCard';
import { StatusChip } from '@prumo/ui/cards/StatusChip';
import { Meter } from '@prumo/ui/feedback/Meter';
import { Fieldset } from '@prumo/ui/layouts/Fieldset';
import { Row, Stack } from '@prumo/ui/layouts/Stack';
import { AppText } from '@prumo/ui/theme/AppText';

function SectionScore({ title, totals: { score, no } }: ReportSection) {
  return (
    <Stack gap="xs">
      <Row gap="sm">
        <Stack grow>
          <AppText>{title}</AppText>
        </Stack>
        {no > 0 && <AppText variant="captionBold" color="error">{`${no} NC`}</AppText>}
        <AppText variant="label">{formatScore(score)}</AppText>
      </Row>
      {score !== null && <Meter label={title} percent={score} />}
    </Stack>
  );
}

interface ReportSummaryProps {
  report: Report;
}

export function ReportSummary({ report: { audit, code, totals, sections } }: ReportSummaryProps) {
  return (
    <>
      <HeroCard label="Conformidade">
        <Row wrap gap="lg" testID="score">
          <AppText variant="figure" color="onBrand">
            {formatScore(totals.score)}
          </AppText>
          <Stack gap="none">
            <AppText variant="title" color="onBrand">
              {formatNonConformities(totals.no)}
            </AppText>
            <AppText color="onBrand">{`${countOf(totals.yes, 'conforme', 'conformes')} · ${totals.na} N/A`}</AppText>
          </Stack>
        </Row>
      </HeroCard>
      <Card>
        <StatusChip icon="check" label="Concluída" />
        <DetailLine icon="calendar-outline" text={formatDay(audit.date)} />
        {audit.auditor ? <DetailLine icon="account-outline" text={audit.auditor} /> : null}
        <DetailLine icon="file-document-outline" text={`${code} · Revisão ${audit.revision}`} />
        <DetailLine
          icon="format-list-checks"
          text={`Checklist da ${audit.nrId}, versão ${audit.checklistVersion}`}
        />
      </Card>
      <Fieldset legend="Por seção">
        {sections.map((section) => (
          <SectionScore key={section.title} {...section} />
        ))}
      </Fieldset>
    </>
  );
}
