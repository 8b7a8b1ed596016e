import type { Poll } from '@prumo/domain/models/poll';
import { totalVotes, votePercent, votesLabel } from '@prumo/domain/rules/pollWording';
import { Card } from '@prumo/ui/cards/Card';
import { StatusChip } from '@prumo/ui/cards/StatusChip';
import { Meter } from '@prumo/ui/feedback/Meter';
import { Row, Stack } from '@prumo/ui/layouts/Stack';
import { AppText } from '@prumo/ui/theme/AppText';
import { StyleSheet } from 'react-native';
import { useCountedOption } from '../../../hooks/talks/useCountedOption';

interface PollResultsProps {
  poll: Poll;
}

/** The themes keep the ballot's order, which is the one that breaks a tie. */
export function PollResults({ poll }: PollResultsProps) {
  const counted = useCountedOption(poll);
  const total = totalVotes(poll.options);
  return (
    <Stack gap="sm">
      <Stack gap="sm" role="list" aria-label="Resultado">
        {poll.options.map((option) => {
          const percent = votePercent(option, poll.options);
          const isMine = option === counted;
          const won = option.id === poll.winnerOptionId;
          return (
            <Card key={option.id} role="listitem" border={isMine ? 'primary' : undefined}>
              <Row>
                <Stack gap="xs" grow>
                  <AppText variant="title">{option.theme}</AppText>
                  {(won || isMine) && (
                    <Row wrap gap="sm">
                      {won && <StatusChip tone="success" icon="trophy" label="Vencedor" />}
                      {isMine && <StatusChip icon="check" label="Seu voto" />}
                    </Row>
                  )}
                </Stack>
                <Stack gap="none" style={styles.share}>
                  <AppText
                    variant="heading"
                    color={won ? 'success' : 'primary'}
                  >{`${percent}%`}</AppText>
                  <AppText variant="caption" color="muted">
                    {votesLabel(option.votes)}
                  </AppText>
                </Stack>
              </Row>
              <Meter label={option.theme} percent={percent} tone={won ? 'success' : 'primary'} />
            </Card>
          );
        })}
      </Stack>
      {total > 0 && (
        <AppText color="muted" centered>
          {`Resultado ${poll.status === 'closed' ? 'final' : 'parcial'} · ${votesLabel(total)}`}
        </AppText>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({ share: { alignItems: 'flex-end' } });
