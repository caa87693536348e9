import {
  buildBatchStandings,
  splitIntoChunks,
  type Test,
  type TestScores,
} from '@lamplight/domain';
import type { Firestore } from 'firebase-admin/firestore';
import { listDocuments, listDocumentsByReference } from '../common/documents';
import { listBatchEnrolments } from '../tests/queries';
import { commitIfInputUnchanged, getInputVersion, markStandingsCurrent } from './inputVersion';

const RANKS_PER_TRANSACTION = 250;

/**
 * Derives a batch's studentRanks, leaderboard and summary from its testScores and enrolments. The
 * last commit clears the stale flags of the batch and of `staleTestIds`, so the next run completes
 * a run that failed.
 */
export async function rebuildStandings(
  firestore: Firestore,
  batchId: string,
  staleTestIds: readonly string[],
): Promise<void> {
  const inputVersion = await getInputVersion(firestore);
  const allScores = await listDocuments<TestScores>(
    firestore.collection('testScores').where('batchId', '==', batchId),
  );
  if (allScores.length === 0) {
    return commitIfInputUnchanged(firestore, inputVersion, transaction =>
      markStandingsCurrent(firestore, transaction, batchId),
    );
  }
  const enrolments = await listBatchEnrolments(firestore, batchId);
  const { leaderboard, summary, studentRanks } = buildBatchStandings(allScores, enrolments);

  await Promise.all(
    splitIntoChunks(studentRanks, RANKS_PER_TRANSACTION).map(chunk =>
      commitIfInputUnchanged(firestore, inputVersion, transaction => {
        for (const { id, ...studentRank } of chunk) {
          transaction.set(firestore.doc(`studentRanks/${id}`), studentRank);
        }
      }),
    ),
  );

  const includedKeyVersions = new Map(allScores.map(scores => [scores.id, scores.keyVersion]));
  await commitIfInputUnchanged(firestore, inputVersion, async transaction => {
    const tests = await listDocumentsByReference<Test>(
      transaction,
      staleTestIds.map(testId => firestore.doc(`tests/${testId}`)),
    );
    transaction.set(firestore.doc(`leaderboards/${batchId}`), leaderboard);
    transaction.set(firestore.doc(`batchSummaries/${batchId}`), summary);
    markStandingsCurrent(firestore, transaction, batchId);
    for (const { id, keyVersion } of tests) {
      if (keyVersion === includedKeyVersions.get(id)) {
        transaction.update(firestore.doc(`tests/${id}`), { isPerformanceStale: false });
      }
    }
  });
}
