import { Notice } from '@prumo/ui/feedback/Notice';
import { IconButton } from '@prumo/ui/fields/IconButton';
import { AppBar } from '@prumo/ui/layouts/AppBar';
import type { ReactNode } from 'react';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { saveNow } from '../../store/store';

interface ScreenBarProps {
  title: string;
  actions?: ReactNode;
  onBack?: () => void;
}

/** The bar of every screen. A failed write shows under it until a later one succeeds. */
export function ScreenBar({ title, actions, onBack }: ScreenBarProps) {
  const dispatch = useAppDispatch();
  const writeFailed = useAppSelector(({ storage }) => storage.writeFailed);
  const back = onBack && (
    <IconButton icon="arrow-left" label="Voltar" color="onBrand" onPress={onBack} />
  );
  return (
    <>
      <AppBar title={title} leading={back} actions={actions} />
      {writeFailed && (
        <Notice
          tone="error"
          message="As últimas alterações não foram salvas. Libere espaço no aparelho sem fechar o Prumo."
          action={{ label: 'Salvar de novo', onPress: () => dispatch(saveNow()) }}
        />
      )}
    </>
  );
}
