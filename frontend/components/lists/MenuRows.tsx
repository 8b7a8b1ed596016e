import { RowCard } from '@prumo/ui/cards/RowCard';
import { Stack } from '@prumo/ui/layouts/Stack';
import { Icon, type IconName } from '@prumo/ui/theme/Icon';
import { CommonActions } from '@react-navigation/native';
import { type Routes, useAppNavigation } from '../../hooks/useAppNavigation';
import { useOutsideApps } from '../../hooks/useOutsideApps';

export type MenuRow = { icon: IconName; title: string; caption: string } & (
  { screen: keyof Routes } | { url: string }
);

interface MenuRowsProps {
  rows: readonly MenuRow[];
}

/** Rows that each open a screen, or a page in the browser. */
export function MenuRows({ rows }: MenuRowsProps) {
  const navigation = useAppNavigation();
  const { openLink } = useOutsideApps();
  const actionOf = (row: MenuRow) =>
    'url' in row
      ? { trailing: <Icon name="open-in-new" size={20} />, onPress: () => openLink(row.url) }
      : { onPress: () => navigation.dispatch(CommonActions.navigate(row.screen)) };
  return (
    <Stack>
      {rows.map((row) => (
        <RowCard key={row.title} {...row} {...actionOf(row)} />
      ))}
    </Stack>
  );
}
