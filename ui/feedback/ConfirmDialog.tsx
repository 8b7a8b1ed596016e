import { Button, type ButtonProps, ButtonRow } from '../fields/Button';
import { AppText } from '../theme/AppText';
import { Dialog } from './Dialog';

interface ConfirmDialogProps {
  title: string;
  /** The thing that the question is about. */
  subject?: string;
  consequence: string;
  confirm: ButtonProps;
  cancelLabel?: string;
  onCancel: () => void;
}

export function ConfirmDialog({
  title,
  subject,
  consequence,
  confirm,
  cancelLabel = 'Cancelar',
  onCancel,
}: ConfirmDialogProps) {
  const actions = (
    <ButtonRow>
      <Button variant="outlined" label={cancelLabel} onPress={onCancel} />
      <Button {...confirm} />
    </ButtonRow>
  );
  return (
    <Dialog title={title} actions={actions} onClose={onCancel}>
      {subject ? <AppText variant="title">{subject}</AppText> : null}
      <AppText color="muted">{consequence}</AppText>
    </Dialog>
  );
}
