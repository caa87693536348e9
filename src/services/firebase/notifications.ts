import type { FirebaseClient } from './client';

export type NotificationService = Record<never, never>;

export function createNotificationService(_client: FirebaseClient): NotificationService {
  return {};
}
