import type { NotificationEvent } from '@lamplight/domain';
import type { DocumentData, DocumentReference } from 'firebase-admin/firestore';
import type { Dependencies } from '../dependencies';

/** A `Transaction` or a `WriteBatch`. */
export interface DocumentWriter {
  set(reference: DocumentReference, data: DocumentData): unknown;
}

/** Adds `event` to `writer`, so that it is committed together with the change that it reports. */
export function enqueueNotification(
  { firestore, getCurrentTime }: Dependencies,
  writer: DocumentWriter,
  { id, audience, content }: NotificationEvent,
): void {
  writer.set(firestore.doc(`notificationEvents/${id}`), {
    audience,
    content,
    createdAt: getCurrentTime(),
  });
}
