import { type AuditDetails, MAX_LENGTH } from '@prumo/domain/models/audit';
import { FormDate, FormText } from '@prumo/ui/fields/formFields';
import { useFormContext } from 'react-hook-form';

/** Site, auditor and date, for any form that has them. */
export function AuditDetailsFields() {
  const { control } = useFormContext<AuditDetails>();
  return (
    <>
      <FormText
        control={control}
        name="site"
        label="Local"
        placeholder="Obra, setor ou unidade"
        maxLength={MAX_LENGTH.site}
      />
      <FormText
        control={control}
        name="auditor"
        label="Auditor (opcional)"
        hint="Sai no relatório e fica só neste aparelho."
        autoCapitalize="words"
        maxLength={MAX_LENGTH.auditor}
        nullable
      />
      <FormDate control={control} name="date" label="Data" />
    </>
  );
}
