import { LoadFallback } from '@prumo/ui/feedback/LoadFallback';
import { SelectField } from '@prumo/ui/fields/SelectField';
import { TextField } from '@prumo/ui/fields/TextField';
import type { ChecklistDestination } from '../../../hooks/csv/useChecklistDestination';
import { useNrEntries } from '../../../hooks/nrs/useNrEntries';
import { NEW_RECORD } from '../../../hooks/useAdminNavigation';
import { EitherChoice } from './EitherChoice';

interface DestinationFieldsProps {
  destination: ChecklistDestination;
  showErrors: boolean;
}

export function DestinationFields({ destination, showErrors }: DestinationFieldsProps) {
  const { targets, target, choice, change } = destination;
  const errors = showErrors ? destination.errors : undefined;
  const nrs = useNrEntries();
  if (!targets.data || !nrs.data) return <LoadFallback load={targets.data ? nrs : targets} />;

  const checklists = targets.data.map(({ id, nrId, title, version }) => ({
    value: id,
    label: `${nrId} · ${title}`,
    caption: `Versão ${version}`,
  }));
  return (
    <>
      <SelectField
        label="Checklist"
        options={[{ value: NEW_RECORD, label: 'Novo checklist' }, ...checklists]}
        value={target?.id ?? NEW_RECORD}
        hint="É publicado ao importar. As auditorias já iniciadas não mudam."
        onChange={(id) => change({ id })}
      />
      {target ? (
        <EitherChoice
          label="Itens atuais"
          off={{
            title: 'Acrescentar',
            caption: 'Os itens atuais ficam, e os novos se juntam a eles.',
          }}
          on={{ title: 'Substituir', caption: 'A próxima versão terá só os itens do arquivo.' }}
          value={choice.replace}
          onChange={(replace) => change({ replace })}
        />
      ) : (
        <>
          <SelectField
            label="NR"
            options={nrs.data
              .filter(({ revoked }) => !revoked)
              .map(({ id, title }) => ({ value: id, label: id, caption: title }))}
            value={choice.nrId}
            error={errors?.nrId?.[0]}
            onChange={(nrId) => change({ nrId })}
          />
          <TextField
            label="Título"
            value={choice.title}
            error={errors?.title?.[0]}
            onChange={(title) => change({ title })}
          />
        </>
      )}
    </>
  );
}
