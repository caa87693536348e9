import type { Announcement, AnnouncementCategory } from '@lamplight/domain';
import { collection, doc, limit, orderBy, query, where } from 'firebase/firestore';
import { createConstantSubscription, type Subscription } from '../subscription';
import type { FirebaseClient } from './client';
import { subscribeToDocument, subscribeToQuery } from './reads';

export interface AnnouncementFilter {
  /** Null selects every batch, which only an admin may read. */
  batchIds: string[] | null;
  category: AnnouncementCategory | null;
}

export interface AnnouncementService {
  subscribeToAnnouncement(announcementId: string): Subscription<Announcement | null>;
  /** The newest is first. */
  subscribeToAnnouncements(
    filter: AnnouncementFilter,
    maxCount: number,
  ): Subscription<Announcement[]>;
}

export function createAnnouncementService({ firestore }: FirebaseClient): AnnouncementService {
  const announcements = collection(firestore, 'announcements');
  return {
    subscribeToAnnouncement: announcementId =>
      subscribeToDocument(doc(announcements, announcementId)),

    subscribeToAnnouncements: ({ batchIds, category }, maxCount) =>
      batchIds?.length === 0
        ? createConstantSubscription([])
        : subscribeToQuery(
            query(
              announcements,
              ...(batchIds === null ? [] : [where('batchIds', 'array-contains-any', batchIds)]),
              ...(category === null ? [] : [where('category', '==', category)]),
              orderBy('createdAt', 'desc'),
              limit(maxCount),
            ),
          ),
  };
}
