import { EmptyState } from '@prumo/ui/feedback/EmptyState';
import { Spinner } from '@prumo/ui/feedback/Spinner';
import { Page } from '@prumo/ui/layouts/Page';
import { PageTitle } from '@prumo/ui/layouts/PageTitle';
import { OfflineNotice } from '../../components/cards/nrs/OfflineNotice';
import { NrText } from '../../components/layouts/nrs/NrText';
import { useNrText } from '../../hooks/nrs/useNrText';
import type { ScreenProps } from '../../hooks/useAppNavigation';

const PROBLEMS = {
  connection: {
    icon: 'cloud-download-outline',
    title: 'Download necessário quando estiver online',
    message: 'Esta NR ainda não está no aparelho. Depois de baixada, abre mesmo sem sinal.',
  },
  storage: {
    icon: 'database-alert-outline',
    title: 'Não foi possível salvar o texto',
    message: 'Libere espaço no aparelho e tente outra vez.',
  },
} as const;

export function NrReaderScreen({ route }: ScreenProps<'NrReader'>) {
  const { nrId, reference } = route.params;
  const { nr, entry, download, retrying, retry } = useNrText(nrId);
  if (nr) return <NrText nr={nr} entry={entry} download={download} reference={reference} />;
  if (nr === undefined) return null;
  return (
    <Page>
      <PageTitle title={entry?.title ?? nrId} />
      <OfflineNotice />
      {download && download !== 'running' ? (
        <EmptyState
          {...PROBLEMS[download]}
          action={{ label: 'Tentar de novo', icon: 'refresh', busy: retrying, onPress: retry }}
        />
      ) : (
        <Spinner />
      )}
    </Page>
  );
}
