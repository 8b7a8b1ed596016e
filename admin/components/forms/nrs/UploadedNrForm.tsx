import { Refusal } from '@prumo/domain/dtos/errors';
import type { NrEdit, NrUpload, NrWarning } from '@prumo/domain/dtos/nrEditing';
import { carryNrEdit } from '@prumo/domain/rules/nrEdits';
import { Notice } from '@prumo/ui/feedback/Notice';
import { useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useServerWrite } from '../../../hooks/useServerWrite';
import { asFailure } from '../../../services/serverClient';
import { NrForm } from './NrForm';

const WARNINGS: Record<NrWarning, string> = {
  behind_catalogue:
    'Esta NR tem portaria mais nova que as deste arquivo. Procure o PDF atual na página do Ministério.',
  replaced_before:
    'Este texto já foi publicado e depois substituído. Só publique se ele for mesmo o que vale hoje.',
  no_text_in_force:
    'O texto que vale hoje ainda não foi importado. Sem ele, o app mostra só o resumo até a nova vigência.',
  replaces_waiting: 'Este arquivo toma o lugar do texto futuro que já estava agendado.',
  newer_than_waiting:
    'Há um texto agendado, que não é mais novo que este e vai substituí-lo. Depois de publicar, abra a NR para conferi-lo.',
};

const COMPARED_AGAIN =
  'A NR mudou enquanto você conferia, e o arquivo foi comparado de novo. O que você digitou foi mantido: confira e publique outra vez.';
const PUBLISHED_MEANWHILE =
  'Este texto foi publicado enquanto você conferia. Para aplicar suas correções, abra a NR em outra aba e copie-as daqui.';

interface UploadedNrFormProps {
  firstReading: Extract<NrUpload, { unchanged: false }>;
  readAgain: () => Promise<NrUpload>;
}

export function UploadedNrForm({ firstReading, readAgain }: UploadedNrFormProps) {
  const [{ id, draft, warnings, droppedCorrections }, setReading] = useState(firstReading);
  const write = useServerWrite();

  const publish = (edit: NrEdit, form: UseFormReturn<NrEdit>) =>
    write('POST', `/nr-uploads/${id}/publication`, edit).catch(async (error: unknown) => {
      if (asFailure(error).code !== 'edit_conflict') throw error;
      const reading = await readAgain();
      if (reading.unchanged) throw new Refusal('edit_conflict', PUBLISHED_MEANWHILE);
      setReading(reading);
      const carried = carryNrEdit(form.getValues(), draft.edit, reading.draft.edit);
      form.reset(carried, { keepDefaultValues: true, keepIsSubmitted: true });
      throw new Refusal('edit_conflict', COMPARED_AGAIN);
    });

  return (
    <NrForm title={`Conferir a ${draft.nrId}`} draft={draft} save={publish}>
      {draft.alerts === 'if_change' && (
        <Notice icon="file-compare" message={`O que este arquivo muda: ${draft.edit.summary}.`} />
      )}
      {warnings.map((warning) => (
        <Notice key={warning} tone="warning" message={WARNINGS[warning]} />
      ))}
      {droppedCorrections.length > 0 && (
        <Notice
          tone="warning"
          message={`A nova redação toma o lugar das correções feitas em: ${droppedCorrections.join('; ')}. Confira esses trechos.`}
        />
      )}
    </NrForm>
  );
}
