import type { CaImportReport } from '@prumo/domain/dtos/caBase';
import { countOf, formatNumber } from '@prumo/domain/rules/text';
import { RowCard } from '@prumo/ui/cards/RowCard';
import { Notice } from '@prumo/ui/feedback/Notice';
import { GroupHeader } from '@prumo/ui/layouts/GroupHeader';
import { Row, Stack } from '@prumo/ui/layouts/Stack';
import { CaBaseCard } from './CaBaseCard';
import { FigureCard } from './FigureCard';

interface CaImportOutcomeProps {
  report: CaImportReport;
}

export function CaImportOutcome({ report }: CaImportOutcomeProps) {
  const { rowsRead, casStored, casRemoved, rowsRefused, refusals } = report;
  const removed = countOf(casRemoved, 'CA da base anterior saiu', 'CAs da base anterior saíram');
  return (
    <Stack>
      <Row wrap>
        <FigureCard label="Linhas lidas" value={rowsRead} />
        <FigureCard label="CAs gravados" value={casStored} tone="success" />
        <FigureCard
          label="Linhas recusadas"
          value={rowsRefused}
          tone={rowsRefused ? 'error' : 'muted'}
        />
      </Row>
      <CaBaseCard />
      {casRemoved > 0 && (
        <Notice
          tone="warning"
          message={`${removed}. Confira se o arquivo foi baixado por inteiro.`}
        />
      )}
      {rowsRefused > 0 && (
        <GroupHeader
          title={
            rowsRefused > refusals.length ? `As primeiras ${refusals.length} recusas` : 'Recusas'
          }
        />
      )}
      {refusals.map(({ line, cause }) => (
        <RowCard
          key={line}
          icon="alert-circle-outline"
          tone="error"
          title={`Linha ${formatNumber(line)}`}
          caption={cause}
        />
      ))}
    </Stack>
  );
}
