import { onDocumentCreated } from 'firebase-functions/firestore';
import type { FunctionArea } from '../common/types';
import { deleteAnnouncement, saveAnnouncement } from './announcements';
import { deliverEvent, deliverStalledEvents } from './deliverEvent';
import { markAllNotificationsRead } from './feedItems';
import { registerPushToken, unregisterPushToken } from './pushTokens';

export const notificationArea: FunctionArea = {
  callables: {
    markAllNotificationsRead,
    registerPushToken,
    unregisterPushToken,
    saveAnnouncement,
    deleteAnnouncement,
  },
  sweeps: { deliverStalledEvents },
  createEndpoints: dependencies => ({
    onNotificationEventCreated: onDocumentCreated('notificationEvents/{eventId}', ({ params }) =>
      deliverEvent(dependencies, params.eventId),
    ),
  }),
};
