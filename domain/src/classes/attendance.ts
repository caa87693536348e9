import { sumValues } from '../collections';
import { MINUTE_MS, SECOND_MS } from '../time';
import type { AttendanceInterval, AttendanceResult, AttendanceTotals, Presence } from './types';

export const ATTENDED_MIN_PERCENTAGE = 50;
/** The screens flag an overall percentage below this value. */
export const LOW_ATTENDANCE_PERCENTAGE = 75;
export const HEARTBEAT_INTERVAL_MS = 30 * SECOND_MS;
/** A longer silence ends the interval at its last heartbeat. The security rules repeat this value. */
export const MAX_HEARTBEAT_GAP_MS = 90 * SECOND_MS;

interface AttendanceInput {
  intervals: readonly AttendanceInterval[];
  startedAt: number;
  endedAt: number;
  durationMin: number;
}

function measureUnionMs({ intervals, startedAt, endedAt }: AttendanceInput): number {
  let unionMs = 0;
  let coveredUntil = startedAt;
  for (const { joinedAt, leftAt } of [...intervals].sort((a, b) => a.joinedAt - b.joinedAt)) {
    const uncoveredStart = Math.max(joinedAt, coveredUntil);
    const end = Math.min(leftAt, endedAt);
    if (end > uncoveredStart) {
      unionMs += end - uncoveredStart;
      coveredUntil = end;
    }
  }
  return unionMs;
}

export function calculateAttendance(input: AttendanceInput): AttendanceResult {
  const attendedMs = measureUnionMs(input);
  const classMs = Math.min(input.durationMin * MINUTE_MS, input.endedAt - input.startedAt);
  const attendancePercentage = classMs > 0 ? Math.min((attendedMs * 100) / classMs, 100) : 0;
  return {
    minutes: Math.floor(attendedMs / MINUTE_MS),
    attendancePercentage,
    isAttended: attendancePercentage >= ATTENDED_MIN_PERCENTAGE,
  };
}

/** The minutes that count as attended if the class runs for its whole `durationMin`. */
export function calculateRequiredMinutes(durationMin: number): number {
  return Math.ceil((durationMin * ATTENDED_MIN_PERCENTAGE) / 100);
}

export function isPresentAt({ isPresent, lastSeenAt }: Presence, time: number): boolean {
  return isPresent && lastSeenAt !== null && time - lastSeenAt <= MAX_HEARTBEAT_GAP_MS;
}

/** The latest interval extends to `time` if the student is still present then. */
export function listIntervals(presence: Presence, time: number): AttendanceInterval[] {
  const { intervals, joinedAt, lastSeenAt } = presence;
  if (joinedAt === null || lastSeenAt === null) {
    return intervals;
  }
  const leftAt = isPresentAt(presence, time) ? time : lastSeenAt;
  return leftAt > joinedAt ? [...intervals, { joinedAt, leftAt }] : intervals;
}

export function sumAttendanceTotals(totals: readonly AttendanceTotals[]): AttendanceTotals {
  return {
    classCount: sumValues(totals.map(({ classCount }) => classCount)),
    attendedCount: sumValues(totals.map(({ attendedCount }) => attendedCount)),
  };
}

/** The share of classes attended, rounded to an integer. Null when no class counts. */
export function calculateOverallPercentage({
  classCount,
  attendedCount,
}: AttendanceTotals): number | null {
  return classCount === 0 ? null : Math.round((attendedCount * 100) / classCount);
}
