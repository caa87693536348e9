import { groupByKey, sumValues } from '../collections';
import {
  analyzeQuestion,
  selectScoreGroups,
  type AnalyzedAttempt,
  type QuestionAnalysis,
} from './itemAnalysis';
import { toMarks } from './marks';
import { calculateAverageScore } from './ranking';
import { calculateTotalMarks, type KeyedQuestion } from './scoring';
import type { SubjectScore } from './types';

const MAX_BIN_COUNT = 10;
const BIN_WIDTH_MULTIPLIERS = [1, 2, 5];

/** `minScore` is inclusive and `maxScore` exclusive. */
export interface ScoreBin {
  /** Null for the one bin of all negative scores. */
  minScore: number | null;
  maxScore: number;
  attemptCount: number;
}

export interface SubjectAverage {
  subject: string | null;
  averageScore: number;
  totalMarks: number;
}

/** `testReports/{testId}`. It names no student, so its size is independent of the batch's. */
export interface TestReport {
  id: string;
  batchId: string;
  keyVersion: number;
  attemptCount: number;
  absentCount: number;
  averageScore: number | null;
  highestScore: number | null;
  distribution: ScoreBin[];
  subjectAverages: SubjectAverage[];
  upperGroupSize: number;
  /** Keyed by question ID. */
  analyses: Record<string, QuestionAnalysis>;
}

export type ReportedAttempt = AnalyzedAttempt & { subjectScores: SubjectScore[] };

/** Returns the smallest of 1, 2, 5, 10, 20, 50… that covers `totalMarks` in `MAX_BIN_COUNT` bins. */
function calculateBinWidth(totalMarks: number): number {
  for (let magnitude = 1; ; magnitude *= 10) {
    const multiplier = BIN_WIDTH_MULTIPLIERS.find(
      candidate => candidate * magnitude * MAX_BIN_COUNT >= totalMarks,
    );
    if (multiplier !== undefined) {
      return multiplier * magnitude;
    }
  }
}

export function isScoreInBin(
  score: number,
  { minScore, maxScore }: Omit<ScoreBin, 'attemptCount'>,
): boolean {
  return score >= (minScore ?? -Infinity) && score < maxScore;
}

/** Returns equal bins from zero to the highest score, after a bin for negative scores if any. */
export function calculateScoreDistribution(
  scores: readonly number[],
  totalMarks: number,
): ScoreBin[] {
  const binWidth = calculateBinWidth(totalMarks);
  const highestScore = Math.max(...scores);
  const ranges: Omit<ScoreBin, 'attemptCount'>[] = scores.some(score => score < 0)
    ? [{ minScore: null, maxScore: 0 }]
    : [];
  for (let minScore = 0; minScore <= highestScore; minScore += binWidth) {
    ranges.push({ minScore, maxScore: minScore + binWidth });
  }
  return ranges.map(range => ({
    ...range,
    attemptCount: scores.filter(score => isScoreInBin(score, range)).length,
  }));
}

function calculateSubjectAverages(attempts: readonly ReportedAttempt[]): SubjectAverage[] {
  const scoresBySubject = groupByKey(
    attempts.flatMap(attempt => attempt.subjectScores),
    subjectScore => subjectScore.subject,
  );
  return [...scoresBySubject].map(([subject, subjectScores]) => ({
    subject,
    averageScore: sumValues(subjectScores.map(({ score }) => score)) / subjectScores.length,
    totalMarks: subjectScores[0]?.totalMarks ?? 0,
  }));
}

export function calculateReportFigures(
  questions: readonly KeyedQuestion[],
  attempts: readonly ReportedAttempt[],
): Omit<TestReport, 'id' | 'batchId' | 'keyVersion' | 'absentCount'> {
  const scores = attempts.map(attempt => toMarks(attempt.scoreUnits));
  const scoreGroups = selectScoreGroups(attempts);
  return {
    attemptCount: attempts.length,
    averageScore: calculateAverageScore(attempts),
    highestScore: scores.length === 0 ? null : Math.max(...scores),
    distribution: calculateScoreDistribution(scores, calculateTotalMarks(questions)),
    subjectAverages: calculateSubjectAverages(attempts),
    upperGroupSize: scoreGroups.upper.length,
    analyses: Object.fromEntries(
      questions.map(question => [question.id, analyzeQuestion(question, scoreGroups)]),
    ),
  };
}
