import type { Talk, TalkStatus } from '@prumo/domain/models/talk';
import { monthLabel, monthName } from '@prumo/domain/rules/dates';
import {
  brasiliaTimeLabel,
  TALK_STATUS_LABELS,
  whatTalkLacks,
} from '@prumo/domain/rules/talkWording';
import { DateCard } from '@prumo/ui/cards/DateCard';
import { DetailLine } from '@prumo/ui/cards/DetailLine';
import { StatusChip, type StatusChipProps } from '@prumo/ui/cards/StatusChip';
import { Row, Stack } from '@prumo/ui/layouts/Stack';
import { AppText } from '@prumo/ui/theme/AppText';
import { Icon } from '@prumo/ui/theme/Icon';

const CHIPS: Record<TalkStatus, Omit<StatusChipProps, 'label'>> = {
  unscheduled: { icon: 'calendar-question', tone: 'warning' },
  scheduled: { icon: 'calendar-check-outline' },
  live: { icon: 'access-point', tone: 'error' },
  awaiting_recording: { icon: 'timer-sand', tone: 'warning' },
  recorded: { icon: 'play-circle-outline', tone: 'success' },
};

function TalkFacts({ talk }: { talk: Talk }) {
  const origin = talk.decidedBy === 'editor' ? 'escolha da equipe' : 'tema escolhido por votação';
  const lack = whatTalkLacks(talk, new Date());
  return (
    <>
      <Row wrap gap="sm">
        <AppText variant="title">{talk.theme}</AppText>
        <StatusChip {...CHIPS[talk.status]} label={TALK_STATUS_LABELS[talk.status]} />
      </Row>
      <AppText color="muted">{`Palestra de ${monthLabel(talk.month)} · ${origin}`}</AppText>
      {talk.speaker ? <DetailLine icon="account-voice" text={talk.speaker} /> : null}
      {talk.startsAt ? (
        <DetailLine icon="clock-outline" text={brasiliaTimeLabel(talk.startsAt)} />
      ) : null}
      {lack ? <DetailLine icon="alert-outline" color="warning" text={`Ainda ${lack}.`} /> : null}
    </>
  );
}

interface TalkCardProps {
  month: string;
  /** Absent in a month whose theme the editor has yet to choose. */
  talk?: Talk;
  onPress: () => void;
}

export function TalkCard({ month, talk, onPress }: TalkCardProps) {
  return (
    <DateCard day={monthName(month).slice(0, 3)} dayCaption={month.slice(0, 4)} onPress={onPress}>
      <Row>
        <Stack gap="xs" grow>
          {talk ? (
            <TalkFacts talk={talk} />
          ) : (
            <>
              <AppText variant="title">{`Palestra de ${monthLabel(month)}`}</AppText>
              <DetailLine
                icon="alert-outline"
                color="warning"
                text="As enquetes não definiram um tema. Escolha o tema deste mês."
              />
            </>
          )}
        </Stack>
        <Icon name="chevron-right" />
      </Row>
    </DateCard>
  );
}
