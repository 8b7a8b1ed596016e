import { Notice } from '@prumo/ui/feedback/Notice';
import { Button } from '@prumo/ui/fields/Button';
import { BottomBar } from '@prumo/ui/layouts/BottomBar';
import { AppText } from '@prumo/ui/theme/AppText';
import type { Ballot } from '../../hooks/talks/useBallot';

const NO_ANSWER = 'Verifique a conexão e tente de novo: ele nunca conta duas vezes.';

interface BallotBarProps {
  ballot: Ballot;
}

export function BallotBar({ ballot: { chosen, sending, outcome, confirm } }: BallotBarProps) {
  return (
    <BottomBar>
      {outcome?.kind === 'unconfirmed' ? (
        <Notice tone="error" message={`Voto não confirmado. ${outcome.reason ?? NO_ANSWER}`} />
      ) : (
        <AppText color="muted" centered>
          {chosen ? 'Depois de confirmar, não dá para trocar.' : 'Escolha um tema para votar.'}
        </AppText>
      )}
      <Button
        icon="vote-outline"
        label="Confirmar voto"
        busy={sending}
        disabled={!chosen}
        onPress={confirm}
      />
    </BottomBar>
  );
}
