import type { FirebaseClient } from './client';

export type MaterialService = Record<never, never>;

export function createMaterialService(_client: FirebaseClient): MaterialService {
  return {};
}
