import { nrId } from '@prumo/domain/models/fields';
import { z } from 'zod';

export const pushMessageSchema = z.object({ nrId, summary: z.string() });

export type PushMessage = z.infer<typeof pushMessageSchema>;
export type PushArrival = 'received' | 'tapped';
export type PushHandler = (message: PushMessage, how: PushArrival) => void;

/** Notifications about changed NRs. The sync writes the alerts, so the app works without one. */
export interface PushChannel {
  /** Asks the user only while the system still allows asking. */
  requestPermission(): Promise<boolean>;
  /** The address at which a server reaches this phone, or null where none can. */
  getToken(): Promise<string | null>;
  /** Calls the handler for each message, until the result is called. */
  onMessage(handler: PushHandler): () => void;
  /** Told of each alert that a sync writes. A channel that a server feeds leaves it out. */
  announce?(message: PushMessage): Promise<void>;
}
