import type { FirebaseClient } from './client';

export type HandRaiseService = Record<never, never>;

export function createHandRaiseService(_client: FirebaseClient): HandRaiseService {
  return {};
}
