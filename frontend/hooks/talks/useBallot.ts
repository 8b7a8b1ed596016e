import type { Poll } from '@prumo/domain/models/poll';
import { useState } from 'react';
import type { VoteOutcome } from '../../services/talks/sendVote';
import { castVote } from '../../store/talks/castVote';
import { useAppDispatch } from '../useAppStore';

export type Ballot = ReturnType<typeof useBallot>;

/** A choice, and what became of confirming it. */
export function useBallot(poll: Poll) {
  const dispatch = useAppDispatch();
  const [chosenId, choose] = useState<string>();
  const [sending, setSending] = useState(false);
  const [outcome, setOutcome] = useState<VoteOutcome>();
  const chosen = poll.options.find(({ id }) => id === chosenId);

  async function confirm() {
    if (!chosen) return;
    setSending(true);
    setOutcome(undefined);
    setOutcome(await dispatch(castVote(poll.id, chosen.id)));
    setSending(false);
  }

  return { chosen, choose, sending, outcome, confirm };
}
