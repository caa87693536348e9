import type { FirebaseClient } from './client';

export type BatchService = Record<never, never>;

export function createBatchService(_client: FirebaseClient): BatchService {
  return {};
}
