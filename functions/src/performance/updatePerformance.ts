import { groupByKey, type Test } from '@lamplight/domain';
import { error as logError } from 'firebase-functions/logger';
import { listDocuments } from '../common/documents';
import type { Sweep } from '../common/types';
import { rebuildStandings } from './rebuildStandings';
import { storeTestScores } from './storeTestScores';

/** Brings the leaderboards up to date with each test that was ranked or regraded. */
export const updatePerformance: Sweep = async ({ firestore }) => {
  const staleTests = await listDocuments<Test>(
    firestore
      .collection('tests')
      .where('isPerformanceStale', '==', true)
      .where('status', '==', 'ranked'),
  );
  // One batch at a time, so that memory holds the scores of one batch.
  for (const [batchId, tests] of groupByKey(staleTests, test => test.batchId)) {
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
