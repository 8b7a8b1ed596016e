import { EmptyState } from '@prumo/ui/feedback/EmptyState';
import { Page } from '@prumo/ui/layouts/Page';
import { useAdminNavigation } from '../../hooks/useAdminNavigation';

export function UnknownResource() {
  const { popToTop } = useAdminNavigation();
  return (
    <Page>
      <EmptyState
        icon="link-off"
        title="Página não encontrada"
        message="Este endereço não é de nenhum conteúdo do painel."
        action={{ label: 'Ir para o início', onPress: popToTop }}
      />
    </Page>
  );
}
