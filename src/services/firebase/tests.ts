import {
  AppError,
  type AnswerKey,
  type Question,
  type Test,
  type TestQuestions,
} from '@lamplight/domain';
import {
  collection,
  doc,
  limit,
  orderBy,
  query,
  where,
  type QueryConstraint,
} from 'firebase/firestore';
import type { Subscription } from '../subscription';
import type { FirebaseClient } from './client';
import { fetchDocument, subscribeToDocument, subscribeInBatches } from './reads';

export interface TestService {
  subscribeToTest(testId: string): Subscription<Test | null>;
  /** The latest closing time first. */
  subscribeToBatchTests(batchIds: string[], maxCount: number): Subscription<Test[]>;
  /** The open and upcoming tests, the earliest closing time first. */
  subscribeToUnclosedTests(batchIds: string[], maxCount: number): Subscription<Test[]>;
  /** Denied to a student until the key is released. */
  subscribeToAnswerKey(testId: string): Subscription<AnswerKey | null>;
  // These reject with `not_found` for a missing document.
  fetchTest(testId: string): Promise<Test>;
  fetchQuestions(testId: string): Promise<Question[]>;
  fetchAnswerKey(testId: string): Promise<AnswerKey>;
}

export function createTestService({ firestore }: FirebaseClient): TestService {
  function subscribeToTests(
    batchIds: string[],
    ...constraints: QueryConstraint[]
  ): Subscription<Test[]> {
    return subscribeInBatches(query(collection(firestore, 'tests'), ...constraints), batchIds);
  }

  async function fetchExistingDocument<Document>(path: string): Promise<Document> {
    const storedDocument = await fetchDocument<Document>(doc(firestore, path));
    if (storedDocument === null) {
      throw new AppError('not_found', `document ${path} does not exist`);
    }
    return storedDocument;
  }

  return {
    subscribeToTest: testId => subscribeToDocument(doc(firestore, 'tests', testId)),

    subscribeToBatchTests: (batchIds, maxCount) =>
      subscribeToTests(batchIds, orderBy('closesAt', 'desc'), limit(maxCount)),

    subscribeToUnclosedTests: (batchIds, maxCount) =>
      subscribeToTests(
        batchIds,
        where('status', '==', 'published'),
        orderBy('closesAt'),
        limit(maxCount),
      ),

    subscribeToAnswerKey: testId => subscribeToDocument(doc(firestore, 'answerKeys', testId)),

    fetchTest: testId => fetchExistingDocument(`tests/${testId}`),

    fetchQuestions: async testId =>
      (await fetchExistingDocument<TestQuestions>(`testQuestions/${testId}`)).questions,

    fetchAnswerKey: testId => fetchExistingDocument(`answerKeys/${testId}`),
  };
}
