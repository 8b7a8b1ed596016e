import { talkAsText } from '@prumo/domain/rules/dailyTalks';
import { StatusChip } from '@prumo/ui/cards/StatusChip';
import { Button } from '@prumo/ui/fields/Button';
import { IconButton } from '@prumo/ui/fields/IconButton';
import { BottomBar } from '@prumo/ui/layouts/BottomBar';
import { Page } from '@prumo/ui/layouts/Page';
import { PageTitle } from '@prumo/ui/layouts/PageTitle';
import { Prose } from '@prumo/ui/layouts/Prose';
import { Row, Stack } from '@prumo/ui/layouts/Stack';
import { useState } from 'react';
import { DeliveriesCard } from '../../components/cards/fieldwork/DeliveriesCard';
import { NothingPublished } from '../../components/lists/NothingPublished';
import { DeliveryDialog } from '../../components/modals/fieldwork/DeliveryDialog';
import { useDailyTalk } from '../../hooks/fieldwork/useDailyTalk';
import { useOutsideApps } from '../../hooks/useOutsideApps';

export function DailyTalkScreen() {
  const { load, talk, label } = useDailyTalk();
  const { shareText } = useOutsideApps();
  const [marking, setMarking] = useState(false);

  if (!talk) {
    return (
      <Page load={load}>
        <PageTitle title={label} subtitle="O diálogo diário de segurança da sua equipe." />
        <DeliveriesCard />
        {load.data && (
          <NothingPublished icon="bullhorn-outline" title="Nenhum DDS publicado" load={load} />
        )}
      </Page>
    );
  }
  return (
    <>
      <Page load={load}>
        <PageTitle title={talk.title} subtitle={`${label}, para ler em voz alta com a equipe.`} />
        <Row wrap gap="sm">
          <StatusChip icon="clock-outline" label={`${talk.minutes} min`} />
          <StatusChip icon="tag-outline" label={talk.topic} />
        </Row>
        <DeliveriesCard />
        <Prose text={talk.body} />
      </Page>
      <BottomBar>
        <Row>
          <IconButton
            tonal
            icon="share-variant"
            label="Compartilhar"
            onPress={() => shareText(talkAsText(talk))}
          />
          <Stack grow>
            <Button
              icon="account-check-outline"
              label="Marcar como ministrado"
              onPress={() => setMarking(true)}
            />
          </Stack>
        </Row>
      </BottomBar>
      {marking && <DeliveryDialog talk={talk} onClose={() => setMarking(false)} />}
    </>
  );
}
