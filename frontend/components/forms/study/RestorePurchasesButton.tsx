import { Button } from '@prumo/ui/fields/Button';
import { useStoreRequest } from '../../../hooks/study/useStoreRequest';
import { restorePurchases } from '../../../store/study/purchases';

export function RestorePurchasesButton() {
  const { busy, send } = useStoreRequest();
  return (
    <Button
      variant="outlined"
      icon="restore"
      label="Restaurar compras"
      busy={busy}
      onPress={() => send(restorePurchases())}
    />
  );
}
