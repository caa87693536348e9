import { buildRankedTest, buildResult } from '../../../tests/support/performanceFixtures';
import {
  buildSubjectTrends,
  calculateBatchSubjectScores,
  selectWeakBatchSubjects,
  selectWeakSubjects,
} from './subjects';

type Counts = [subject: string | null, correctCount: number, wrongCount: number];

/** Takes the counts of each test, oldest first. */
function buildTrends(...tests: Counts[][]) {
  return buildSubjectTrends(
    tests.map((allCounts, index) => {
      const test = buildRankedTest(index + 1);
      const subjectScores = allCounts.map(([subject, correctCount, wrongCount]) => ({
        subject,
        correctCount,
        wrongCount,
        unansweredCount: 0,
        score: 0,
        totalMarks: 0,
      }));
      return { test, result: buildResult(test, { subjectScores }) };
    }),
  );
}

function getWeakSubjects(allCounts: Counts[]) {
  return selectWeakSubjects(buildTrends(allCounts)).map(trend => trend.subject);
}

describe('buildSubjectTrends', () => {
  it('weights accuracy by answers, not by tests', () => {
    expect(buildTrends([['Anatomy', 1, 0]], [['Anatomy', 1, 8]])[0]?.accuracy).toBe(20);
  });

  it('compares the later half of the tests with the earlier half', () => {
    const [trend] = buildTrends([['Anatomy', 1, 3]], [['Anatomy', 3, 1]]);
    expect(trend?.accuracyChange).toBe(50);
  });

  it('has no change for one test', () => {
    expect(buildTrends([['Anatomy', 1, 3]])[0]?.accuracyChange).toBeNull();
  });

  it('omits unanswered subjects and questions without a subject', () => {
    expect(
      buildTrends([
        ['Anatomy', 0, 0],
        [null, 2, 2],
      ]),
    ).toEqual([]);
  });

  it('offers for practice only the tests with a wrong answer', () => {
    const [trend] = buildTrends([['Anatomy', 4, 0]], [['Anatomy', 3, 1]]);
    expect(trend?.practiceTestIds).toEqual(['test-2']);
  });
});

describe('selectWeakSubjects', () => {
  it('returns the two least accurate subjects', () => {
    const subjects = getWeakSubjects([
      ['A', 8, 2],
      ['B', 2, 8],
      ['C', 9, 1],
      ['D', 5, 5],
    ]);
    expect(subjects).toEqual(['B', 'D']);
  });

  it('omits the stronger of two subjects', () => {
    const subjects = getWeakSubjects([
      ['A', 8, 2],
      ['B', 2, 8],
    ]);
    expect(subjects).toEqual(['B']);
  });

  it('omits a subject with too few answers', () => {
    expect(getWeakSubjects([['A', 0, 1]])).toEqual([]);
  });

  it('omits a subject without a wrong answer', () => {
    expect(getWeakSubjects([['A', 5, 0]])).toEqual([]);
  });
});

describe('calculateBatchSubjectScores', () => {
  it('weights each test by its marks, and lists the weakest subject first', () => {
    const subjects = calculateBatchSubjectScores([
      { subjectAverages: [{ subject: 'A', averageScore: 10, totalMarks: 10 }] },
      {
        subjectAverages: [
          { subject: 'A', averageScore: 10, totalMarks: 30 },
          { subject: 'B', averageScore: 1, totalMarks: 10 },
        ],
      },
    ]);
    expect(subjects).toEqual([
      { subject: 'B', scorePercentage: 10 },
      { subject: 'A', scorePercentage: 50 },
    ]);
  });
});

describe('selectWeakBatchSubjects', () => {
  it('omits a subject that is close to the strongest', () => {
    const subjects = [30, 48, 50].map(value => ({ subject: `${value}`, scorePercentage: value }));
    expect(selectWeakBatchSubjects(subjects)).toEqual([subjects[0]]);
  });
});
