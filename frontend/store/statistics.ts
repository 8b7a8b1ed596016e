import type { EventName } from '@prumo/domain/dtos/events';
import type { AppThunk } from './store';

/** Sends a statistic. Nobody waits for it, and one that does not arrive is dropped. */
export const track =
  (name: EventName): AppThunk =>
  (_dispatch, _getState, { server, installationId }) => {
    server.post('/events', { installationId, name }).catch(() => undefined);
  };
