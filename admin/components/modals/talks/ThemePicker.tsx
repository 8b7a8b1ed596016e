import { type Theme, themeKey } from '@prumo/domain/dtos/pollPlan';
import { RowCard } from '@prumo/ui/cards/RowCard';
import { Dialog } from '@prumo/ui/feedback/Dialog';
import { EmptyState } from '@prumo/ui/feedback/EmptyState';
import { LoadFallback } from '@prumo/ui/feedback/LoadFallback';
import { SearchBar } from '@prumo/ui/fields/SearchBar';
import { useState } from 'react';
import { useThemes } from '../../../hooks/talks/usePolls';

interface ThemePickerProps {
  /** Already in the poll, and so not offered. */
  taken: Pick<Theme, 'theme'>[];
  onPick: (theme: Theme) => void;
  onClose: () => void;
}

export function ThemePicker({ taken, onPick, onClose }: ThemePickerProps) {
  const themes = useThemes();
  const [search, setSearch] = useState('');
  const takenKeys = taken.map(themeKey);
  const offered = themes.data?.filter((theme) => {
    const key = themeKey(theme);
    return key.includes(themeKey(search)) && !takenKeys.includes(key);
  });
  return (
    <Dialog title="Temas já usados" onClose={onClose}>
      <SearchBar label="Buscar tema" value={search} onChange={setSearch} />
      <LoadFallback load={themes}>
        {offered?.map((theme) => (
          <RowCard
            key={theme.theme}
            icon="tag-outline"
            title={theme.theme}
            caption={theme.description}
            onPress={() => onPick(theme)}
          />
        ))}
        {offered?.length === 0 && (
          <EmptyState
            icon="tag-off-outline"
            title="Nenhum tema encontrado"
            message="Para criar um tema, feche esta janela e digite o nome dele."
          />
        )}
      </LoadFallback>
    </Dialog>
  );
}
