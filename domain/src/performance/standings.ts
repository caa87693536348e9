import { getEnrolmentId, type Enrolment } from '../admin/types';
import { sumValues } from '../collections';
import { toMarks } from '../tests/marks';
import { formatLeaderboardName, rankAttempts } from '../tests/ranking';
import { LEADERBOARD_ROW_COUNT, rankCompetitors, toLeaderboardRow } from './leaderboard';
import { calculateBatchSubjectScores } from './subjects';
import { calculateScorePercentage, compareTests } from './timeline';
import type {
  BatchSummary,
  Leaderboard,
  RankedTest,
  StudentRank,
  TestResult,
  TestScores,
} from './types';

export const RECENT_RESULT_COUNT = 8;
export const ATTENTION_TEST_COUNT = 3;
export const MIN_PERCENTILE_DROP = 15;

/** Accumulated from the oldest test to the latest. */
interface StudentTotals
  extends
    Enrolment,
    Pick<StudentRank, 'testCount' | 'personalBest' | 'lastTestAt' | 'recentResults'> {
  scoreUnits: number;
  percentageSum: number;
}

export interface BatchStandings {
  leaderboard: Omit<Leaderboard, 'id'>;
  summary: Omit<BatchSummary, 'id'>;
  /** One for each enrolment. */
  studentRanks: StudentRank[];
}

function createStudentTotals(enrolment: Enrolment): StudentTotals {
  return {
    ...enrolment,
    scoreUnits: 0,
    percentageSum: 0,
    testCount: 0,
    personalBest: null,
    lastTestAt: null,
    recentResults: [],
  };
}

function addTestScores(
  totalsByStudentId: Map<string | null, StudentTotals>,
  { test, studentIds, scoreUnits: allScoreUnits }: TestScores,
): void {
  // The scores are stored in descending order, so the ranks keep their indexes.
  const ranks = rankAttempts(allScoreUnits.map(scoreUnits => ({ id: test.id, scoreUnits })));
  for (const [index, studentId] of studentIds.entries()) {
    const totals = totalsByStudentId.get(studentId);
    if (totals === undefined) {
      continue;
    }
    const scoreUnits = allScoreUnits[index]!;
    const { rank, percentile } = ranks[index]!;
    const score = toMarks(scoreUnits);
    const scorePercentage = calculateScorePercentage(score, test.totalMarks);

    totals.scoreUnits += scoreUnits;
    totals.percentageSum += scorePercentage;
    totals.testCount += 1;
    totals.lastTestAt = test.closesAt;
    totals.recentResults = [
      ...totals.recentResults.slice(1 - RECENT_RESULT_COUNT),
      { testId: test.id, score, rank, percentile },
    ];
    if (scorePercentage > (totals.personalBest?.scorePercentage ?? -Infinity)) {
      totals.personalBest = { testId: test.id, scorePercentage };
    }
  }
}

/** Compares the latest result, if it is in `latestTests`, with the mean of the ones before it. */
function calculatePercentileDrop(
  results: readonly TestResult[],
  latestTests: readonly RankedTest[],
): number | null {
  const latestResult = results.at(-1);
  const earlierPercentiles = results
    .slice(-1 - ATTENTION_TEST_COUNT, -1)
    .flatMap(result => result.percentile ?? []);
  if (
    latestResult === undefined ||
    latestResult.percentile === null ||
    earlierPercentiles.length === 0 ||
    !latestTests.some(test => test.id === latestResult.testId)
  ) {
    return null;
  }
  const drop = sumValues(earlierPercentiles) / earlierPercentiles.length - latestResult.percentile;
  return drop >= MIN_PERCENTILE_DROP ? drop : null;
}

function toStudentRank(
  totals: StudentTotals,
  rank: number | null,
  latestTests: readonly RankedTest[],
): StudentRank {
  const { batchId, studentId, studentName, testCount, recentResults } = totals;
  const missedTests = latestTests.filter(
    test =>
      totals.enrolledAt < test.closesAt && !recentResults.some(({ testId }) => testId === test.id),
  );
  return {
    id: getEnrolmentId(batchId, studentId),
    batchId,
    studentId,
    studentName,
    leaderboardName: formatLeaderboardName(studentName),
    rank,
    testCount,
    totalScore: toMarks(totals.scoreUnits),
    averagePercentage: testCount === 0 ? null : totals.percentageSum / testCount,
    personalBest: totals.personalBest,
    lastTestAt: totals.lastTestAt,
    recentResults,
    percentileDrop: calculatePercentileDrop(recentResults, latestTests),
    missedCount: missedTests.length,
  };
}

/** Ranks the enrolled students who have taken a test by total marks, practice quizzes left out. */
export function buildBatchStandings(
  allScores: readonly TestScores[],
  enrolments: readonly Enrolment[],
): BatchStandings {
  const sortedScores = allScores
    .filter(({ test }) => test.attemptCount > 0)
    .sort((left, right) => compareTests(left.test, right.test));
  const countedScores = sortedScores.filter(({ test }) => !test.isPractice);
  const latestTests = countedScores.slice(-ATTENTION_TEST_COUNT).map(({ test }) => test);

  const allTotals = enrolments.map(createStudentTotals);
  const totalsByStudentId = new Map(allTotals.map(totals => [totals.studentId, totals]));
  countedScores.forEach(scores => addTestScores(totalsByStudentId, scores));

  const rankedTotals = rankCompetitors(allTotals.filter(totals => totals.testCount > 0));
  const unrankedTotals = allTotals.filter(totals => totals.testCount === 0);
  const topTotals = rankedTotals.slice(0, LEADERBOARD_ROW_COUNT);

  return {
    leaderboard: {
      rows: topTotals.map(totals => ({ ...toLeaderboardRow(totals), testCount: totals.testCount })),
      rankedCount: rankedTotals.length,
      tests: sortedScores.map(({ test }) => test),
    },
    summary: {
      subjects: calculateBatchSubjectScores(countedScores),
      studentIds: topTotals.map(totals => totals.studentId),
    },
    studentRanks: [
      ...rankedTotals.map(totals => toStudentRank(totals, totals.rank, latestTests)),
      ...unrankedTotals.map(totals => toStudentRank(totals, null, latestTests)),
    ],
  };
}

/** A first test is no personal best: there is nothing to beat. */
export function isPersonalBest(studentRank: StudentRank | null, testId: string): boolean {
  return studentRank?.personalBest?.testId === testId && studentRank.testCount > 1;
}
