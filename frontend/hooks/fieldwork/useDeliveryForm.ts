import { zodResolver } from '@hookform/resolvers/zod';
import { deliveryInputSchema } from '@prumo/domain/models/delivery';
import type { DailyTalk } from '@prumo/domain/models/fieldwork';
import { dayOf } from '@prumo/domain/rules/dates';
import { useToast } from '@prumo/ui/feedback/Toast';
import { randomUUID } from 'expo-crypto';
import { useForm } from 'react-hook-form';
import { talkDelivered } from '../../store/fieldwork/deliveriesSlice';
import { track } from '../../store/statistics';
import { useAppDispatch } from '../useAppStore';

export function useDeliveryForm({ id: talkId, title }: DailyTalk, onSaved: () => void) {
  const dispatch = useAppDispatch();
  const toast = useToast();
  const { control, handleSubmit } = useForm({ resolver: zodResolver(deliveryInputSchema) });

  const save = handleSubmit(({ headcount }) => {
    dispatch(
      talkDelivered({ id: randomUUID(), talkId, title, date: dayOf(new Date()), headcount }),
    );
    dispatch(track('daily_talk_delivered'));
    toast('DDS registrado.', 'success');
    onSaved();
  });
  return { control, save: () => save() };
}
