import {
  hasErrorCode,
  MINUTE_MS,
  splitIntoChunks,
  type FeedItem,
  type UserProfile,
} from '@lamplight/domain';
import type { DocumentReference } from 'firebase-admin/firestore';
import { error as logError } from 'firebase-functions/logger';
import { findDocument, listDocumentsByReference } from '../common/documents';
import type { Sweep } from '../common/types';
import type { Dependencies } from '../dependencies';
import { buildFeedItem, shouldWriteItem, toStoredItem, type PendingEvent } from './buildFeedItem';
import { listRecipients, type Recipient } from './listRecipients';
import { sendPushMessages } from './sendPushMessages';

const RECIPIENTS_PER_TRANSACTION = 250;
/** A younger event probably has a trigger still running. */
const STALLED_EVENT_AGE_MS = MINUTE_MS;
const MAX_EVENTS_PER_SWEEP = 50;

export interface Delivery {
  item: FeedItem;
  user: UserProfile;
}

/** Returns what it wrote. Writes nothing once the event is withdrawn or another run has finished. */
function writeMissingItems(
  eventReference: DocumentReference,
  recipients: Recipient[],
): Promise<Delivery[]> {
  const { firestore } = eventReference;
  const getReference = ({ item }: Delivery) => firestore.doc(`notifications/${item.id}`);

  return firestore.runTransaction(async transaction => {
    const event = await findDocument<PendingEvent>(eventReference, transaction);
    if (event === null) {
      return [];
    }
    const deliveries = recipients.map(recipient => ({
      item: buildFeedItem(event, recipient),
      user: recipient.user,
    }));
    const storedItems = await listDocumentsByReference<FeedItem>(
      transaction,
      deliveries.map(getReference),
    );
    const storedItemsById = new Map(storedItems.map(item => [item.id, item]));
    const newDeliveries = deliveries.filter(({ item }) =>
      shouldWriteItem(item, storedItemsById.get(item.id)),
    );
    for (const delivery of newDeliveries) {
      transaction.set(getReference(delivery), toStoredItem(delivery.item));
    }
    return newDeliveries;
  });
}

/** Writes each feed item exactly once, and pushes it at most once. Runs can repeat and overlap. */
export async function deliverEvent(dependencies: Dependencies, eventId: string): Promise<void> {
  const { firestore } = dependencies;
  const eventReference = firestore.doc(`notificationEvents/${eventId}`);
  const event = await findDocument<PendingEvent>(eventReference);
  if (event === null) {
    return;
  }

  const recipients = await listRecipients(firestore, event.audience);
  await Promise.all(
    splitIntoChunks(recipients, RECIPIENTS_PER_TRANSACTION).map(async chunk => {
      const deliveries = await writeMissingItems(eventReference, chunk);
      await sendPushMessages(dependencies, deliveries).catch(error => {
        if (!hasErrorCode(error, 'not_configured')) {
          logError(`push failed for notification event ${eventId}`, error);
        }
      });
    }),
  );
  await eventReference.delete();
}

/** Completes the events whose trigger failed or never ran. */
export const deliverStalledEvents: Sweep = async dependencies => {
  const stalledEvents = await dependencies.firestore
    .collection('notificationEvents')
    .where('createdAt', '<=', dependencies.getCurrentTime() - STALLED_EVENT_AGE_MS)
    .orderBy('createdAt')
    .limit(MAX_EVENTS_PER_SWEEP)
    .select()
    .get();
  for (const { id } of stalledEvents.docs) {
    await deliverEvent(dependencies, id).catch(error =>
      logError(`delivery failed for notification event ${id}`, error),
    );
  }
};
