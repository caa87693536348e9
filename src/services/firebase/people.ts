import type { FirebaseClient } from './client';

export type PeopleService = Record<never, never>;

export function createPeopleService(_client: FirebaseClient): PeopleService {
  return {};
}
