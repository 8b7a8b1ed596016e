import { DiscardDialog } from '@prumo/ui/feedback/DiscardDialog';
import { type NavigationAction, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useAdminNavigation } from '../../hooks/useAdminNavigation';

interface LeaveGuardProps {
  unsaved: boolean;
}

/** Asks before unsaved work is left for another page, and has the browser ask before it closes. */
export function LeaveGuard({ unsaved }: LeaveGuardProps) {
  const { dispatch } = useAdminNavigation();
  const [exit, setExit] = useState<NavigationAction>();
  usePreventRemove(unsaved, ({ data }) => setExit(data.action));

  useEffect(() => {
    const ask = (event: Event) => unsaved && event.preventDefault();
    addEventListener('beforeunload', ask);
    return () => removeEventListener('beforeunload', ask);
  }, [unsaved]);

  if (!exit) return null;
  return <DiscardDialog onDiscard={() => dispatch(exit)} onKeep={() => setExit(undefined)} />;
}
