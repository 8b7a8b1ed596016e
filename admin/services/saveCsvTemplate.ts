import type { CsvResource } from '@prumo/domain/dtos/csvImport';
import { csvTemplate } from '@prumo/domain/rules/csvColumns';

const FILE_NAMES: Record<CsvResource, string> = {
  questions: 'modelo-questoes.csv',
  tips: 'modelo-dicas.csv',
  terms: 'modelo-termos.csv',
  'checklist-items': 'modelo-itens-de-checklist.csv',
};

export function saveCsvTemplate(resource: CsvResource) {
  const link = document.createElement('a');
  link.href = `data:text/csv;charset=utf-8,${encodeURIComponent(csvTemplate(resource))}`;
  link.download = FILE_NAMES[resource];
  link.click();
}
