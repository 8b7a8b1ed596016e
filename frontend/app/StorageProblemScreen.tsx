import { EmptyState } from '@prumo/ui/feedback/EmptyState';
import { AppBar } from '@prumo/ui/layouts/AppBar';
import { Page } from '@prumo/ui/layouts/Page';

interface StorageProblemScreenProps {
  retrying: boolean;
  onRetry: () => void;
}

export function StorageProblemScreen({ retrying, onRetry }: StorageProblemScreenProps) {
  return (
    <>
      <AppBar title="Prumo" />
      <Page>
        <EmptyState
          icon="database-alert-outline"
          title="Não foi possível abrir seus dados"
          message="O armazenamento do aparelho não respondeu. Nada foi apagado: suas auditorias continuam guardadas. Se o problema continuar, libere espaço ou reinicie o aparelho."
          action={{ label: 'Tentar de novo', icon: 'refresh', busy: retrying, onPress: onRetry }}
        />
      </Page>
    </>
  );
}
