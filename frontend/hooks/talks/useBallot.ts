import type { Poll } from '@prumo/domain/models/poll';
import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import type { VoteOutcome } from '../../services/talks/sendVote';
import { castVote } from '../../store/talks/castVote';
import { useAppDispatch } from '../useAppStore';

const SPOKEN: Record<VoteOutcome['kind'], string> = {
  counted: 'Voto confirmado',
  repeated: 'Já votado',
  late: 'Enquete encerrada',
  unconfirmed: 'Voto não confirmado',
};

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
    const result = await dispatch(castVote(poll.id, chosen.id));
    AccessibilityInfo.announceForAccessibility(SPOKEN[result.kind]);
    setOutcome(result);
    setSending(false);
  }

  return { chosen, choose, sending, outcome, confirm };
}
