import type { Announcement } from '@lamplight/domain';
import { NotificationSettingsScreen } from '../../screens/notifications/NotificationSettingsScreen';
import { NotificationsScreen } from '../../screens/notifications/NotificationsScreen';
import type { ScreenMap } from '../types';

export type MessagingRoutes = {
  Notifications: undefined;
  NotificationSettings: undefined;
  Announcements: undefined;
  Announcement: { announcementId: string };
  NewAnnouncement: undefined;
  EditAnnouncement: { announcement: Announcement };
  /** `partnerName` titles a thread that has no message yet. */
  ChatThread: { threadId: string; partnerName?: string };
};

export const messagingScreens: Partial<ScreenMap<MessagingRoutes>> = {
  Notifications: NotificationsScreen,
  NotificationSettings: NotificationSettingsScreen,
};
