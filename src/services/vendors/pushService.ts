import { rejectNotConfigured, type FeedItem } from '@lamplight/domain';
import type { Unsubscribe } from '../device';

export interface PushService {
  /** Obtains this installation's token and reports it to `onToken`. It shows no prompt. */
  register(): Promise<void>;
  /** Also reports each token with which the vendor replaces the last one. */
  onToken(listener: (token: string) => void): Unsubscribe;
  /** Reports the `item` of each message that the server sent to this installation's token. */
  onMessage(listener: (item: FeedItem) => void): Unsubscribe;
}

export const unconfiguredPushService: PushService = {
  register: () => rejectNotConfigured('push'),
  onToken: () => () => undefined,
  onMessage: () => () => undefined,
};
