import { sumValues } from '../collections';
import type { QuestionAnalysis } from './itemAnalysis';
import type { TestReport } from './report';
import type { KeyedQuestion } from './scoring';
import type { AnswerKey } from './types';

/** Percentages run from 0 to 100, over all attempts unless the name says otherwise. */
export interface QuestionFigures extends Omit<QuestionAnalysis, 'upperOptionCounts'> {
  correctPercentage: number;
  skippedPercentage: number;
  optionPercentages: number[];
  upperOptionPercentages: number[];
  averageTimeMs: number;
}

export interface QuestionReport extends KeyedQuestion {
  /** One-based. */
  number: number;
  isRegraded: boolean;
  /** Null without a report of this key version, and when nobody took the test. */
  figures: QuestionFigures | null;
}

export type AnalyzedQuestion = QuestionReport & { figures: QuestionFigures };

function calculatePercentage(count: number, totalCount: number): number {
  return totalCount === 0 ? 0 : (count / totalCount) * 100;
}

function calculateFigures(
  { id, correctIndexes }: KeyedQuestion,
  answerKey: AnswerKey,
  report: TestReport | null,
): QuestionFigures | null {
  const statistics = answerKey.statistics?.[id];
  const analysis = report?.keyVersion === answerKey.keyVersion ? report.analyses[id] : undefined;
  if (!report?.attemptCount || !statistics || !analysis) {
    return null;
  }
  const { attemptCount, upperGroupSize } = report;
  const { optionCounts, averageTimeMs } = statistics;
  const correctCount = sumValues(optionCounts.filter((_, index) => correctIndexes.includes(index)));
  return {
    correctPercentage: calculatePercentage(correctCount, attemptCount),
    skippedPercentage: calculatePercentage(attemptCount - sumValues(optionCounts), attemptCount),
    optionPercentages: optionCounts.map(count => calculatePercentage(count, attemptCount)),
    upperOptionPercentages: analysis.upperOptionCounts.map(count =>
      calculatePercentage(count, upperGroupSize),
    ),
    averageTimeMs,
    discriminationIndex: analysis.discriminationIndex,
    suggestedIndex: analysis.suggestedIndex,
  };
}

export function createQuestionReports(
  questions: readonly KeyedQuestion[],
  answerKey: AnswerKey,
  report: TestReport | null,
): QuestionReport[] {
  return questions.map((question, index) => ({
    ...question,
    number: index + 1,
    isRegraded: answerKey.regradeVersions?.[question.id] !== undefined,
    figures: calculateFigures(question, answerKey, report),
  }));
}

export type DoubtfulQuestion = AnalyzedQuestion & { figures: { suggestedIndex: number } };

export function hasDoubtfulKey(question: QuestionReport): question is DoubtfulQuestion {
  return question.figures !== null && question.figures.suggestedIndex !== null;
}

/** Returns the analyzed questions apart from bonuses, the lowest share correct first. */
export function sortByDifficulty(questions: readonly QuestionReport[]): AnalyzedQuestion[] {
  return questions
    .filter(
      (question): question is AnalyzedQuestion => question.figures !== null && !question.isBonus,
    )
    .sort((left, right) => left.figures.correctPercentage - right.figures.correctPercentage);
}
