import type { Test } from '@lamplight/domain';
import { error as logError } from 'firebase-functions/logger';
import { getDocument } from '../common/documents';
import type { Sweep } from '../common/types';
import type { Dependencies } from '../dependencies';
import { rankTest } from './rankTest';

/** Reads the test again: its closing time may have been extended since the query. */
function closeTestIfDue(
  { firestore, getCurrentTime }: Dependencies,
  testId: string,
): Promise<Test> {
  const reference = firestore.doc(`tests/${testId}`);
  return firestore.runTransaction(async transaction => {
    const test = await getDocument<Test>(reference, transaction);
    if (test.status !== 'published' || getCurrentTime() < test.closesAt) {
      return test;
    }
    transaction.update(reference, { status: 'closed' });
    return { ...test, status: 'closed' };
  });
}

/** Logs a failure, and leaves the test to the next run. */
export async function closeAndRankTest(dependencies: Dependencies, testId: string): Promise<void> {
  try {
    const test = await closeTestIfDue(dependencies, testId);
    if (test.status === 'closed') {
      await rankTest(dependencies, test);
    }
  } catch (error) {
    logError(`ranking failed for test ${testId}`, error);
  }
}

export const rankClosedTests: Sweep = async dependencies => {
  const dueTests = await dependencies.firestore
    .collection('tests')
    .where('status', 'in', ['published', 'closed'])
    .where('closesAt', '<=', dependencies.getCurrentTime())
    .select()
    .get();
  // One test at a time, so that memory holds the attempts of one batch.
  for (const { id } of dueTests.docs) {
    await closeAndRankTest(dependencies, id);
  }
};
