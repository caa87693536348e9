import { getParticipationId, type Attendance, type ClassSession } from '@lamplight/domain';
import type {
  DocumentReference,
  DocumentSnapshot,
  Firestore,
  Query,
} from 'firebase-admin/firestore';
import { toDocument, type Stored } from '../common/documents';

export function getAttendanceReference(
  firestore: Firestore,
  sessionId: string,
  studentId: string,
): DocumentReference {
  return firestore.doc(`attendance/${getParticipationId(sessionId, studentId)}`);
}

export function queryPresentStudents(firestore: Firestore, sessionId: string): Query {
  return firestore
    .collection('attendance')
    .where('sessionId', '==', sessionId)
    .where('isPresent', '==', true);
}

/** `lastSeenAt` is stored as a Timestamp, because a heartbeat writes it with `serverTimestamp()`. */
export function toAttendance(snapshot: DocumentSnapshot): Attendance | null {
  if (!snapshot.exists) {
    return null;
  }
  const lastSeenAt = snapshot.get('lastSeenAt')?.toMillis() ?? null;
  return { ...toDocument<Attendance>(snapshot), lastSeenAt };
}

/** The record of a student who has not joined. */
export function buildAttendance(
  session: ClassSession,
  student: { id: string; name: string },
): Stored<Attendance> {
  return {
    sessionId: session.id,
    sessionTitle: session.title,
    startAt: session.startAt,
    batchId: session.batchId,
    studentId: student.id,
    studentName: student.name,
    intervals: [],
    joinedAt: null,
    lastSeenAt: null,
    isPresent: false,
    isFinal: false,
    minutes: 0,
    attendancePercentage: 0,
    isAttended: false,
  };
}
