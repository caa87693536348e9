import { toMarks } from '../tests/marks';
import { formatLeaderboardName, rankAttempts } from '../tests/ranking';
import type { Attempt } from '../tests/types';
import type { LeaderboardRow, StudentRank } from './types';

export const LEADERBOARD_ROW_COUNT = 20;

export interface Competitor {
  studentId: string;
  studentName: string;
  scoreUnits: number;
}

/** Orders by score descending. Ties share a rank, and are ordered by name. */
export function rankCompetitors<Entry extends Competitor>(
  competitors: readonly Entry[],
): (Entry & { rank: number })[] {
  const sortedCompetitors = [...competitors].sort(
    (left, right) =>
      right.scoreUnits - left.scoreUnits || left.studentName.localeCompare(right.studentName, 'en'),
  );
  const ranks = rankAttempts(
    sortedCompetitors.map(({ studentId, scoreUnits }) => ({ id: studentId, scoreUnits })),
  );
  return sortedCompetitors.map((competitor, index) => ({
    ...competitor,
    rank: ranks[index]!.rank,
  }));
}

export function toLeaderboardRow(competitor: Competitor & { rank: number }): LeaderboardRow {
  return {
    rank: competitor.rank,
    name: formatLeaderboardName(competitor.studentName),
    score: toMarks(competitor.scoreUnits),
  };
}

/**
 * Returns -1 when `ownRow` is not listed. Rows hold no user ID, so they are matched by content:
 * two rows that match are interchangeable.
 */
export function findOwnRowIndex(
  rows: readonly LeaderboardRow[],
  ownRow: LeaderboardRow | null,
): number {
  return rows.findIndex(
    row =>
      row.rank === ownRow?.rank && row.name === ownRow.name && row.testCount === ownRow.testCount,
  );
}

/** Returns null for a student who has taken no test. */
export function toOverallRow(studentRank: StudentRank | null | undefined): LeaderboardRow | null {
  if (!studentRank || studentRank.rank === null) {
    return null;
  }
  const { rank, leaderboardName, totalScore, testCount } = studentRank;
  return { rank, name: leaderboardName, score: totalScore, testCount };
}

/** Returns null for a missed test, and until the attempt is ranked. */
export function toTestRow(attempt: Attempt | null): LeaderboardRow | null {
  if (attempt === null || attempt.rank === null || attempt.scoreUnits === null) {
    return null;
  }
  return toLeaderboardRow({ ...attempt, rank: attempt.rank, scoreUnits: attempt.scoreUnits });
}
