import type { EditableProfile, Role } from '../accounts/types';
import {
  NOTIFICATION_CATEGORIES,
  NOTIFICATION_CATEGORY_BY_KIND,
  type NotificationCategory,
  type NotificationKind,
} from './types';

/** The categories in which each role can receive a notification. */
export const NOTIFICATION_CATEGORIES_BY_ROLE: Record<Role, readonly NotificationCategory[]> = {
  student: NOTIFICATION_CATEGORIES,
  parent: ['tests', 'announcements', 'messages', 'fees'],
  teacher: ['study', 'announcements', 'messages'],
  admin: [],
};

export type PushPreferences = Pick<EditableProfile, 'pushEnabled' | 'mutedCategories'>;

/** Preferences apply to push messages only. The feed receives every item. */
export function isPushAllowed(preferences: PushPreferences, kind: NotificationKind): boolean {
  return (
    preferences.pushEnabled &&
    !preferences.mutedCategories.includes(NOTIFICATION_CATEGORY_BY_KIND[kind])
  );
}
