import type { PollOption } from '@prumo/domain/models/poll';
import { ChoiceCard } from '@prumo/ui/cards/ChoiceCard';
import { Stack } from '@prumo/ui/layouts/Stack';
import type { Ballot } from '../../../hooks/talks/useBallot';

interface ThemeChoicesProps {
  options: PollOption[];
  ballot: Ballot;
}

export function ThemeChoices({ options, ballot }: ThemeChoicesProps) {
  return (
    <Stack gap="sm" role="radiogroup" aria-label="Temas">
      {options.map(({ id, theme, description }) => (
        <ChoiceCard
          key={id}
          title={theme}
          caption={description}
          selected={id === ballot.chosen?.id}
          disabled={ballot.sending}
          onPress={() => ballot.choose(id)}
        />
      ))}
    </Stack>
  );
}
