import { pageOf } from '@prumo/domain/dtos/page';
import {
  type RecordState,
  recordStateSchema,
  RESOURCE_INPUTS,
  type ResourceInput,
  type ResourceName,
} from '@prumo/domain/dtos/resources';
import type { SelectFieldProps } from '@prumo/ui/fields/SelectField';
import type { IconName } from '@prumo/ui/theme/Icon';
import { z } from 'zod';

export const PROSE_HINT =
  'Cada linha é um parágrafo. Comece com "# " para um subtítulo e com "- " para um item de lista.';

export type Field<Name = string> = { name: Name; label: string; hint?: string } & (
  | { kind: 'text'; lines?: number }
  | { kind: 'url'; nullable?: boolean }
  | { kind: 'select'; options: SelectFieldProps['options'] }
  | { kind: 'number' | 'date' | 'instant' }
);

/** Why a published record is not on phones now. */
export type Timing = 'scheduled' | 'expired';

interface Description<Input> {
  title: string;
  subtitle: string;
  icon: IconName;
  addTitle: string;
  editTitle: string;
  /** The list offers a CSV import. */
  importable?: boolean;
  rowOf: (record: Input, now: Date) => { title: string; caption: string; timing?: Timing };
  fields: Field<keyof Input & string>[];
  /** What a new record starts with. Other fields start blank. */
  defaults?: (now: Date) => Partial<Input>;
}

export type RecordValues = Record<string, unknown>;

/** A saved record, as the list and the form need it. */
export type SavedRecord = RecordState &
  ReturnType<Description<unknown>['rowOf']> & { values: RecordValues };

const INPUTS: { [Name in ResourceName]: z.ZodType<ResourceInput<Name>> } = RESOURCE_INPUTS;

const blankOf = (field: Field) =>
  field.kind === 'number' || (field.kind === 'url' && field.nullable) ? null : '';

/** Checks a description against its resource's schema, and gives it the one shape that pages draw. */
export function describeResource<Name extends ResourceName>(
  name: Name,
  { rowOf, defaults, ...description }: Description<ResourceInput<Name>>,
): Resource {
  const recordSchema = z
    .intersection(INPUTS[name], recordStateSchema)
    .transform((values): SavedRecord => ({
      ...recordStateSchema.parse(values),
      ...rowOf(values, new Date()),
      values,
    }));
  const newValues = () => ({
    ...Object.fromEntries(description.fields.map((field) => [field.name, blankOf(field)])),
    ...defaults?.(new Date()),
    published: false,
  });
  return { ...description, name, recordSchema, pageSchema: pageOf(recordSchema), newValues };
}

export interface Resource extends Omit<Description<RecordValues>, 'rowOf' | 'defaults'> {
  name: ResourceName;
  recordSchema: z.ZodType<SavedRecord>;
  pageSchema: ReturnType<typeof pageOf<z.ZodType<SavedRecord>>>;
  newValues: () => RecordValues;
}
