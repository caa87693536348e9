import type { Enrolment } from '../admin/types';

export type SessionStatus = 'scheduled' | 'live' | 'ended' | 'recorded' | 'cancelled';

/** `sessions/{id}`: one class. */
export interface ClassSession {
  id: string;
  batchId: string;
  batchName: string;
  teacherId: string;
  teacherName: string;
  title: string;
  isSpecial: boolean;
  startAt: number;
  durationMin: number;
  /** Null for a single class. */
  seriesId: string | null;
  /** The weekdays of the series, from 1 (Monday) to 7. Empty for a single class. */
  isoWeekdays: number[];
  status: SessionStatus;
  cancellationCause: 'teacher' | 'not_started' | null;
  isReminderSent: boolean;
  roomName: string;
  startedAt: number | null;
  endedAt: number | null;
  /** Distinct users in the room, the host included. A sweep refreshes it. */
  participantCount: number;
  /** True from the end of the class until attendance is stored and the room is closed. */
  isFinalizationPending: boolean;
  turnout: { attendedCount: number; studentCount: number } | null;
  /** A MediaStore URL. */
  recordingUrl: string | null;
}

/** The fields of a scheduled class that its teacher can edit. */
export type ClassDetails = Pick<ClassSession, 'title' | 'isSpecial' | 'startAt' | 'durationMin'>;

export interface AttendanceInterval {
  joinedAt: number;
  leftAt: number;
}

export interface AttendanceResult {
  minutes: number;
  attendancePercentage: number;
  isAttended: boolean;
}

/** A student's time in the room. All of the student's devices extend the same interval. */
export interface Presence {
  /** The intervals before the latest one. */
  intervals: AttendanceInterval[];
  /** The start of the latest interval. Null if the student never joined. */
  joinedAt: number | null;
  /** The last heartbeat, which is the end of the latest interval. */
  lastSeenAt: number | null;
  /** Whether the student counts towards the participant limit. */
  isPresent: boolean;
}

/** `attendance/{sessionId}_{studentId}`. The AttendanceResult fields apply once `isFinal` is set. */
export interface Attendance extends Presence, AttendanceResult {
  id: string;
  sessionId: string;
  sessionTitle: string;
  startAt: number;
  batchId: string;
  studentId: string;
  studentName: string;
  isFinal: boolean;
}

export interface AttendanceTotals {
  classCount: number;
  attendedCount: number;
}

/** An enrolment gains `attendance` when the first class that counts for the student ends. */
export interface EnrolmentWithAttendance extends Enrolment {
  attendance?: AttendanceTotals & { percentage: number };
}

/** `handRaises/{sessionId}_{studentId}` */
export interface HandRaise {
  id: string;
  sessionId: string;
  batchId: string;
  studentId: string;
  studentName: string;
  raisedAt: number;
  state: 'raised' | 'answered' | 'lowered';
}

/** The ID of a student's `attendance` and `handRaises` documents. */
export function getParticipationId(sessionId: string, studentId: string): string {
  return `${sessionId}_${studentId}`;
}

/** What the video vendor's client needs to enter one room as one user. */
export interface RoomAccess {
  roomName: string;
  token: string;
}

/** `users/{uid}/playbackPositions/{positionKey}` */
export interface PlaybackPosition {
  positionSeconds: number;
  durationSeconds: number;
  /** Estimated server time. The latest position of all devices wins. */
  updatedAt: number;
}
