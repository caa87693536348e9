import { groupByKey, type Attempt } from '@lamplight/domain';
import {
  GrpcStatus,
  type Firestore,
  type Query,
  type QueryDocumentSnapshot,
} from 'firebase-admin/firestore';
import { error as logError } from 'firebase-functions/logger';
import { toDocument } from '../common/documents';
import type { Sweep } from '../common/types';
import { createFinalization } from './finalization';
import { getPaper } from './paper';

const PAGE_SIZE = 500;
/** A submission or a last answer changed the attempt, or holds its lock. */
const CONFLICT_CODES = [GrpcStatus.FAILED_PRECONDITION, GrpcStatus.ABORTED];

async function autoSubmitTestAttempts(
  firestore: Firestore,
  testId: string,
  snapshots: QueryDocumentSnapshot[],
): Promise<void> {
  const paper = await getPaper(firestore, testId);
  // Each write succeeds or fails by itself. The page size already bounds the rate.
  const bulkWriter = firestore.bulkWriter({ throttling: false });
  // The next run is the retry. close() can wait forever for a write that BulkWriter retries itself.
  bulkWriter.onWriteError(() => false);
  for (const snapshot of snapshots) {
    const attempt = toDocument<Attempt>(snapshot);
    const finalization = createFinalization(attempt, paper, attempt.deadline);
    bulkWriter
      .update(snapshot.ref, finalization, { lastUpdateTime: snapshot.updateTime })
      .catch(error => {
        if (!CONFLICT_CODES.includes(error.code)) {
          logError(`auto-submit failed for attempt ${attempt.id}`, error);
        }
      });
  }
  await bulkWriter.close();
}

/** Auto-submits the attempts in progress that `query` matches. A failure affects no other test. */
export async function autoSubmitAttempts(firestore: Firestore, query: Query): Promise<void> {
  const firstPageQuery = query.where('status', '==', 'in_progress').limit(PAGE_SIZE);
  let page = await firstPageQuery.get();
  while (!page.empty) {
    const snapshotsByTestId = groupByKey(page.docs, (snapshot): string => snapshot.get('testId'));
    await Promise.all(
      [...snapshotsByTestId].map(([testId, snapshots]) =>
        autoSubmitTestAttempts(firestore, testId, snapshots).catch(error =>
          logError(`auto-submit failed for test ${testId}`, error),
        ),
      ),
    );
    page = await firstPageQuery.startAfter(page.docs.at(-1)).get();
  }
}

export const finalizeExpiredAttempts: Sweep = ({ firestore, getCurrentTime }) =>
  autoSubmitAttempts(
    firestore,
    firestore.collection('attempts').where('deadline', '<=', getCurrentTime()).orderBy('deadline'),
  );
