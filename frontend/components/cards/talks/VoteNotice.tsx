import type { PollOption } from '@prumo/domain/models/poll';
import { Notice } from '@prumo/ui/feedback/Notice';
import type { Ballot } from '../../../hooks/talks/useBallot';

interface VoteNoticeProps {
  ballot: Ballot;
  counted?: PollOption;
  isOpen: boolean;
}

/** What became of this installation's vote, once there is no ballot left to fill in. */
export function VoteNotice({
  ballot: { chosen, sending, outcome },
  counted,
  isOpen,
}: VoteNoticeProps) {
  if (sending) return null;
  if (outcome?.kind === 'counted')
    return <Notice tone="success" message="Voto confirmado. Obrigado!" />;
  if (counted && (isOpen || outcome)) {
    return (
      <Notice
        icon="check-circle-outline"
        message={`Já votado. Vale o seu voto em “${counted.theme}”.`}
      />
    );
  }
  if (isOpen || !chosen) return null;
  // Only the server knows that a vote did not count: an earlier try may have reached it.
  const fate = outcome?.kind === 'late' ? 'não foi contado' : 'não foi confirmado';
  return <Notice tone="warning" message={`O prazo acabou, e seu voto ${fate}.`} />;
}
