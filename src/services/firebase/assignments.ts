import type { FirebaseClient } from './client';

export type AssignmentService = Record<never, never>;

export function createAssignmentService(_client: FirebaseClient): AssignmentService {
  return {};
}
