import { Row, Stack } from '@prumo/ui/layouts/Stack';
import { AppText } from '@prumo/ui/theme/AppText';
import { SPACE } from '@prumo/ui/theme/tokens';
import { useColors } from '@prumo/ui/theme/useColors';
import { ScrollView, StyleSheet } from 'react-native';

interface NumberTableProps {
  label: string;
  titles: string[];
  /** Each has a name, then its figures, then their total. */
  rows: string[][];
}

export function NumberTable({ label, titles, rows }: NumberTableProps) {
  const borderColor = useColors().divider;
  const styleOf = (column: number) => (column === 0 ? styles.name : styles.figure);
  return (
    <ScrollView horizontal tabIndex={0} contentContainerStyle={styles.full}>
      <Stack role="table" aria-label={label} gap="none" style={styles.full}>
        <Row role="row" gap="none" style={styles.row}>
          {titles.map((title, column) => (
            <AppText
              key={title}
              role="columnheader"
              variant="captionBold"
              color="muted"
              style={styleOf(column)}
            >
              {title}
            </AppText>
          ))}
        </Row>
        {rows.map((cells) => (
          <Row
            key={cells[0]}
            role="row"
            gap="none"
            style={[styles.row, styles.ruled, { borderColor }]}
          >
            {cells.map((text, column) => (
              <AppText
                key={titles[column]}
                role={column === 0 ? 'rowheader' : 'cell'}
                variant={column === cells.length - 1 ? 'label' : 'body'}
                style={styleOf(column)}
              >
                {text}
              </AppText>
            ))}
          </Row>
        ))}
      </Stack>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  full: { flexGrow: 1 },
  row: { paddingVertical: SPACE.sm },
  ruled: { borderTopWidth: StyleSheet.hairlineWidth },
  name: { width: 140, flexGrow: 3 },
  figure: { width: 64, flexGrow: 1, textAlign: 'right' },
});
