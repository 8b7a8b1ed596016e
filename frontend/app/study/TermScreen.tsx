import { Page } from '@prumo/ui/layouts/Page';
import { PageTitle } from '@prumo/ui/layouts/PageTitle';
import { Prose } from '@prumo/ui/layouts/Prose';
import { WithdrawnPage } from '../../components/layouts/study/WithdrawnPage';
import type { ScreenProps } from '../../hooks/useAppNavigation';
import { useServerData } from '../../hooks/useServerData';
import { TERMS } from '../../services/study/studySources';

export function TermScreen({ route }: ScreenProps<'Term'>) {
  const load = useServerData(TERMS);
  const entry = load.data?.find(({ id }) => id === route.params.termId);
  if (!entry) return <WithdrawnPage load={load} />;
  return (
    <Page>
      <PageTitle title={entry.term} />
      <Prose text={entry.definition} />
    </Page>
  );
}
