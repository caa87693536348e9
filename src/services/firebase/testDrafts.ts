import type { FirebaseClient } from './client';

export type TestDraftService = Record<never, never>;

export function createTestDraftService(_client: FirebaseClient): TestDraftService {
  return {};
}
