import { ActivityIndicator } from 'react-native';
import type { ColorName } from '../theme/colors';
import { useColors } from '../theme/useColors';

interface SpinnerProps {
  size?: 'small' | 'large';
  color?: ColorName;
}

export function Spinner({ size = 'large', color = 'primary' }: SpinnerProps) {
  return (
    <ActivityIndicator
      accessible
      accessibilityLabel="Carregando"
      size={size}
      color={useColors()[color]}
    />
  );
}
