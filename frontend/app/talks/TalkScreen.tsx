import { addMonths, monthLabel } from '@prumo/domain/rules/dates';
import { type AgendaTalk, isUpcoming, talkInvitation } from '@prumo/domain/rules/talkAgenda';
import { whyThemeWon } from '@prumo/domain/rules/talkWording';
import { RowCard } from '@prumo/ui/cards/RowCard';
import { EmptyState } from '@prumo/ui/feedback/EmptyState';
import { Notice } from '@prumo/ui/feedback/Notice';
import { IconButton } from '@prumo/ui/fields/IconButton';
import { GroupHeader } from '@prumo/ui/layouts/GroupHeader';
import { Page } from '@prumo/ui/layouts/Page';
import { PageTitle } from '@prumo/ui/layouts/PageTitle';
import { Stack } from '@prumo/ui/layouts/Stack';
import { AppText } from '@prumo/ui/theme/AppText';
import { RaceLinkCard } from '../../components/cards/talks/RaceLinkCard';
import { TalkHero } from '../../components/cards/talks/TalkHero';
import { Standings } from '../../components/lists/talks/Standings';
import { TalkActionsBar } from '../../components/navigation/talks/TalkActionsBar';
import { useAgenda } from '../../hooks/talks/useAgenda';
import type { ScreenProps } from '../../hooks/useAppNavigation';
import { useOutsideApps } from '../../hooks/useOutsideApps';

interface TalkPartProps {
  talk: AgendaTalk;
}

function Speaker({ talk }: TalkPartProps) {
  if (talk.speaker)
    return <RowCard icon="account-voice" title={talk.speaker} caption={talk.credentials} />;
  return (
    isUpcoming(talk) && (
      <RowCard icon="account-voice" tone="muted" title="Palestrante a confirmar" />
    )
  );
}

function WhyThisTheme({ talk }: TalkPartProps) {
  const raceMonth = addMonths(talk.month, -1);
  return (
    <Stack>
      <GroupHeader title="Por que este tema" />
      <AppText variant="reading">{whyThemeWon(talk)}</AppText>
      {talk.contenders.length > 0 && (
        <>
          <Standings month={raceMonth} standings={talk.contenders} />
          <RaceLinkCard month={raceMonth} />
        </>
      )}
    </Stack>
  );
}

export function TalkScreen({ route, navigation }: ScreenProps<'Talk'>) {
  const { load, now, talks } = useAgenda();
  const { shareText } = useOutsideApps();
  const talk = talks?.find(({ month }) => month === route.params.month);
  const name = `Palestra de ${monthLabel(route.params.month)}`;
  const showAll = () => navigation.navigate('Talks', undefined, { pop: true });

  if (!talk) {
    return (
      <Page load={load}>
        <PageTitle title={name} />
        {talks && (
          <EmptyState
            icon="presentation"
            title="Esta palestra saiu da agenda"
            action={{ label: 'Ver as palestras', onPress: showAll }}
          />
        )}
      </Page>
    );
  }

  const isLive = talk.status === 'live';
  const share = (
    <IconButton
      tonal
      icon="share-variant"
      label="Compartilhar"
      onPress={() => shareText(talkInvitation(talk))}
    />
  );
  return (
    <>
      <Page load={load}>
        <PageTitle title={talk.theme} subtitle={name} trailing={share} />
        <TalkHero talk={talk} now={now} />
        {(isLive || talk.status === 'scheduled') && !talk.link && (
          <Notice
            tone={isLive ? 'warning' : 'muted'}
            message="O link da transmissão ainda não foi divulgado."
            action={
              isLive
                ? { label: 'Atualizar', busy: load.refreshing, onPress: load.refresh }
                : undefined
            }
          />
        )}
        <Speaker talk={talk} />
        <WhyThisTheme talk={talk} />
        <RowCard
          icon="presentation"
          title="Todas as palestras"
          caption="Agenda e gravações"
          onPress={showAll}
        />
      </Page>
      <TalkActionsBar talk={talk} />
    </>
  );
}
