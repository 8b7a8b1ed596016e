import { countOf } from '@prumo/domain/rules/text';
import { Button } from '@prumo/ui/fields/Button';
import { FormSelect } from '@prumo/ui/fields/formFields';
import { Fieldset } from '@prumo/ui/layouts/Fieldset';
import { Page } from '@prumo/ui/layouts/Page';
import { PageTitle } from '@prumo/ui/layouts/PageTitle';
import { FormProvider } from 'react-hook-form';
import { AuditDetailsFields } from '../../components/forms/audits/AuditDetailsFields';
import { NothingPublished } from '../../components/lists/NothingPublished';
import { LeaveGuard } from '../../components/navigation/LeaveGuard';
import { useNewAudit } from '../../hooks/audits/useNewAudit';

const NEVER_SYNCED =
  'Conecte-se uma vez para baixar os checklists. Depois eles funcionam sem sinal.';

export function NewAuditScreen() {
  const { checklists, form, start } = useNewAudit();
  const { dirtyFields, isSubmitting } = form.formState;
  const options = checklists.data?.map(({ id, nrId, title, items }) => ({
    value: id,
    label: `${nrId} · ${title}`,
    caption: countOf(items.length, 'item', 'itens'),
  }));

  return (
    <Page load={{ ...checklists, problem: NEVER_SYNCED }}>
      <PageTitle title="Nova auditoria" subtitle="Escolha o checklist e identifique o local." />
      {options?.length === 0 && (
        <NothingPublished
          icon="format-list-checks"
          title="Nenhum checklist publicado"
          load={checklists}
        />
      )}
      {options && options.length > 0 && (
        <FormProvider {...form}>
          <Fieldset legend="1. O que inspecionar">
            <FormSelect
              control={form.control}
              name="checklistId"
              label="Checklist"
              options={options}
            />
          </Fieldset>
          <Fieldset legend="2. Identificação">
            <AuditDetailsFields />
          </Fieldset>
          <Button icon="play" label="Começar auditoria" busy={isSubmitting} onPress={start} />
        </FormProvider>
      )}
      <LeaveGuard unsaved={Boolean(dirtyFields.site || dirtyFields.auditor)} />
    </Page>
  );
}
