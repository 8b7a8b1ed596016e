import { ChoiceCard } from '@prumo/ui/cards/ChoiceCard';
import { Stack } from '@prumo/ui/layouts/Stack';

interface Side {
  title: string;
  caption: string;
}

interface EitherChoiceProps {
  label: string;
  off: Side;
  on: Side;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** A yes or no in which both sides need explaining. */
export function EitherChoice({ label, off, on, value, onChange }: EitherChoiceProps) {
  return (
    <Stack gap="sm" role="radiogroup" aria-label={label}>
      <ChoiceCard {...off} selected={!value} onPress={() => onChange(false)} />
      <ChoiceCard {...on} selected={value} onPress={() => onChange(true)} />
    </Stack>
  );
}
