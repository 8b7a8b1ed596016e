import { Notice } from '@prumo/ui/feedback/Notice';
import { Button, type ButtonProps, ButtonRow } from '@prumo/ui/fields/Button';
import { BottomBar } from '@prumo/ui/layouts/BottomBar';
import { useAdminNavigation } from '../../hooks/useAdminNavigation';

interface ActionBarProps {
  /** What keeps the action from going through. */
  problem?: string | false;
  action: ButtonProps;
}

/** The foot of every form and import page. */
export function ActionBar({ problem, action }: ActionBarProps) {
  const { goBack } = useAdminNavigation();
  return (
    <BottomBar>
      {problem ? <Notice tone="error" message={problem} /> : null}
      <ButtonRow>
        <Button variant="outlined" label="Cancelar" disabled={action.busy} onPress={goBack} />
        <Button icon="check" {...action} />
      </ButtonRow>
    </BottomBar>
  );
}
