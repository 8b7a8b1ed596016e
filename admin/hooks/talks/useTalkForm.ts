import { zodResolver } from '@hookform/resolvers/zod';
import {
  type EditorTalk,
  type TalkEdit,
  talkEditSchema,
  UNBOOKED,
} from '@prumo/domain/dtos/talkBooking';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useServerWrite } from '../useServerWrite';

/** Books a month's talk, or chooses it when there is none. A save is based on the copy first opened. */
export function useTalkForm(month: string, talk?: EditorTalk) {
  const write = useServerWrite();
  const [opened] = useState(talk);
  const form = useForm({
    resolver: zodResolver(talkEditSchema),
    defaultValues: opened ?? { ...UNBOOKED, month, theme: '', revision: 0 },
  });
  const save = (edit: TalkEdit) =>
    opened ? write('PUT', `/talks/${opened.id}`, edit) : write('POST', '/talks', edit);
  return { form, save };
}
