import type { FirebaseClient } from './client';

export type DeletionRequestService = Record<never, never>;

export function createDeletionRequestService(_client: FirebaseClient): DeletionRequestService {
  return {};
}
