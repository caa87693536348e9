import type { FirebaseClient } from './client';

export type ChatService = Record<never, never>;

export function createChatService(_client: FirebaseClient): ChatService {
  return {};
}
