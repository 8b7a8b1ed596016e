import { StyleSheet } from 'react-native';
import { Card } from '../cards/Card';
import { useBottomInset } from '../layouts/useScrollFrame';
import { AppText } from '../theme/AppText';
import { Icon } from '../theme/Icon';
import { RADIUS, SPACE } from '../theme/tokens';

export interface AddButtonProps {
  label: string;
  onPress: () => void;
}

/** The floating button that adds to a list. */
export function AddButton({ label, onPress }: AddButtonProps) {
  const bottom = SPACE.lg + useBottomInset();
  return (
    <Card
      fill="brand"
      pressedFill="brandPressed"
      onPress={onPress}
      style={[styles.floating, { bottom }]}
    >
      <Icon name="plus" color="onBrand" />
      <AppText variant="label" color="onBrand">
        {label}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  floating: {
    position: 'absolute',
    right: SPACE.lg,
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADIUS.hero,
    paddingRight: SPACE.lg,
  },
});
