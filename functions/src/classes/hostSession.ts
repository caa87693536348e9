import {
  AppError,
  getParticipationId,
  isStartWindowOpen,
  type ClassSession,
  type HandRaise,
} from '@lamplight/domain';
import type { Transaction } from 'firebase-admin/firestore';
import { getDocument } from '../common/documents';
import type { CallableHandler } from '../common/types';
import type { Dependencies } from '../dependencies';
import { notifyBatch } from './notifyBatch';
import { assertStatus, getManagedSession, getSessionReference } from './sessions';

function assertStartable(session: ClassSession, currentTime: number): void {
  assertStatus(session, 'scheduled');
  if (!isStartWindowOpen(session, currentTime)) {
    throw new AppError(
      'class_too_early',
      `session ${session.id} starts at ${session.startAt}, now ${currentTime}`,
    );
  }
}

export const startSession: CallableHandler<'startSession'> = async (context, { sessionId }) => {
  const { firestore, caller, getCurrentTime, liveRoomProvider } = context;
  const requestedSession = await getManagedSession(context, sessionId);
  if (requestedSession.status === 'live') {
    return;
  }
  assertStartable(requestedSession, getCurrentTime());
  // If the vendor fails, the class stays scheduled and no student is called to an absent room.
  await liveRoomProvider.openRoom(requestedSession.roomName);

  await firestore.runTransaction(async transaction => {
    const session = await getManagedSession(context, sessionId, transaction);
    if (session.status === 'live') {
      return;
    }
    const startedAt = getCurrentTime();
    assertStartable(session, startedAt);
    transaction.update(getSessionReference(firestore, sessionId), {
      status: 'live',
      startedAt,
      participantCount: 1,
      teacherId: caller.id,
      teacherName: caller.name,
    });
    notifyBatch(context, transaction, { kind: 'class_live', session });
  });
};

/** The finalizeEndedSessions sweep then stores attendance and closes the room. */
export function markSessionEnded(
  { firestore, getCurrentTime }: Dependencies,
  transaction: Transaction,
  sessionId: string,
): void {
  transaction.update(getSessionReference(firestore, sessionId), {
    status: 'ended',
    endedAt: getCurrentTime(),
    participantCount: 0,
    isFinalizationPending: true,
  });
}

export const endSession: CallableHandler<'endSession'> = (context, { sessionId }) =>
  context.firestore.runTransaction(async transaction => {
    const session = await getManagedSession(context, sessionId, transaction);
    if (session.endedAt === null) {
      assertStatus(session, 'live');
      markSessionEnded(context, transaction, sessionId);
    }
  });

export const answerHand: CallableHandler<'answerHand'> = async (
  context,
  { sessionId, studentId },
) => {
  await getManagedSession(context, sessionId);
  const reference = context.firestore.doc(`handRaises/${getParticipationId(sessionId, studentId)}`);
  await context.firestore.runTransaction(async transaction => {
    const handRaise = await getDocument<HandRaise>(reference, transaction);
    if (handRaise.sessionId === sessionId && handRaise.state === 'raised') {
      transaction.update(reference, { state: 'answered' });
    }
  });
};
