import {
  getAttemptId,
  type Attempt,
  type Enrolment,
  type Test,
  type UserProfile,
} from '@lamplight/domain';
import type {
  DocumentReference,
  Firestore,
  Query,
  QueryDocumentSnapshot,
  Transaction,
} from 'firebase-admin/firestore';
import { assertBatchMember } from '../common/authorization';
import { getDocument, listDocuments, toDocument } from '../common/documents';

export function getAttemptReference(
  firestore: Firestore,
  testId: string,
  studentId: string,
): DocumentReference {
  return firestore.doc(`attempts/${getAttemptId(testId, studentId)}`);
}

/** Throws unless `caller` is enrolled in the test's batch or teaches it. */
export async function getCallerTest(
  { firestore, caller }: { firestore: Firestore; caller: UserProfile },
  testId: string,
  transaction?: Transaction,
): Promise<Test> {
  const test = await getDocument<Test>(firestore.doc(`tests/${testId}`), transaction);
  assertBatchMember(caller, test.batchId);
  return test;
}

export function queryTestAttempts(firestore: Firestore, testId: string): Query {
  return firestore.collection('attempts').where('testId', '==', testId);
}

/** Streams the result: a snapshot of a whole batch would hold every answer's protobuf value. */
export async function listTestAttempts<Field extends keyof Attempt>(
  firestore: Firestore,
  testId: string,
  fields: readonly Field[],
): Promise<Pick<Attempt, Field | 'id'>[]> {
  const snapshots = queryTestAttempts(firestore, testId)
    .select(...fields)
    .stream() as AsyncIterable<unknown> as AsyncIterable<QueryDocumentSnapshot>;
  const attempts: Attempt[] = [];
  for await (const snapshot of snapshots) {
    attempts.push(toDocument(snapshot));
  }
  return attempts;
}

export function listBatchEnrolments(firestore: Firestore, batchId: string): Promise<Enrolment[]> {
  return listDocuments(firestore.collection('enrolments').where('batchId', '==', batchId));
}
