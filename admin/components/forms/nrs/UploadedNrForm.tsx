import type { NrUpload, NrWarning } from '@prumo/domain/dtos/nrEditing';
import { Notice } from '@prumo/ui/feedback/Notice';
import { useServerWrite } from '../../../hooks/useServerWrite';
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

interface UploadedNrFormProps {
  upload: Extract<NrUpload, { unchanged: false }>;
}

export function UploadedNrForm({ upload }: UploadedNrFormProps) {
  const { id, draft, warnings, droppedCorrections } = upload;
  const write = useServerWrite();
  return (
    <NrForm
      title={`Conferir a ${draft.nrId}`}
      draft={draft}
      save={(values) => write('POST', `/nr-uploads/${id}/publication`, values)}
    >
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
