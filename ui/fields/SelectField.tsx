import { foldText } from '@prumo/domain/rules/text';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../cards/Card';
import { ChoiceCard } from '../cards/ChoiceCard';
import { Dialog } from '../feedback/Dialog';
import { Stack } from '../layouts/Stack';
import { AppText } from '../theme/AppText';
import { Icon } from '../theme/Icon';
import { RADIUS, SPACE, TOUCH_TARGET } from '../theme/tokens';
import { FieldMessage } from './FieldMessage';
import { SearchBar } from './SearchBar';
import type { FieldProps } from './TextField';

const SEARCHABLE_FROM = 10;

export interface SelectFieldProps extends FieldProps<string> {
  options: readonly { value: string; label: string; caption?: string }[];
}

// Lets "nr35" and "NR 06" find "NR-35" and "NR-6".
const searchForm = (text: string) => foldText(text).replace(/\b0+(?=\d)|\W/g, '');

function OptionList({ label, value, options, onChange }: SelectFieldProps) {
  const [search, setSearch] = useState('');
  const found = options.filter((option) => searchForm(option.label).includes(searchForm(search)));
  return (
    <>
      {options.length >= SEARCHABLE_FROM && (
        <SearchBar label="Buscar" value={search} onChange={setSearch} />
      )}
      <Stack gap="sm" role="radiogroup" aria-label={label}>
        {found.map((option) => (
          <ChoiceCard
            key={option.value}
            title={option.label}
            caption={option.caption}
            selected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </Stack>
      {found.length === 0 && (
        <AppText color="muted" centered>
          Nenhuma opção encontrada.
        </AppText>
      )}
    </>
  );
}

export function SelectField(props: SelectFieldProps) {
  const { label, value, options, error, hint, disabled, onChange } = props;
  const [open, setOpen] = useState(false);
  const chosen = options.find((option) => option.value === value)?.label;

  function choose(next: string) {
    setOpen(false);
    onChange(next);
  }

  return (
    <View>
      <Card
        aria-label={chosen ? `${label}: ${chosen}` : label}
        fill="page"
        border={error ? 'error' : 'outline'}
        disabled={disabled}
        onPress={() => setOpen(true)}
        style={styles.field}
      >
        <Stack gap="none" grow>
          <AppText variant={chosen ? 'caption' : 'reading'} color={error ? 'error' : 'muted'}>
            {label}
          </AppText>
          {chosen ? <AppText variant="reading">{chosen}</AppText> : null}
        </Stack>
        {!disabled && <Icon name="menu-down" />}
      </Card>
      <FieldMessage error={error} hint={hint} />
      {open && (
        <Dialog title={label} onClose={() => setOpen(false)}>
          <OptionList {...props} onChange={choose} />
        </Dialog>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderRadius: RADIUS.field,
    paddingVertical: SPACE.xs,
    paddingLeft: SPACE.lg,
  },
});
