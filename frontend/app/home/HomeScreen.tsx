import { Page } from '@prumo/ui/layouts/Page';
import { PageTitle } from '@prumo/ui/layouts/PageTitle';

export function HomeScreen() {
  return (
    <Page>
      <PageTitle title="Início" />
    </Page>
  );
}
