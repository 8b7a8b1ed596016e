import { recordStatusSchema } from '@prumo/domain/dtos/resources';
import { UnknownResource } from '../../components/layouts/UnknownResource';
import { RecordList } from '../../components/lists/resources/RecordList';
import type { PageProps } from '../../hooks/useAdminNavigation';
import { findResource } from '../../resources/findResource';

export function RecordsPage({ route: { params }, navigation }: PageProps<'Records'>) {
  const resource = findResource(params.resource);
  if (!resource) return <UnknownResource />;
  return (
    <RecordList
      key={resource.name}
      resource={resource}
      status={recordStatusSchema.catch('all').parse(params.status)}
      onStatusChange={(status) => navigation.setParams({ status })}
    />
  );
}
