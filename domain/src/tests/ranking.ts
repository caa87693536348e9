import { groupByKey, sumValues } from '../collections';
import { toMarks } from './marks';

export interface RankableAttempt {
  id: string;
  scoreUnits: number;
}

export interface AttemptRank {
  id: string;
  rank: number;
  /** The share of the other attempts with a lower score, from 0 to 100. Null for a sole attempt. */
  percentile: number | null;
}

/** Returns the attempts by score descending. Ties share a rank and keep their input order. */
export function rankAttempts(attempts: readonly RankableAttempt[]): AttemptRank[] {
  const sortedAttempts = [...attempts].sort((left, right) => right.scoreUnits - left.scoreUnits);
  const otherCount = attempts.length - 1;
  const ranks: AttemptRank[] = [];
  for (const tiedAttempts of groupByKey(sortedAttempts, attempt => attempt.scoreUnits).values()) {
    const rank = ranks.length + 1;
    const lowerCount = attempts.length - ranks.length - tiedAttempts.length;
    const percentile = otherCount === 0 ? null : (lowerCount / otherCount) * 100;
    tiedAttempts.forEach(({ id }) => ranks.push({ id, rank, percentile }));
  }
  return ranks;
}

/** Returns marks, or null when there is no attempt. */
export function calculateAverageScore(attempts: readonly { scoreUnits: number }[]): number | null {
  if (attempts.length === 0) {
    return null;
  }
  return toMarks(sumValues(attempts.map(attempt => attempt.scoreUnits)) / attempts.length);
}

/** Shortens a name to the first name and the first code point of the last name. */
export function formatLeaderboardName(name: string): string {
  const [firstName = '', ...otherNames] = name.trim().split(/\s+/);
  const [lastInitial] = otherNames.pop() ?? '';
  return lastInitial === undefined ? firstName : `${firstName} ${lastInitial}.`;
}
