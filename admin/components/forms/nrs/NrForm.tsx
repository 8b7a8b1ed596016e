import { zodResolver } from '@hookform/resolvers/zod';
import { type NrDraft, type NrEdit, nrEditSchema } from '@prumo/domain/dtos/nrEditing';
import { formatDay } from '@prumo/domain/rules/dates';
import { FormSwitch, FormText } from '@prumo/ui/fields/formFields';
import { Fieldset } from '@prumo/ui/layouts/Fieldset';
import type { ComponentProps, ReactNode } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { FormPage } from '../../layouts/FormPage';
import { AlertFields } from './AlertFields';
import { CorrectionsField } from './CorrectionsField';

interface NrFormProps extends Pick<ComponentProps<typeof FormPage>, 'title' | 'removal'> {
  draft: NrDraft;
  save: (edit: NrEdit, form: UseFormReturn<NrEdit>) => Promise<unknown>;
  /** Notices that go above the text. */
  children: ReactNode;
}

export function NrForm({ draft, save, children, ...page }: NrFormProps) {
  const form = useForm({ resolver: zodResolver(nrEditSchema), defaultValues: draft.edit });
  const { control } = form;
  const waits = draft.stage === 'waiting';
  return (
    <FormPage
      {...page}
      subtitle={`${draft.portaria} · D.O.U. de ${formatDay(draft.publishedOn)}`}
      form={form}
      save={(edit) => save(edit, form)}
      saveLabel={waits ? 'Agendar' : 'Publicar'}
      savedMessage={`${draft.nrId} ${waits ? 'agendada' : 'publicada'}.`}
    >
      {children}
      <Fieldset legend="1. Alerta">
        <AlertFields control={control} draft={draft} />
      </Fieldset>
      <Fieldset legend="2. Texto">
        <CorrectionsField control={control} draft={draft} />
      </Fieldset>
      <Fieldset legend="3. Dados da norma">
        <FormText control={control} name="title" label="Título" />
        <FormText
          control={control}
          name="pdfUrl"
          label="Endereço do PDF oficial"
          hint="As figuras apontam para este arquivo. Em branco, apontam para a página do Ministério."
          inputMode="url"
          nullable
        />
        {!waits && <FormSwitch control={control} name="revoked" label="Norma revogada" />}
      </Fieldset>
    </FormPage>
  );
}
