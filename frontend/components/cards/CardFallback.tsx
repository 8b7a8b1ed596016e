import { RowCard } from '@prumo/ui/cards/RowCard';
import type { LoadState } from '@prumo/ui/feedback/LoadFallback';
import { Spinner } from '@prumo/ui/feedback/Spinner';
import { IconButton } from '@prumo/ui/fields/IconButton';
import type { IconName } from '@prumo/ui/theme/Icon';

interface CardFallbackProps {
  load: LoadState;
  icon: IconName;
  title: string;
  emptyMessage: string;
}

/** Holds the place of a home card that has nothing to show, and says why. */
export function CardFallback({ load, emptyMessage, ...card }: CardFallbackProps) {
  if (load.status === 'loading') {
    return <RowCard {...card} caption="Carregando…" trailing={<Spinner size="small" />} />;
  }
  if (load.status === 'failed') {
    const retry = (
      <IconButton icon="refresh" label={`Tentar de novo: ${card.title}`} onPress={load.refresh} />
    );
    return <RowCard {...card} tone="muted" caption="Não foi possível carregar." trailing={retry} />;
  }
  return <RowCard {...card} tone="muted" caption={emptyMessage} />;
}
