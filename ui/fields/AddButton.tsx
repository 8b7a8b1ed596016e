import { StyleSheet } from 'react-native';
import { FAB } from 'react-native-paper';
import { useBottomInset } from '../layouts/useBottomInset';
import { SPACE } from '../theme/tokens';
import { useColors } from '../theme/useColors';

export const ROOM_FOR_ADD_BUTTON = 88;

export interface AddButtonProps {
  label: string;
  onPress: () => void;
}

/** The floating button that adds to a list. */
export function AddButton({ label, onPress }: AddButtonProps) {
  const { brand, onBrand } = useColors();
  const bottom = SPACE.lg + useBottomInset();
  return (
    <FAB
      icon="plus"
      label={label}
      color={onBrand}
      onPress={() => onPress()}
      style={[styles.floating, { bottom, backgroundColor: brand }]}
    />
  );
}

const styles = StyleSheet.create({ floating: { position: 'absolute', right: SPACE.lg } });
