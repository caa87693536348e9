import {
  EditAnnouncementScreen,
  NewAnnouncementScreen,
} from '../../screens/announcements/AnnouncementEditorScreens';
import { AnnouncementScreen } from '../../screens/announcements/AnnouncementScreen';
import { AnnouncementsScreen } from '../../screens/announcements/AnnouncementsScreen';
import { ChatThreadScreen } from '../../screens/chat/ChatThreadScreen';
import { NotificationSettingsScreen } from '../../screens/notifications/NotificationSettingsScreen';
import { NotificationsScreen } from '../../screens/notifications/NotificationsScreen';
import type { ScreenMap } from '../types';

export type MessagingRoutes = {
  Notifications: undefined;
  NotificationSettings: undefined;
  Announcements: undefined;
  Announcement: { announcementId: string };
  NewAnnouncement: undefined;
  EditAnnouncement: { announcementId: string };
  /** `partnerName` is the title until the thread has loaded, or has its first message. */
  ChatThread: { threadId: string; partnerName: string };
};

export const messagingScreens: ScreenMap<MessagingRoutes> = {
  Notifications: NotificationsScreen,
  NotificationSettings: NotificationSettingsScreen,
  Announcements: AnnouncementsScreen,
  Announcement: AnnouncementScreen,
  NewAnnouncement: NewAnnouncementScreen,
  EditAnnouncement: EditAnnouncementScreen,
  ChatThread: ChatThreadScreen,
};
