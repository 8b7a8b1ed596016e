import type { EditorPoll } from '@prumo/domain/dtos/pollPlan';
import { votePercent, votesLabel } from '@prumo/domain/rules/pollWording';
import { StatusChip } from '@prumo/ui/cards/StatusChip';
import { Meter } from '@prumo/ui/feedback/Meter';
import { Row, Stack } from '@prumo/ui/layouts/Stack';
import { AppText } from '@prumo/ui/theme/AppText';

interface PollResultsProps {
  poll: EditorPoll;
}

export function PollResults({ poll: { options, winnerOptionId } }: PollResultsProps) {
  return (
    <Stack>
      {options.map((option) => {
        const percent = votePercent(option, options);
        const won = option.id === winnerOptionId;
        return (
          <Stack key={option.id} gap="xs">
            <Row>
              <Stack grow>
                <AppText variant="label">{option.theme}</AppText>
              </Stack>
              {won && <StatusChip label="Venceu" icon="trophy-outline" tone="success" />}
              <AppText color="muted">{`${percent}% · ${votesLabel(option.votes)}`}</AppText>
            </Row>
            <Meter label={option.theme} percent={percent} tone={won ? 'success' : 'primary'} />
          </Stack>
        );
      })}
    </Stack>
  );
}
