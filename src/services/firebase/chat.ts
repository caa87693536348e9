import {
  getThreadId,
  THREAD_FIELDS,
  type ChatParticipants,
  type ChatRole,
  type ChatThread,
  type Message,
} from '@lamplight/domain';
import {
  collection,
  doc,
  limit,
  orderBy,
  query,
  serverTimestamp,
  where,
  type QueryConstraint,
} from 'firebase/firestore';
import { mapSubscription, type Subscription } from '../subscription';
import type { FirebaseClient } from './client';
import { subscribeToQuery } from './reads';
import { setDocumentOnce } from './writes';

export type NewMessage = Omit<Message, 'threadId' | 'sentAt'>;

export interface ChatService {
  /** The latest activity is first. */
  subscribeToThreads(userId: string, role: ChatRole, maxCount: number): Subscription<ChatThread[]>;
  subscribeToUnreadThreads(teacherId: string, maxCount: number): Subscription<ChatThread[]>;
  /** Emits null until the first message has been sent. */
  subscribeToThread(participants: ChatParticipants): Subscription<ChatThread | null>;
  /** The newest is first. */
  subscribeToMessages(participants: ChatParticipants, maxCount: number): Subscription<Message[]>;
  /** Idempotent. */
  sendMessage(message: NewMessage): Promise<void>;
}

// The rules prove access from these two fields, also when the thread does not exist yet.
function filterByParticipants({ parentId, teacherId }: ChatParticipants): QueryConstraint[] {
  return [where('parentId', '==', parentId), where('teacherId', '==', teacherId)];
}

export function createChatService({ firestore }: FirebaseClient): ChatService {
  const threads = collection(firestore, 'chatThreads');
  const messages = collection(firestore, 'messages');

  return {
    subscribeToThreads: (userId, role, maxCount) =>
      subscribeToQuery(
        query(
          threads,
          where(THREAD_FIELDS[role].id, '==', userId),
          orderBy('lastMessageAt', 'desc'),
          limit(maxCount),
        ),
      ),

    subscribeToUnreadThreads: (teacherId, maxCount) =>
      subscribeToQuery(
        query(
          threads,
          where('teacherId', '==', teacherId),
          where('unreadTeacher', '>', 0),
          limit(maxCount),
        ),
      ),

    subscribeToThread: participants =>
      mapSubscription(
        subscribeToQuery<ChatThread>(
          query(threads, ...filterByParticipants(participants), limit(1)),
        ),
        ([thread]) => thread ?? null,
      ),

    subscribeToMessages: (participants, maxCount) =>
      subscribeToQuery(
        query(
          messages,
          ...filterByParticipants(participants),
          orderBy('sentAt', 'desc'),
          limit(maxCount),
        ),
      ),

    sendMessage: ({ id, ...fields }) =>
      setDocumentOnce(doc(messages, id), {
        ...fields,
        threadId: getThreadId(fields),
        sentAt: serverTimestamp(),
      }),
  };
}
