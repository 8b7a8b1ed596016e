import type { CsvResource } from '@prumo/domain/dtos/csvImport';
import { templateColumns } from '@prumo/domain/rules/csvColumns';
import { DetailLine } from '@prumo/ui/cards/DetailLine';
import { Stack } from '@prumo/ui/layouts/Stack';

const ADVICE: Partial<Record<CsvResource, string>> = {
  questions:
    'Órgão e Cargo valem no lugar de Prova. O gabarito é uma letra; as questões anuladas ficam de fora.',
  'checklist-items':
    'Formate a coluna Referência como Texto antes de digitar, para que 35.10 não vire data nem 35.1.',
};

interface CsvGuideProps {
  resource: CsvResource;
}

/** What a file must hold. */
export function CsvGuide({ resource }: CsvGuideProps) {
  const labelsOf = (required: boolean) =>
    templateColumns(resource)
      .filter((column) => Boolean(column.required) === required)
      .map(({ label }) => label)
      .join(', ');
  const optional = labelsOf(false);
  const advice = ADVICE[resource];
  return (
    <Stack gap="sm">
      <DetailLine icon="table-check" text={`Colunas obrigatórias: ${labelsOf(true)}.`} />
      {optional ? <DetailLine icon="table-plus" text={`Pode ter também: ${optional}.`} /> : null}
      {advice ? <DetailLine icon="lightbulb-outline" text={advice} /> : null}
      <DetailLine
        icon="content-save-outline"
        text="Salve a planilha como CSV, de até 10 MB, no Excel ou no LibreOffice."
      />
    </Stack>
  );
}
