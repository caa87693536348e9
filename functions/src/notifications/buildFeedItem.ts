import { DAY_MS, type FeedItem, type NotificationEvent } from '@lamplight/domain';
import { Timestamp, type DocumentData } from 'firebase-admin/firestore';
import type { Recipient } from './listRecipients';

const FEED_RETENTION_MS = 180 * DAY_MS;

export type PendingEvent = NotificationEvent & { createdAt: number };

/** The item's ID is deterministic. All messages of a chat thread share one item. */
export function buildFeedItem(event: PendingEvent, { user, ward }: Recipient): FeedItem {
  const { isRefPerStudent, ...content } = event.content;
  const sourceId = content.kind === 'message_received' ? content.refId : event.id;
  return {
    ...content,
    ...(isRefPerStudent && { refId: `${content.refId}_${(ward ?? user).id}` }),
    ...(ward && { studentId: ward.id, wardName: ward.name }),
    id: ward ? `${sourceId}_${user.id}_${ward.id}` : `${sourceId}_${user.id}`,
    userId: user.id,
    read: false,
    createdAt: event.createdAt,
  };
}

/** Only a later chat message replaces an item, so a repeated event leaves `read` as it is. */
export function shouldWriteItem(item: FeedItem, storedItem: FeedItem | undefined): boolean {
  if (storedItem === undefined) {
    return true;
  }
  return item.kind === 'message_received' && (item.eventAt ?? 0) > (storedItem.eventAt ?? 0);
}

/** `expiresAt` is a Timestamp, which the collection's TTL policy requires. */
export function toStoredItem({ id: _id, ...fields }: FeedItem): DocumentData {
  return { ...fields, expiresAt: Timestamp.fromMillis(fields.createdAt + FEED_RETENTION_MS) };
}
