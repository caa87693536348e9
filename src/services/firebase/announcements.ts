import type { FirebaseClient } from './client';

export type AnnouncementService = Record<never, never>;

export function createAnnouncementService(_client: FirebaseClient): AnnouncementService {
  return {};
}
