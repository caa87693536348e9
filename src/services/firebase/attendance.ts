import type { FirebaseClient } from './client';

export type AttendanceService = Record<never, never>;

export function createAttendanceService(_client: FirebaseClient): AttendanceService {
  return {};
}
