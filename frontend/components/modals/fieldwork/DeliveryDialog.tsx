import type { DailyTalk } from '@prumo/domain/models/fieldwork';
import { Dialog } from '@prumo/ui/feedback/Dialog';
import { Button } from '@prumo/ui/fields/Button';
import { FormNumber } from '@prumo/ui/fields/formFields';
import { AppText } from '@prumo/ui/theme/AppText';
import { useDeliveryForm } from '../../../hooks/fieldwork/useDeliveryForm';

interface DeliveryDialogProps {
  talk: DailyTalk;
  onClose: () => void;
}

export function DeliveryDialog({ talk, onClose }: DeliveryDialogProps) {
  const { control, save } = useDeliveryForm(talk, onClose);
  return (
    <Dialog
      title="DDS ministrado"
      actions={<Button icon="check" label="Registrar" onPress={save} />}
      onClose={onClose}
    >
      <AppText color="muted">O registro leva a data de hoje e fica só neste aparelho.</AppText>
      <FormNumber
        control={control}
        name="headcount"
        label="Participantes"
        hint="De 1 a 999."
        autoFocus
        onSubmitEditing={save}
      />
    </Dialog>
  );
}
