import type { RecordStatus } from '@prumo/domain/dtos/resources';
import { countOf } from '@prumo/domain/rules/text';
import { EmptyState } from '@prumo/ui/feedback/EmptyState';
import { Button } from '@prumo/ui/fields/Button';
import { PageTitle } from '@prumo/ui/layouts/PageTitle';
import { Row, Stack } from '@prumo/ui/layouts/Stack';
import { AppText } from '@prumo/ui/theme/AppText';
import { NEW_RECORD, useAdminNavigation } from '../../../hooks/useAdminNavigation';
import { usePagedSearch } from '../../../hooks/usePagedSearch';
import type { Resource } from '../../../resources/describeResource';
import { RecordCard } from '../../cards/resources/RecordCard';
import { PublishDraftsButton } from '../../forms/resources/PublishDraftsButton';
import { StatusFilter } from '../../forms/resources/StatusFilter';
import { PagedList } from '../PagedList';

const EMPTY_TITLES: Record<RecordStatus, string> = {
  all: 'Nenhum registro ainda',
  draft: 'Nenhum rascunho',
  published: 'Nada publicado',
};

interface RecordListProps {
  resource: Resource;
  status: RecordStatus;
  onStatusChange: (status: RecordStatus) => void;
}

export function RecordList({ resource, status, onStatusChange }: RecordListProps) {
  const { name, icon, addTitle } = resource;
  const { navigate } = useAdminNavigation();
  const list = usePagedSearch(`/${name}`, resource.pageSchema, { status });
  const total = list.load.data?.total ?? 0;
  const open = (id: string) => navigate('Record', { resource: name, id });

  const importButton = resource.importable && (
    <Button
      variant="outlined"
      icon="file-upload-outline"
      label="Importar CSV"
      onPress={() => navigate('CsvImport', { resource: name })}
    />
  );
  const summary =
    status === 'draft' ? (
      <PublishDraftsButton
        resource={name}
        batch={{ search: list.search, count: total }}
        onRefused={list.load.refresh}
      />
    ) : (
      <AppText color="muted">{countOf(total, 'registro', 'registros')}</AppText>
    );

  return (
    <PagedList
      list={list}
      header={
        <PageTitle title={resource.title} subtitle={resource.subtitle} trailing={importButton} />
      }
      searchLabel="Buscar"
      filters={
        <Row wrap>
          <StatusFilter value={status} onChange={onStatusChange} />
          <Stack grow />
          {total > 0 && summary}
        </Row>
      }
      keyOf={({ id }) => id}
      renderItem={(record) => (
        <RecordCard record={record} icon={icon} onPress={() => open(record.id)} />
      )}
      empty={
        <EmptyState
          icon={icon}
          title={EMPTY_TITLES[status]}
          message={`Use “${addTitle}” para incluir um registro.`}
        />
      }
      add={{ label: addTitle, onPress: () => open(NEW_RECORD) }}
    />
  );
}
