import { Page } from '@prumo/ui/layouts/Page';
import { PageTitle } from '@prumo/ui/layouts/PageTitle';

export function StudyScreen() {
  return (
    <Page>
      <PageTitle title="Estudo" />
    </Page>
  );
}
