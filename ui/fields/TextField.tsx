import type { Ref } from 'react';
import {
  type TextInput as NativeTextInput,
  StyleSheet,
  type TextInputProps,
  View,
} from 'react-native';
import { TextInput } from 'react-native-paper';
import type { IconName } from '../theme/Icon';
import { SPACE, TOUCH_TARGET } from '../theme/tokens';
import { FieldMessage, type FieldMessageProps } from './FieldMessage';
import { IconButton } from './IconButton';

const LINE_HEIGHT = 22;

export interface FieldProps<Value> extends FieldMessageProps {
  label: string;
  value: Value;
  disabled?: boolean;
  onChange: (value: Value) => void;
}

type InputOptions = Pick<
  TextInputProps,
  | 'autoCapitalize'
  | 'autoComplete'
  | 'autoCorrect'
  | 'autoFocus'
  | 'enterKeyHint'
  | 'inputAccessoryViewButtonLabel'
  | 'inputMode'
  | 'maxLength'
  | 'onBlur'
  | 'onSubmitEditing'
  | 'placeholder'
  | 'secureTextEntry'
>;

export interface TextFieldProps extends FieldProps<string>, InputOptions {
  /** Above 1, the field takes line breaks and is at least this many lines tall. */
  lines?: number;
  /** A button inside the field, at its right edge. */
  action?: { icon: IconName; label: string; onPress: () => void };
  ref?: Ref<NativeTextInput>;
}

export function TextField({
  label,
  onChange,
  error,
  hint,
  lines = 1,
  action,
  ...input
}: TextFieldProps) {
  return (
    <View>
      <View style={styles.box}>
        <TextInput
          {...input}
          mode="outlined"
          label={label}
          aria-label={label}
          aria-invalid={Boolean(error)}
          error={Boolean(error)}
          multiline={lines > 1}
          onChangeText={onChange}
          contentStyle={[
            action && styles.besideAction,
            lines > 1 && styles.underLabel,
            lines > 1 && { minHeight: lines * LINE_HEIGHT + 2 * SPACE.lg },
          ]}
        />
        {action && (
          <View style={styles.action}>
            <IconButton {...action} disabled={input.disabled} />
          </View>
        )}
      </View>
      <FieldMessage error={error} hint={hint} />
    </View>
  );
}

const styles = StyleSheet.create({
  box: { justifyContent: 'center' },
  besideAction: { paddingRight: TOUCH_TARGET },
  // Text that scrolls would otherwise run through the label.
  underLabel: { marginTop: SPACE.sm, paddingTop: SPACE.sm },
  action: { position: 'absolute', right: SPACE.xs },
});
