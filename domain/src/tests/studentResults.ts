import type { Enrolment } from '../admin/types';
import type { Attempt } from './types';

export const RESULT_ATTEMPT_FIELDS = [
  'studentId',
  'studentName',
  'status',
  'startedAt',
  'submittedAt',
  'score',
  'correctCount',
  'wrongCount',
  'unansweredCount',
  'subjectScores',
  'rank',
  'percentile',
] as const;

export type ResultAttempt = Pick<Attempt, (typeof RESULT_ATTEMPT_FIELDS)[number]>;

/** One row of the teacher's list of students. */
export interface StudentResult {
  studentId: string;
  studentName: string;
  /** Null for a student who has not started the test. */
  attempt: Omit<ResultAttempt, 'studentId' | 'studentName'> | null;
}

/** A student who was enrolled after `closesAt` could not take the test, and is not absent. */
export function findAbsentees<Student extends Pick<Enrolment, 'studentId' | 'enrolledAt'>>(
  enrolments: readonly Student[],
  attempts: readonly Pick<Attempt, 'studentId'>[],
  closesAt: number,
): Student[] {
  const attemptStudentIds = new Set(attempts.map(attempt => attempt.studentId));
  return enrolments.filter(
    ({ studentId, enrolledAt }) => enrolledAt < closesAt && !attemptStudentIds.has(studentId),
  );
}

/** Orders by score descending, then attempts in progress, then absentees; ties by name. */
export function createStudentResults(
  attempts: readonly ResultAttempt[],
  absentees: readonly Pick<Enrolment, 'studentId' | 'studentName'>[],
): StudentResult[] {
  const compareNames = (left: StudentResult, right: StudentResult): number =>
    left.studentName.localeCompare(right.studentName, 'en');
  const getSortScore = (result: StudentResult): number =>
    result.attempt?.score ?? Number.MIN_SAFE_INTEGER;

  const attemptResults = attempts
    .map(({ studentId, studentName, ...attempt }) => ({ studentId, studentName, attempt }))
    .sort((left, right) => getSortScore(right) - getSortScore(left) || compareNames(left, right));
  const absentResults = absentees
    .map(({ studentId, studentName }) => ({ studentId, studentName, attempt: null }))
    .sort(compareNames);
  return [...attemptResults, ...absentResults];
}
