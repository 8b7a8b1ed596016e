import { RecordEditor, SavedRecordEditor } from '../../components/forms/resources/RecordEditor';
import { UnknownResource } from '../../components/layouts/UnknownResource';
import { NEW_RECORD, type PageProps } from '../../hooks/useAdminNavigation';
import { findResource } from '../../resources/findResource';

export function RecordPage({ route: { params } }: PageProps<'Record'>) {
  const resource = findResource(params.resource);
  if (!resource) return <UnknownResource />;
  if (params.id === NEW_RECORD) return <RecordEditor key={resource.name} resource={resource} />;
  return <SavedRecordEditor key={params.id} resource={resource} id={params.id} />;
}
