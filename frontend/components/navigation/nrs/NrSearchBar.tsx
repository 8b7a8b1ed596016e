import { formatNumber } from '@prumo/domain/rules/text';
import { useAnnouncement } from '@prumo/ui/feedback/useAnnouncement';
import { IconButton } from '@prumo/ui/fields/IconButton';
import { SearchBar } from '@prumo/ui/fields/SearchBar';
import { Row, Stack } from '@prumo/ui/layouts/Stack';
import { AppText } from '@prumo/ui/theme/AppText';
import { SPACE } from '@prumo/ui/theme/tokens';
import { useColors } from '@prumo/ui/theme/useColors';
import { Keyboard, StyleSheet } from 'react-native';
import type { SearchResult } from '../../../hooks/nrs/useReaderPage';

function resultLabel(found?: SearchResult) {
  if (!found) return 'Digite uma palavra ou um item';
  const { position, count } = found;
  return count > 0 ? `${formatNumber(position)} de ${formatNumber(count)}` : 'Nenhum resultado';
}

interface NrSearchBarProps {
  search: string;
  found?: SearchResult;
  onChange: (search: string) => void;
  onStep: (by: 1 | -1) => void;
}

export function NrSearchBar({ search, found, onChange, onStep }: NrSearchBarProps) {
  useAnnouncement(found && resultLabel(found));
  const stepper = (by: 1 | -1) => ({
    disabled: !found?.count,
    onPress() {
      Keyboard.dismiss();
      onStep(by);
    },
  });
  return (
    <Stack gap="none" style={[styles.bar, { borderColor: useColors().divider }]}>
      <SearchBar label="Buscar no texto" autoFocus value={search} onChange={onChange} />
      <Row gap="none">
        <AppText aria-live="polite" color="muted" style={styles.result}>
          {resultLabel(found)}
        </AppText>
        <IconButton icon="chevron-up" label="Resultado anterior" {...stepper(-1)} />
        <IconButton icon="chevron-down" label="Próximo resultado" {...stepper(1)} />
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({
  bar: {
    paddingTop: SPACE.sm,
    paddingHorizontal: SPACE.sm,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
  result: { flex: 1, paddingLeft: SPACE.sm },
});
