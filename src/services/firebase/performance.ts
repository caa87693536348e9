import {
  MAX_USER_BATCH_COUNT,
  type Attempt,
  type BatchSummary,
  type Enrolment,
  type Leaderboard,
  type StudentRank,
  type TestRanking,
} from '@lamplight/domain';
import {
  collection,
  doc,
  documentId,
  limit,
  orderBy,
  query,
  startAfter,
  where,
  type QueryConstraint,
} from 'firebase/firestore';
import { mapSubscription, type Subscription } from '../subscription';
import type { FirebaseClient } from './client';
import { subscribeToDocument, subscribeInBatches, subscribeToQuery } from './reads';

export interface StudentInBatch {
  studentId: string;
  batchId: string;
}

const CONSTRAINTS_BY_FILTER = {
  slipping: [where('percentileDrop', '>', 0), orderBy('percentileDrop', 'desc')],
  missing: [where('missedCount', '>', 0), orderBy('missedCount', 'desc')],
  all: [orderBy('studentName')],
};

export type StudentFilter = keyof typeof CONSTRAINTS_BY_FILTER;

export interface PerformanceService {
  /** Null until the batch's first test is ranked. */
  subscribeToLeaderboard(batchId: string): Subscription<Leaderboard | null>;
  subscribeToTestRanking(testId: string): Subscription<TestRanking | null>;
  subscribeToStudentEnrolments(studentId: string, batchIds: string[]): Subscription<Enrolment[]>;
  subscribeToStudentRanks(studentId: string, batchIds: string[]): Subscription<StudentRank[]>;
  /** The finalized attempts of the tests that close at or after `closesAt`, latest first. */
  subscribeToAttemptsSince(
    student: StudentInBatch,
    closesAt: number,
    maxCount: number,
  ): Subscription<Attempt[]>;
  subscribeToTestAttempt(student: StudentInBatch, testId: string): Subscription<Attempt | null>;
  /** The student's attempt before `attempt` in its batch, practice quizzes left out. */
  subscribeToPreviousAttempt(attempt: Attempt): Subscription<Attempt | null>;
  /** For the batch's teachers. */
  subscribeToBatchSummary(batchId: string): Subscription<BatchSummary | null>;
  /** For the batch's teachers. */
  subscribeToBatchRanks(
    batchId: string,
    filter: StudentFilter,
    maxCount: number,
  ): Subscription<StudentRank[]>;
}

export function createPerformanceService({ firestore }: FirebaseClient): PerformanceService {
  // Rules need studentId to prove a student's or a parent's query, and batchId for a teacher's.
  function subscribeToStudentDocuments<Document>(
    collectionId: string,
    studentId: string,
    batchIds: string[],
  ): Subscription<Document[]> {
    return subscribeInBatches(
      query(
        collection(firestore, collectionId),
        where('studentId', '==', studentId),
        limit(MAX_USER_BATCH_COUNT),
      ),
      batchIds,
    );
  }

  // An attempt in progress is left out: the listener would download it again after every answer.
  function subscribeToAttempts(
    { studentId, batchId }: StudentInBatch,
    ...constraints: QueryConstraint[]
  ): Subscription<Attempt[]> {
    return subscribeToQuery(
      query(
        collection(firestore, 'attempts'),
        where('studentId', '==', studentId),
        where('batchId', '==', batchId),
        where('status', 'in', ['submitted', 'auto_submitted']),
        ...constraints,
      ),
    );
  }

  function subscribeToFirstAttempt(
    student: StudentInBatch,
    ...constraints: QueryConstraint[]
  ): Subscription<Attempt | null> {
    return mapSubscription(
      subscribeToAttempts(student, ...constraints, limit(1)),
      ([attempt]) => attempt ?? null,
    );
  }

  return {
    subscribeToLeaderboard: batchId => subscribeToDocument(doc(firestore, 'leaderboards', batchId)),

    subscribeToTestRanking: testId => subscribeToDocument(doc(firestore, 'testRankings', testId)),

    subscribeToStudentEnrolments: (studentId, batchIds) =>
      subscribeToStudentDocuments('enrolments', studentId, batchIds),

    subscribeToStudentRanks: (studentId, batchIds) =>
      subscribeToStudentDocuments('studentRanks', studentId, batchIds),

    subscribeToAttemptsSince: (student, closesAt, maxCount) =>
      subscribeToAttempts(
        student,
        where('closesAt', '>=', closesAt),
        orderBy('closesAt', 'desc'),
        limit(maxCount),
      ),

    subscribeToTestAttempt: (student, testId) =>
      subscribeToFirstAttempt(student, where('testId', '==', testId)),

    subscribeToPreviousAttempt: attempt =>
      subscribeToFirstAttempt(
        attempt,
        where('reviewPolicy', '==', 'after_close'),
        orderBy('closesAt', 'desc'),
        orderBy(documentId(), 'desc'),
        startAfter(attempt.closesAt, attempt.id),
      ),

    subscribeToBatchSummary: batchId =>
      subscribeToDocument(doc(firestore, 'batchSummaries', batchId)),

    subscribeToBatchRanks: (batchId, filter, maxCount) =>
      subscribeToQuery(
        query(
          collection(firestore, 'studentRanks'),
          where('batchId', '==', batchId),
          ...CONSTRAINTS_BY_FILTER[filter],
          limit(maxCount),
        ),
      ),
  };
}
