import { QUIZ_SIZES } from '@prumo/domain/rules/quiz';
import { Card } from '@prumo/ui/cards/Card';
import { Row } from '@prumo/ui/layouts/Stack';
import { AppText } from '@prumo/ui/theme/AppText';
import { Icon } from '@prumo/ui/theme/Icon';
import { SPACE } from '@prumo/ui/theme/tokens';
import { StyleSheet } from 'react-native';

interface QuizSizeFieldProps {
  value: number;
  onChange: (size: number) => void;
}

export function QuizSizeField({ value, onChange }: QuizSizeFieldProps) {
  return (
    <Row gap="sm" role="radiogroup" aria-label="Número de questões">
      {QUIZ_SIZES.map((size) => (
        <Card
          key={size}
          role="radio"
          aria-label={`${size} questões`}
          aria-checked={size === value}
          fill={size === value ? 'primaryContainer' : 'page'}
          border={size === value ? 'primary' : 'divider'}
          onPress={() => onChange(size)}
          style={styles.segment}
        >
          {size === value && <Icon name="check" size={20} color="primary" />}
          <AppText variant="title">{size}</AppText>
        </Card>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  segment: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.xs,
  },
});
