import { Filter } from 'firebase-admin/firestore';
import { eraseChatData } from '../chat/eraseChatData';
import { listDocuments } from '../common/documents';
import type { Dependencies } from '../dependencies';
import type { PendingEvent } from './buildFeedItem';
import { deliverEvent } from './deliverEvent';
import { deleteMatches, updateMatches } from './queryWrites';

const USER_FIELDS = ['userId', 'studentId', 'authorId', 'refId'];

/**
 * Removes a blocked user from chats, notifications, push tokens and announcements. Idempotent.
 * Their announcements stay, without an author.
 */
export async function eraseMessagingData(
  dependencies: Dependencies,
  userId: string,
): Promise<void> {
  const { firestore } = dependencies;
  await eraseChatData(dependencies, userId);

  // Delivery deletes an event and skips blocked users, while its other recipients lose nothing.
  const pendingEvents = await listDocuments<PendingEvent>(
    firestore.collection('notificationEvents'),
  );
  for (const event of pendingEvents) {
    if (JSON.stringify(event).includes(userId)) {
      await deliverEvent(dependencies, event.id);
    }
  }

  await deleteMatches(
    firestore
      .collection('notifications')
      .where(Filter.or(...USER_FIELDS.map(field => Filter.where(field, '==', userId)))),
  );
  await deleteMatches(firestore.collection('pushTokens').where('userId', '==', userId));
  await updateMatches(firestore.collection('announcements').where('authorId', '==', userId), {
    authorId: null,
    authorName: null,
  });
}
