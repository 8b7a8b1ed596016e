import { isoDate } from '@prumo/domain/models/fields';
import { brasiliaInstant, dayOf, inBrasilia, timeOf } from '@prumo/domain/rules/dates';
import { DateField } from '@prumo/ui/fields/DateField';
import { TextField } from '@prumo/ui/fields/TextField';
import { Row, Stack } from '@prumo/ui/layouts/Stack';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';

const TIME = /^([01]?\d|2[0-3]):[0-5]\d$/;

interface InstantFieldProps {
  name: string;
  label: string;
  hint?: string;
}

/** An instant typed as Brasília's day and time, whatever the browser's zone. It is blank while either is wrong. */
export function InstantField({ name, label, hint }: InstantFieldProps) {
  const { field, fieldState } = useController<Record<string, string>>({ name });
  const [{ day, time }, setTyped] = useState(() => {
    const instant = inBrasilia(new Date(field.value));
    return { day: dayOf(instant), time: timeOf(instant) };
  });
  const isDay = (text: string) => isoDate.safeParse(text).success;

  function type(day: string, time: string) {
    setTyped({ day, time });
    field.onChange(isDay(day) && TIME.test(time) ? brasiliaInstant(day, time).toISOString() : '');
  }

  return (
    <Row style={styles.row}>
      <Stack grow>
        <DateField
          label={label}
          hint={hint}
          value={day}
          error={isDay(day) ? undefined : fieldState.error?.message}
          onChange={(typed) => type(typed, time)}
        />
      </Stack>
      <Stack grow>
        <TextField
          label="Hora (Brasília)"
          placeholder="hh:mm"
          value={time}
          error={fieldState.error && !TIME.test(time) ? 'Informe a hora como 08:30.' : undefined}
          onChange={(typed) => type(day, typed.trim())}
        />
      </Stack>
    </Row>
  );
}

const styles = StyleSheet.create({ row: { alignItems: 'flex-start' } });
