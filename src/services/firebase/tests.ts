import type { FirebaseClient } from './client';

export type TestService = Record<never, never>;

export function createTestService(_client: FirebaseClient): TestService {
  return {};
}
