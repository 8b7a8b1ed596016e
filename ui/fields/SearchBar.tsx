import { useState } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import { Row } from '../layouts/Stack';
import { Icon } from '../theme/Icon';
import { FONT, RADIUS, SPACE, TOUCH_TARGET } from '../theme/tokens';
import { useColors } from '../theme/useColors';
import { IconButton } from './IconButton';

interface SearchBarProps {
  label: string;
  value: string;
  autoFocus?: boolean;
  onChange: (text: string) => void;
}

export function SearchBar({ label, value, autoFocus, onChange }: SearchBarProps) {
  const colors = useColors();
  const [focused, setFocused] = useState(false);
  const look = {
    backgroundColor: colors.pressed,
    borderColor: focused ? colors.primary : colors.pressed,
  };
  return (
    <Row gap="xs" style={[styles.pill, look]}>
      <Icon name="magnify" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.muted}
        enterKeyHint="search"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus={autoFocus}
        maxLength={100}
        value={value}
        onChangeText={onChange}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={[styles.input, { color: colors.text }]}
      />
      {value ? (
        <IconButton
          icon="close"
          label="Limpar a busca"
          color="muted"
          onPress={() => onChange('')}
        />
      ) : null}
    </Row>
  );
}

const styles = StyleSheet.create({
  pill: { borderRadius: RADIUS.pill, borderWidth: 2, paddingLeft: SPACE.lg },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: SPACE.sm,
    // The whole pill shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
    fontFamily: FONT.regular,
    fontSize: 16,
  },
});
