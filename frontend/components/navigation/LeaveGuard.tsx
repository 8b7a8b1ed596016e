import { DiscardDialog, type DiscardWording } from '@prumo/ui/feedback/DiscardDialog';
import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';

interface LeaveGuardProps {
  unsaved: boolean;
  /** The question, where the work is not a form. */
  wording?: DiscardWording;
}

/** Asks before going back from unsaved work. Moving on with `replace` is not leaving. */
export function LeaveGuard({ unsaved, wording }: LeaveGuardProps) {
  const navigation = useNavigation();
  const [held, setHeld] = useState<NavigationAction>();
  usePreventRemove(unsaved, ({ data: { action } }) =>
    action.type === 'REPLACE' ? navigation.dispatch(action) : setHeld(action),
  );
  return (
    held && (
      <DiscardDialog
        wording={wording}
        onDiscard={() => navigation.dispatch(held)}
        onKeep={() => setHeld(undefined)}
      />
    )
  );
}
