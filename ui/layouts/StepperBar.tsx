import { StyleSheet } from 'react-native';
import { IconButton } from '../fields/IconButton';
import { AppText } from '../theme/AppText';
import { BottomBar } from './BottomBar';
import { Row, Stack } from './Stack';

interface Step {
  label: string;
  disabled: boolean;
  onPress: () => void;
}

interface StepperBarProps {
  label: string;
  back: Step;
  forward: Step;
}

/** Says where the user is in a series, such as pages or months, with a step each way. */
export function StepperBar({ label, back, forward }: StepperBarProps) {
  return (
    <BottomBar>
      <Row style={styles.row}>
        <IconButton tonal icon="chevron-left" {...back} />
        <Stack grow>
          <AppText variant="label" centered accessibilityLiveRegion="polite">
            {label}
          </AppText>
        </Stack>
        <IconButton tonal icon="chevron-right" {...forward} />
      </Row>
    </BottomBar>
  );
}

const styles = StyleSheet.create({ row: { width: '100%', maxWidth: 400, alignSelf: 'center' } });
