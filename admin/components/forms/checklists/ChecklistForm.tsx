import { zodResolver } from '@hookform/resolvers/zod';
import {
  type Checklist,
  checklistEditSchema,
  MAX_CHECKLIST_ITEMS,
} from '@prumo/domain/models/checklist';
import { formatDay } from '@prumo/domain/rules/dates';
import { DetailLine } from '@prumo/ui/cards/DetailLine';
import { FormSelect, FormText } from '@prumo/ui/fields/formFields';
import { useForm, useWatch } from 'react-hook-form';
import { useNrEntries } from '../../../hooks/nrs/useNrEntries';
import { useServerWrite } from '../../../hooks/useServerWrite';
import { FormPage } from '../../layouts/FormPage';
import { OrderedRows } from '../OrderedRows';
import { ChecklistItemFields } from './ChecklistItemFields';

interface ChecklistFormProps {
  /** Absent for a new one. */
  checklist?: Checklist;
}

const newItem = (section = '') => ({
  section,
  text: '',
  reference: '',
  infractionCode: null,
  infractionGrade: null,
});

export function ChecklistForm({ checklist }: ChecklistFormProps) {
  const write = useServerWrite();
  const nrs = useNrEntries().data ?? [];
  const form = useForm({
    resolver: zodResolver(checklistEditSchema),
    defaultValues: checklist ?? { version: 0, nrId: '', title: '', items: [newItem()] },
  });
  const { control, getValues } = form;
  const nrId = useWatch({ control, name: 'nrId' });
  const lastChange = nrs.find(({ id }) => id === nrId)?.changes.at(-1);
  const path = checklist ? `/checklists/${checklist.id}` : '/checklists';
  const nextVersion = getValues('version') + 1;

  function summaryOf(index: number) {
    const { section, text, reference } = getValues(`items.${index}`);
    return `${section} · ${reference}\n${text}`;
  }

  return (
    <FormPage
      title={checklist ? 'Editar checklist' : 'Novo checklist'}
      subtitle="Auditorias já iniciadas ficam com a versão em que começaram."
      form={form}
      save={(values) => write(checklist ? 'PUT' : 'POST', path, values)}
      saveLabel={`Publicar a versão ${nextVersion}`}
      savedMessage={`Versão ${nextVersion} publicada.`}
      removal={
        checklist && {
          subject: checklist.title,
          consequence: 'O checklist sai do app. As auditorias feitas com ele continuam.',
          remove: () => write('DELETE', `${path}?revision=${getValues('version')}`),
        }
      }
    >
      <FormSelect
        control={control}
        name="nrId"
        label="NR"
        options={nrs.map(({ id, title }) => ({ value: id, label: `${id} · ${title}` }))}
      />
      {lastChange && (
        <DetailLine
          icon="bell-outline"
          text={`Última alteração da NR, em ${formatDay(lastChange.date)}: ${lastChange.summary}`}
        />
      )}
      <FormText control={control} name="title" label="Título" />
      <OrderedRows
        control={control}
        name="items"
        noun="Item"
        max={MAX_CHECKLIST_ITEMS}
        newRow={() => newItem(getValues('items').at(-1)?.section)}
        summaryOf={checklist && summaryOf}
      >
        {(index) => <ChecklistItemFields control={control} index={index} />}
      </OrderedRows>
    </FormPage>
  );
}
