import { buildRankedTest } from '../../../tests/support/performanceFixtures';
import { toScoreUnits } from '../tests/marks';
import { buildBatchStandings, RECENT_RESULT_COUNT } from './standings';
import type { RankedTest, TestScores } from './types';

function buildScores(
  day: number,
  scoresByStudentId: Record<string, number>,
  fields: Partial<RankedTest> = {},
): TestScores {
  const entries = Object.entries(scoresByStudentId).sort((left, right) => right[1] - left[1]);
  const test = buildRankedTest(day, { attemptCount: entries.length, ...fields });
  return {
    id: test.id,
    batchId: 'batch',
    keyVersion: 1,
    test,
    subjectAverages: [],
    studentIds: entries.map(([studentId]) => studentId),
    scoreUnits: entries.map(([, score]) => toScoreUnits(score)),
  };
}

function buildStandings(allScores: TestScores[], studentIds = ['a', 'b', 'c'], enrolledAt = 0) {
  const enrolments = studentIds.map(studentId => ({
    id: `batch_${studentId}`,
    batchId: 'batch',
    studentId,
    studentName: studentId,
    enrolledAt,
  }));
  const { leaderboard, studentRanks } = buildBatchStandings(allScores, enrolments);
  const ranks = Object.fromEntries(studentRanks.map(rank => [rank.studentId, rank]));
  return { leaderboard, ranks };
}

describe('the overall leaderboard', () => {
  it('ranks by total marks, with the number of tests taken', () => {
    const { leaderboard } = buildStandings([
      buildScores(1, { a: 10, b: 4, c: -3 }),
      buildScores(2, { b: 6, c: 1 }),
    ]);
    expect(leaderboard.rows).toEqual([
      { rank: 1, name: 'a', score: 10, testCount: 1 },
      { rank: 1, name: 'b', score: 10, testCount: 2 },
      { rank: 3, name: 'c', score: -2, testCount: 2 },
    ]);
  });

  it('adds thirds of a mark exactly', () => {
    const thirds = [1, 2, 3].map(day => buildScores(day, { a: 61 / 3 }));
    const { ranks } = buildStandings([...thirds, buildScores(4, { b: 61 })]);
    expect([ranks.a?.rank, ranks.b?.rank]).toEqual([1, 1]);
  });

  it('leaves out practice quizzes', () => {
    const { leaderboard } = buildStandings([buildScores(1, { a: 10 }, { isPractice: true })]);
    expect(leaderboard.rows).toEqual([]);
  });

  it('leaves out a student who is no longer enrolled', () => {
    const { leaderboard } = buildStandings([buildScores(1, { former: 10, a: 5 })]);
    expect(leaderboard.rows).toMatchObject([{ rank: 1, name: 'a' }]);
  });

  it('gives no rank to a student without a test', () => {
    expect(buildStandings([buildScores(1, { a: -5 })]).ranks.b?.rank).toBeNull();
  });

  it('lists 20 rows when a tie extends past them', () => {
    const studentIds = Array.from({ length: 25 }, (_, index) => `s${index}`);
    const scores = buildScores(1, Object.fromEntries(studentIds.map(id => [id, 5])));
    expect(buildStandings([scores], studentIds).leaderboard.rows).toHaveLength(20);
  });

  it('orders the tests by closing time, and omits one that nobody took', () => {
    const { leaderboard } = buildStandings([
      buildScores(3, { a: 1 }),
      buildScores(2, {}),
      buildScores(1, { a: 1 }),
    ]);
    expect(leaderboard.tests.map(test => test.id)).toEqual(['test-1', 'test-3']);
  });
});

describe("a student's standing", () => {
  it('keeps a test rank behind a student who has left', () => {
    const { ranks } = buildStandings([buildScores(1, { former: 10, a: 5 })]);
    expect(ranks.a?.recentResults).toEqual([
      { testId: 'test-1', score: 5, rank: 2, percentile: 0 },
    ]);
  });

  it('averages percentages over the tests taken', () => {
    const { ranks } = buildStandings([
      buildScores(1, { a: 10 }, { totalMarks: 10 }),
      buildScores(2, { b: 10 }),
      buildScores(3, { a: 50 }),
    ]);
    expect(ranks.a?.averagePercentage).toBe(75);
  });

  it('takes the first test with the highest percentage as the personal best', () => {
    const { ranks } = buildStandings([
      buildScores(1, { a: 70 }),
      buildScores(2, { a: 8 }, { totalMarks: 10 }),
      buildScores(3, { a: 80 }),
    ]);
    expect(ranks.a?.personalBest).toEqual({ testId: 'test-2', scorePercentage: 80 });
  });

  it('keeps the latest RECENT_RESULT_COUNT results', () => {
    const days = Array.from({ length: 12 }, (_, index) => index + 1);
    const { ranks } = buildStandings(days.map(day => buildScores(day, { a: day })));
    expect(ranks.a?.recentResults.map(result => result.score)).toEqual(
      days.slice(-RECENT_RESULT_COUNT),
    );
  });
});

describe('percentileDrop', () => {
  const earlierScores = [
    buildScores(1, { a: 3, b: 2, c: 1 }),
    buildScores(2, { b: 3, a: 2, c: 1 }),
  ];
  const slippingScores = [...earlierScores, buildScores(3, { b: 3, c: 2, a: 1 })];

  it('compares the latest percentile with the mean of the earlier ones', () => {
    expect(buildStandings(slippingScores).ranks.a?.percentileDrop).toBe(75);
  });

  it('is null for a student who improves', () => {
    expect(buildStandings(slippingScores).ranks.c?.percentileDrop).toBeNull();
  });

  it('is null after one test', () => {
    expect(buildStandings(earlierScores.slice(0, 1)).ranks.c?.percentileDrop).toBeNull();
  });

  it('is null once three more tests have closed', () => {
    const laterScores = [4, 5, 6].map(day => buildScores(day, { b: 1 }));
    expect(buildStandings([...slippingScores, ...laterScores]).ranks.a?.percentileDrop).toBeNull();
  });
});

describe('missedCount', () => {
  const allScores = [1, 2, 3, 4].map(day => buildScores(day, day === 3 ? { b: 1 } : { a: 1 }));

  it('counts among the latest three tests', () => {
    const { ranks } = buildStandings(allScores);
    expect([ranks.a?.missedCount, ranks.b?.missedCount, ranks.c?.missedCount]).toEqual([1, 2, 3]);
  });

  it('leaves out the tests that closed before enrolment', () => {
    const { ranks } = buildStandings(allScores, ['c'], buildRankedTest(3).closesAt);
    expect(ranks.c?.missedCount).toBe(1);
  });
});
