import { MAX_LENGTH, type Remark } from '@prumo/domain/models/audit';
import { hasBadDueDate } from '@prumo/domain/rules/audit';
import { Button } from '@prumo/ui/fields/Button';
import { DateField } from '@prumo/ui/fields/DateField';
import { TextField } from '@prumo/ui/fields/TextField';
import { Stack } from '@prumo/ui/layouts/Stack';
import { useState } from 'react';
import type { ItemAddress } from '../../../store/audits/auditsSlice';
import { PhotoField } from './PhotoField';

interface RemarkFieldsProps {
  item: ItemAddress;
  remark: Remark;
  /** Only a non-compliant item takes an action plan. */
  isFinding: boolean;
  showErrors: boolean;
  onChange: (change: Partial<Remark>) => void;
}

const FULL_DATE_LENGTH = 10;

const lengthHint = (text: string, max: number) =>
  text.length > max * 0.8 ? `${text.length} de ${max} caracteres` : undefined;

function ActionPlanFields({ remark, showErrors, onChange }: RemarkFieldsProps) {
  const { action, responsible, dueDate } = remark;
  const [open, setOpen] = useState(Boolean(action || responsible || dueDate));
  if (!open) {
    return (
      <Button
        variant="outlined"
        icon="clipboard-edit-outline"
        label="Plano de ação"
        onPress={() => setOpen(true)}
      />
    );
  }
  const badDate = hasBadDueDate(remark) && (showErrors || dueDate.length === FULL_DATE_LENGTH);
  return (
    <>
      <TextField
        label="Ação corretiva"
        lines={2}
        maxLength={MAX_LENGTH.action}
        hint={lengthHint(action, MAX_LENGTH.action)}
        value={action}
        onChange={(text) => onChange({ action: text })}
      />
      <TextField
        label="Responsável (função)"
        maxLength={MAX_LENGTH.responsible}
        value={responsible}
        onChange={(text) => onChange({ responsible: text })}
      />
      <DateField
        label="Prazo"
        error={badDate ? 'Informe uma data válida ou deixe em branco.' : undefined}
        value={dueDate}
        onChange={(day) => onChange({ dueDate: day })}
      />
    </>
  );
}

/** An item's note, photos and action plan. Every keystroke goes straight to the store. */
export function RemarkFields(props: RemarkFieldsProps) {
  const { item, remark, isFinding, onChange } = props;
  return (
    <Stack>
      <TextField
        label="Observação"
        lines={3}
        maxLength={MAX_LENGTH.note}
        hint={lengthHint(remark.note, MAX_LENGTH.note)}
        value={remark.note}
        onChange={(note) => onChange({ note })}
      />
      <PhotoField item={item} paths={remark.photoUris} />
      {isFinding && <ActionPlanFields {...props} />}
    </Stack>
  );
}
