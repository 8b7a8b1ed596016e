import type { Poll } from '@prumo/domain/models/poll';
import { useAppSelector } from '../useAppStore';

/** The option for which the server has confirmed this installation's vote. */
export function useCountedOption(poll: Poll) {
  const optionId = useAppSelector(({ votes }) => votes.choices[poll.id]);
  return poll.options.find(({ id }) => id === optionId);
}
