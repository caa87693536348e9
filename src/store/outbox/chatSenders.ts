import type { ChatParticipants } from '@lamplight/domain';
import type { OutboxSender } from './types';

export type MessagePayload = ChatParticipants & { text: string };

/** Enqueue with the thread's ID as `queueId`, so that its messages arrive in order. */
export const messageSender: OutboxSender<MessagePayload> = {
  kind: 'messages',
  send: ({ id, payload }, { services, userId }) =>
    services.chat.sendMessage({ ...payload, id, senderId: userId }),
};

export const CHAT_SENDERS: OutboxSender<unknown>[] = [messageSender];
