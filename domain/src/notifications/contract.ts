import { z } from 'zod';
import { ROLES } from '../accounts/types';
import type { CallableContracts } from '../callableContract';
import { documentIdSchema } from '../validation';
import { announcementSchema } from './announcements';

/** Firestore indexes only the first 1,500 bytes of a value, and tokens are queried. */
const MAX_PUSH_TOKEN_LENGTH = 1024;

const pushTokenSchema = z.object({ token: z.string().min(1).max(MAX_PUSH_TOKEN_LENGTH) });

export const notificationCallables = {
  markAllNotificationsRead: { access: ROLES, requestSchema: z.object({}) },
  registerPushToken: { access: ROLES, requestSchema: pushTokenSchema },
  unregisterPushToken: { access: ROLES, requestSchema: pushTokenSchema },
  saveAnnouncement: { access: ['teacher', 'admin'], requestSchema: announcementSchema },
  deleteAnnouncement: {
    access: ['teacher', 'admin'],
    requestSchema: z.object({ announcementId: documentIdSchema }),
  },
} as const satisfies CallableContracts;
