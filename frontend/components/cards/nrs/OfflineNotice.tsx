import { Notice } from '@prumo/ui/feedback/Notice';
import { useOfflineMessage } from '../../../hooks/nrs/useOfflineMessage';

export function OfflineNotice() {
  const message = useOfflineMessage();
  return message && <Notice icon="cloud-off-outline" tone="muted" message={message} />;
}
