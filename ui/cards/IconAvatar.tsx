import { Avatar } from 'react-native-paper';
import type { Tone } from '../theme/colors';
import type { IconName } from '../theme/Icon';
import { useColors } from '../theme/useColors';

interface IconAvatarProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export function IconAvatar({ icon, tone = 'primary', size = 40 }: IconAvatarProps) {
  const colors = useColors();
  const backgroundColor = colors[`${tone}Container`];
  return <Avatar.Icon icon={icon} size={size} color={colors[tone]} style={{ backgroundColor }} />;
}
