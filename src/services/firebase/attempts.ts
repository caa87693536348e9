import type { FirebaseClient } from './client';

export type AttemptService = Record<never, never>;

export function createAttemptService(_client: FirebaseClient): AttemptService {
  return {};
}
