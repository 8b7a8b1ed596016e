import { Button } from '@prumo/ui/fields/Button';
import { FieldMessage } from '@prumo/ui/fields/FieldMessage';
import { IconButton } from '@prumo/ui/fields/IconButton';
import { Fieldset } from '@prumo/ui/layouts/Fieldset';
import { Row, Stack } from '@prumo/ui/layouts/Stack';
import { AppText } from '@prumo/ui/theme/AppText';
import { type ReactNode, useState } from 'react';
import {
  type ArrayPath,
  type Control,
  type FieldArray,
  type FieldError,
  type FieldValues,
  get,
  useFieldArray,
  useFormState,
} from 'react-hook-form';
import { StyleSheet } from 'react-native';

type RowErrors = FieldError & Record<number, unknown>;

interface OrderedRowsProps<Values extends FieldValues, Name extends ArrayPath<Values>> {
  control: Control<Values, unknown, FieldValues>;
  name: Name;
  /** What one row is called, such as "Tema". */
  noun: string;
  newRow: () => FieldArray<Values, Name>;
  max?: number;
  /** The rows can still be edited, but not added, removed or moved. */
  locked?: boolean;
  /** For long lists: a row shows only this text until it is opened or has an error. */
  summaryOf?: (index: number) => string;
  children: (index: number) => ReactNode;
}

/** A form's list of rows that the editor adds, orders and removes. */
export function OrderedRows<Values extends FieldValues, Name extends ArrayPath<Values>>(
  props: OrderedRowsProps<Values, Name>,
) {
  const { control, name, noun, newRow, max = Infinity, locked, summaryOf, children } = props;
  const { fields, append, remove, swap } = useFieldArray({ control, name });
  const problems = get(useFormState({ control }).errors, name) as RowErrors | undefined;
  const [folded, setFolded] = useState(() => (summaryOf ? fields.map(({ id }) => id) : []));

  function renderRow({ id }: { id: string }, index: number) {
    const title = `${noun} ${index + 1}`;
    const isFolded = folded.includes(id) && !problems?.[index];
    return (
      <Fieldset key={id} legend={title}>
        <Row wrap gap="sm" style={styles.row}>
          <Stack grow style={styles.fields}>
            {isFolded ? <AppText variant="reading">{summaryOf?.(index)}</AppText> : children(index)}
          </Stack>
          <Row gap="none">
            {isFolded && (
              <IconButton
                icon="pencil-outline"
                label={`Editar ${title}`}
                onPress={() => setFolded(folded.filter((other) => other !== id))}
              />
            )}
            {!locked && (
              <>
                <IconButton
                  icon="arrow-up"
                  label={`Subir ${title}`}
                  disabled={index === 0}
                  onPress={() => swap(index, index - 1)}
                />
                <IconButton
                  icon="arrow-down"
                  label={`Descer ${title}`}
                  disabled={index === fields.length - 1}
                  onPress={() => swap(index, index + 1)}
                />
                <IconButton
                  icon="close"
                  color="error"
                  label={`Remover ${title}`}
                  onPress={() => remove(index)}
                />
              </>
            )}
          </Row>
        </Row>
      </Fieldset>
    );
  }

  return (
    <Stack>
      {fields.map(renderRow)}
      <FieldMessage error={problems?.root?.message ?? problems?.message} />
      {!locked && fields.length < max && (
        <Button
          variant="outlined"
          icon="plus"
          label={`Adicionar ${noun.toLowerCase()}`}
          onPress={() => append(newRow())}
        />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start', justifyContent: 'flex-end' },
  fields: { minWidth: 280 },
});
