import {
  type DailyUsage,
  dailyUsageSchema,
  EVENT_LABELS,
  type EventName,
  eventNameSchema,
} from '@prumo/domain/dtos/events';
import { formatDay } from '@prumo/domain/rules/dates';
import { formatNumber } from '@prumo/domain/rules/text';
import { Card } from '@prumo/ui/cards/Card';
import { LoadFallback } from '@prumo/ui/feedback/LoadFallback';
import { IconButton } from '@prumo/ui/fields/IconButton';
import { GroupHeader } from '@prumo/ui/layouts/GroupHeader';
import { Row, Stack } from '@prumo/ui/layouts/Stack';
import { AppText } from '@prumo/ui/theme/AppText';
import { useState } from 'react';
import { z } from 'zod';
import { useServerData } from '../../hooks/useServerData';
import { NumberTable } from '../lists/NumberTable';

const usageSchema = z.array(dailyUsageSchema);
const DAYS_SHOWN = 7;

const totalOf = (name: EventName, days: DailyUsage[]) =>
  formatNumber(days.reduce((total, { counts }) => total + (counts[name] ?? 0), 0));

export function UsageStatistics() {
  const usage = useServerData('/events', usageSchema);
  const [newest, setNewest] = useState(0);
  const all = usage.data ?? [];
  const shown = all.slice(newest, newest + DAYS_SHOWN);
  return (
    <>
      <GroupHeader title="Uso do app" />
      <LoadFallback load={usage}>
        <Card>
          <Row gap="xs">
            <Stack grow>
              <AppText color="muted">Totais de cada dia, no horário de Brasília.</AppText>
            </Stack>
            <IconButton
              icon="chevron-left"
              label="Dias seguintes"
              disabled={newest === 0}
              onPress={() => setNewest(newest - DAYS_SHOWN)}
            />
            <IconButton
              icon="chevron-right"
              label="Dias anteriores"
              disabled={newest + DAYS_SHOWN >= all.length}
              onPress={() => setNewest(newest + DAYS_SHOWN)}
            />
          </Row>
          <NumberTable
            label="Uso do app"
            titles={[
              'Evento',
              ...shown.map(({ date }) => formatDay(date).slice(0, 5)),
              `${all.length} dias`,
            ]}
            rows={eventNameSchema.options.map((name) => [
              EVENT_LABELS[name],
              ...shown.map((day) => totalOf(name, [day])),
              totalOf(name, all),
            ])}
          />
        </Card>
      </LoadFallback>
    </>
  );
}
