import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../theme/AppText';
import { RADIUS } from '../theme/tokens';
import { Card } from './Card';

interface HeroCardProps {
  label: string;
  title?: string;
  /** Text here takes the `onBrand` colour. */
  children?: ReactNode;
  onPress?: () => void;
}

export function HeroCard({ label, title, children, onPress }: HeroCardProps) {
  return (
    <Card fill="brand" pressedFill="brandPressed" onPress={onPress} style={styles.hero}>
      <AppText variant="overline" color="onBrand">
        {label}
      </AppText>
      {title ? (
        <AppText variant="heading" color="onBrand">
          {title}
        </AppText>
      ) : null}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({ hero: { borderRadius: RADIUS.hero, padding: 22 } });
