import { isoDate } from '@prumo/domain/models/fields';
import { brasiliaDayOf, brasiliaInstant, brasiliaTimeOf } from '@prumo/domain/rules/dates';
import { parseTimeOfDay } from '@prumo/domain/rules/timeOfDay';
import { DateField } from '@prumo/ui/fields/DateField';
import { type FieldProps, TextField } from '@prumo/ui/fields/TextField';
import { Row, Stack } from '@prumo/ui/layouts/Stack';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

type Typed = { day: string; time: string };

const isDay = (text: string) => isoDate.safeParse(text).success;

function typedOf(value: string | null): Typed {
  if (!value) return { day: '', time: '' };
  const start = new Date(value);
  return { day: brasiliaDayOf(start), time: brasiliaTimeOf(start) };
}

function valueOf({ day, time }: Typed): string | null {
  if (!day && !time) return null;
  const clockTime = parseTimeOfDay(time);
  return clockTime && isDay(day) ? brasiliaInstant(day, clockTime).toISOString() : `${day} ${time}`;
}

/**
 * A day and a time that are read on Brasília's clocks, whatever the browser's zone. The value is
 * an instant, null when blank, or what was typed while that is neither, for the schema to refuse.
 */
export function BrasiliaTimeFields({
  value,
  error,
  onChange,
  ...dayField
}: FieldProps<string | null>) {
  const [typed, setTyped] = useState(() => typedOf(value));
  const badTime = error !== undefined && value !== null && !parseTimeOfDay(typed.time);

  function type(change: Partial<Typed>) {
    const next = { ...typed, ...change };
    setTyped(next);
    onChange(valueOf(next));
  }

  return (
    <Row style={styles.row}>
      <Stack grow>
        <DateField
          {...dayField}
          value={typed.day}
          error={badTime && isDay(typed.day) ? undefined : error}
          onChange={(day) => type({ day })}
        />
      </Stack>
      <Stack grow>
        <TextField
          label="Hora (Brasília)"
          placeholder="hh:mm"
          maxLength={6}
          value={typed.time}
          error={badTime ? 'Informe a hora, como 19:00.' : undefined}
          onChange={(time) => type({ time })}
        />
      </Stack>
    </Row>
  );
}

const styles = StyleSheet.create({ row: { alignItems: 'flex-start' } });
