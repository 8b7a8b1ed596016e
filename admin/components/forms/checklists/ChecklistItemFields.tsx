import type { ChecklistEdit } from '@prumo/domain/models/checklist';
import { FormNumber, FormText } from '@prumo/ui/fields/formFields';
import { Row, Stack } from '@prumo/ui/layouts/Stack';
import type { Control } from 'react-hook-form';
import { StyleSheet } from 'react-native';

interface ChecklistItemFieldsProps {
  control: Control<ChecklistEdit>;
  index: number;
}

export function ChecklistItemFields({ control, index }: ChecklistItemFieldsProps) {
  const item = `items.${index}` as const;
  return (
    <>
      <FormText control={control} name={`${item}.section`} label="Seção" />
      <FormText control={control} name={`${item}.text`} label="Pergunta" lines={2} />
      <FormText
        control={control}
        name={`${item}.reference`}
        label="Item da NR"
        hint='Como 35.4.1, 35.3.1 "b" ou Anexo II 3.1.'
      />
      <Row wrap style={styles.infraction}>
        <Stack grow style={styles.half}>
          <FormText
            control={control}
            name={`${item}.infractionCode`}
            label="Código da infração"
            hint="Opcional. Como na NR-28: 135174-5."
            nullable
          />
        </Stack>
        <Stack grow style={styles.half}>
          <FormNumber
            control={control}
            name={`${item}.infractionGrade`}
            label="Grau da infração"
            hint="Opcional. De 1 a 4."
          />
        </Stack>
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  infraction: { alignItems: 'flex-start' },
  half: { minWidth: 180 },
});
