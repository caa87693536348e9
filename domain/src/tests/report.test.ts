import fc from 'fast-check';
import { sumValues } from '../collections';
import { calculateReportFigures, calculateScoreDistribution } from './report';

describe('calculateScoreDistribution', () => {
  test('uses bins of 10 marks up to the highest score for a 100-mark test', () => {
    expect(calculateScoreDistribution([0, 9.67, 10, 31], 100)).toEqual([
      { minScore: 0, maxScore: 10, attemptCount: 2 },
      { minScore: 10, maxScore: 20, attemptCount: 1 },
      { minScore: 20, maxScore: 30, attemptCount: 0 },
      { minScore: 30, maxScore: 40, attemptCount: 1 },
    ]);
  });

  test('puts all negative scores in one bin', () => {
    expect(calculateScoreDistribution([-3, -1], 12)).toEqual([
      { minScore: null, maxScore: 0, attemptCount: 2 },
    ]);
  });

  test('counts each score once in at most 12 bins, for any test', () => {
    fc.assert(
      fc.property(
        fc.integer({ min: 1, max: 30_000 }),
        fc.array(fc.integer({ min: -100, max: 100 })),
        (totalMarks, percentages) => {
          const scores = percentages.map(percentage => (totalMarks * percentage) / 100);
          const bins = calculateScoreDistribution(scores, totalMarks);

          expect(sumValues(bins.map(bin => bin.attemptCount))).toBe(scores.length);
          expect(bins.length).toBeLessThanOrEqual(12);
        },
      ),
      { seed: 7 },
    );
  });
});

describe('calculateReportFigures', () => {
  const questions = [{ id: 'q', marks: 4, options: ['A', 'B'], correctIndexes: [0] }];

  test('averages each subject over the attempts', () => {
    const attempts = [4, -1].map(score => ({
      scoreUnits: score * 300,
      answers: {},
      subjectScores: [{ subject: 'Midwifery', score, totalMarks: 4 }],
    }));

    expect(calculateReportFigures(questions, attempts).subjectAverages).toEqual([
      { subject: 'Midwifery', averageScore: 1.5, totalMarks: 4 },
    ]);
  });

  test('has no average, highest score or bins without attempts', () => {
    expect(calculateReportFigures(questions, [])).toMatchObject({
      averageScore: null,
      highestScore: null,
      distribution: [],
    });
  });
});
