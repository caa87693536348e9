import {
  calculateQuestionStatistics,
  calculateReportFigures,
  findAbsentees,
  rankAttempts,
  type NotificationEvent,
  type Test,
  type TestReport,
} from '@lamplight/domain';
import type { Stored } from '../common/documents';
import type { Dependencies } from '../dependencies';
import { enqueueNotification } from '../notifications/enqueueNotification';
import { autoSubmitAttempts } from './finalizeExpiredAttempts';
import { getPaper } from './paper';
import { listBatchEnrolments, listTestAttempts, queryTestAttempts } from './queries';
import {
  commitIfTestUnchanged,
  rescoreAttempt,
  RESCORING_FIELDS,
  updateAttempts,
} from './rescoring';

function buildNotification({ id, batchId, title, keyVersion, rankedAt }: Test): NotificationEvent {
  const kind = rankedAt === null ? 'ranks_published' : 'test_regraded';
  return {
    id: `${kind}_${id}_${keyVersion}`,
    audience: { type: 'batch_students_and_parents', batchIds: [batchId] },
    content: { kind, refId: id, title },
  };
}

/**
 * Rescores and ranks a test whose status is `closed`, then publishes it. Every figure is derived
 * from the answers and the key, so runs can overlap, and the next run completes a failed one.
 */
export async function rankTest(dependencies: Dependencies, test: Test): Promise<void> {
  const { firestore, getCurrentTime } = dependencies;
  await autoSubmitAttempts(firestore, queryTestAttempts(firestore, test.id));

  const [paper, attempts, enrolments] = await Promise.all([
    getPaper(firestore, test.id),
    listTestAttempts(firestore, test.id, [...RESCORING_FIELDS, 'studentId', 'timeSpentMs']),
    listBatchEnrolments(firestore, test.batchId),
  ]);
  if (attempts.some(attempt => attempt.status === 'in_progress')) {
    // An auto-submission lost its precondition. The test stays closed for the next run.
    return;
  }

  const rescorings = new Map(
    attempts.map(attempt => [attempt, rescoreAttempt(attempt, paper, test.negativeMark)]),
  );
  const scoredAttempts = [...rescorings].map(([attempt, rescoring]) => ({
    ...attempt,
    ...rescoring,
  }));
  const report: Stored<TestReport> = {
    ...calculateReportFigures(paper.questions, scoredAttempts),
    batchId: test.batchId,
    keyVersion: test.keyVersion,
    absentCount: findAbsentees(enrolments, attempts, test.closesAt).length,
  };
  const { attemptCount, averageScore } = report;
  const ranksById = new Map(rankAttempts(scoredAttempts).map(rank => [rank.id, rank]));

  await updateAttempts(
    firestore,
    test,
    [...rescorings].map(([{ id }, rescoring]) => ({
      id,
      ...rescoring,
      ...ranksById.get(id),
      attemptCount,
      averageScore,
      // The closing time can be extended after an attempt has copied it.
      closesAt: test.closesAt,
    })),
  );

  const statistics = Object.fromEntries(
    paper.questions.map(question => [
      question.id,
      calculateQuestionStatistics(question, scoredAttempts),
    ]),
  );
  await commitIfTestUnchanged(firestore, test, transaction => {
    transaction.set(firestore.doc(`testReports/${test.id}`), report);
    transaction.update(firestore.doc(`answerKeys/${test.id}`), { statistics });
    transaction.update(firestore.doc(`tests/${test.id}`), {
      status: 'ranked',
      rankedAt: getCurrentTime(),
      attemptCount,
      averageScore,
      isPerformanceStale: true,
    } satisfies Partial<Test>);
    enqueueNotification(dependencies, transaction, buildNotification(test));
  });
}
