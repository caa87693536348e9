import type { NotificationContent, NotificationKind } from '@lamplight/domain';
import type { Firestore, Query } from 'firebase-admin/firestore';
import type { CallableHandler } from '../common/types';
import type { Dependencies } from '../dependencies';
import { deleteMatches, updateMatches } from '../common/queryWrites';

// Clients choose document IDs, so a refId identifies a document only together with a kind.

function queryEvents(firestore: Firestore, refId: string, kinds: NotificationKind[]): Query {
  return firestore
    .collection('notificationEvents')
    .where('content.refId', '==', refId)
    .where('content.kind', 'in', kinds);
}

function queryFeedItems(firestore: Firestore, refId: string, kinds: NotificationKind[]): Query {
  return firestore
    .collection('notifications')
    .where('refId', '==', refId)
    .where('kind', 'in', kinds);
}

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
  await deleteMatches(queryEvents(firestore, refId, kinds));
  await deleteMatches(queryFeedItems(firestore, refId, kinds));
}

/** Corrects the content of notifications, without marking them unread or pushing them again. */
export async function reviseNotifications(
  { firestore }: Dependencies,
  refId: string,
  kinds: NotificationKind[],
  changes: Pick<NotificationContent, 'title' | 'body' | 'eventAt'>,
): Promise<void> {
  // A transaction, because the fan-out can delete the event at any moment.
  await firestore.runTransaction(async transaction => {
    const events = await transaction.get(queryEvents(firestore, refId, kinds));
    events.forEach(({ ref }) => transaction.set(ref, { content: changes }, { merge: true }));
  });
  await updateMatches(queryFeedItems(firestore, refId, kinds), changes);
}
