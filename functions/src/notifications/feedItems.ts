import type { NotificationContent, NotificationKind } from '@lamplight/domain';
import type { CallableHandler } from '../common/types';
import type { Dependencies } from '../dependencies';
import { deleteMatches, updateMatches } from '../common/queryWrites';

// Clients choose document IDs, so a refId identifies a document only together with a kind.

export const markAllNotificationsRead: CallableHandler<'markAllNotificationsRead'> = ({
  firestore,
  caller,
}) =>
  updateMatches(
    firestore
      .collection('notifications')
      .where('userId', '==', caller.id)
      .where('read', '==', false),
    { read: true },
  );

/** Removes the notifications about a deleted document. */
export async function withdrawNotifications(
  { firestore }: Dependencies,
  refId: string,
  kinds: NotificationKind[],
): Promise<void> {
  // Events go first, which stops a fan-out that is in progress.
  await deleteMatches(
    firestore
      .collection('notificationEvents')
      .where('content.refId', '==', refId)
      .where('content.kind', 'in', kinds),
  );
  await deleteMatches(
    firestore.collection('notifications').where('refId', '==', refId).where('kind', 'in', kinds),
  );
}

/** Corrects the text of notifications, without marking them unread or pushing them again. */
export async function reviseNotifications(
  { firestore }: Dependencies,
  { kind, refId, title, body = '' }: NotificationContent,
): Promise<void> {
  // A transaction, because the fan-out can delete the event at any moment.
  await firestore.runTransaction(async transaction => {
    const events = await transaction.get(
      firestore
        .collection('notificationEvents')
        .where('content.refId', '==', refId)
        .where('content.kind', '==', kind),
    );
    events.forEach(({ ref }) =>
      transaction.update(ref, { 'content.title': title, 'content.body': body }),
    );
  });
  await updateMatches(
    firestore.collection('notifications').where('refId', '==', refId).where('kind', '==', kind),
    { title, body },
  );
}
