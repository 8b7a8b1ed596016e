import { ConfirmDialog } from './ConfirmDialog';

interface DiscardDialogProps {
  onDiscard: () => void;
  onKeep: () => void;
}

export function DiscardDialog({ onDiscard, onKeep }: DiscardDialogProps) {
  return (
    <ConfirmDialog
      title="Sair sem salvar?"
      consequence="O que você preencheu aqui será perdido."
      cancelLabel="Continuar editando"
      confirm={{ label: 'Descartar', destructive: true, onPress: onDiscard }}
      onCancel={onKeep}
    />
  );
}
