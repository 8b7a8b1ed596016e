import { countOf } from '@prumo/domain/rules/text';
import { IconButton } from '@prumo/ui/fields/IconButton';
import { useUnreadAlertCount } from '../../../hooks/nrs/useUnreadAlertCount';
import { useAppNavigation } from '../../../hooks/useAppNavigation';

export function AlertsButton() {
  const navigation = useAppNavigation();
  const unread = useUnreadAlertCount();
  return (
    <IconButton
      icon="bell-outline"
      color="onBrand"
      label={
        unread > 0 ? `Alertas de NR: ${countOf(unread, 'não lido', 'não lidos')}` : 'Alertas de NR'
      }
      badge={unread}
      onPress={() => navigation.navigate('NrAlerts')}
    />
  );
}
