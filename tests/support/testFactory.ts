import { randomUUID } from 'node:crypto';
import {
  getAttemptId,
  HOUR_MS,
  MINUTE_MS,
  type Attempt,
  type KeyedQuestion,
  type Test,
} from '@lamplight/domain';
import type { Firestore } from 'firebase-admin/firestore';
import {
  storeAttempts,
  storeTest,
  type AttemptInput,
  type TestSettings,
} from '../../dev/testDocuments';
import { getDocument } from '../../functions/src/common/documents';
import { closeAndRankTest } from '../../functions/src/tests/rankClosedTests';
import type { Dependencies } from '../../functions/src/dependencies';
import { buildQuestions } from './questionFixtures';

/** By default: three questions, penalty 1, ten minutes, open from an hour ago for two hours. */
export function createPublishedTest(
  firestore: Firestore,
  {
    questions = buildQuestions(3),
    now = Date.now(),
    ...settings
  }: Partial<TestSettings> & { batchId: string; questions?: KeyedQuestion[]; now?: number },
): Promise<Test> {
  return storeTest(
    firestore,
    {
      id: randomUUID(),
      batchName: 'Test batch',
      authorId: 'teacher',
      authorName: 'Meera Nair',
      title: 'Weekly test',
      publishedAt: now - 2 * HOUR_MS,
      opensAt: now - HOUR_MS,
      closesAt: now + HOUR_MS,
      durationMin: 10,
      negativeMark: 1,
      sections: [],
      reviewPolicy: 'after_close',
      ...settings,
    },
    questions,
  );
}

/** By default: started when the test opened, and submitted a minute later. */
export async function createAttempt(
  firestore: Firestore,
  test: Test,
  input: Partial<AttemptInput> & Pick<AttemptInput, 'student'>,
): Promise<Attempt> {
  const startedAt = input.startedAt ?? test.opensAt;
  await storeAttempts(firestore, test, [
    { startedAt, submittedAt: startedAt + MINUTE_MS, ...input },
  ]);
  return getAttempt(firestore, test, input.student);
}

export function getAttempt(
  firestore: Firestore,
  test: { id: string },
  student: { id: string },
): Promise<Attempt> {
  return getDocument(firestore.doc(`attempts/${getAttemptId(test.id, student.id)}`));
}

export function getTest(firestore: Firestore, test: { id: string }): Promise<Test> {
  return getDocument(firestore.doc(`tests/${test.id}`));
}

/** Brings `closesAt` forward to the current time if it is later, and ranks the test. */
export async function closeTest(dependencies: Dependencies, test: Test): Promise<Test> {
  const { firestore, getCurrentTime } = dependencies;
  const closesAt = Math.min(test.closesAt, getCurrentTime());
  await firestore.doc(`tests/${test.id}`).update({ closesAt });
  await closeAndRankTest(dependencies, test.id);
  return getTest(firestore, test);
}
