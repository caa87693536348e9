import type { FirebaseClient } from './client';

export type DoubtService = Record<never, never>;

export function createDoubtService(_client: FirebaseClient): DoubtService {
  return {};
}
