import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ColorName } from './colors';
import { useColors } from './useColors';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Always decoration: the text beside it, or its button's label, carries the meaning. */
export function Icon({ name, size = 24, color = 'muted' }: IconProps) {
  return <MaterialCommunityIcons aria-hidden name={name} size={size} color={useColors()[color]} />;
}
