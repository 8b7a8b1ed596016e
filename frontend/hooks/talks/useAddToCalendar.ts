import { useToast } from '@prumo/ui/feedback/Toast';
import { type DatedTalk, openInCalendar } from '../../services/talks/calendarFile';
import { useServices } from '../useServices';

export function useAddToCalendar() {
  const services = useServices();
  const toast = useToast();
  return (talk: DatedTalk) =>
    openInCalendar(services, talk).catch(() =>
      toast('Não foi possível criar o evento. Confira o espaço livre e tente de novo.', 'error'),
    );
}
