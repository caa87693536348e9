import fc from 'fast-check';
import { sumValues } from '../collections';
import { formatScore, toMarks, toScoreUnits } from './marks';
import {
  calculateAccuracy,
  calculatePenaltyMarks,
  calculateSubjectScores,
  calculateTotalMarks,
  getQuestionOutcome,
  scoreAnswers,
} from './scoring';

function scoreCounts({ questionCount, marks, negativeMark, correctCount, wrongCount }) {
  const questions = Array.from({ length: questionCount }, (_, index) => ({
    id: `q${index}`,
    marks,
    correctIndexes: [0],
  }));
  const answers = Object.fromEntries(
    questions
      .slice(0, correctCount + wrongCount)
      .map(({ id }, index) => [id, index < correctCount ? 0 : 1]),
  );
  return scoreAnswers({ questions, answers, negativeMark });
}

const FOUR_MARK_PAPER = { questionCount: 3, marks: 4, negativeMark: 1 };
const NORCET_PAPER = { questionCount: 100, marks: 1, negativeMark: 1 / 3 };

describe('scoreAnswers', () => {
  test('gives 7 for 2 correct and 1 wrong at +4/-1', () => {
    expect(scoreCounts({ ...FOUR_MARK_PAPER, correctCount: 2, wrongCount: 1 })).toEqual({
      score: 7,
      scoreUnits: 2100,
      correctCount: 2,
      wrongCount: 1,
      unansweredCount: 0,
    });
  });

  test('gives -3 for 3 wrong at +4/-1', () => {
    expect(scoreCounts({ ...FOUR_MARK_PAPER, correctCount: 0, wrongCount: 3 }).score).toBe(-3);
  });

  test('gives exactly 60 for 61 correct and 3 wrong at a penalty of 1/3', () => {
    expect(scoreCounts({ ...NORCET_PAPER, correctCount: 61, wrongCount: 3 }).score).toBe(60);
  });

  test('gives equal scoreUnits to 61 correct with 1 wrong and 69 correct with 25 wrong', () => {
    const first = scoreCounts({ ...NORCET_PAPER, correctCount: 61, wrongCount: 1 });
    const second = scoreCounts({ ...NORCET_PAPER, correctCount: 69, wrongCount: 25 });

    expect(first.scoreUnits).toBe(second.scoreUnits);
    expect(formatScore(first.score)).toBe('60.67');
  });

  test.each([
    { answer: 0, scoreBefore: 4, scoreAfter: -1 },
    { answer: 1, scoreBefore: -1, scoreAfter: 4 },
    { answer: null, scoreBefore: 0, scoreAfter: 0 },
  ])(
    'moves answer $answer from $scoreBefore to $scoreAfter when the key changes from A to B',
    ({ answer, scoreBefore, scoreAfter }) => {
      const scores = [0, 1].map(
        correctIndex =>
          scoreAnswers({
            questions: [{ id: 'q', marks: 4, correctIndexes: [correctIndex] }],
            answers: { q: answer },
            negativeMark: 1,
          }).score,
      );

      expect(scores).toEqual([scoreBefore, scoreAfter]);
    },
  );

  test.each([0, 1, null])(
    'gives a bonus question full marks and no count for answer %s',
    answer => {
      const questions = [{ id: 'q', marks: 4, correctIndexes: [0], isBonus: true }];

      expect(scoreAnswers({ questions, answers: { q: answer }, negativeMark: 1 })).toMatchObject({
        score: 4,
        correctCount: 0,
        wrongCount: 0,
        unansweredCount: 0,
      });
    },
  );

  test('ignores an answer to an unknown question', () => {
    const questions = [{ id: 'q', marks: 4, correctIndexes: [0] }];

    expect(scoreAnswers({ questions, answers: { other: 1 }, negativeMark: 1 }).score).toBe(0);
  });
});

describe('getQuestionOutcome', () => {
  test.each([
    [0, 'correct'],
    [2, 'correct'],
    [1, 'wrong'],
    [null, 'skipped'],
    [undefined, 'skipped'],
  ])('classifies answer %s as %s when A and C are accepted', (answer, expectedOutcome) => {
    expect(getQuestionOutcome({ correctIndexes: [0, 2] }, answer)).toBe(expectedOutcome);
  });
});

describe('calculateAccuracy', () => {
  test('divides correct by answered', () => {
    expect(calculateAccuracy({ correctCount: 3, wrongCount: 1 })).toBe(75);
  });

  test('returns null when nothing was answered', () => {
    expect(calculateAccuracy({ correctCount: 0, wrongCount: 0 })).toBeNull();
  });
});

test('calculatePenaltyMarks is exact for thirds', () => {
  expect(calculatePenaltyMarks({ wrongCount: 18, negativeMark: 1 / 3 })).toBe(6);
});

describe('properties', () => {
  const marksArbitrary = fc.integer({ min: 1, max: 3000 }).map(toMarks);
  const inputArbitrary = fc
    .record({
      negativeMark: fc.nat(600).map(toMarks),
      rows: fc.array(
        fc.record({
          marks: marksArbitrary,
          correctIndexes: fc.uniqueArray(fc.nat(3), { minLength: 1 }),
          isBonus: fc.boolean(),
          subject: fc.constantFrom('Midwifery', 'Pharmacology', null),
          answer: fc.option(fc.nat(3)),
        }),
        { minLength: 1, maxLength: 300 },
      ),
    })
    .map(({ rows, negativeMark }) => ({
      negativeMark,
      questions: rows.map((row, index) => ({ ...row, id: `q${index}` })),
      answers: Object.fromEntries(rows.map((row, index) => [`q${index}`, row.answer])),
    }));
  const assertProperty = predicate =>
    fc.assert(fc.property(inputArbitrary, predicate), { seed: 2 });

  test('the counts cover every question that is not a bonus', () => {
    assertProperty(input => {
      const { correctCount, wrongCount, unansweredCount } = scoreAnswers(input);

      expect(correctCount + wrongCount + unansweredCount).toBe(
        input.questions.filter(question => !question.isBonus).length,
      );
    });
  });

  test('the score never exceeds the total marks', () => {
    assertProperty(input => {
      expect(scoreAnswers(input).score).toBeLessThanOrEqual(calculateTotalMarks(input.questions));
    });
  });

  test('the order of the questions has no effect', () => {
    assertProperty(input => {
      const questions = [...input.questions].reverse();

      expect(scoreAnswers({ ...input, questions })).toEqual(scoreAnswers(input));
    });
  });

  test('making a question a bonus never lowers the score', () => {
    assertProperty(input => {
      const [first, ...others] = input.questions;
      const questions = [{ ...first, isBonus: true }, ...others];

      expect(scoreAnswers({ ...input, questions }).scoreUnits).toBeGreaterThanOrEqual(
        scoreAnswers(input).scoreUnits,
      );
    });
  });

  test('the subject scores add up to the score', () => {
    assertProperty(input => {
      const subjectUnits = calculateSubjectScores(input).map(({ score }) => toScoreUnits(score));

      expect(sumValues(subjectUnits)).toBe(scoreAnswers(input).scoreUnits);
    });
  });
});
