import { Row, Stack } from '../layouts/Stack';
import { AppText } from '../theme/AppText';
import type { Tone } from '../theme/colors';
import { Icon, type IconName } from '../theme/Icon';
import { Card } from './Card';

interface ChoiceCardProps {
  title: string;
  caption?: string;
  selected: boolean;
  /** Replaces the radio once the choice has been judged. */
  verdict?: { icon: IconName; tone: Tone };
  disabled?: boolean;
  onPress: () => void;
}

/** One of several exclusive choices. Wrap them in a Stack with the role "radiogroup". */
export function ChoiceCard({ title, caption, selected, verdict, ...press }: ChoiceCardProps) {
  const tone = verdict?.tone ?? (selected ? 'primary' : undefined);
  return (
    <Card
      {...press}
      role="radio"
      aria-checked={selected}
      fill={tone ? 'card' : 'page'}
      border={tone ?? 'divider'}
    >
      <Row>
        <Icon
          name={verdict?.icon ?? (selected ? 'radiobox-marked' : 'radiobox-blank')}
          color={tone}
        />
        <Stack gap="none" grow>
          <AppText variant={selected ? 'title' : 'reading'}>{title}</AppText>
          {caption ? <AppText color="muted">{caption}</AppText> : null}
        </Stack>
      </Row>
    </Card>
  );
}
