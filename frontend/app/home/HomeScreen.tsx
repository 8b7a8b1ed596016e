import { dayOf, monthName, weekdayName } from '@prumo/domain/rules/dates';
import { IconAvatar } from '@prumo/ui/cards/IconAvatar';
import { Button, ButtonRow } from '@prumo/ui/fields/Button';
import { Page } from '@prumo/ui/layouts/Page';
import { PageTitle } from '@prumo/ui/layouts/PageTitle';
import { Stack } from '@prumo/ui/layouts/Stack';
import { useState } from 'react';
import { DailyTalkCard } from '../../components/cards/fieldwork/DailyTalkCard';
import { NextTalkCard } from '../../components/cards/talks/NextTalkCard';
import { OpenPollCard } from '../../components/cards/talks/OpenPollCard';
import { LatestNews } from '../../components/lists/fieldwork/LatestNews';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useNow } from '../../hooks/useNow';

function greetingAt(hour: number) {
  if (hour < 5 || hour >= 18) return 'Boa noite!';
  return hour < 12 ? 'Bom dia!' : 'Boa tarde!';
}

function Greeting() {
  const now = useNow();
  const today = dayOf(now);
  const day = now.getDate() === 1 ? '1º' : now.getDate();
  return (
    <PageTitle
      title={greetingAt(now.getHours())}
      subtitle={`Hoje é ${weekdayName(today)}, ${day} de ${monthName(today)}.`}
      trailing={<IconAvatar icon="account-hard-hat-outline" size={48} />}
    />
  );
}

/** Each card loads for itself, so one that fails blanks no other. */
export function HomeScreen() {
  const { navigate } = useAppNavigation();
  // A card asks the server when it appears, so a pull only has to draw them anew.
  const [pulls, setPulls] = useState(0);
  return (
    <Page load={{ status: 'ready', refreshing: false, refresh: () => setPulls(pulls + 1) }}>
      <Greeting />
      <Stack key={pulls} gap="lg">
        <DailyTalkCard />
        <ButtonRow>
          <Button icon="plus" label="Nova auditoria" onPress={() => navigate('NewAudit')} />
          <Button
            variant="outlined"
            icon="hard-hat"
            label="Consultar CA"
            onPress={() => navigate('CaLookup')}
          />
        </ButtonRow>
        <OpenPollCard />
        <NextTalkCard />
        <LatestNews />
      </Stack>
    </Page>
  );
}
