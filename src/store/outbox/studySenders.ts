import type { OutboxSender } from './types';

export const STUDY_SENDERS: OutboxSender<unknown>[] = [];
