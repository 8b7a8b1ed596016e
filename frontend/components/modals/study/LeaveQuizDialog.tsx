import { ConfirmDialog } from '@prumo/ui/feedback/ConfirmDialog';
import type { DiscardDialog } from '@prumo/ui/feedback/DiscardDialog';
import type { ComponentProps } from 'react';

export function LeaveQuizDialog({ onDiscard, onKeep }: ComponentProps<typeof DiscardDialog>) {
  return (
    <ConfirmDialog
      title="Sair do quiz?"
      consequence="As respostas deste quiz não serão guardadas."
      cancelLabel="Continuar"
      confirm={{ label: 'Sair', destructive: true, onPress: onDiscard }}
      onCancel={onKeep}
    />
  );
}
