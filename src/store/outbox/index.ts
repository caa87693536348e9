import type { UserScope } from '../userScope';
import { CHAT_SENDERS } from './chatSenders';
import { createOutbox, type Outbox } from './createOutbox';
import { STUDY_SENDERS } from './studySenders';

export type { Outbox };
export type * from './types';

export function createUserOutbox(scope: UserScope): Outbox {
  return createOutbox(scope, [...CHAT_SENDERS, ...STUDY_SENDERS]);
}
