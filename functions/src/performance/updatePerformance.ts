import { groupByKey, type Test } from '@lamplight/domain';
import { error as logError } from 'firebase-functions/logger';
import { listDocuments } from '../common/documents';
import type { Sweep } from '../common/types';
import { listStaleBatchIds } from './inputVersion';
import { rebuildStandings } from './rebuildStandings';
import { storeTestScores } from './storeTestScores';

/** Brings the leaderboards up to date with ranked and regraded tests, and changed enrolments. */
export const updatePerformance: Sweep = async ({ firestore }) => {
  const staleTests = await listDocuments<Test>(
    firestore
      .collection('tests')
      .where('isPerformanceStale', '==', true)
      .where('status', '==', 'ranked'),
  );
  const testsByBatchId = groupByKey(staleTests, test => test.batchId);
  const batchIds = new Set([...testsByBatchId.keys(), ...(await listStaleBatchIds(firestore))]);

  // One batch at a time, so that memory holds the scores of one batch.
  for (const batchId of batchIds) {
    const tests = testsByBatchId.get(batchId) ?? [];
    try {
      for (const test of tests) {
        await storeTestScores(firestore, test);
      }
      const testIds = tests.map(test => test.id);
      await rebuildStandings(firestore, batchId, testIds);
    } catch (error) {
      logError(`performance update failed for batch ${batchId}`, error);
    }
  }
};
