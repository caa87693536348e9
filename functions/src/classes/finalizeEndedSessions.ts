import {
  calculateAttendance,
  calculateOverallPercentage,
  listIntervals,
  splitIntoChunks,
  sumAttendanceTotals,
  type ClassSession,
  type EnrolmentWithAttendance,
} from '@lamplight/domain';
import type { DocumentReference, Firestore } from 'firebase-admin/firestore';
import { listDocumentsByReference } from '../common/documents';
import type { Sweep } from '../common/types';
import { buildAttendance, getAttendanceReference, toAttendance } from './attendanceDocuments';
import { getSessionReference, sweepSessions } from './sessions';

const STUDENTS_PER_TRANSACTION = 200;

type EndedSession = ClassSession & { startedAt: number; endedAt: number };

/**
 * Stores each student's result together with their new totals, so that a repeated run counts no
 * class twice. Returns `isAttended` of each student for whom the class counts.
 */
function finalizeStudents(
  firestore: Firestore,
  session: EndedSession,
  enrolmentReferences: DocumentReference[],
): Promise<boolean[]> {
  return firestore.runTransaction(async transaction => {
    const enrolments = (
      await listDocumentsByReference<EnrolmentWithAttendance>(transaction, enrolmentReferences)
    ).filter(({ enrolledAt }) => enrolledAt <= session.startedAt);
    if (enrolments.length === 0) {
      return [];
    }
    const snapshots = await transaction.getAll(
      ...enrolments.map(({ studentId }) =>
        getAttendanceReference(firestore, session.id, studentId),
      ),
    );

    return enrolments.map(({ id, studentId, studentName, attendance: previousTotals }, index) => {
      const snapshot = snapshots[index]!;
      const attendance = toAttendance(snapshot);
      if (attendance?.isFinal) {
        return attendance.isAttended;
      }
      const intervals = attendance ? listIntervals(attendance, session.endedAt) : [];
      const result = calculateAttendance({ ...session, intervals });
      transaction.set(snapshot.ref, {
        ...(snapshot.data() ?? buildAttendance(session, { id: studentId, name: studentName })),
        ...result,
        isPresent: false,
        isFinal: true,
      });

      const totals = sumAttendanceTotals([
        previousTotals ?? { classCount: 0, attendedCount: 0 },
        { classCount: 1, attendedCount: Number(result.isAttended) },
      ]);
      transaction.update(firestore.doc(`enrolments/${id}`), {
        attendance: { ...totals, percentage: calculateOverallPercentage(totals) },
      });
      return result.isAttended;
    });
  });
}

async function finalizeAttendance(firestore: Firestore, session: EndedSession): Promise<void> {
  const roster = await firestore
    .collection('enrolments')
    .where('batchId', '==', session.batchId)
    .select()
    .get();
  const references = roster.docs.map(snapshot => snapshot.ref);

  const results: boolean[] = [];
  for (const chunk of splitIntoChunks(references, STUDENTS_PER_TRANSACTION)) {
    results.push(...(await finalizeStudents(firestore, session, chunk)));
  }
  await getSessionReference(firestore, session.id).update({
    turnout: { attendedCount: results.filter(Boolean).length, studentCount: results.length },
  });
}

/** A run that fails half-way leaves `isFinalizationPending` set, and the next run completes it. */
export const finalizeEndedSessions: Sweep = ({ firestore, liveRoomProvider }) =>
  sweepSessions(
    firestore.collection('sessions').where('isFinalizationPending', '==', true),
    async session => {
      if (session.turnout === null) {
        await finalizeAttendance(firestore, session as EndedSession);
      }
      await liveRoomProvider.closeRoom(session.roomName);
      await getSessionReference(firestore, session.id).update({ isFinalizationPending: false });
    },
  );
