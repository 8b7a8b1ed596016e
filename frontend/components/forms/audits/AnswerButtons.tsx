import { type Answer, ANSWER_LABELS } from '@prumo/domain/models/audit';
import { AppText } from '@prumo/ui/theme/AppText';
import type { Tone } from '@prumo/ui/theme/colors';
import { Icon, type IconName } from '@prumo/ui/theme/Icon';
import { RADIUS, SPACE } from '@prumo/ui/theme/tokens';
import { useColors } from '@prumo/ui/theme/useColors';
import { memo } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { useAnswer } from '../../../hooks/audits/useAuditItem';
import type { ItemAddress } from '../../../store/audits/auditsSlice';

interface Choice {
  answer: Answer;
  icon: IconName;
  tone: Tone;
}

const CHOICES: Choice[] = [
  { answer: 'yes', icon: 'check', tone: 'success' },
  { answer: 'no', icon: 'close', tone: 'error' },
  { answer: 'na', icon: 'minus', tone: 'muted' },
];

interface SegmentProps extends Choice {
  selected: boolean;
  onChoose: (answer: Answer) => void;
}

const Segment = memo(function Segment({ answer, icon, tone, selected, onChoose }: SegmentProps) {
  const colors = useColors();
  const restingFill = (pressed: boolean) =>
    colors[pressed ? (`${tone}Container` as const) : 'page'];
  return (
    <Pressable
      role="radio"
      aria-checked={selected}
      onPress={() => onChoose(answer)}
      style={({ pressed }) => [
        styles.segment,
        {
          borderColor: colors[selected ? tone : 'outline'],
          backgroundColor: selected ? colors[tone] : restingFill(pressed),
        },
      ]}
    >
      <Icon name={icon} size={20} color={selected ? 'onFill' : tone} />
      <AppText variant="label" color={selected ? 'onFill' : 'text'} centered>
        {ANSWER_LABELS[answer]}
      </AppText>
    </Pressable>
  );
});

export function AnswerButtons(item: ItemAddress) {
  const [given, give] = useAnswer(item);
  return (
    <View role="radiogroup" aria-label={`Resposta do item ${item.index + 1}`} style={styles.group}>
      {CHOICES.map((choice) => (
        <Segment
          key={choice.answer}
          {...choice}
          selected={given === choice.answer}
          onChoose={give}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  segment: {
    flexGrow: 1,
    minWidth: 56,
    minHeight: 56,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACE.xs,
    borderWidth: 1,
    borderRadius: RADIUS.card,
  },
});
