import { Notice } from '@prumo/ui/feedback/Notice';
import { SwitchField } from '@prumo/ui/fields/SwitchField';
import { Stack } from '@prumo/ui/layouts/Stack';
import { useNrAlertsSetting } from '../../../hooks/nrs/useNrAlertsSetting';

export function NrAlertsSwitch() {
  const { on, denied, turn } = useNrAlertsSetting();
  return (
    <Stack>
      <SwitchField
        label="Alertas de NR"
        hint="Avisa quando uma NR muda. Mesmo desligado, as mudanças ficam na lista do sino."
        value={on}
        onChange={turn}
      />
      {denied && (
        <Notice
          tone="warning"
          message="O aparelho bloqueia as notificações do Prumo. Permita-as nos ajustes do sistema. Até lá, os alertas ficam só na lista do sino."
        />
      )}
    </Stack>
  );
}
