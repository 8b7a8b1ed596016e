import { useController } from 'react-hook-form';
import { BrasiliaTimeFields } from '../BrasiliaTimeFields';

interface InstantFieldProps {
  name: string;
  label: string;
  hint?: string;
}

export function InstantField({ name, ...wording }: InstantFieldProps) {
  const { field, fieldState } = useController<Record<string, string | null>>({ name });
  return (
    <BrasiliaTimeFields
      {...wording}
      value={field.value}
      error={fieldState.error?.message}
      onChange={field.onChange}
    />
  );
}
