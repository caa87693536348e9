import type { Doubt, DoubtReply, DoubtStatus, DoubtSubject } from '@lamplight/domain';
import {
  collection,
  doc,
  limit,
  orderBy,
  query,
  serverTimestamp,
  updateDoc,
  where,
} from 'firebase/firestore';
import type { Subscription } from '../subscription';
import type { FirebaseClient } from './client';
import { mapErrors } from './errors';
import { subscribeToDocument, subscribeInBatches, subscribeToQuery } from './reads';
import { setDocumentOnce } from './writes';

export type NewDoubt = Omit<Doubt, 'status' | 'createdAt' | 'updatedAt'>;
export type NewDoubtReply = Omit<DoubtReply, 'createdAt'>;

export interface DoubtInboxFilter {
  batchIds: string[];
  status: DoubtStatus;
  subject: DoubtSubject | null;
}

export interface DoubtService {
  subscribeToDoubt(doubtId: string): Subscription<Doubt | null>;
  /** The latest activity is first. */
  subscribeToStudentDoubts(
    studentId: string,
    status: DoubtStatus,
    maxCount: number,
  ): Subscription<Doubt[]>;
  /** Open doubts are ordered oldest first, and the others by latest activity. */
  subscribeToInbox(filter: DoubtInboxFilter, maxCount: number): Subscription<Doubt[]>;
  /** The latest reply is first. */
  subscribeToReplies(doubt: Doubt, maxCount: number): Subscription<DoubtReply[]>;
  /** Idempotent. */
  createDoubt(doubt: NewDoubt): Promise<void>;
  /** Idempotent. */
  createReply(reply: NewDoubtReply): Promise<void>;
  closeDoubt(doubtId: string): Promise<void>;
}

export function createDoubtService({ firestore }: FirebaseClient): DoubtService {
  return {
    subscribeToDoubt: doubtId => subscribeToDocument(doc(firestore, 'doubts', doubtId)),

    subscribeToStudentDoubts: (studentId, status, maxCount) =>
      subscribeToQuery(
        query(
          collection(firestore, 'doubts'),
          where('studentId', '==', studentId),
          where('status', '==', status),
          orderBy('updatedAt', 'desc'),
          limit(maxCount),
        ),
      ),

    subscribeToInbox: ({ batchIds, status, subject }, maxCount) =>
      subscribeInBatches(
        query(
          collection(firestore, 'doubts'),
          where('status', '==', status),
          ...(subject === null ? [] : [where('subject', '==', subject)]),
          status === 'open' ? orderBy('createdAt') : orderBy('updatedAt', 'desc'),
          limit(maxCount),
        ),
        batchIds,
      ),

    // The rules prove a teacher's access from batchId, and a student's from studentId.
    subscribeToReplies: ({ id, batchId, studentId }, maxCount) =>
      subscribeToQuery(
        query(
          collection(firestore, 'doubtReplies'),
          where('doubtId', '==', id),
          where('batchId', '==', batchId),
          where('studentId', '==', studentId),
          orderBy('createdAt', 'desc'),
          limit(maxCount),
        ),
      ),

    createDoubt: ({ id, ...fields }) =>
      setDocumentOnce(doc(firestore, 'doubts', id), {
        ...fields,
        status: 'open',
        createdAt: serverTimestamp(),
        updatedAt: serverTimestamp(),
      }),

    createReply: ({ id, ...fields }) =>
      setDocumentOnce(doc(firestore, 'doubtReplies', id), {
        ...fields,
        createdAt: serverTimestamp(),
      }),

    closeDoubt: doubtId =>
      mapErrors(
        updateDoc(doc(firestore, 'doubts', doubtId), {
          status: 'closed',
          updatedAt: serverTimestamp(),
        }),
      ),
  };
}
