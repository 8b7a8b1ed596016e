import type { Talk, TalkStatus } from '../models/talk';
import { brasiliaDayOf, monthLabel, monthOf } from './dates';
import { talkStateAt } from './talkState';
import { brasiliaTimeLabel, TALK_STATUS_LABELS } from './talkWording';

/** `lapsed` never got a date, and its month is over. */
export type AgendaStatus = TalkStatus | 'lapsed';

export interface AgendaTalk extends Omit<Talk, 'status'> {
  status: AgendaStatus;
}

export const AGENDA_STATUS_LABELS: Record<AgendaStatus, string> = {
  ...TALK_STATUS_LABELS,
  lapsed: 'Não foi agendada',
};

export const isUpcoming = ({ status }: AgendaTalk) =>
  status === 'unscheduled' || status === 'scheduled' || status === 'live';

function asOf(talk: Talk, now: Date): AgendaTalk {
  const lapsed = !talk.startsAt && talk.month < monthOf(brasiliaDayOf(now));
  return lapsed ? { ...talk, status: 'lapsed' } : { ...talk, ...talkStateAt(talk, now) };
}

/** The talks as they stand now, however old the copy: the next ones in order, then the latest past. */
export function agendaAt(talks: Talk[], now: Date): AgendaTalk[] {
  const inOrder = talks
    .map((talk) => asOf(talk, now))
    .sort((a, b) => a.month.localeCompare(b.month));
  return [...inOrder.filter(isUpcoming), ...inOrder.filter((talk) => !isUpcoming(talk)).reverse()];
}

export const speakerLabel = ({ speaker, credentials }: Pick<Talk, 'speaker' | 'credentials'>) =>
  speaker && credentials ? `${speaker} · ${credentials}` : speaker;

/** For a messenger. It gives only Brasília's time, since the reader may be in any zone. */
export const talkInvitation = (talk: AgendaTalk) =>
  [
    `Palestra do Prumo de ${monthLabel(talk.month)}: ${talk.theme}`,
    talk.speaker && `Com ${speakerLabel(talk)}`,
    talk.startsAt
      ? `Quando: ${brasiliaTimeLabel(talk.startsAt)}`
      : AGENDA_STATUS_LABELS[talk.status],
    talk.link && `${talk.status === 'recorded' ? 'Gravação' : 'Transmissão'}: ${talk.link}`,
  ]
    .filter(Boolean)
    .join('\n');
