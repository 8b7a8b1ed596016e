import { type Control, type FieldPath, type FieldValues, useController } from 'react-hook-form';
import { DateField } from './DateField';
import { NumberField, type NumberFieldProps } from './NumberField';
import { SelectField, type SelectFieldProps } from './SelectField';
import { SwitchField } from './SwitchField';
import { type FieldProps, TextField, type TextFieldProps } from './TextField';

// Each field, bound by name to a react-hook-form `control`.

interface Binding<Values extends FieldValues> {
  control: Control<Values, unknown, FieldValues>;
  name: FieldPath<Values>;
}

type Bound<Values extends FieldValues, Props> = Binding<Values> &
  Omit<Props, 'value' | 'onChange' | 'error'>;

function useBound<Values extends FieldValues, Props extends Binding<Values>>({
  control,
  name,
  ...props
}: Binding<Values> & Props) {
  const { field, fieldState } = useController({ control, name });
  const { value, onChange, onBlur, ref } = field;
  return {
    field: { ...props, value, onChange, error: fieldState.error?.message },
    focus: { onBlur, ref },
  };
}

/** With `nullable`, a blank field is null. */
export function FormText<Values extends FieldValues>({
  nullable,
  ...props
}: Bound<Values, TextFieldProps> & { nullable?: boolean }) {
  const { field, focus } = useBound(props);
  const onChange = (text: string) => field.onChange(nullable && text === '' ? null : text);
  return <TextField {...field} {...focus} value={field.value ?? ''} onChange={onChange} />;
}

export function FormNumber<Values extends FieldValues>(props: Bound<Values, NumberFieldProps>) {
  const { field, focus } = useBound(props);
  return <NumberField {...field} {...focus} value={field.value ?? null} />;
}

export function FormDate<Values extends FieldValues>(props: Bound<Values, TextFieldProps>) {
  const { field, focus } = useBound(props);
  return <DateField {...field} {...focus} value={field.value ?? ''} />;
}

export function FormSelect<Values extends FieldValues>(props: Bound<Values, SelectFieldProps>) {
  return <SelectField {...useBound(props).field} />;
}

export function FormSwitch<Values extends FieldValues>(props: Bound<Values, FieldProps<boolean>>) {
  return <SwitchField {...useBound(props).field} />;
}
