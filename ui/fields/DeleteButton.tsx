import { useState } from 'react';
import { ConfirmDialog } from '../feedback/ConfirmDialog';
import type { ColorName } from '../theme/colors';
import { IconButton } from './IconButton';

interface DeleteButtonProps {
  label: string;
  subject?: string;
  consequence: string;
  color?: ColorName;
  onDelete: () => void;
}

/** Asks first. */
export function DeleteButton({ label, color = 'error', onDelete, ...question }: DeleteButtonProps) {
  const [asking, setAsking] = useState(false);

  function confirm() {
    setAsking(false);
    onDelete();
  }

  return (
    <>
      <IconButton
        icon="delete-outline"
        label={label}
        color={color}
        onPress={() => setAsking(true)}
      />
      {asking && (
        <ConfirmDialog
          {...question}
          title={`${label}?`}
          confirm={{ label: 'Excluir', destructive: true, onPress: confirm }}
          onCancel={() => setAsking(false)}
        />
      )}
    </>
  );
}
