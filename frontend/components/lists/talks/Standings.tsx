import type { Standing } from '@prumo/domain/models/poll';
import { weeksOfRace } from '@prumo/domain/rules/pollCalendar';
import { votesLabel } from '@prumo/domain/rules/pollWording';
import { countOf } from '@prumo/domain/rules/text';
import { Card } from '@prumo/ui/cards/Card';
import { Row, Stack } from '@prumo/ui/layouts/Stack';
import { AppText } from '@prumo/ui/theme/AppText';
import { RADIUS, SPACE } from '@prumo/ui/theme/tokens';
import { useColors } from '@prumo/ui/theme/useColors';
import { StyleSheet, View } from 'react-native';

interface WinTrackProps {
  month: string;
  wins: number;
}

/** One step for each of the month's four or five weeks, filled as far as the wins go. */
function WinTrack({ month, wins }: WinTrackProps) {
  const { primary, divider } = useColors();
  return (
    <Row gap="xs">
      {weeksOfRace(month).map((week, index) => (
        <View
          key={week}
          style={[styles.step, { backgroundColor: index < wins ? primary : divider }]}
        />
      ))}
    </Row>
  );
}

interface StandingsProps {
  month: string;
  standings: Standing[];
}

export function Standings({ month, standings }: StandingsProps) {
  return (
    <Card>
      <Stack gap="lg" role="list" aria-label="Placar">
        {standings.map(({ themeId, theme, wins, votes }, index) => (
          <Row key={themeId} role="listitem">
            <AppText
              variant="heading"
              color={index === 0 ? 'primary' : 'muted'}
              centered
              style={styles.place}
            >
              {wins > 0 ? `${index + 1}º` : '–'}
            </AppText>
            <Stack gap="xs" grow>
              <AppText variant={wins > 0 ? 'title' : 'reading'}>{theme}</AppText>
              {wins > 0 && <WinTrack month={month} wins={wins} />}
              <AppText color="muted">
                {`${wins > 0 ? countOf(wins, 'vitória', 'vitórias') : 'Sem vitória'} · ${votesLabel(votes)}`}
              </AppText>
            </Stack>
          </Row>
        ))}
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({
  step: { flex: 1, height: SPACE.sm, borderRadius: RADIUS.field },
  place: { minWidth: 32 },
});
