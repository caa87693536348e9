import {
  EARLY_START_MS,
  getScheduledEnd,
  HOUR_MS,
  isStartWindowOpen,
  MAX_HEARTBEAT_GAP_MS,
  MAX_PARTICIPANT_COUNT,
  type ClassSession,
} from '@lamplight/domain';
import { GrpcStatus, Timestamp, type Firestore, type Transaction } from 'firebase-admin/firestore';
import { getDocument } from '../common/documents';
import type { Sweep } from '../common/types';
import { writeInBatches } from '../common/writeInBatches';
import type { Dependencies } from '../dependencies';
import { queryPresentStudents } from './attendanceDocuments';
import { markSessionEnded } from './hostSession';
import { notifyBatch } from './notifyBatch';
import { getSessionReference, querySessions, sweepSessions } from './sessions';

/** How long past its scheduled end a class can stay live. */
const MAX_OVERRUN_MS = 3 * HOUR_MS;

/** Checks `isDue` again in a transaction, since the teacher may have acted after the query. */
async function changeSessionIfDue(
  firestore: Firestore,
  queriedSession: ClassSession,
  isDue: (session: ClassSession) => boolean,
  addWrites: (transaction: Transaction, session: ClassSession) => void,
): Promise<void> {
  if (!isDue(queriedSession)) {
    return;
  }
  await firestore.runTransaction(async transaction => {
    const reference = getSessionReference(firestore, queriedSession.id);
    const session = await getDocument<ClassSession>(reference, transaction);
    if (session.status === queriedSession.status && isDue(session)) {
      addWrites(transaction, session);
    }
  });
}

export const remindUpcomingSessions: Sweep = dependencies => {
  const { firestore } = dependencies;
  const currentTime = dependencies.getCurrentTime();
  const upcomingSessions = querySessions(firestore, 'scheduled')
    .where('startAt', '>', currentTime)
    .where('startAt', '<=', currentTime + EARLY_START_MS);

  return sweepSessions(upcomingSessions, upcomingSession =>
    changeSessionIfDue(
      firestore,
      upcomingSession,
      session => !session.isReminderSent && isStartWindowOpen(session, currentTime),
      (transaction, session) => {
        transaction.update(getSessionReference(firestore, session.id), { isReminderSent: true });
        notifyBatch(dependencies, transaction, {
          kind: 'class_starting_soon',
          session,
          revision: session.startAt,
        });
      },
    ),
  );
};

/** Cancels a class that was not started by its scheduled end, and ends one that was left live. */
export const closeOverdueSessions: Sweep = dependencies => {
  const { firestore } = dependencies;
  const currentTime = dependencies.getCurrentTime();
  const openSessions = firestore
    .collection('sessions')
    .where('status', 'in', ['scheduled', 'live'])
    .where('startAt', '<', currentTime);

  return sweepSessions(openSessions, openSession => {
    const isLive = openSession.status === 'live';
    return changeSessionIfDue(
      firestore,
      openSession,
      session => currentTime >= getScheduledEnd(session) + (isLive ? MAX_OVERRUN_MS : 0),
      (transaction, { id }) => {
        if (isLive) {
          markSessionEnded(dependencies, transaction, id);
        } else {
          transaction.update(getSessionReference(firestore, id), {
            status: 'cancelled',
            cancellationCause: 'not_started',
          });
        }
      },
    );
  });
};

async function expireSilentStudents(
  { firestore, getCurrentTime }: Dependencies,
  sessionId: string,
): Promise<void> {
  const silentStudents = await queryPresentStudents(firestore, sessionId)
    .where('lastSeenAt', '<', Timestamp.fromMillis(getCurrentTime() - MAX_HEARTBEAT_GAP_MS))
    .get();
  await writeInBatches(firestore, silentStudents.docs, (writeBatch, { ref, updateTime }) =>
    writeBatch.update(ref, { isPresent: false }, { lastUpdateTime: updateTime }),
  ).catch(error => {
    // One of the students has just joined again. The next run expires the others.
    if (error.code !== GrpcStatus.FAILED_PRECONDITION) {
      throw error;
    }
  });
}

/** The only writer of a live class's count, so that a join causes no read for other students. */
export const refreshParticipantCounts: Sweep = dependencies => {
  const { firestore } = dependencies;
  return sweepSessions(querySessions(firestore, 'live'), async liveSession => {
    await expireSilentStudents(dependencies, liveSession.id);
    const countSnapshot = await queryPresentStudents(firestore, liveSession.id).count().get();
    // Students who are about to be refused are briefly present.
    const participantCount = Math.min(countSnapshot.data().count + 1, MAX_PARTICIPANT_COUNT);
    await changeSessionIfDue(
      firestore,
      liveSession,
      session => session.participantCount !== participantCount,
      (transaction, { id }) =>
        transaction.update(getSessionReference(firestore, id), { participantCount }),
    );
  });
};
