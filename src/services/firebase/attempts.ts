import { getAttemptId, type Attempt, type AttemptResponses } from '@lamplight/domain';
import {
  collection,
  doc,
  limit,
  orderBy,
  query,
  setDoc,
  where,
  type DocumentReference,
  type QueryConstraint,
} from 'firebase/firestore';
import { mapSubscription, type Subscription } from '../subscription';
import type { FirebaseClient } from './client';
import { mapErrors } from './errors';
import { fetchDocument, subscribeToDocument, subscribeToQuery } from './reads';

export interface AttemptWriter {
  testId: string;
  studentId: string;
  deviceId: string;
}

// A listener that matches an attempt in progress downloads the whole document after each answer.
// None of them may run on the device that is taking the test.

export interface AttemptService {
  /** Only the student may read an attempt that does not exist. */
  subscribeToAttempt(testId: string, studentId: string): Subscription<Attempt | null>;
  /** For a linked parent. Emits null when the ward has no attempt. */
  subscribeToWardAttempt(testId: string, studentId: string): Subscription<Attempt | null>;
  fetchAttempt(testId: string, studentId: string): Promise<Attempt | null>;
  /** For the student and linked parents. The latest closing time first. */
  subscribeToFinalizedAttempts(studentId: string, maxCount: number): Subscription<Attempt[]>;
  /** In progress, or finalized with the test not ranked yet. */
  subscribeToUnrankedAttempts(studentId: string, maxCount: number): Subscription<Attempt[]>;
  /** Emits the attempt while another device holds it, and null while `deviceId` does. */
  subscribeToTakeover(writer: AttemptWriter): Subscription<Attempt | null>;
  /** Merges `changes` per question. Stays pending while offline. */
  saveResponses(writer: AttemptWriter, changes: AttemptResponses): Promise<void>;
}

export function createAttemptService({ firestore }: FirebaseClient): AttemptService {
  function getReference(testId: string, studentId: string): DocumentReference {
    return doc(firestore, 'attempts', getAttemptId(testId, studentId));
  }

  function subscribeToAttempts(
    studentId: string,
    ...constraints: QueryConstraint[]
  ): Subscription<Attempt[]> {
    return subscribeToQuery(
      query(collection(firestore, 'attempts'), where('studentId', '==', studentId), ...constraints),
    );
  }

  function subscribeToTestAttempt(
    testId: string,
    studentId: string,
    ...constraints: QueryConstraint[]
  ): Subscription<Attempt | null> {
    return mapSubscription(
      subscribeToAttempts(studentId, where('testId', '==', testId), ...constraints, limit(1)),
      ([attempt]) => attempt ?? null,
    );
  }

  return {
    subscribeToAttempt: (testId, studentId) => observer =>
      subscribeToDocument<Attempt>(getReference(testId, studentId))({
        ...observer,
        // Until the server answers, a pending write appears as a document of only its own fields.
        onData(attempt) {
          if (attempt === null || 'status' in attempt) {
            observer.onData(attempt);
          }
        },
      }),

    subscribeToWardAttempt: subscribeToTestAttempt,

    fetchAttempt: (testId, studentId) => fetchDocument(getReference(testId, studentId)),

    subscribeToFinalizedAttempts: (studentId, maxCount) =>
      subscribeToAttempts(
        studentId,
        where('status', 'in', ['submitted', 'auto_submitted']),
        orderBy('closesAt', 'desc'),
        limit(maxCount),
      ),

    subscribeToUnrankedAttempts: (studentId, maxCount) =>
      subscribeToAttempts(studentId, where('rank', '==', null), limit(maxCount)),

    subscribeToTakeover: ({ testId, studentId, deviceId }) =>
      subscribeToTestAttempt(testId, studentId, where('deviceId', '!=', deviceId)),

    saveResponses({ testId, studentId, deviceId }, changes) {
      // Merging an empty map replaces the stored map, which would erase every entry.
      const changedMaps = Object.entries(changes).filter(([, map]) => Object.keys(map).length > 0);
      const fields = { ...Object.fromEntries(changedMaps), deviceId };
      return mapErrors(setDoc(getReference(testId, studentId), fields, { merge: true }));
    },
  };
}
