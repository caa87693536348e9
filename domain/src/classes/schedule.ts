import type { Batch } from '../admin/types';
import {
  DAY_MS,
  formatIndiaIsoDate,
  formatIndiaIsoTime,
  MINUTE_MS,
  parseIndiaDateTime,
  toIndiaDate,
} from '../time';
import type { ClassDetails, ClassSession } from './types';

export const MAX_SERIES_CLASS_COUNT = 200;
export const MIN_CLASS_DURATION_MIN = 10;
export const MAX_CLASS_DURATION_MIN = 360;
/** Distinct users, the host included. */
export const MAX_PARTICIPANT_COUNT = 300;
/** How long before `startAt` a class can start. Students are reminded at the same time. */
export const EARLY_START_MS = 15 * MINUTE_MS;

/** Lets a teacher schedule a class for the current minute and take a moment to save it. */
const MAX_BACKDATING_MS = 5 * MINUTE_MS;

export const ISO_WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

interface Recurrence {
  isoWeekdays: readonly number[];
  /** `YYYY-MM-DD`, inclusive. */
  startDate: string;
  /** `YYYY-MM-DD`, inclusive. */
  endDate: string;
  /** `HH:mm` in India Standard Time. */
  startTime: string;
}

export interface ClassTiming {
  startAt: number;
  isWeekly: boolean;
  isoWeekdays: number[];
  /** Any time on the last day of the series. */
  lastDayAt: number;
}

type TimeSlot = Pick<ClassSession, 'startAt' | 'durationMin'>;

export function getIndiaIsoWeekday(epochMs: number): number {
  return toIndiaDate(epochMs).getDay() || 7;
}

/** Returns the start times in ascending order. */
export function expandRecurrence(recurrence: Recurrence): number[] {
  const { isoWeekdays, startDate, endDate, startTime } = recurrence;
  const lastTime = parseIndiaDateTime(endDate, startTime);
  const startTimes: number[] = [];
  for (let time = parseIndiaDateTime(startDate, startTime); time <= lastTime; time += DAY_MS) {
    if (isoWeekdays.includes(getIndiaIsoWeekday(time))) {
      startTimes.push(time);
    }
  }
  return startTimes;
}

export function listStartTimes(timing: ClassTiming): number[] {
  if (!timing.isWeekly) {
    return [timing.startAt];
  }
  return expandRecurrence({
    isoWeekdays: timing.isoWeekdays,
    startDate: formatIndiaIsoDate(timing.startAt),
    endDate: formatIndiaIsoDate(timing.lastDayAt),
    startTime: formatIndiaIsoTime(timing.startAt),
  });
}

/** Returns the time of day of `timeSource` on the date of `dateSource`. */
export function replaceTimeOfDay(dateSource: number, timeSource: number): number {
  return parseIndiaDateTime(formatIndiaIsoDate(dateSource), formatIndiaIsoTime(timeSource));
}

export function getScheduledEnd({ startAt, durationMin }: TimeSlot): number {
  return startAt + durationMin * MINUTE_MS;
}

/** Back-to-back classes do not overlap. */
export function hasOverlap(first: TimeSlot, second: TimeSlot): boolean {
  return first.startAt < getScheduledEnd(second) && second.startAt < getScheduledEnd(first);
}

export function isTooLateToSchedule(startAt: number, time: number): boolean {
  return startAt < time - MAX_BACKDATING_MS;
}

export function isStartWindowOpen({ startAt }: Pick<TimeSlot, 'startAt'>, time: number): boolean {
  return time >= startAt - EARLY_START_MS;
}

/** A class belongs to its teacher. Once that teacher leaves the batch, any other can take it over. */
export function canManageSession(
  { teacherId }: Pick<ClassSession, 'teacherId'>,
  { teacherIds }: Pick<Batch, 'teacherIds'>,
  userId: string,
): boolean {
  return teacherIds.includes(userId) && (teacherId === userId || !teacherIds.includes(teacherId));
}

/**
 * Applies to `session` the fields in which `details` differs from `editedSession`, so that an edit
 * of a series keeps what was set for one class only. A later class also keeps its date.
 */
export function applySessionEdit(
  session: ClassSession,
  editedSession: ClassSession,
  details: ClassDetails,
): ClassSession {
  function selectValue<Field extends keyof ClassDetails>(field: Field): ClassDetails[Field] {
    const source: ClassDetails = details[field] === editedSession[field] ? session : details;
    return source[field];
  }
  const dateSource = session.id === editedSession.id ? details : session;
  return {
    ...session,
    title: selectValue('title'),
    isSpecial: selectValue('isSpecial'),
    durationMin: selectValue('durationMin'),
    startAt:
      details.startAt === editedSession.startAt
        ? session.startAt
        : replaceTimeOfDay(dateSource.startAt, details.startAt),
  };
}
