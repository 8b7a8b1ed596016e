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
  return (
    <Row gap="xs" style={[styles.pill, { backgroundColor: colors.pressed }]}>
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
  pill: { borderRadius: RADIUS.pill, paddingLeft: SPACE.lg },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: SPACE.sm,
    borderRadius: RADIUS.pill,
    fontFamily: FONT.regular,
    fontSize: 16,
  },
});
