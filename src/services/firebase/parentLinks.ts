import type { FirebaseClient } from './client';

export type ParentLinkService = Record<never, never>;

export function createParentLinkService(_client: FirebaseClient): ParentLinkService {
  return {};
}
