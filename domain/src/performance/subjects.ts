import { groupByKey, sumValues } from '../collections';
import { calculateAccuracy } from '../tests/scoring';
import { calculateScorePercentage, type TimelineEntry } from './timeline';
import type { BatchSubjectScore, RankedTest, TestScores } from './types';

const WEAK_SUBJECT_COUNT = 2;
/** With fewer answers, one mistake would decide the weakest subject. */
const MIN_WEAK_ANSWER_COUNT = 3;
/** In percentage points. A batch's subject is weak only if it trails the strongest by this much. */
export const MIN_BATCH_WEAKNESS_GAP = 5;
const MAX_PRACTICE_TEST_COUNT = 5;
export const BATCH_SUBJECT_TEST_COUNT = 10;

interface AnswerCounts {
  correctCount: number;
  wrongCount: number;
}

export interface SubjectPoint extends AnswerCounts {
  test: RankedTest;
  accuracy: number;
}

export interface SubjectTrend extends AnswerCounts {
  subject: string;
  accuracy: number;
  /** The later half of `points` against the earlier half. Null for a single point. */
  accuracyChange: number | null;
  /** One for each test in which the student answered a question of the subject. */
  points: SubjectPoint[];
  /** The latest tests with a wrong answer in the subject. */
  practiceTestIds: string[];
}

function sumCounts(points: readonly SubjectPoint[]): AnswerCounts {
  return {
    correctCount: sumValues(points.map(point => point.correctCount)),
    wrongCount: sumValues(points.map(point => point.wrongCount)),
  };
}

function calculateAccuracyChange(points: readonly SubjectPoint[]): number | null {
  const middleIndex = Math.floor(points.length / 2);
  const earlierAccuracy = calculateAccuracy(sumCounts(points.slice(0, middleIndex)));
  const laterAccuracy = calculateAccuracy(sumCounts(points.slice(middleIndex)));
  return earlierAccuracy === null || laterAccuracy === null
    ? null
    : laterAccuracy - earlierAccuracy;
}

/** Weakest first. Questions without a subject are left out. */
export function buildSubjectTrends(timeline: readonly TimelineEntry[]): SubjectTrend[] {
  const allPoints = timeline.flatMap(({ test, result }) =>
    (result?.subjectScores ?? []).flatMap(({ subject, correctCount, wrongCount }) => {
      const accuracy = calculateAccuracy({ correctCount, wrongCount });
      return subject === null || accuracy === null
        ? []
        : { subject, test, accuracy, correctCount, wrongCount };
    }),
  );
  return [...groupByKey(allPoints, point => point.subject)]
    .map(([subject, points]) => ({
      subject,
      points,
      ...sumCounts(points),
      accuracy: calculateAccuracy(sumCounts(points)) ?? 0,
      accuracyChange: calculateAccuracyChange(points),
      practiceTestIds: points
        .filter(point => point.wrongCount > 0)
        .slice(-MAX_PRACTICE_TEST_COUNT)
        .map(point => point.test.id),
    }))
    .sort((left, right) => left.accuracy - right.accuracy);
}

/** `trends` must be ordered weakest first. The strongest of several subjects is never weak. */
export function selectWeakSubjects(trends: readonly SubjectTrend[]): SubjectTrend[] {
  return (trends.length > 1 ? trends.slice(0, -1) : trends)
    .filter(
      ({ correctCount, wrongCount }) =>
        wrongCount > 0 && correctCount + wrongCount >= MIN_WEAK_ANSWER_COUNT,
    )
    .slice(0, WEAK_SUBJECT_COUNT);
}

/** The batch's share of each subject's marks in its latest tests, weakest first. */
export function calculateBatchSubjectScores(
  countedScores: readonly Pick<TestScores, 'subjectAverages'>[],
): BatchSubjectScore[] {
  const allAverages = countedScores
    .slice(-BATCH_SUBJECT_TEST_COUNT)
    .flatMap(scores => scores.subjectAverages);
  return [...groupByKey(allAverages, average => average.subject)]
    .flatMap(([subject, averages]) => {
      const scorePercentage = calculateScorePercentage(
        sumValues(averages.map(average => average.averageScore)),
        sumValues(averages.map(average => average.totalMarks)),
      );
      return subject === null ? [] : { subject, scorePercentage };
    })
    .sort((left, right) => left.scorePercentage - right.scorePercentage);
}

/** `subjects` must be ordered weakest first. */
export function selectWeakBatchSubjects(
  subjects: readonly BatchSubjectScore[],
): BatchSubjectScore[] {
  const strongestPercentage = subjects.at(-1)?.scorePercentage ?? 0;
  return subjects
    .filter(
      ({ scorePercentage }) => strongestPercentage - scorePercentage >= MIN_BATCH_WEAKNESS_GAP,
    )
    .slice(0, WEAK_SUBJECT_COUNT);
}
