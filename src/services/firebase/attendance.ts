import {
  getParticipationId,
  LOW_ATTENDANCE_PERCENTAGE,
  MAX_USER_BATCH_COUNT,
  type Attendance,
  type AttendanceTotals,
  type ClassSession,
  type EnrolmentWithAttendance,
} from '@lamplight/domain';
import {
  collection,
  doc,
  getAggregateFromServer,
  getCountFromServer,
  limit,
  orderBy,
  query,
  serverTimestamp,
  sum,
  updateDoc,
  where,
  type Query,
  type QueryConstraint,
} from 'firebase/firestore';
import type { Subscription } from '../subscription';
import type { FirebaseClient } from './client';
import { mapErrors } from './errors';
import { subscribeToParticipation } from './participation';
import { subscribeInBatches, subscribeToQuery } from './reads';

export interface BatchAttendanceSummary extends AttendanceTotals {
  lowAttendanceCount: number;
}

/** A teacher's `batchIds` must all be batches that they teach. */
export interface AttendanceService {
  subscribeToOwnAttendance(sessionId: string, studentId: string): Subscription<Attendance | null>;
  /** Rejects once the interval has ended. `joinSession` then starts the next one. */
  sendHeartbeat(sessionId: string, studentId: string): Promise<void>;
  recordLeave(sessionId: string, studentId: string): Promise<void>;
  subscribeToStudentEnrolments(
    studentId: string,
    batchIds: string[],
  ): Subscription<EnrolmentWithAttendance[]>;
  /** Latest first. */
  subscribeToStudentHistory(
    studentId: string,
    batchIds: string[],
    maxCount: number,
  ): Subscription<Attendance[]>;
  /** Ordered by name. */
  subscribeToSessionAttendance(
    session: ClassSession,
    isAttended: boolean,
    maxCount: number,
  ): Subscription<Attendance[]>;
  /** Lowest percentage first. Omits students for whom no class counts yet. */
  subscribeToBatchEnrolments(
    batchId: string,
    maxCount: number,
  ): Subscription<Required<EnrolmentWithAttendance>[]>;
  fetchBatchSummary(batchId: string): Promise<BatchAttendanceSummary>;
}

export function createAttendanceService({ firestore }: FirebaseClient): AttendanceService {
  const attendance = collection(firestore, 'attendance');
  const enrolments = collection(firestore, 'enrolments');

  function extendInterval(sessionId: string, studentId: string, changes = {}): Promise<void> {
    const reference = doc(attendance, getParticipationId(sessionId, studentId));
    return mapErrors(updateDoc(reference, { ...changes, lastSeenAt: serverTimestamp() }));
  }

  function subscribeForStudent<Document>(
    source: Query,
    studentId: string,
    batchIds: string[],
    ...constraints: QueryConstraint[]
  ): Subscription<Document[]> {
    return subscribeInBatches(
      query(source, where('studentId', '==', studentId), ...constraints),
      batchIds,
    );
  }

  function queryBatchEnrolments(batchId: string, ...constraints: QueryConstraint[]): Query {
    return query(enrolments, where('batchId', '==', batchId), ...constraints);
  }

  return {
    subscribeToOwnAttendance: (sessionId, studentId) =>
      subscribeToParticipation(attendance, sessionId, studentId),
    sendHeartbeat: (sessionId, studentId) => extendInterval(sessionId, studentId),
    recordLeave: (sessionId, studentId) =>
      extendInterval(sessionId, studentId, { isPresent: false }),

    subscribeToStudentEnrolments: (studentId, batchIds) =>
      subscribeForStudent(enrolments, studentId, batchIds, limit(MAX_USER_BATCH_COUNT)),

    subscribeToStudentHistory: (studentId, batchIds, maxCount) =>
      subscribeForStudent(
        attendance,
        studentId,
        batchIds,
        where('isFinal', '==', true),
        orderBy('startAt', 'desc'),
        limit(maxCount),
      ),

    subscribeToSessionAttendance: ({ id, batchId }, isAttended, maxCount) =>
      subscribeToQuery(
        query(
          attendance,
          where('batchId', '==', batchId),
          where('sessionId', '==', id),
          where('isFinal', '==', true),
          where('isAttended', '==', isAttended),
          orderBy('studentName'),
          limit(maxCount),
        ),
      ),

    subscribeToBatchEnrolments: (batchId, maxCount) =>
      subscribeToQuery(
        queryBatchEnrolments(batchId, orderBy('attendance.percentage'), limit(maxCount)),
      ),

    async fetchBatchSummary(batchId) {
      const isLow = where('attendance.percentage', '<', LOW_ATTENDANCE_PERCENTAGE);
      const [totals, lowAttendance] = await mapErrors(
        Promise.all([
          getAggregateFromServer(queryBatchEnrolments(batchId), {
            attendedCount: sum('attendance.attendedCount'),
            classCount: sum('attendance.classCount'),
          }),
          getCountFromServer(queryBatchEnrolments(batchId, isLow)),
        ]),
      );
      return { ...totals.data(), lowAttendanceCount: lowAttendance.data().count };
    },
  };
}
