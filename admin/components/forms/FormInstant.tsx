import { type Control, type FieldPath, type FieldValues, useController } from 'react-hook-form';
import { BrasiliaTimeFields } from './BrasiliaTimeFields';

interface FormInstantProps<Values extends FieldValues> {
  control: Control<Values, unknown, FieldValues>;
  name: FieldPath<Values>;
  label: string;
  hint?: string;
}

export function FormInstant<Values extends FieldValues>(props: FormInstantProps<Values>) {
  const { control, name, ...wording } = props;
  const { field, fieldState } = useController({ control, name });
  return (
    <BrasiliaTimeFields
      {...wording}
      value={field.value ?? null}
      error={fieldState.error?.message}
      onChange={field.onChange}
    />
  );
}
