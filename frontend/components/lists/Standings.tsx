import type { Standing } from '@prumo/domain/models/poll';
import { weeksOfRace } from '@prumo/domain/rules/pollCalendar';
import { votesLabel } from '@prumo/domain/rules/pollWording';
import { countOf } from '@prumo/domain/rules/text';
import { Card } from '@prumo/ui/cards/Card';
import { Row, Stack } from '@prumo/ui/layouts/Stack';
import { AppText } from '@prumo/ui/theme/AppText';
import { Icon } from '@prumo/ui/theme/Icon';

interface StandingsProps {
  month: string;
  standings: Standing[];
}

/** Each theme with a trophy for every week that it won, out of the month's four or five. */
export function Standings({ month, standings }: StandingsProps) {
  const weeks = weeksOfRace(month);
  return (
    <Card>
      <Stack role="list" aria-label="Placar">
        {standings.map(({ themeId, theme, wins, votes }) => (
          <Stack key={themeId} gap="none" role="listitem">
            <AppText variant={wins > 0 ? 'title' : 'reading'}>{theme}</AppText>
            <Row wrap gap="sm">
              <Row gap="none">
                {weeks.map((week, index) => (
                  <Icon
                    key={week}
                    size={20}
                    name={index < wins ? 'trophy' : 'trophy-outline'}
                    color={index < wins ? 'primary' : 'divider'}
                  />
                ))}
              </Row>
              <AppText color="muted">
                {`${wins > 0 ? countOf(wins, 'vitória', 'vitórias') : 'Sem vitória'} · ${votesLabel(votes)}`}
              </AppText>
            </Row>
          </Stack>
        ))}
      </Stack>
    </Card>
  );
}
