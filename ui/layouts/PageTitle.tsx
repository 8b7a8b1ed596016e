import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../theme/AppText';
import { SPACE } from '../theme/tokens';
import { useColors } from '../theme/useColors';
import { Row, Stack } from './Stack';

const LONG_TITLE = 40;

interface PageTitleProps {
  title: string;
  /** One sentence saying what the page is for. */
  subtitle?: string;
  trailing?: ReactNode;
}

export function PageTitle({ title, subtitle, trailing }: PageTitleProps) {
  return (
    <Row style={[styles.block, { borderColor: useColors().divider }]}>
      <Stack gap="xs" grow>
        <AppText
          role="heading"
          variant={title.length > LONG_TITLE ? 'heading' : 'pageTitle'}
          color="primary"
        >
          {title}
        </AppText>
        {subtitle ? <AppText color="muted">{subtitle}</AppText> : null}
      </Stack>
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  block: { paddingBottom: SPACE.lg, borderBottomWidth: StyleSheet.hairlineWidth },
});
