import type { OutboxSender } from './types';

export const CHAT_SENDERS: OutboxSender<unknown>[] = [];
