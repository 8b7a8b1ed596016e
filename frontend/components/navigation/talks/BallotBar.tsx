import { Notice } from '@prumo/ui/feedback/Notice';
import { Button } from '@prumo/ui/fields/Button';
import { BottomBar } from '@prumo/ui/layouts/BottomBar';
import { AppText } from '@prumo/ui/theme/AppText';
import type { Ballot } from '../../../hooks/talks/useBallot';

const NO_ANSWER = 'Confira a conexão e repita: ele só conta uma vez.';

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
          {chosen ? 'O voto não pode ser trocado.' : 'Escolha um tema para votar.'}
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
