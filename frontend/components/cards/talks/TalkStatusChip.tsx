import { AGENDA_STATUS_LABELS, type AgendaStatus } from '@prumo/domain/rules/talkAgenda';
import { StatusChip, type StatusChipProps } from '@prumo/ui/cards/StatusChip';

const LOOKS: Record<AgendaStatus, Omit<StatusChipProps, 'label'>> = {
  unscheduled: { icon: 'calendar-question', tone: 'warning' },
  scheduled: { icon: 'calendar-check', tone: 'primary' },
  live: { icon: 'access-point', tone: 'error' },
  awaiting_recording: { icon: 'progress-clock', tone: 'muted' },
  recorded: { icon: 'play-circle-outline', tone: 'success' },
  lapsed: { icon: 'calendar-remove', tone: 'muted' },
};

interface TalkStatusChipProps {
  status: AgendaStatus;
}

export function TalkStatusChip({ status }: TalkStatusChipProps) {
  return <StatusChip {...LOOKS[status]} label={AGENDA_STATUS_LABELS[status]} />;
}
