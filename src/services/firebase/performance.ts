import type { FirebaseClient } from './client';

export type PerformanceService = Record<never, never>;

export function createPerformanceService(_client: FirebaseClient): PerformanceService {
  return {};
}
