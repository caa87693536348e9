import type { FirebaseClient } from './client';

export type AuthService = Record<never, never>;

export function createAuthService(_client: FirebaseClient): AuthService {
  return {};
}
