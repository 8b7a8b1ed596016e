import { MAX_OPTIONS } from '@prumo/domain/models/study';
import { ChoiceCard } from '@prumo/ui/cards/ChoiceCard';
import { FormText } from '@prumo/ui/fields/formFields';
import { GroupHeader } from '@prumo/ui/layouts/GroupHeader';
import { Row, Stack } from '@prumo/ui/layouts/Stack';
import { useFormContext, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { OrderedRows } from '../OrderedRows';
import type { QuestionFormValues } from './questionRows';

export function QuestionFields() {
  const { control, setValue, trigger, formState } = useFormContext<QuestionFormValues>();
  const { isSubmitted } = formState;
  const options = useWatch({ control, name: 'options' });

  function markCorrect(chosen: number) {
    for (const index of options.keys()) {
      setValue(`options.${index}.correct`, index === chosen, { shouldDirty: true });
    }
    if (isSubmitted) void trigger('options');
  }

  return (
    <>
      <GroupHeader title="Alternativas" />
      <OrderedRows
        control={control}
        name="options"
        noun="Alternativa"
        max={MAX_OPTIONS}
        newRow={() => ({ text: '', correct: false })}
      >
        {(index) => (
          <Row style={styles.option}>
            <Stack grow>
              <FormText control={control} name={`options.${index}.text`} label="Texto" lines={2} />
            </Stack>
            <ChoiceCard
              title="Correta"
              selected={options[index]?.correct ?? false}
              onPress={() => markCorrect(index)}
            />
          </Row>
        )}
      </OrderedRows>
      <FormText
        control={control}
        name="explanation"
        label="Explicação (opcional)"
        hint="Aparece depois que a pessoa responde."
        lines={4}
      />
    </>
  );
}

const styles = StyleSheet.create({ option: { alignItems: 'flex-start' } });
