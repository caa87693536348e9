import {
  getThreadId,
  type ChatParticipants,
  type ChatThread,
  type FeedItem,
  type NotificationEvent,
} from '@lamplight/domain';
import { FieldValue, Timestamp } from 'firebase-admin/firestore';
import { waitUntil } from '../../dev/waitUntil';
import { findDocument, listDocuments } from '../../functions/src/common/documents';
import { deliverEvent } from '../../functions/src/notifications/deliverEvent';
import { enqueueNotification } from '../../functions/src/notifications/enqueueNotification';
import type { Backend } from './backend';
import { createLinkedParent } from './parentFactory';
import { createUniqueId } from './testProject';

export async function enqueueEvent(backend: Backend, event: NotificationEvent): Promise<void> {
  const writeBatch = backend.firestore.batch();
  enqueueNotification(backend, writeBatch, event);
  await writeBatch.commit();
}

/** Does the work of the fan-out trigger, which an isolated backend lacks. */
export async function deliverPendingEvents(backend: Backend): Promise<void> {
  for (const { id } of await backend.firestore.collection('notificationEvents').listDocuments()) {
    await deliverEvent(backend, id);
  }
}

export async function listFeed(
  { firestore }: Backend,
  user: { id: string },
  kind?: FeedItem['kind'],
): Promise<FeedItem[]> {
  const items = await listDocuments<FeedItem>(
    firestore.collection('notifications').where('userId', '==', user.id),
  );
  return items.filter(item => kind === undefined || item.kind === kind);
}

/** Creates a classroom whose student has a linked parent. */
export async function createChatScenario(
  backend: Backend,
  { teacherName = 'Meera Nair', studentName = 'Asha Verma', parentName = 'Sunita Verma' } = {},
) {
  const teacher = await backend.createUser('teacher', { name: teacherName });
  const batch = await backend.createBatch({ teachers: [teacher] });
  const student = await backend.createStudent(batch, { name: studentName });
  const { parent, unlinkWard } = await createLinkedParent(backend, [student], {
    name: parentName,
  });
  const participants = { parentId: parent.id, teacherId: teacher.id };
  const threadId = getThreadId(participants);
  return { batch, teacher, student, parent, unlinkWard, participants, threadId };
}

/** Stores a message as a client would, and returns its ID. */
export async function storeMessage(
  { firestore }: Backend,
  participants: ChatParticipants,
  { senderId, text, sentAt }: { senderId: string; text: string; sentAt?: number },
): Promise<string> {
  const messageId = createUniqueId('message');
  await firestore.doc(`messages/${messageId}`).set({
    ...participants,
    threadId: getThreadId(participants),
    senderId,
    text,
    sentAt: sentAt === undefined ? FieldValue.serverTimestamp() : Timestamp.fromMillis(sentAt),
  });
  return messageId;
}

export function findThread({ firestore }: Backend, threadId: string): Promise<ChatThread | null> {
  return findDocument(firestore.doc(`chatThreads/${threadId}`));
}

/** The emulator can miss a write that races a new listener, so call this before opening the feed. */
export async function waitForFeedItems(
  backend: Backend,
  user: { id: string },
  itemCount = 1,
): Promise<void> {
  await waitUntil(async () => (await listFeed(backend, user)).length >= itemCount);
}
