import type { CsvRowText } from '@prumo/domain/dtos/csvImport';
import { formatNumber } from '@prumo/domain/rules/text';
import { RowCard } from '@prumo/ui/cards/RowCard';
import { Button } from '@prumo/ui/fields/Button';
import { GroupHeader } from '@prumo/ui/layouts/GroupHeader';
import { Stack } from '@prumo/ui/layouts/Stack';
import { AppText } from '@prumo/ui/theme/AppText';
import { useState } from 'react';
import type { RowStatusLook } from './rowStatuses';

const ROWS_AT_FIRST = 3;
const ROWS_A_PRESS = 50;

interface CsvRowGroupProps {
  label: string;
  look: RowStatusLook;
  /** The first of `total`. */
  rows: CsvRowText[];
  total: number;
}

export function CsvRowGroup({ label, look, rows, total }: CsvRowGroupProps) {
  const [limit, setLimit] = useState(ROWS_AT_FIRST);
  const shown = rows.slice(0, limit);
  return (
    <Stack>
      <GroupHeader title={label} />
      <AppText color="muted">{look.effect}</AppText>
      {shown.map(({ title, caption, details }, index) => (
        <RowCard key={index} icon={look.icon} tone={look.tone} title={title} caption={caption}>
          {details.map((detail, at) => (
            <AppText key={at}>{detail}</AppText>
          ))}
        </RowCard>
      ))}
      {shown.length < total && (
        <AppText color="muted" centered>
          {`A prévia mostra ${shown.length} de ${formatNumber(total)}.`}
        </AppText>
      )}
      {shown.length < rows.length && (
        <Button
          variant="text"
          icon="chevron-down"
          label="Mostrar mais"
          spokenLabel={`Mostrar mais: ${label}`}
          onPress={() => setLimit(limit + ROWS_A_PRESS)}
        />
      )}
    </Stack>
  );
}
