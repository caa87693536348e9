import {
  applySessionEdit,
  isStartWindowOpen,
  type ClassSession,
  type SeriesScope,
} from '@lamplight/domain';
import type { Firestore, Transaction } from 'firebase-admin/firestore';
import { isDeepStrictEqual } from 'node:util';
import { listDocuments } from '../common/documents';
import type { CallableHandler } from '../common/types';
import { notifyBatch } from './notifyBatch';
import {
  assertSchedulable,
  assertStatus,
  getManagedSession,
  getSessionReference,
  querySessions,
} from './sessions';

/** Omits a class of the series that another teacher has taken over. */
async function listSessionsInScope(
  firestore: Firestore,
  transaction: Transaction,
  session: ClassSession,
  scope: SeriesScope,
): Promise<ClassSession[]> {
  assertStatus(session, 'scheduled');
  if (scope === 'single' || session.seriesId === null) {
    return [session];
  }
  const followingSessions = await listDocuments<ClassSession>(
    querySessions(firestore, 'scheduled')
      .where('batchId', '==', session.batchId)
      .where('seriesId', '==', session.seriesId)
      .where('startAt', '>=', session.startAt),
    transaction,
  );
  return followingSessions.filter(({ teacherId }) => teacherId === session.teacherId);
}

export const updateSessions: CallableHandler<'updateSessions'> = (
  context,
  { sessionId, scope, details },
) => {
  const { firestore, caller, getCurrentTime } = context;
  return firestore.runTransaction(async transaction => {
    const session = await getManagedSession(context, sessionId, transaction);
    const sessions = await listSessionsInScope(firestore, transaction, session, scope);
    const editedSession = applySessionEdit(session, session, details);
    if (isDeepStrictEqual(editedSession, session)) {
      return;
    }

    const currentTime = getCurrentTime();
    for (const storedSession of sessions) {
      const { id, ...fields } = applySessionEdit(storedSession, session, details);
      if (fields.startAt !== storedSession.startAt) {
        assertSchedulable(fields.startAt, currentTime);
        fields.isReminderSent = isStartWindowOpen(fields, currentTime);
      }
      transaction.set(getSessionReference(firestore, id), {
        ...fields,
        teacherId: caller.id,
        teacherName: caller.name,
      });
    }
    notifyBatch(context, transaction, {
      kind: 'class_changed',
      session: editedSession,
      classCount: sessions.length,
      revision: currentTime,
    });
  });
};

export const cancelSessions: CallableHandler<'cancelSessions'> = (
  context,
  { sessionId, scope },
) => {
  const { firestore } = context;
  return firestore.runTransaction(async transaction => {
    const session = await getManagedSession(context, sessionId, transaction);
    if (session.status === 'cancelled') {
      return;
    }
    const sessions = await listSessionsInScope(firestore, transaction, session, scope);
    for (const { id } of sessions) {
      transaction.update(getSessionReference(firestore, id), {
        status: 'cancelled',
        cancellationCause: 'teacher',
      });
    }
    notifyBatch(context, transaction, {
      kind: 'class_cancelled',
      session,
      classCount: sessions.length,
    });
  });
};
