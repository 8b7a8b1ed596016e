import { isoDate } from '@prumo/domain/models/fields';
import { dayOf, formatDay, parseDay } from '@prumo/domain/rules/dates';
import { useState } from 'react';
import { View } from 'react-native';
import { DatePickerModal, pt, registerTranslation } from 'react-native-paper-dates';
import { TextField, type TextFieldProps } from './TextField';

const DATE_FORMAT = 'dd/mm/aaaa';
const LOCALE = 'pt-BR';
registerTranslation(LOCALE, pt);

// A phone's number pad has no slash.
function withSlashes(text: string) {
  if (text.split('/').length > 2) return text;
  return text.replace(/^(\d\d)(\d)/, '$1/$2').replace(/^(\d\d?\/\d\d)(\d)/, '$1/$2');
}

const valueOf = (text: string) => parseDay(text) ?? text;

/** The value is YYYY-MM-DD, or what was typed while that is no date, for the form's schema to refuse. */
export function DateField({ value, onChange, ...field }: TextFieldProps) {
  const [typed, setTyped] = useState('');
  const [picking, setPicking] = useState(false);

  function type(text: string) {
    const masked = withSlashes(text.replace(/[^\d/]/g, ''));
    setTyped(masked);
    onChange(valueOf(masked));
  }

  function pick({ date }: { date?: Date }) {
    setPicking(false);
    if (date) onChange(dayOf(date));
  }

  return (
    <View>
      <TextField
        {...field}
        value={valueOf(typed) === value ? typed : formatDay(value)}
        onChange={type}
        inputMode="numeric"
        placeholder={DATE_FORMAT}
        maxLength={10}
        action={{ icon: 'calendar', label: 'Abrir o calendário', onPress: () => setPicking(true) }}
      />
      {picking && (
        <DatePickerModal
          visible
          mode="single"
          locale={LOCALE}
          label={field.label}
          allowEditing={false}
          inputEnabled={false}
          placeholder={DATE_FORMAT}
          date={isoDate.safeParse(value).success ? new Date(`${value}T12:00:00`) : undefined}
          onConfirm={pick}
          onDismiss={() => setPicking(false)}
        />
      )}
    </View>
  );
}
