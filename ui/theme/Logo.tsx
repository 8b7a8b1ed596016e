import { Image } from 'react-native';
import plumbBob from '../assets/plumb-bob.png';
import type { ColorName } from './colors';
import { useColors } from './useColors';

interface LogoProps {
  size: number;
  color: ColorName;
}

export function Logo({ size, color }: LogoProps) {
  const colors = useColors();
  return (
    <Image
      aria-hidden
      source={plumbBob}
      tintColor={colors[color]}
      style={{ width: size, height: size }}
    />
  );
}
