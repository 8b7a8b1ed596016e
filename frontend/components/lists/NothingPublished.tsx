import { EmptyState } from '@prumo/ui/feedback/EmptyState';
import type { LoadState } from '@prumo/ui/feedback/LoadFallback';
import type { IconName } from '@prumo/ui/theme/Icon';

interface NothingPublishedProps {
  icon: IconName;
  title: string;
  load: LoadState;
}

export function NothingPublished({ load, ...state }: NothingPublishedProps) {
  return (
    <EmptyState
      {...state}
      message="Volte mais tarde para ver as novidades."
      action={{
        label: 'Atualizar',
        icon: 'refresh',
        variant: 'outlined',
        busy: load.refreshing,
        onPress: load.refresh,
      }}
    />
  );
}
