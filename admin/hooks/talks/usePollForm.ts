import { zodResolver } from '@hookform/resolvers/zod';
import {
  type EditorPoll,
  hasSameOptions,
  type PollEdit,
  pollEditSchema,
} from '@prumo/domain/dtos/pollPlan';
import { totalVotes } from '@prumo/domain/rules/pollWording';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useServerWrite } from '../useServerWrite';

export const blankTheme = () => ({ theme: '', description: '' });

/** Plans or edits one week's poll. `live` keeps changing; a save is based on the copy first opened. */
export function usePollForm(weekStart: string, live?: EditorPoll) {
  const write = useServerWrite();
  const [opened] = useState(live);
  const form = useForm({
    resolver: zodResolver(pollEditSchema),
    defaultValues: {
      revision: opened?.revision ?? 0,
      options: opened?.options ?? [blankTheme(), blankTheme()],
    },
  });
  const typed = useWatch({ control: form.control, name: 'options' });
  const hasVotes = totalVotes(live?.options ?? []) > 0;

  return {
    form,
    hasVotes,
    /** The first vote came after the editor had added, removed or moved a theme. */
    overtaken: hasVotes && opened !== undefined && !hasSameOptions(opened.options, typed),
    isBlank: typed.every(({ theme, description }) => !theme && !description),
    copyFrom({ options }: EditorPoll) {
      const copies = options.map(({ theme, description }) => ({ theme, description }));
      form.reset({ ...form.getValues(), options: copies }, { keepDefaultValues: true });
    },
    save: (edit: PollEdit) =>
      opened
        ? write('PUT', `/polls/${opened.id}`, edit)
        : write('POST', '/polls', { weekStart, themes: edit.options }),
    remove:
      opened && !hasVotes
        ? () => write('DELETE', `/polls/${opened.id}?revision=${opened.revision}`)
        : undefined,
  };
}
