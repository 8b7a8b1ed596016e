import { checklistSchema } from '@prumo/domain/models/checklist';
import { Page } from '@prumo/ui/layouts/Page';
import { ChecklistForm } from '../../components/forms/checklists/ChecklistForm';
import { NEW_RECORD, type PageProps, type Routes } from '../../hooks/useAdminNavigation';
import { useServerData } from '../../hooks/useServerData';

function PublishedChecklist({ id }: Routes['Checklist']) {
  const load = useServerData(`/checklists/${encodeURIComponent(id)}`, checklistSchema);
  return load.data ? <ChecklistForm checklist={load.data} /> : <Page load={load} />;
}

export function ChecklistPage({ route: { params } }: PageProps<'Checklist'>) {
  return params.id === NEW_RECORD ? <ChecklistForm /> : <PublishedChecklist id={params.id} />;
}
