import { Page } from '@prumo/ui/layouts/Page';
import { PageTitle } from '@prumo/ui/layouts/PageTitle';

export function NrsScreen() {
  return (
    <Page>
      <PageTitle title="NRs" />
    </Page>
  );
}
