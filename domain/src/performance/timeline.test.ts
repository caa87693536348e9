import { buildRankedTest, buildResult } from '../../../tests/support/performanceFixtures';
import { buildTimeline, calculateRankChange } from './timeline';

describe('buildTimeline', () => {
  it('keeps a missed test with a null result', () => {
    const test = buildRankedTest(1);
    expect(buildTimeline([test], [], 0)).toEqual([{ test, result: null }]);
  });

  it('omits a test that closed before enrolment', () => {
    const test = buildRankedTest(1);
    expect(buildTimeline([test], [], test.closesAt)).toEqual([]);
  });

  it('keeps a result from before a second enrolment', () => {
    const test = buildRankedTest(1);
    expect(buildTimeline([test], [buildResult(test)], test.closesAt + 1)).toHaveLength(1);
  });

  it('lists only the practice quizzes that the student took', () => {
    const [taken, skipped] = [1, 2].map(day => buildRankedTest(day, { isPractice: true }));
    const timeline = buildTimeline([taken!, skipped!], [buildResult(taken!)], 0);
    expect(timeline.map(entry => entry.test)).toEqual([taken]);
  });
});

describe('calculateRankChange', () => {
  it.each([
    [24, 33, 9],
    [9, 7, -2],
    [5, 5, 0],
    [5, undefined, null],
    [null, 5, null],
  ])('rank %s after %s is %s', (rank, previousRank, expected) => {
    expect(calculateRankChange(rank, previousRank)).toBe(expected);
  });
});
