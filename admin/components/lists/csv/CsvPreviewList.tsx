import { type CsvPreview, csvRowStatusSchema } from '@prumo/domain/dtos/csvImport';
import { placeLabel } from '@prumo/domain/rules/csvPlace';
import { countOf } from '@prumo/domain/rules/text';
import { DetailLine } from '@prumo/ui/cards/DetailLine';
import { StatusChip } from '@prumo/ui/cards/StatusChip';
import { Notice } from '@prumo/ui/feedback/Notice';
import { Row, Stack } from '@prumo/ui/layouts/Stack';
import { AppText } from '@prumo/ui/theme/AppText';
import { CsvRowGroup } from './CsvRowGroup';
import { ROW_STATUSES } from './rowStatuses';

function groupsOf({ counts, rows, checklist }: CsvPreview) {
  const ofFile = csvRowStatusSchema.options.map((status) => ({
    look: ROW_STATUSES[status],
    total: counts[status],
    rows: rows
      .filter((row) => row.status === status)
      .map((row) => ({
        ...row,
        caption: [placeLabel(row), row.caption].filter(Boolean).join(' · '),
      })),
  }));
  const dropped = checklist?.dropped ?? [];
  return [{ look: ROW_STATUSES.dropped, total: dropped.length, rows: dropped }, ...ofFile]
    .filter(({ total }) => total > 0)
    .map((group) => ({ ...group, label: countOf(group.total, group.look.one, group.look.many) }));
}

interface CsvPreviewListProps {
  preview: CsvPreview;
}

export function CsvPreviewList({ preview }: CsvPreviewListProps) {
  const { counts, checklist, ignoredColumns } = preview;
  const groups = groupsOf(preview);
  return (
    <Stack>
      <Row wrap gap="sm" role="status" aria-label="Resumo da prévia">
        <AppText variant="heading">Prévia</AppText>
        {groups.map(({ label, look }) => (
          <StatusChip key={label} label={label} icon={look.icon} tone={look.tone} />
        ))}
      </Row>
      {counts.new === 0 && !checklist?.version && (
        <Notice message="Este arquivo não traz nada de novo para importar." />
      )}
      {ignoredColumns.length > 0 && (
        <DetailLine
          icon="table-off"
          text={`Colunas não importadas: ${ignoredColumns.join(', ')}.`}
        />
      )}
      {groups.map((group) => (
        <CsvRowGroup key={group.label} {...group} />
      ))}
    </Stack>
  );
}
