import type { FirebaseClient } from './client';

export type UserService = Record<never, never>;

export function createUserService(_client: FirebaseClient): UserService {
  return {};
}
