import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../theme/AppText';
import { RADIUS, SPACE } from '../theme/tokens';
import { useColors } from '../theme/useColors';

interface FieldsetProps {
  legend: string;
  children: ReactNode;
}

export function Fieldset({ legend, children }: FieldsetProps) {
  const { outline, page } = useColors();
  return (
    <View role="group" aria-label={legend} style={[styles.frame, { borderColor: outline }]}>
      <AppText
        variant="captionBold"
        color="primary"
        style={[styles.legend, { backgroundColor: page }]}
      >
        {legend}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    borderWidth: 1,
    borderRadius: RADIUS.chip,
    padding: SPACE.md,
    gap: SPACE.md,
    marginTop: SPACE.sm,
  },
  legend: {
    alignSelf: 'flex-start',
    marginTop: -21,
    marginBottom: -SPACE.xs,
    paddingHorizontal: SPACE.xs,
  },
});
