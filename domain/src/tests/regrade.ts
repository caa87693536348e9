import { calculateAverageScore, rankAttempts, type RankableAttempt } from './ranking';
import type { AnswerKey, Attempt, QuestionKey, RegradeNotice } from './types';

export type GradingKey = Pick<QuestionKey, 'correctIndexes' | 'isBonus'>;

export interface RegradePreview {
  attemptCount: number;
  increasedScoreCount: number;
  decreasedScoreCount: number;
  changedRankCount: number;
  previousAverageScore: number | null;
  averageScore: number | null;
}

/** The order of `correctIndexes` has no effect on a score. */
export function isSameGradingKey(left: GradingKey, right: GradingKey): boolean {
  return (
    left.isBonus === right.isBonus &&
    left.correctIndexes.every(index => right.correctIndexes.includes(index)) &&
    right.correctIndexes.every(index => left.correctIndexes.includes(index))
  );
}

/** Compares the same attempts, scored with the current key and with the proposed key. */
export function calculateRegradePreview(
  previousAttempts: readonly RankableAttempt[],
  regradedAttempts: readonly RankableAttempt[],
): RegradePreview {
  const previousUnits = new Map(previousAttempts.map(({ id, scoreUnits }) => [id, scoreUnits]));
  const previousRanks = new Map(rankAttempts(previousAttempts).map(({ id, rank }) => [id, rank]));
  const unitChanges = regradedAttempts.map(
    ({ id, scoreUnits }) => scoreUnits - (previousUnits.get(id) ?? scoreUnits),
  );
  const changedRanks = rankAttempts(regradedAttempts).filter(
    ({ id, rank }) => rank !== previousRanks.get(id),
  );
  return {
    attemptCount: regradedAttempts.length,
    increasedScoreCount: unitChanges.filter(change => change > 0).length,
    decreasedScoreCount: unitChanges.filter(change => change < 0).length,
    changedRankCount: changedRanks.length,
    previousAverageScore: calculateAverageScore(previousAttempts),
    averageScore: calculateAverageScore(regradedAttempts),
  };
}

/**
 * Returns the notice that `attempt` carries once it is rescored with `answerKey`. An attempt that
 * is already at that version keeps its notice, so that a repeated run changes nothing.
 */
export function createRegradeNotice(
  attempt: Pick<Attempt, 'score' | 'rank' | 'keyVersion' | 'regradeNotice'>,
  answerKey: Pick<AnswerKey, 'regradeVersions'>,
): RegradeNotice | null {
  const { score, rank, keyVersion } = attempt;
  if (score === null || keyVersion === null) {
    return null;
  }
  const questionIds = Object.entries(answerKey.regradeVersions ?? {})
    .filter(([, regradeVersion]) => regradeVersion > keyVersion)
    .map(([questionId]) => questionId);
  return questionIds.length === 0
    ? attempt.regradeNotice
    : { previousScore: score, previousRank: rank, questionIds };
}
