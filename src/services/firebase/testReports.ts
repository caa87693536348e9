import { SECOND_MS, type Test, type TestQuestions, type TestReport } from '@lamplight/domain';
import { collection, doc, getCountFromServer, query, where } from 'firebase/firestore';
import type { Subscription } from '../subscription';
import type { FirebaseClient } from './client';
import { toAppError } from './errors';
import { subscribeToDocument } from './reads';

const COUNT_POLL_INTERVAL_MS = 10 * SECOND_MS;

export interface AttemptCounts {
  startedCount: number;
  submittedCount: number;
}

type TestIdentity = Pick<Test, 'id' | 'batchId'>;

export interface TestReportService {
  /** Null until the test is ranked. */
  subscribeToReport(testId: string): Subscription<TestReport | null>;
  subscribeToQuestions(testId: string): Subscription<TestQuestions | null>;
  /** Polls: a listener on the attempts would be billed for every answer of every student. */
  subscribeToAttemptCounts(test: TestIdentity): Subscription<AttemptCounts>;
}

export function createTestReportService({ firestore }: FirebaseClient): TestReportService {
  async function fetchAttemptCounts({ id, batchId }: TestIdentity): Promise<AttemptCounts> {
    const attempts = query(
      collection(firestore, 'attempts'),
      where('batchId', '==', batchId),
      where('testId', '==', id),
    );
    // Counted first, so that submittedCount cannot exceed startedCount.
    const submitted = await getCountFromServer(
      query(attempts, where('status', 'in', ['submitted', 'auto_submitted'])),
    );
    const started = await getCountFromServer(attempts);
    return { startedCount: started.data().count, submittedCount: submitted.data().count };
  }

  return {
    subscribeToReport: testId => subscribeToDocument(doc(firestore, 'testReports', testId)),

    subscribeToQuestions: testId => subscribeToDocument(doc(firestore, 'testQuestions', testId)),

    subscribeToAttemptCounts: test => observer => {
      let isSubscribed = true;
      function pollCounts(): void {
        fetchAttemptCounts(test).then(
          counts => isSubscribed && observer.onData(counts),
          error => isSubscribed && observer.onError(toAppError(error)),
        );
      }
      pollCounts();
      const intervalId = setInterval(pollCounts, COUNT_POLL_INTERVAL_MS);
      return () => {
        isSubscribed = false;
        clearInterval(intervalId);
      };
    },
  };
}
