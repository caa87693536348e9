import { rejectNotConfigured, type FeedItem, type Language } from '@lamplight/domain';

export interface PushMessage {
  token: string;
  /** The payload that `PushService.onMessage` reports on the device. */
  item: FeedItem;
  /** The reader's language, for a vendor that needs display text from the server. */
  language: Language;
}

export interface PushSender {
  /** Resolves to the tokens that the vendor no longer accepts. */
  sendMessages(messages: PushMessage[]): Promise<{ invalidTokens: string[] }>;
}

export const unconfiguredPushSender: PushSender = {
  sendMessages: () => rejectNotConfigured('push'),
};
