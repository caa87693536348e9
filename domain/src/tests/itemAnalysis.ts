import { sumValues } from '../collections';
import type { RankableAttempt } from './ranking';
import { getQuestionOutcome, type KeyedQuestion } from './scoring';
import type { Attempt, Question, QuestionStatistics } from './types';

/** Kelley's share for the upper and lower groups. */
const SCORE_GROUP_FRACTION = 0.27;
/** Gives groups of two. One student's choice says nothing about a question. */
export const MIN_ANALYSIS_ATTEMPT_COUNT = 4;

export type AnalyzedAttempt = RankableAttempt & Pick<Attempt, 'answers' | 'timeSpentMs'>;

/** The teacher-only figures of one question. */
export interface QuestionAnalysis {
  /** The number of upper-group attempts that chose each option. */
  upperOptionCounts: number[];
  /** From -1 to 1. Null for a bonus question, and when there are too few attempts. */
  discriminationIndex: number | null;
  /** The option outside the key that more than half of the upper group chose. */
  suggestedIndex: number | null;
}

export interface ScoreGroups {
  upper: AnalyzedAttempt[];
  lower: AnalyzedAttempt[];
}

function countOptions(question: Question, attempts: readonly AnalyzedAttempt[]): number[] {
  const answers = attempts.map(attempt => attempt.answers[question.id]);
  return question.options.map((_, index) => answers.filter(answer => answer === index).length);
}

export function calculateQuestionStatistics(
  question: Question,
  attempts: readonly AnalyzedAttempt[],
): QuestionStatistics {
  const timesMs = attempts
    .map(attempt => attempt.timeSpentMs[question.id])
    .filter(timeMs => timeMs !== undefined);
  return {
    optionCounts: countOptions(question, attempts),
    averageTimeMs: timesMs.length === 0 ? 0 : Math.round(sumValues(timesMs) / timesMs.length),
  };
}

/** Both groups are empty below `MIN_ANALYSIS_ATTEMPT_COUNT`. Ties keep their input order. */
export function selectScoreGroups(attempts: readonly AnalyzedAttempt[]): ScoreGroups {
  if (attempts.length < MIN_ANALYSIS_ATTEMPT_COUNT) {
    return { upper: [], lower: [] };
  }
  const groupSize = Math.max(2, Math.round(attempts.length * SCORE_GROUP_FRACTION));
  const sortedAttempts = [...attempts].sort((left, right) => right.scoreUnits - left.scoreUnits);
  return { upper: sortedAttempts.slice(0, groupSize), lower: sortedAttempts.slice(-groupSize) };
}

export function analyzeQuestion(
  question: KeyedQuestion,
  { upper, lower }: ScoreGroups,
): QuestionAnalysis {
  const upperOptionCounts = countOptions(question, upper);
  if (question.isBonus || upper.length === 0) {
    return { upperOptionCounts, discriminationIndex: null, suggestedIndex: null };
  }
  const countCorrect = (group: AnalyzedAttempt[]): number =>
    group.filter(({ answers }) => getQuestionOutcome(question, answers[question.id]) === 'correct')
      .length;
  const suggestedIndex = upperOptionCounts.findIndex(
    (count, index) => count > upper.length / 2 && !question.correctIndexes.includes(index),
  );
  return {
    upperOptionCounts,
    discriminationIndex: (countCorrect(upper) - countCorrect(lower)) / upper.length,
    suggestedIndex: suggestedIndex === -1 ? null : suggestedIndex,
  };
}

export type DiscriminationRating = 'good' | 'fair' | 'poor' | 'negative';

export function rateDiscrimination(discriminationIndex: number): DiscriminationRating {
  if (discriminationIndex < 0) {
    return 'negative';
  }
  if (discriminationIndex < 0.2) {
    return 'poor';
  }
  return discriminationIndex < 0.3 ? 'fair' : 'good';
}
