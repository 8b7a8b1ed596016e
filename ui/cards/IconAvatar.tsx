import { StyleSheet, View } from 'react-native';
import type { Tone } from '../theme/colors';
import { Icon, type IconName } from '../theme/Icon';
import { useColors } from '../theme/useColors';

interface IconAvatarProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export function IconAvatar({ icon, tone = 'primary', size = 40 }: IconAvatarProps) {
  const backgroundColor = useColors()[`${tone}Container`];
  return (
    <View
      style={[styles.disc, { width: size, height: size, borderRadius: size / 2, backgroundColor }]}
    >
      <Icon name={icon} size={Math.round(size * 0.58)} color={tone} />
    </View>
  );
}

const styles = StyleSheet.create({ disc: { alignItems: 'center', justifyContent: 'center' } });
