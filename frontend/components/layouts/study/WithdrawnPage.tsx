import { EmptyState } from '@prumo/ui/feedback/EmptyState';
import { LoadFallback, type LoadState } from '@prumo/ui/feedback/LoadFallback';
import { Page } from '@prumo/ui/layouts/Page';
import { useAppNavigation } from '../../../hooks/useAppNavigation';

interface WithdrawnPageProps {
  load: LoadState;
}

/** Stands in for a record that an editor took down while it was open. */
export function WithdrawnPage({ load }: WithdrawnPageProps) {
  const navigation = useAppNavigation();
  return (
    <Page>
      <LoadFallback load={load}>
        <EmptyState
          icon="file-hidden"
          title="Este conteúdo não está mais publicado"
          action={{ label: 'Voltar à lista', onPress: navigation.goBack }}
        />
      </LoadFallback>
    </Page>
  );
}
