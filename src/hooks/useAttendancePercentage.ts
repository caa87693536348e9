import {
  calculateOverallPercentage,
  sumAttendanceTotals,
  type AttendanceTotals,
} from '@lamplight/domain';
import { mapLoadState, type LoadState } from './loadState';
import { useServices } from './useAppScope';
import { useSubscription } from './useSubscription';

export interface StudentAttendanceTotals extends AttendanceTotals {
  /** Undefined when the student is in none of the batches. */
  studentName: string | undefined;
}

/** Reads one document per batch. A teacher passes only batches that they teach. */
export function useAttendanceTotals(
  studentId: string,
  batchIds: string[],
): LoadState<StudentAttendanceTotals> {
  const { attendance } = useServices();
  const state = useSubscription(['attendanceTotals', studentId, batchIds], () =>
    attendance.subscribeToStudentEnrolments(studentId, batchIds),
  );
  return mapLoadState(state, enrolments => ({
    ...sumAttendanceTotals(enrolments.flatMap(enrolment => enrolment.attendance ?? [])),
    studentName: enrolments[0]?.studentName,
  }));
}

/** An integer from 0 to 100. Null when no class of these batches counts for the student yet. */
export function useAttendancePercentage(
  studentId: string,
  batchIds: string[],
): LoadState<number | null> {
  return mapLoadState(useAttendanceTotals(studentId, batchIds), calculateOverallPercentage);
}
