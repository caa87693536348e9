import fc from 'fast-check';
import { toScoreUnits } from './marks';
import { calculateAverageScore, formatLeaderboardName, rankAttempts } from './ranking';

function buildAttempts(scores) {
  return scores.map((score, index) => ({ id: `a${index}`, scoreUnits: toScoreUnits(score) }));
}

describe('rankAttempts', () => {
  const attempts = buildAttempts([10, 8, 8, 5, -1]);

  test('gives tied scores one rank and skips the next', () => {
    expect(rankAttempts(attempts).map(({ rank }) => rank)).toEqual([1, 2, 2, 4, 5]);
  });

  test('computes the percentile from the number of lower scores', () => {
    expect(rankAttempts(attempts).map(({ percentile }) => percentile)).toEqual([
      100, 50, 50, 25, 0,
    ]);
  });

  test('gives a sole attempt rank 1 and no percentile', () => {
    expect(rankAttempts(buildAttempts([3]))).toEqual([{ id: 'a0', rank: 1, percentile: null }]);
  });

  test('returns no ranks for no attempts', () => {
    expect(rankAttempts([])).toEqual([]);
  });

  test('agrees with the definition of rank and percentile for any scores', () => {
    const scoresArbitrary = fc.array(fc.integer({ min: -5, max: 20 }), {
      minLength: 2,
      maxLength: 60,
    });
    fc.assert(
      fc.property(scoresArbitrary, scores => {
        const expectedRanks = scores.map((score, index) => ({
          id: `a${index}`,
          rank: 1 + scores.filter(other => other > score).length,
          percentile: (scores.filter(other => other < score).length / (scores.length - 1)) * 100,
        }));

        expect(rankAttempts(buildAttempts(scores))).toEqual(
          expectedRanks.sort((left, right) => left.rank - right.rank),
        );
      }),
      { seed: 3 },
    );
  });
});

describe('calculateAverageScore', () => {
  test('includes negative scores', () => {
    expect(calculateAverageScore(buildAttempts([10, 8, 8, 5, -1]))).toBe(6);
  });

  test('returns null for no attempts', () => {
    expect(calculateAverageScore([])).toBeNull();
  });
});

describe('formatLeaderboardName', () => {
  test.each([
    ['Asha Kumari Verma', 'Asha V.'],
    ['Asha', 'Asha'],
    ['प्रिया श्रीवास्तव', 'प्रिया श.'],
    ['  Asha   Verma ', 'Asha V.'],
    ['Asha 𝒱erma', 'Asha 𝒱.'],
  ])('shortens %j to %j', (name, expectedName) => {
    expect(formatLeaderboardName(name)).toBe(expectedName);
  });

  test('keeps only the initial of the last name, for any name', () => {
    const wordsArbitrary = fc.array(fc.stringMatching(/^[A-Za-z]{2,12}$/), { minLength: 2 });
    fc.assert(
      fc.property(wordsArbitrary, words => {
        expect(formatLeaderboardName(words.join(' '))).toBe(`${words[0]} ${words.at(-1)[0]}.`);
      }),
      { seed: 4 },
    );
  });
});
