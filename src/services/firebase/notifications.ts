import type { FeedItem } from '@lamplight/domain';
import { collection, doc, limit, orderBy, query, updateDoc, where } from 'firebase/firestore';
import type { Subscription } from '../subscription';
import type { FirebaseClient } from './client';
import { mapErrors } from './errors';
import { subscribeToQuery } from './reads';

const MAX_ITEMS_PER_REFERENCE = 20;

export type FeedFilter = 'all' | 'unread';

export interface NotificationService {
  /** The newest item is first. */
  subscribeToFeed(userId: string, filter: FeedFilter, maxCount: number): Subscription<FeedItem[]>;
  subscribeToUnreadByReference(userId: string, refId: string): Subscription<FeedItem[]>;
  markRead(itemId: string): Promise<void>;
}

export function createNotificationService({ firestore }: FirebaseClient): NotificationService {
  const notifications = collection(firestore, 'notifications');
  return {
    subscribeToFeed: (userId, filter, maxCount) =>
      subscribeToQuery(
        query(
          notifications,
          where('userId', '==', userId),
          ...(filter === 'unread' ? [where('read', '==', false)] : []),
          orderBy('createdAt', 'desc'),
          limit(maxCount),
        ),
      ),

    subscribeToUnreadByReference: (userId, refId) =>
      subscribeToQuery(
        query(
          notifications,
          where('userId', '==', userId),
          where('refId', '==', refId),
          where('read', '==', false),
          limit(MAX_ITEMS_PER_REFERENCE),
        ),
      ),

    markRead: itemId => mapErrors(updateDoc(doc(notifications, itemId), { read: true })),
  };
}
