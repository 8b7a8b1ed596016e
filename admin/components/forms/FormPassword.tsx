import { FormText } from '@prumo/ui/fields/formFields';
import { type ComponentProps, useState } from 'react';
import type { FieldValues } from 'react-hook-form';

export function FormPassword<Values extends FieldValues>(
  props: ComponentProps<typeof FormText<Values>>,
) {
  const [shown, setShown] = useState(false);
  return (
    <FormText
      {...props}
      autoCapitalize="none"
      autoCorrect={false}
      secureTextEntry={!shown}
      action={{
        icon: shown ? 'eye-off-outline' : 'eye-outline',
        label: shown ? 'Ocultar' : 'Mostrar',
        onPress: () => setShown(!shown),
      }}
    />
  );
}
