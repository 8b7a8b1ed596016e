import { Notice } from '@prumo/ui/feedback/Notice';
import { Spinner } from '@prumo/ui/feedback/Spinner';
import { Button } from '@prumo/ui/fields/Button';
import { Fieldset } from '@prumo/ui/layouts/Fieldset';
import { Page } from '@prumo/ui/layouts/Page';
import { PageTitle } from '@prumo/ui/layouts/PageTitle';
import type { ReactNode } from 'react';
import type { CsvImport } from '../../../hooks/csv/useCsvImport';
import { saveCsvTemplate } from '../../../services/saveCsvTemplate';
import { ActionBar } from '../../layouts/ActionBar';
import { CsvPreviewList } from '../../lists/csv/CsvPreviewList';
import { CsvProblemList } from '../../lists/csv/CsvProblemList';
import { FilePicker } from '../FilePicker';
import { CsvGuide } from './CsvGuide';

// Workbooks can be picked too, so that their owner learns how to save them.
const FILE_TYPES = ['.csv', '.tsv', '.txt', '.xlsx', '.xls', '.ods'];
const FILE_FAULTS = ['invalid_file', 'too_large'];
const DESTINATION_FAULTS = ['duplicate', 'not_allowed', 'not_found'];

interface CsvImportFrameProps {
  title: string;
  csv: CsvImport;
  /** Absent while there is nothing to save. */
  saveLabel?: string;
  fieldProblem?: string;
  onSave: () => void;
  /** The choices, shown once the file itself is sound. */
  children: ReactNode;
}

export function CsvImportFrame(props: CsvImportFrameProps) {
  const { title, csv, saveLabel, fieldProblem, onSave, children } = props;
  const { resource, file, waiting, preview, refusal } = csv;
  const ready = preview?.problems.length === 0;
  const choosing = ready || DESTINATION_FAULTS.includes(refusal?.code ?? '');
  const mayRetry = refusal && !choosing && !FILE_FAULTS.includes(refusal.code);
  const problem = choosing && (refusal?.message ?? fieldProblem ?? csv.saveFailure?.message);

  const templateButton = (
    <Button
      variant="outlined"
      icon="download-outline"
      label="Baixar modelo"
      onPress={() => saveCsvTemplate(resource)}
    />
  );
  return (
    <>
      <Page>
        <PageTitle
          title={title}
          subtitle="Envie uma planilha em CSV e confira a prévia antes de salvar."
          trailing={templateButton}
        />
        <Fieldset legend="1. Arquivo">
          <FilePicker
            label="Escolher o arquivo CSV"
            types={FILE_TYPES}
            file={file}
            disabled={csv.saving}
            onChange={csv.chooseFile}
          />
          {refusal && !choosing && (
            <Notice
              tone="error"
              message={refusal.message}
              action={mayRetry ? { label: 'Tentar de novo', onPress: csv.readAgain } : undefined}
            />
          )}
          {!preview && !choosing && <CsvGuide resource={resource} />}
        </Fieldset>
        {choosing && children}
        {waiting && !preview && <Spinner />}
        {preview &&
          (ready ? <CsvPreviewList preview={preview} /> : <CsvProblemList preview={preview} />)}
      </Page>
      <ActionBar
        problem={problem}
        action={{
          label: (ready && saveLabel) || 'Importar',
          disabled: !ready || !saveLabel || waiting,
          busy: csv.saving,
          onPress: onSave,
        }}
      />
    </>
  );
}
