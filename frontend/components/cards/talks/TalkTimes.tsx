import { brasiliaTimeLabel, localTimeLabel } from '@prumo/domain/rules/talkWording';
import { DetailLine } from '@prumo/ui/cards/DetailLine';
import type { ColorName } from '@prumo/ui/theme/colors';

interface TalkTimesProps {
  startsAt: string | null;
  color?: ColorName;
}

/** The start in Brasília, and on the phone's own clock where that differs. */
export function TalkTimes({ startsAt, color }: TalkTimesProps) {
  if (!startsAt) return null;
  const local = localTimeLabel(startsAt);
  return (
    <>
      <DetailLine icon="calendar-outline" color={color} text={brasiliaTimeLabel(startsAt)} />
      {local && <DetailLine icon="map-marker-outline" color={color} text={local} />}
    </>
  );
}
