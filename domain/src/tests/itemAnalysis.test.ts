import {
  analyzeQuestion,
  calculateQuestionStatistics,
  rateDiscrimination,
  selectScoreGroups,
} from './itemAnalysis';

const QUESTION = { id: 'q', options: ['A', 'B', 'C'], correctIndexes: [0], isBonus: false };

/** `answers` runs from the highest scorer to the lowest. */
function buildAttempts(answers) {
  return answers.map((answer, index) => ({
    id: `a${index}`,
    scoreUnits: -index,
    answers: { q: answer },
    timeSpentMs: {},
  }));
}

function analyzeAnswers(answers, keyOverrides = {}) {
  return analyzeQuestion(
    { ...QUESTION, ...keyOverrides },
    selectScoreGroups(buildAttempts(answers)),
  );
}

describe('calculateQuestionStatistics', () => {
  test('counts the attempts that chose each option', () => {
    const attempts = buildAttempts([0, 2, 2, null]);

    expect(calculateQuestionStatistics(QUESTION, attempts).optionCounts).toEqual([1, 0, 2]);
  });

  test('averages the time over the attempts that opened the question', () => {
    const attempts = [{ q: 1000 }, { q: 3000 }, {}].map(timeSpentMs => ({
      answers: {},
      timeSpentMs,
    }));

    expect(calculateQuestionStatistics(QUESTION, attempts).averageTimeMs).toBe(2000);
  });
});

test('selectScoreGroups takes 27% of the attempts from each end', () => {
  const attempts = buildAttempts(Array(100).fill(0));

  expect(selectScoreGroups([...attempts].reverse())).toEqual({
    upper: attempts.slice(0, 27),
    lower: attempts.slice(73),
  });
});

describe('discriminationIndex', () => {
  test.each([
    [[0, 0, 1, 1], 1],
    [[0, 0, 0, null], 0.5],
    [[0, 0, 0, 0], 0],
    [[1, 1, 0, 0], -1],
  ])('of the answers %j is %d', (answers, expectedIndex) => {
    expect(analyzeAnswers(answers).discriminationIndex).toBe(expectedIndex);
  });

  test('is null below four attempts', () => {
    expect(analyzeAnswers([0, 0, 1]).discriminationIndex).toBeNull();
  });

  test('is null for a bonus question', () => {
    expect(analyzeAnswers([0, 0, 1, 1], { isBonus: true }).discriminationIndex).toBeNull();
  });

  test.each([
    [-0.1, 'negative'],
    [0, 'poor'],
    [0.2, 'fair'],
    [0.3, 'good'],
  ])('%d is rated %s', (index, expectedRating) => {
    expect(rateDiscrimination(index)).toBe(expectedRating);
  });
});

describe('suggestedIndex', () => {
  test('is the option outside the key that most top scorers chose', () => {
    expect(analyzeAnswers([2, 2, 0, 0]).suggestedIndex).toBe(2);
  });

  test('is null when only half of the top scorers chose one wrong option', () => {
    expect(analyzeAnswers([2, 1, 0, 0]).suggestedIndex).toBeNull();
  });

  test('is null once the option is accepted', () => {
    expect(analyzeAnswers([2, 2, 0, 0], { correctIndexes: [0, 2] }).suggestedIndex).toBeNull();
  });
});
