import {
  calculateAverageScore,
  getAttemptId,
  HOUR_MS,
  rankAttempts,
  rankCompetitors,
  toScoreUnits,
  type RankedTest,
  type Test,
  type TestScores,
} from '@lamplight/domain';
import { createRandomSource } from '../../dev/seed/random';
import { STORED_ATTEMPT_DEVICE_ID } from '../../dev/testDocuments';
import type { Stored } from '../../functions/src/common/documents';
import type { Dependencies } from '../../functions/src/dependencies';
import { rebuildStandings } from '../../functions/src/performance/rebuildStandings';
import { buildAttempt } from '../../functions/src/tests/buildAttempt';
import { createUniqueId } from './testProject';

const TOTAL_MARKS = 100;
/** Keeps 200 tests after the default enrolment date. */
const TEST_INTERVAL_MS = 10 * HOUR_MS;
/** Keeps a commit for 3,000 students under the request size limit. */
const TESTS_PER_COMMIT = 25;
const MISSED_TEST_INTERVAL = 37;

interface Student {
  id: string;
  name: string;
}

interface ScoreHistoryOptions {
  batchId: string;
  /** Starts below zero, improves, and misses a few tests. Only this student gets attempts. */
  student: Student;
  classmates: Student[];
  testCount: number;
}

/** Stores what `testCount` tests leave behind, in seconds where ranking them takes minutes. */
export async function storeScoreHistory(
  { firestore, getCurrentTime }: Dependencies,
  { batchId, student, classmates, testCount }: ScoreHistoryOptions,
): Promise<void> {
  const random = createRandomSource(testCount);
  const toCompetitor = ({ id, name }: Student, score: number) => ({
    studentId: id,
    studentName: name,
    scoreUnits: toScoreUnits(score),
  });

  let writeBatch = firestore.batch();
  for (let index = 0; index < testCount; index += 1) {
    const score = Math.round((index / testCount) * 80) + random.getInteger(-12, -2);
    const isMissed = (index + 1) % MISSED_TEST_INTERVAL === 0;
    const competitors = rankCompetitors([
      ...classmates.map(classmate => toCompetitor(classmate, random.getInteger(10, 80))),
      ...(isMissed ? [] : [toCompetitor(student, score)]),
    ]);
    const test: RankedTest = {
      id: createUniqueId('test'),
      title: `Daily test ${index + 1}`,
      closesAt: getCurrentTime() - (testCount - index) * TEST_INTERVAL_MS,
      totalMarks: TOTAL_MARKS,
      averageScore: calculateAverageScore(competitors) ?? 0,
      attemptCount: competitors.length,
      isPractice: false,
    };
    const scores: Stored<TestScores> = {
      batchId,
      keyVersion: 1,
      test,
      subjectAverages: [],
      studentIds: competitors.map(competitor => competitor.studentId),
      scoreUnits: competitors.map(competitor => competitor.scoreUnits),
    };
    writeBatch.set(firestore.doc(`testScores/${test.id}`), scores);

    const ownRank = rankAttempts(
      competitors.map(({ studentId, scoreUnits }) => ({ id: studentId, scoreUnits })),
    ).find(({ id }) => id === student.id);
    if (ownRank) {
      const settings = {
        ...test,
        batchId,
        questionCount: TOTAL_MARKS,
        durationMin: 60,
        negativeMark: 1,
        reviewPolicy: 'after_close',
      } as Partial<Test> as Test;
      writeBatch.set(firestore.doc(`attempts/${getAttemptId(test.id, student.id)}`), {
        ...buildAttempt(settings, student, STORED_ATTEMPT_DEVICE_ID, test.closesAt - HOUR_MS),
        status: 'submitted',
        score,
        rank: ownRank.rank,
        percentile: ownRank.percentile,
      });
    }
    if ((index + 1) % TESTS_PER_COMMIT === 0) {
      await writeBatch.commit();
      writeBatch = firestore.batch();
    }
  }
  await writeBatch.commit();
  await rebuildStandings(firestore, batchId, []);
}
