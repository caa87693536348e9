import { DAY_MS, type DetailedResult, type RankedTest } from '@lamplight/domain';

/** A test of 100 marks that closed `day` days after the epoch. */
export function buildRankedTest(day: number, fields: Partial<RankedTest> = {}): RankedTest {
  return {
    id: `test-${day}`,
    title: `Mock ${day}`,
    closesAt: day * DAY_MS,
    totalMarks: 100,
    averageScore: 50,
    attemptCount: 30,
    isPractice: false,
    ...fields,
  };
}

export function buildResult(
  test: RankedTest,
  fields: Partial<DetailedResult> = {},
): DetailedResult {
  return { testId: test.id, score: 60, rank: 10, percentile: 70, ...fields };
}
