import { Filter } from 'firebase-admin/firestore';
import { eraseChatData } from '../chat/eraseChatData';
import type { Dependencies } from '../dependencies';
import { deliverEvent } from './deliverEvent';
import { deleteMatches, updateMatches } from '../common/queryWrites';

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

  // Delivery skips blocked users and deletes the event, which also stops a run that resolved its
  // audience before the block. The other recipients lose nothing.
  for (const { id } of await firestore.collection('notificationEvents').listDocuments()) {
    await deliverEvent(dependencies, id);
  }

  await deleteMatches(
    firestore
      .collection('notifications')
      .where(Filter.or(...USER_FIELDS.map(field => Filter.where(field, '==', userId)))),
  );
  await firestore.doc(`pushTokens/${userId}`).delete();
  await updateMatches(firestore.collection('announcements').where('authorId', '==', userId), {
    authorId: null,
    authorName: null,
  });
}
