import { StyleSheet, View, type ViewProps } from 'react-native';
import { SPACE } from '../theme/tokens';

interface StackProps extends ViewProps {
  gap?: keyof typeof SPACE | 'none';
  /** Takes the room that its siblings leave, and lets its text wrap there. */
  grow?: boolean;
}

interface RowProps extends StackProps {
  wrap?: boolean;
}

/** Children one under another. */
export function Stack({ gap = 'md', grow, style, ...props }: StackProps) {
  return (
    <View {...props} style={[gap !== 'none' && { gap: SPACE[gap] }, grow && styles.grow, style]} />
  );
}

/** Children side by side, centred on one line. */
export function Row({ wrap, style, ...props }: RowProps) {
  return <Stack {...props} style={[styles.row, wrap && styles.wrap, style]} />;
}

const styles = StyleSheet.create({
  grow: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
});
