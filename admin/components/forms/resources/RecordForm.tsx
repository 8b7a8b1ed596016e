import { zodResolver } from '@hookform/resolvers/zod';
import { FormSwitch } from '@prumo/ui/fields/formFields';
import { type ReactNode, useState } from 'react';
import { FormProvider, useForm, useWatch } from 'react-hook-form';
import type { z } from 'zod';
import { useServerWrite } from '../../../hooks/useServerWrite';
import type { RecordValues, Resource, SavedRecord } from '../../../resources/describeResource';
import { FormPage } from '../../layouts/FormPage';
import { DescribedField } from './DescribedField';

interface RecordFormProps {
  resource: Resource;
  saved?: SavedRecord;
  /** Turns what was typed into what the server takes. */
  schema: z.ZodType<RecordValues, RecordValues>;
  values: RecordValues;
  /** Fields of the resource's own, after the described ones. They find the form by context. */
  children?: ReactNode;
}

export function RecordForm({ resource, saved, schema, values, children }: RecordFormProps) {
  const write = useServerWrite();
  const form = useForm({ resolver: zodResolver(schema), defaultValues: values });
  const published = Boolean(useWatch({ control: form.control, name: 'published' }));
  // A reread must not lend its newer revision to values that came from this one.
  const [opened] = useState(saved);
  const path = opened ? `/${resource.name}/${opened.id}` : `/${resource.name}`;

  return (
    <FormProvider {...form}>
      <FormPage
        title={opened ? resource.editTitle : resource.addTitle}
        subtitle={resource.subtitle}
        form={form}
        save={(input) =>
          write(opened ? 'PUT' : 'POST', path, { ...input, published, revision: opened?.revision })
        }
        saveLabel={published ? 'Salvar e publicar' : 'Salvar rascunho'}
        savedMessage={published ? 'Registro publicado.' : 'Rascunho salvo.'}
        removal={
          opened && {
            subject: opened.title,
            consequence: 'O registro sai do painel e do app, e não pode ser recuperado.',
            remove: () => write('DELETE', `${path}?revision=${opened.revision}`),
          }
        }
      >
        {resource.fields.map((field) => (
          <DescribedField key={field.name} field={field} />
        ))}
        {children}
        <FormSwitch
          control={form.control}
          name="published"
          label="Publicar no app"
          hint="Desligado, o registro fica como rascunho, que só os editores veem."
        />
      </FormPage>
    </FormProvider>
  );
}
