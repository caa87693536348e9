import type { FirebaseClient } from './client';

export type SessionService = Record<never, never>;

export function createSessionService(_client: FirebaseClient): SessionService {
  return {};
}
