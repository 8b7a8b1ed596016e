import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row, Stack } from '../layouts/Stack';
import { AppText } from '../theme/AppText';
import { SPACE } from '../theme/tokens';
import { useColors } from '../theme/useColors';
import { Card } from './Card';

interface DateCardProps {
  /** The large text of the left column, usually the day of the month. */
  day: string;
  /** The short word under it, such as the weekday. */
  dayCaption: string;
  current?: boolean;
  children: ReactNode;
  onPress?: () => void;
}

export function DateCard({ day, dayCaption, current, children, onPress }: DateCardProps) {
  const { divider } = useColors();
  return (
    <Card border={current ? 'primary' : undefined} onPress={onPress}>
      <Row>
        <View style={[styles.date, { borderColor: divider }]}>
          <AppText variant="heading" color={current ? 'primary' : 'text'}>
            {day}
          </AppText>
          <AppText variant="overline" color="muted">
            {dayCaption}
          </AppText>
        </View>
        <Stack gap="xs" grow>
          {children}
        </Stack>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  date: {
    minWidth: 50,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    paddingRight: SPACE.md,
    borderRightWidth: 1,
  },
});
