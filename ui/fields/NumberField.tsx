import { useState } from 'react';
import { type FieldProps, TextField, type TextFieldProps } from './TextField';

export interface NumberFieldProps
  extends FieldProps<number | null>, Omit<TextFieldProps, keyof FieldProps<string>> {}

const BRAZILIAN_NUMBER = /^-?(\d+|[1-9]\d{0,2}(\.\d{3})+)(,\d*)?$/;

function parseNumber(text: string): number | null {
  const typed = text.trim();
  if (typed === '') return null;
  return BRAZILIAN_NUMBER.test(typed) ? Number(typed.replaceAll('.', '').replace(',', '.')) : NaN;
}

/** Takes "1.234,5". Blank is null, and anything else is NaN, which the form's schema refuses. */
export function NumberField({ value, onChange, ...field }: NumberFieldProps) {
  const [typed, setTyped] = useState('');
  const shown = Object.is(parseNumber(typed), value)
    ? typed
    : String(value ?? '').replace('.', ',');

  function type(text: string) {
    setTyped(text);
    onChange(parseNumber(text));
  }

  return <TextField inputMode="numeric" {...field} value={shown} onChange={type} />;
}
