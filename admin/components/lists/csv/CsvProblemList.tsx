import type { CsvPreview } from '@prumo/domain/dtos/csvImport';
import { placeLabel } from '@prumo/domain/rules/csvPlace';
import { countOf } from '@prumo/domain/rules/text';
import { RowCard } from '@prumo/ui/cards/RowCard';
import { Notice } from '@prumo/ui/feedback/Notice';
import { Stack } from '@prumo/ui/layouts/Stack';

interface CsvProblemListProps {
  preview: CsvPreview;
}

export function CsvProblemList({ preview: { problems, stoppedEarly } }: CsvProblemListProps) {
  const count = countOf(problems.length, 'linha tem', 'linhas têm');
  const advice = 'Nada foi importado: corrija a planilha e envie o arquivo de novo.';
  return (
    <Stack>
      <Notice tone="error" message={`${stoppedEarly ? 'Mais de ' : ''}${count} erro. ${advice}`} />
      {problems.map((problem) => (
        <RowCard
          key={problem.line}
          icon="alert-circle-outline"
          tone="error"
          title={placeLabel(problem)}
          caption={problem.message}
        />
      ))}
    </Stack>
  );
}
