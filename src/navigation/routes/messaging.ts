import type { ScreenMap } from '../types';

export type MessagingRoutes = {
  Notifications: undefined;
  NotificationSettings: undefined;
  Announcements: undefined;
  NewAnnouncement: undefined;
  ChatThread: { threadId: string };
};

export const messagingScreens: Partial<ScreenMap<MessagingRoutes>> = {};
