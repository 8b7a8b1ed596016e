import { FormDate, FormNumber, FormSelect, FormText } from '@prumo/ui/fields/formFields';
import { useFormContext } from 'react-hook-form';
import type { Field } from '../../../resources/describeResource';
import { FormInstant } from '../FormInstant';

interface DescribedFieldProps {
  field: Field;
}

export function DescribedField({ field }: DescribedFieldProps) {
  const { name, label, hint } = field;
  const bound = { control: useFormContext().control, name, label, hint };
  switch (field.kind) {
    case 'text':
      return <FormText {...bound} lines={field.lines} />;
    case 'url':
      return (
        <FormText
          {...bound}
          nullable={field.nullable}
          inputMode="url"
          autoCapitalize="none"
          placeholder="https://"
        />
      );
    case 'number':
      return <FormNumber {...bound} inputMode="decimal" />;
    case 'date':
      return <FormDate {...bound} />;
    case 'instant':
      return <FormInstant {...bound} />;
    case 'select':
      return <FormSelect {...bound} options={field.options} />;
  }
}
