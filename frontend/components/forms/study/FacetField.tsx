import type { Narrowing } from '@prumo/domain/rules/facets';
import { SelectField } from '@prumo/ui/fields/SelectField';

interface FacetFieldProps {
  label: string;
  /** The name of the choice that filters nothing. */
  all: string;
  narrowing: Narrowing<unknown>;
  countLabel: (count: number) => string;
  onChange: (value: string) => void;
}

export function FacetField({ all, narrowing, countLabel, ...field }: FacetFieldProps) {
  const options = narrowing.facets.map(({ value, label, items }) => ({
    value,
    label,
    caption: countLabel(items.length),
  }));
  return (
    <SelectField
      {...field}
      value={narrowing.value}
      options={[{ value: '', label: all }, ...options]}
    />
  );
}
