import {
  calculateTotalMarks,
  getAttemptId,
  type AnswerKey,
  type AttemptResponses,
  type KeyedQuestion,
  type Test,
  type TestQuestions,
} from '@lamplight/domain';
import type { Firestore } from 'firebase-admin/firestore';
import type { Stored } from '../functions/src/common/documents';
import { writeInBatches } from '../functions/src/common/writeInBatches';
import { buildAttempt } from '../functions/src/tests/buildAttempt';
import { createFinalization } from '../functions/src/tests/finalization';
import { getPaper } from '../functions/src/tests/paper';

// Bulk writers for the seed, the tests and the benchmarks, which need tests in the past and
// hundreds of attempts. Attempts are built and scored by the functions that the callables use.

export type TestSettings = Pick<
  Test,
  | 'id'
  | 'batchId'
  | 'batchName'
  | 'authorId'
  | 'authorName'
  | 'title'
  | 'opensAt'
  | 'closesAt'
  | 'durationMin'
  | 'negativeMark'
  | 'sections'
  | 'reviewPolicy'
  | 'publishedAt'
>;

export async function storeTest(
  firestore: Firestore,
  { id, ...settings }: TestSettings,
  questions: readonly KeyedQuestion[],
): Promise<Test> {
  const test: Stored<Test> = {
    ...settings,
    questionCount: questions.length,
    totalMarks: calculateTotalMarks(questions),
    status: 'published',
    keyVersion: 1,
    rankedAt: null,
    attemptCount: null,
    averageScore: null,
    isPerformanceStale: false,
  };
  const testQuestions: Stored<TestQuestions> = {
    batchId: test.batchId,
    questions: questions.map(({ correctIndexes, isBonus, explanation, ...question }) => question),
  };
  const answerKey: Stored<AnswerKey> = {
    batchId: test.batchId,
    keyVersion: test.keyVersion,
    keys: Object.fromEntries(
      questions.map(({ id: questionId, correctIndexes, isBonus, explanation }) => [
        questionId,
        { correctIndexes, isBonus, explanation },
      ]),
    ),
    statistics: null,
  };
  await firestore
    .batch()
    .set(firestore.doc(`tests/${id}`), test)
    .set(firestore.doc(`testQuestions/${id}`), testQuestions)
    .set(firestore.doc(`answerKeys/${id}`), answerKey)
    .commit();
  return { ...test, id };
}

export interface AttemptInput extends Partial<AttemptResponses> {
  student: { id: string; name: string };
  startedAt: number;
  /** Null leaves the attempt in progress. A time from the deadline on auto-submits it. */
  submittedAt: number | null;
}

export const STORED_ATTEMPT_DEVICE_ID = 'device-1';

export async function storeAttempts(
  firestore: Firestore,
  test: Test,
  inputs: readonly AttemptInput[],
): Promise<void> {
  const paper = await getPaper(firestore, test.id);
  await writeInBatches(firestore, inputs, (writeBatch, input) => {
    const { student, startedAt, submittedAt, ...responses } = input;
    const id = getAttemptId(test.id, student.id);
    const attempt = {
      ...buildAttempt(test, student, STORED_ATTEMPT_DEVICE_ID, startedAt),
      ...responses,
    };
    const finalization =
      submittedAt === null ? {} : createFinalization({ ...attempt, id }, paper, submittedAt);
    writeBatch.set(firestore.doc(`attempts/${id}`), { ...attempt, ...finalization });
  });
}
