import { calculateRegradePreview, createRegradeNotice, isSameGradingKey } from './regrade';

const buildAttempts = scores =>
  scores.map((score, index) => ({ id: `a${index}`, scoreUnits: score * 300 }));

test('calculateRegradePreview counts the changed scores and ranks', () => {
  expect(
    calculateRegradePreview(buildAttempts([12, 7, 6, 0]), buildAttempts([12, 2, 11, 5])),
  ).toEqual({
    attemptCount: 4,
    increasedScoreCount: 2,
    decreasedScoreCount: 1,
    changedRankCount: 3,
    previousAverageScore: 6.25,
    averageScore: 7.5,
  });
});

describe('isSameGradingKey', () => {
  const key = { correctIndexes: [0, 2], isBonus: false };

  test('ignores the order of correctIndexes', () => {
    expect(isSameGradingKey(key, { ...key, correctIndexes: [2, 0] })).toBe(true);
  });

  test.each([{ correctIndexes: [0] }, { correctIndexes: [0, 1, 2] }, { isBonus: true }])(
    'detects the change %j',
    change => {
      expect(isSameGradingKey(key, { ...key, ...change })).toBe(false);
    },
  );
});

describe('createRegradeNotice', () => {
  const attempt = { score: 7, rank: 3, keyVersion: 2, regradeNotice: null };

  test('names the questions regraded since the attempt was scored', () => {
    expect(createRegradeNotice(attempt, { regradeVersions: { q1: 2, q2: 3, q3: 4 } })).toEqual({
      previousScore: 7,
      previousRank: 3,
      questionIds: ['q2', 'q3'],
    });
  });

  test('keeps the notice of an attempt that is at the current version', () => {
    const regradeNotice = { previousScore: 2, previousRank: 9, questionIds: ['q1'] };

    expect(createRegradeNotice({ ...attempt, regradeNotice }, { regradeVersions: { q1: 2 } })).toBe(
      regradeNotice,
    );
  });

  test('returns null before the first regrade', () => {
    expect(createRegradeNotice(attempt, {})).toBeNull();
  });
});
