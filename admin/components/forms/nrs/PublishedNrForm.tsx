import type { NrDraft } from '@prumo/domain/dtos/nrEditing';
import type { NrChange } from '@prumo/domain/models/nr';
import { formatDay } from '@prumo/domain/rules/dates';
import { DetailLine } from '@prumo/ui/cards/DetailLine';
import { Notice } from '@prumo/ui/feedback/Notice';
import { useAdminNavigation } from '../../../hooks/useAdminNavigation';
import { useServerWrite } from '../../../hooks/useServerWrite';
import { NrForm } from './NrForm';

interface PublishedNrFormProps {
  draft: NrDraft;
  changes: NrChange[];
}

export function nameOfText({ stage, official, effectiveOn }: NrDraft) {
  if (stage === 'waiting' && effectiveOn) return `Texto de ${formatDay(effectiveOn)} em diante`;
  return official ? 'Texto atual' : 'Resumo';
}

export function PublishedNrForm({ draft, changes }: PublishedNrFormProps) {
  const { nrId, stage, official, edit } = draft;
  const navigation = useAdminNavigation();
  const write = useServerWrite();
  const path = `/nrs/${nrId}/${stage}`;
  const title = `${nrId} · ${nameOfText(draft)}`;
  const lastChange = changes.at(-1);
  const removal = {
    subject: title,
    consequence: 'Este texto não entrará no app. O atual continua como está.',
    remove: () => write('DELETE', `${path}?revision=${edit.revision}`),
  };
  return (
    <NrForm
      title={title}
      draft={draft}
      save={(values) => write('PUT', path, values)}
      removal={stage === 'waiting' ? removal : undefined}
    >
      {!official && (
        <Notice
          tone="warning"
          message="O app mostra este texto, marcado como resumo, até você importar o PDF oficial."
          action={{ label: 'Importar PDF', onPress: () => navigation.replace('NrImport') }}
        />
      )}
      {lastChange && (
        <DetailLine
          icon="bell-outline"
          text={`Último alerta, em ${formatDay(lastChange.date)}: ${lastChange.summary}`}
        />
      )}
    </NrForm>
  );
}
