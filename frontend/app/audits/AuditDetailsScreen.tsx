import { Button } from '@prumo/ui/fields/Button';
import { Page } from '@prumo/ui/layouts/Page';
import { PageTitle } from '@prumo/ui/layouts/PageTitle';
import { FormProvider } from 'react-hook-form';
import { AuditDetailsFields } from '../../components/forms/audits/AuditDetailsFields';
import { useAuditDetailsForm } from '../../hooks/audits/useAuditDetailsForm';
import type { ScreenProps } from '../../hooks/useAppNavigation';

export function AuditDetailsScreen({ route, navigation }: ScreenProps<'AuditDetails'>) {
  const form = useAuditDetailsForm(route.params.auditId);
  return (
    <Page>
      <PageTitle title="Identificação" subtitle="Local, auditor e data, como saem no relatório." />
      <FormProvider {...form}>
        <AuditDetailsFields />
      </FormProvider>
      <Button icon="check" label="Pronto" onPress={form.handleSubmit(() => navigation.goBack())} />
    </Page>
  );
}
