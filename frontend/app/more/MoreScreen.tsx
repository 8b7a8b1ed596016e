import { Page } from '@prumo/ui/layouts/Page';
import { PageTitle } from '@prumo/ui/layouts/PageTitle';

export function MoreScreen() {
  return (
    <Page>
      <PageTitle title="Mais" />
    </Page>
  );
}
