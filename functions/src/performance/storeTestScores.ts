import {
  LEADERBOARD_ROW_COUNT,
  rankCompetitors,
  toLeaderboardRow,
  type Test,
  type TestRanking,
  type TestReport,
  type TestScores,
} from '@lamplight/domain';
import type { Firestore } from 'firebase-admin/firestore';
import { findDocument, getDocument, type Stored } from '../common/documents';
import { listTestAttempts } from '../tests/queries';
import { commitIfInputUnchanged, getInputVersion, incrementInputVersion } from './inputVersion';

/** Condenses a ranked test's attempts into testScores and testRankings, once per `keyVersion`. */
export async function storeTestScores(firestore: Firestore, test: Test): Promise<void> {
  const { id, batchId, keyVersion } = test;
  const inputVersion = await getInputVersion(firestore);
  const scoresReference = firestore.doc(`testScores/${id}`);
  if ((await findDocument<TestScores>(scoresReference))?.keyVersion === keyVersion) {
    return;
  }

  const [attempts, report] = await Promise.all([
    listTestAttempts(firestore, id, ['studentId', 'studentName', 'scoreUnits']),
    getDocument<TestReport>(firestore.doc(`testReports/${id}`)),
  ]);
  const competitors = rankCompetitors(
    attempts.map(attempt => ({ ...attempt, scoreUnits: attempt.scoreUnits ?? 0 })),
  );
  const scores: Stored<TestScores> = {
    batchId,
    keyVersion,
    test: {
      id,
      title: test.title,
      closesAt: test.closesAt,
      totalMarks: test.totalMarks,
      averageScore: report.averageScore ?? 0,
      attemptCount: report.attemptCount,
      isPractice: test.reviewPolicy === 'after_submit',
    },
    subjectAverages: report.subjectAverages,
    studentIds: competitors.map(competitor => competitor.studentId),
    scoreUnits: competitors.map(competitor => competitor.scoreUnits),
  };
  const ranking: Stored<TestRanking> = {
    batchId,
    rows: competitors.slice(0, LEADERBOARD_ROW_COUNT).map(toLeaderboardRow),
  };

  await commitIfInputUnchanged(firestore, inputVersion, async transaction => {
    const storedTest = await getDocument<Test>(firestore.doc(`tests/${id}`), transaction);
    // After a regrade has started, the attempts can hold the scores of two keys.
    if (storedTest.keyVersion === keyVersion) {
      transaction.set(scoresReference, scores);
      transaction.set(firestore.doc(`testRankings/${id}`), ranking);
      incrementInputVersion(firestore, transaction);
    }
  });
}
