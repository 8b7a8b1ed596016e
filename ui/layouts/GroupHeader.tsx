import { StyleSheet } from 'react-native';
import { AppText } from '../theme/AppText';
import { RADIUS, SPACE } from '../theme/tokens';
import { useColors } from '../theme/useColors';

interface GroupHeaderProps {
  title: string;
}

export function GroupHeader({ title }: GroupHeaderProps) {
  const backgroundColor = useColors().primaryContainer;
  return (
    <AppText
      role="heading"
      aria-level={2}
      variant="title"
      color="onPrimaryContainer"
      style={[styles.band, { backgroundColor }]}
    >
      {title}
    </AppText>
  );
}

const styles = StyleSheet.create({
  band: { borderRadius: RADIUS.field, paddingVertical: SPACE.sm, paddingHorizontal: SPACE.md },
});
