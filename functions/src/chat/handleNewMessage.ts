import {
  createExcerpt,
  getPartnerRole,
  THREAD_FIELDS,
  type ChatThread,
  type Message,
} from '@lamplight/domain';
import { Timestamp, type Firestore, type Transaction } from 'firebase-admin/firestore';
import { findDocument, type Stored } from '../common/documents';
import type { Dependencies } from '../dependencies';
import { enqueueNotification } from '../notifications/enqueueNotification';
import { findThreadMembers } from './threadMembers';

type StoredMessage = Omit<Message, 'sentAt'> & { sentAt: Timestamp };

const EMPTY_THREAD = {
  lastMessageAt: 0,
  lastMessageExcerpt: '',
  lastSenderId: '',
  unreadParent: 0,
  unreadTeacher: 0,
  parentReadAt: 0,
  teacherReadAt: 0,
} satisfies Partial<ChatThread>;

async function countMessagesAfter(
  firestore: Firestore,
  transaction: Transaction,
  { threadId, senderId }: StoredMessage,
  readAt: number,
): Promise<number> {
  // sentAt has microseconds, and readAt is rounded down to milliseconds.
  const query = firestore
    .collection('messages')
    .where('threadId', '==', threadId)
    .where('senderId', '==', senderId)
    .where('sentAt', '>=', Timestamp.fromMillis(readAt + 1));
  return (await transaction.get(query.count())).data().count;
}

/**
 * Creates or updates the message's thread, and notifies the recipient. Triggers can repeat and
 * arrive out of order, so the unread count is recounted, never incremented.
 */
export function handleNewMessage(dependencies: Dependencies, messageId: string): Promise<void> {
  const { firestore } = dependencies;

  return firestore.runTransaction(async transaction => {
    const message = await findDocument<StoredMessage>(
      firestore.doc(`messages/${messageId}`),
      transaction,
    );
    const members = message && (await findThreadMembers(firestore, transaction, message));
    if (message === null || members === null) {
      return;
    }
    const { threadId, parentId, teacherId, senderId } = message;
    const threadReference = firestore.doc(`chatThreads/${threadId}`);
    const thread: Stored<ChatThread> = {
      ...EMPTY_THREAD,
      ...(await transaction.get(threadReference)).data(),
      ...members,
      parentId,
      teacherId,
    };

    const senderRole = senderId === parentId ? 'parent' : 'teacher';
    const recipientFields = THREAD_FIELDS[getPartnerRole(senderRole)];
    const readAt = thread[recipientFields.readAt];
    const sentAt = message.sentAt.toMillis();
    const excerpt = createExcerpt(message.text);

    transaction.set(threadReference, {
      ...thread,
      ...(sentAt >= thread.lastMessageAt && {
        lastMessageAt: sentAt,
        lastMessageExcerpt: excerpt,
        lastSenderId: senderId,
      }),
      [recipientFields.unread]: await countMessagesAfter(firestore, transaction, message, readAt),
    });
    if (sentAt > readAt) {
      enqueueNotification(dependencies, transaction, {
        id: `message_received_${messageId}`,
        audience: { type: 'users', userIds: [thread[recipientFields.id]] },
        content: {
          kind: 'message_received',
          refId: threadId,
          title: thread[THREAD_FIELDS[senderRole].name],
          body: excerpt,
          eventAt: sentAt,
          authorId: senderId,
        },
      });
    }
  });
}
