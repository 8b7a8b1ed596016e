import { ConfirmDialog } from './ConfirmDialog';

const FORM_WORDING = {
  title: 'Sair sem salvar?',
  consequence: 'O que você preencheu aqui será perdido.',
  keep: 'Continuar editando',
  discard: 'Descartar',
};

export type DiscardWording = typeof FORM_WORDING;

interface DiscardDialogProps {
  wording?: DiscardWording;
  onDiscard: () => void;
  onKeep: () => void;
}

export function DiscardDialog({ wording = FORM_WORDING, onDiscard, onKeep }: DiscardDialogProps) {
  const { keep, discard, ...question } = wording;
  return (
    <ConfirmDialog
      {...question}
      cancelLabel={keep}
      confirm={{ label: discard, destructive: true, onPress: onDiscard }}
      onCancel={onKeep}
    />
  );
}
