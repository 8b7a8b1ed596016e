import { csvResourceSchema } from '@prumo/domain/dtos/csvImport';
import { ChecklistCsvImport } from '../../components/forms/csv/ChecklistCsvImport';
import { StudyCsvImport } from '../../components/forms/csv/StudyCsvImport';
import { UnknownResource } from '../../components/layouts/UnknownResource';
import type { PageProps } from '../../hooks/useAdminNavigation';

export function CsvImportPage({ route }: PageProps<'CsvImport'>) {
  const resource = csvResourceSchema.safeParse(route.params.resource).data;
  if (!resource) return <UnknownResource />;
  if (resource === 'checklist-items') return <ChecklistCsvImport />;
  return <StudyCsvImport key={resource} resource={resource} />;
}
