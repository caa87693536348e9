import type { Attempt, SubjectScore } from '../tests/types';
import type { RankedTest, TestResult } from './types';

export interface DetailedResult extends TestResult {
  subjectScores?: SubjectScore[];
}

export interface TimelineEntry {
  test: RankedTest;
  /** Null for a missed test. */
  result: DetailedResult | null;
}

export function calculateScorePercentage(score: number, totalMarks: number): number {
  // Multiplying first keeps a whole percentage exact: 7 / 100 * 100 is 7.000000000000001.
  return (score * 100) / totalMarks;
}

export function calculateBatchPercentage({ averageScore, totalMarks }: RankedTest): number {
  return calculateScorePercentage(averageScore, totalMarks);
}

/** Orders by closing time, then by ID, as Firestore orders a student's attempts. */
export function compareTests(left: RankedTest, right: RankedTest): number {
  return left.closesAt - right.closesAt || (left.id < right.id ? -1 : 1);
}

/** Returns null until the attempt is ranked. */
export function toDetailedResult(attempt: Attempt): DetailedResult | null {
  const { testId, score, rank, percentile, subjectScores } = attempt;
  if (score === null || rank === null) {
    return null;
  }
  return { testId, score, rank, percentile, subjectScores: subjectScores ?? [] };
}

/** Pairs `tests` with `results`. Neither a practice quiz nor a test before enrolment is missed. */
export function buildTimeline(
  tests: readonly RankedTest[],
  results: readonly DetailedResult[],
  enrolledAt: number,
): TimelineEntry[] {
  const resultsByTestId = new Map(results.map(result => [result.testId, result]));
  return tests
    .map(test => ({ test, result: resultsByTestId.get(test.id) ?? null }))
    .filter(
      ({ test, result }) => result !== null || (!test.isPractice && enrolledAt < test.closesAt),
    );
}

/** Positive when the student moved up. Null unless both ranks exist. */
export function calculateRankChange(
  rank: number | null | undefined,
  previousRank: number | null | undefined,
): number | null {
  return typeof rank === 'number' && typeof previousRank === 'number' ? previousRank - rank : null;
}
