import { useToast } from '@prumo/ui/feedback/Toast';
import { Fieldset } from '@prumo/ui/layouts/Fieldset';
import { useState } from 'react';
import { useChecklistDestination } from '../../../hooks/csv/useChecklistDestination';
import { useCsvImport } from '../../../hooks/csv/useCsvImport';
import { useAdminNavigation } from '../../../hooks/useAdminNavigation';
import { CsvImportFrame } from './CsvImportFrame';
import { DestinationFields } from './DestinationFields';

export function ChecklistCsvImport() {
  const navigation = useAdminNavigation();
  const toast = useToast();
  const destination = useChecklistDestination();
  const csv = useCsvImport('checklist-items', destination.options);
  const [submitted, setSubmitted] = useState(false);
  const nextVersion = csv.preview?.checklist?.version;

  async function submit() {
    setSubmitted(true);
    if (!destination.options) return;
    await csv.save(destination.options, ({ version }) => {
      toast(version ? `Versão ${version} publicada.` : 'O checklist já estava assim.', 'success');
      if (navigation.isFocused()) navigation.popTo('Checklists');
    });
    // After a conflict, the preview moves on to the version that someone else published.
    if (navigation.isFocused()) destination.targets.refresh();
  }

  return (
    <CsvImportFrame
      title="Importar itens de checklist"
      csv={csv}
      saveLabel={nextVersion ? `Publicar a versão ${nextVersion}` : undefined}
      fieldProblem={submitted && !destination.options ? 'Informe a NR e o título.' : undefined}
      onSave={submit}
    >
      <Fieldset legend="2. Destino">
        <DestinationFields destination={destination} showErrors={submitted} />
      </Fieldset>
    </CsvImportFrame>
  );
}
