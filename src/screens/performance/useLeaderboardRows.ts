import { toOverallRow, toTestRow, type LeaderboardRow } from '@lamplight/domain';
import { combineLoadStates, type LoadState } from '../../hooks/loadState';
import { useServices } from '../../hooks/useAppScope';
import { useSubscription } from '../../hooks/useSubscription';
import { createConstantSubscription, mapSubscription } from '../../services/subscription';

export interface LeaderboardSelection {
  batchId: string;
  /** Undefined selects the overall leaderboard. */
  testId: string | undefined;
  /** Undefined for a teacher, who has no row. */
  studentId: string | undefined;
}

/** `rows` is null until the server has built the leaderboard. */
export function useLeaderboardRows({
  batchId,
  testId,
  studentId,
}: LeaderboardSelection): LoadState<{
  rows: LeaderboardRow[] | null;
  ownRow: LeaderboardRow | null;
}> {
  const { performance } = useServices();

  const rows = useSubscription([batchId, testId], () =>
    mapSubscription<{ rows: LeaderboardRow[] } | null, LeaderboardRow[] | null>(
      testId === undefined
        ? performance.subscribeToLeaderboard(batchId)
        : performance.subscribeToTestRanking(testId),
      leaderboard => leaderboard?.rows ?? null,
    ),
  );
  const ownRow = useSubscription<LeaderboardRow | null>([batchId, testId, studentId], () => {
    if (studentId === undefined) {
      return createConstantSubscription(null);
    }
    return testId === undefined
      ? mapSubscription(performance.subscribeToStudentRanks(studentId, [batchId]), ([rank]) =>
          toOverallRow(rank),
        )
      : mapSubscription(
          performance.subscribeToTestAttempt({ studentId, batchId }, testId),
          toTestRow,
        );
  });
  return combineLoadStates({ rows, ownRow });
}
