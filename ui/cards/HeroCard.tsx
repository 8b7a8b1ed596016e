import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Row } from '../layouts/Stack';
import { AppText } from '../theme/AppText';
import { Icon } from '../theme/Icon';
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
      <Row>
        <AppText variant="overline" color="onBrand" style={styles.label}>
          {label}
        </AppText>
        {onPress && <Icon name="arrow-right" size={20} color="onBrand" />}
      </Row>
      {title ? (
        <AppText variant="heading" color="onBrand">
          {title}
        </AppText>
      ) : null}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  hero: { borderRadius: RADIUS.hero, padding: 22 },
  label: { flex: 1 },
});
