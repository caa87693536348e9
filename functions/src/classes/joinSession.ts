import {
  AppError,
  isPresentAt,
  listIntervals,
  MAX_PARTICIPANT_COUNT,
  type ClassSession,
} from '@lamplight/domain';
import { FieldValue, Timestamp, type DocumentReference } from 'firebase-admin/firestore';
import { assertBatchMember } from '../common/authorization';
import { getDocument } from '../common/documents';
import type { CallableHandler, CallerContext } from '../common/types';
import {
  buildAttendance,
  getAttendanceReference,
  queryPresentStudents,
  toAttendance,
} from './attendanceDocuments';
import { assertStatus, getManagedSession, getSessionReference } from './sessions';

/** The remainder is reserved for the host, who is therefore never refused. */
const MAX_STUDENT_COUNT = MAX_PARTICIPANT_COUNT - 1;

/** A student who is already present, for example on another device, continues their interval. */
function recordPresence(
  { firestore, caller, getCurrentTime }: CallerContext,
  reference: DocumentReference,
  session: ClassSession,
): Promise<void> {
  return firestore.runTransaction(async transaction => {
    const attendance = toAttendance(await transaction.get(reference));
    if (attendance?.isFinal) {
      throw new AppError('class_not_live', `session ${session.id} ended during the request`);
    }
    const currentTime = getCurrentTime();
    const lastSeenAt = Timestamp.fromMillis(currentTime);
    if (attendance && isPresentAt(attendance, currentTime)) {
      transaction.update(reference, { lastSeenAt });
      return;
    }
    transaction.set(reference, {
      ...buildAttendance(session, caller),
      intervals: attendance ? listIntervals(attendance, currentTime) : [],
      joinedAt: currentTime,
      lastSeenAt,
      isPresent: true,
      queuedAt: FieldValue.serverTimestamp(),
    });
  });
}

// One counter document could not take 300 simultaneous joins. Each join writes only the student's
// own document, then counts the students whose write was committed no later.
async function admitStudent(context: CallerContext, session: ClassSession): Promise<void> {
  const { firestore, caller } = context;
  const reference = getAttendanceReference(firestore, session.id, caller.id);
  await recordPresence(context, reference, session);

  const countSnapshot = await queryPresentStudents(firestore, session.id)
    .orderBy('queuedAt')
    .endAt(await reference.get())
    .count()
    .get();
  if (countSnapshot.data().count > MAX_STUDENT_COUNT) {
    await reference.update({ isPresent: false });
    throw new AppError(
      'room_full',
      `session ${session.id} has ${MAX_PARTICIPANT_COUNT} participants`,
    );
  }
}

export const joinSession: CallableHandler<'joinSession'> = async (context, { sessionId }) => {
  const { firestore, caller, liveRoomProvider } = context;
  const isHost = caller.role === 'teacher';
  const session = isHost
    ? await getManagedSession(context, sessionId)
    : await getDocument<ClassSession>(getSessionReference(firestore, sessionId));
  assertBatchMember(caller, session.batchId);
  assertStatus(session, 'live');

  // The token comes first, so that a vendor failure records no presence.
  const { roomName } = session;
  const token = await liveRoomProvider.createAccessToken({
    roomName,
    userId: caller.id,
    userName: caller.name,
    isHost,
  });
  if (!isHost) {
    await admitStudent(context, session);
  }
  return { roomName, token };
};
