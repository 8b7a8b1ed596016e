import { useToast } from '@prumo/ui/feedback/Toast';
import { DeleteButton } from '@prumo/ui/fields/DeleteButton';
import { Page } from '@prumo/ui/layouts/Page';
import { PageTitle } from '@prumo/ui/layouts/PageTitle';
import { type ReactNode, useEffect, useState } from 'react';
import { type FieldValues, type UseFormReturn, useFormState } from 'react-hook-form';
import { useAdminNavigation } from '../../hooks/useAdminNavigation';
import { useAttempt } from '../../hooks/useAttempt';
import { LeaveGuard } from '../navigation/LeaveGuard';
import { ActionBar } from './ActionBar';

interface FormPageProps<Typed extends FieldValues, Valid> {
  title: string;
  subtitle?: string;
  /** Keep the record's revision among its values, so that a save says which copy it was based on. */
  form: UseFormReturn<Typed, unknown, Valid>;
  save: (values: Valid) => Promise<unknown>;
  saveLabel?: string;
  savedMessage?: string;
  /** Adds a delete button, which asks first. */
  removal?: { subject: string; consequence: string; remove: () => Promise<unknown> };
  children: ReactNode;
}

/** The frame of every form. It goes back once the server has accepted; a refusal keeps what was typed. */
export function FormPage<Typed extends FieldValues, Valid>(props: FormPageProps<Typed, Valid>) {
  const { title, subtitle, form, save, removal, children } = props;
  const { saveLabel = 'Salvar', savedMessage = 'Alterações salvas.' } = props;
  const navigation = useAdminNavigation();
  const toast = useToast();
  const { attempt, busy, failure, clearFailure } = useAttempt();
  const { isDirty, isSubmitted, errors } = useFormState({ control: form.control });
  const [outcome, setOutcome] = useState<string>();

  // After a render, so that the guard has let go by then.
  useEffect(() => {
    if (!outcome) return;
    toast(outcome, 'success');
    navigation.goBack();
  }, [outcome, navigation, toast]);

  // A form that was reset no longer holds what the server refused.
  useEffect(() => {
    if (!isSubmitted) clearFailure();
  }, [isSubmitted, clearFailure]);

  const finishWith = (work: () => Promise<unknown>, message: string) =>
    attempt(() => work().then(() => setOutcome(message)));
  const submit = form.handleSubmit((values) => finishWith(() => save(values), savedMessage));
  const deleteButton = removal && (
    <DeleteButton
      label="Excluir registro"
      subject={removal.subject}
      consequence={removal.consequence}
      onDelete={() => finishWith(removal.remove, 'Registro excluído.')}
    />
  );
  const problem = Object.keys(errors).length > 0 ? 'Corrija os campos marcados.' : failure?.message;

  return (
    <>
      <Page>
        <PageTitle title={title} subtitle={subtitle} trailing={deleteButton} />
        {children}
      </Page>
      <ActionBar problem={problem} action={{ label: saveLabel, busy, onPress: submit }} />
      <LeaveGuard unsaved={isDirty && !outcome} />
    </>
  );
}
