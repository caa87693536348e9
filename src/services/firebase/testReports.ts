import type { FirebaseClient } from './client';

export type TestReportService = Record<never, never>;

export function createTestReportService(_client: FirebaseClient): TestReportService {
  return {};
}
