import { StyleSheet } from 'react-native';
import { IconButton } from '../fields/IconButton';
import { AppText } from '../theme/AppText';
import { BottomBar } from './BottomBar';
import { Row } from './Stack';

export interface PagingBarProps {
  page: number;
  total: number;
  pageSize: number;
  onChange: (page: number) => void;
}

/** Draws nothing while everything fits on the first page. */
export function PagingBar({ page, total, pageSize, onChange }: PagingBarProps) {
  const lastPage = Math.max(page, Math.ceil(total / pageSize));
  if (lastPage === 1) return null;
  return (
    <BottomBar>
      <Row gap="xl" style={styles.row}>
        <IconButton
          icon="chevron-left"
          label="Página anterior"
          tonal
          disabled={page === 1}
          onPress={() => onChange(page - 1)}
        />
        <AppText variant="label">{`Página ${page} de ${lastPage}`}</AppText>
        <IconButton
          icon="chevron-right"
          label="Próxima página"
          tonal
          disabled={page === lastPage}
          onPress={() => onChange(page + 1)}
        />
      </Row>
    </BottomBar>
  );
}

const styles = StyleSheet.create({ row: { justifyContent: 'center' } });
