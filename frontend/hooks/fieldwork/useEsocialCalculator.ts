import { zodResolver } from '@hookform/resolvers/zod';
import { dayOf } from '@prumo/domain/rules/dates';
import {
  ACCIDENT,
  esocialDeadline,
  type EsocialEvent,
  esocialEventSchema,
} from '@prumo/domain/rules/esocial';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { HOLIDAYS } from '../../services/offlineSources';
import { useServerData } from '../useServerData';

export function useEsocialCalculator() {
  const holidays = useServerData(HOLIDAYS).data ?? [];
  const [event, setEvent] = useState<EsocialEvent>();
  const form = useForm<EsocialEvent>({
    resolver: zodResolver(esocialEventSchema),
    defaultValues: { type: ACCIDENT, date: dayOf(new Date()), death: false },
  });
  return {
    form,
    result: event && { event, deadline: esocialDeadline(event, holidays) },
    calculate: form.handleSubmit((values) => setEvent(values)),
    closeResult: () => setEvent(undefined),
  };
}
