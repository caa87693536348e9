import {
  AppError,
  canManageSession,
  isTooLateToSchedule,
  type Batch,
  type ClassSession,
  type SessionStatus,
} from '@lamplight/domain';
import type { DocumentReference, Firestore, Query, Transaction } from 'firebase-admin/firestore';
import { error as logError } from 'firebase-functions/logger';
import { getDocument, listDocuments } from '../common/documents';
import type { CallerContext } from '../common/types';

export function getSessionReference(firestore: Firestore, sessionId: string): DocumentReference {
  return firestore.doc(`sessions/${sessionId}`);
}

export function querySessions(firestore: Firestore, status: SessionStatus): Query {
  return firestore.collection('sessions').where('status', '==', status);
}

/** Throws `permission_denied` unless the caller may edit, host and end the session. */
export async function getManagedSession(
  { firestore, caller }: CallerContext,
  sessionId: string,
  transaction?: Transaction,
): Promise<ClassSession> {
  const reference = getSessionReference(firestore, sessionId);
  const session = await getDocument<ClassSession>(reference, transaction);
  const batch = await getDocument<Batch>(firestore.doc(`batches/${session.batchId}`), transaction);
  if (!canManageSession(session, batch, caller.id)) {
    throw new AppError('permission_denied', `user ${caller.id} cannot manage session ${sessionId}`);
  }
  return session;
}

export function assertStatus({ id, status }: ClassSession, expected: 'scheduled' | 'live'): void {
  if (status !== expected) {
    throw new AppError(
      `class_not_${expected}`,
      `status of session ${id} must be ${expected}, received ${status}`,
    );
  }
}

export function assertSchedulable(startAt: number, currentTime: number): void {
  if (isTooLateToSchedule(startAt, currentTime)) {
    throw new AppError('class_in_past', `startAt ${startAt} has passed, now ${currentTime}`);
  }
}

/** Runs one step of a sweep for each session. A failure is logged and affects no other session. */
export async function sweepSessions(
  query: Query,
  processSession: (session: ClassSession) => Promise<unknown>,
): Promise<void> {
  const sessions = await listDocuments<ClassSession>(query);
  await Promise.all(
    sessions.map(session =>
      processSession(session).catch(error =>
        logError(`sweep failed for session ${session.id}`, error),
      ),
    ),
  );
}
