import {
  buildTimeline,
  RECENT_RESULT_COUNT,
  toDetailedResult,
  type Enrolment,
  type Leaderboard,
  type RankedTest,
  type StudentRank,
  type TestResult,
  type TimelineEntry,
} from '@lamplight/domain';
import { useMemo } from 'react';
import {
  combineLoadStates,
  getLoadedData,
  mapLoadState,
  type LoadState,
} from '../../hooks/loadState';
import { useServices } from '../../hooks/useAppScope';
import { useSubscription } from '../../hooks/useSubscription';
import { useProfile } from '../../hooks/useUserScope';
import { createConstantSubscription } from '../../services/subscription';

export const MAX_TIMELINE_LENGTH = 1000;

export interface StudentBatch {
  enrolment: Enrolment;
  /** Null until the batch's standings are next rebuilt. */
  studentRank: StudentRank | null;
}

/** The student's batches that the viewer may see. The one with the latest result comes first. */
export function useStudentBatches(studentId: string): LoadState<StudentBatch[]> {
  const { performance } = useServices();
  const { batchIds, wardIds, wardBatchIds } = useProfile();
  const visibleBatchIds = wardIds.includes(studentId) ? wardBatchIds : batchIds;
  const key = [studentId, visibleBatchIds];

  const state = combineLoadStates({
    enrolments: useSubscription(key, () =>
      performance.subscribeToStudentEnrolments(studentId, visibleBatchIds),
    ),
    studentRanks: useSubscription(key, () =>
      performance.subscribeToStudentRanks(studentId, visibleBatchIds),
    ),
  });
  const getLastTestAt = (batch: StudentBatch): number => batch.studentRank?.lastTestAt ?? 0;
  return mapLoadState(state, ({ enrolments, studentRanks }) =>
    enrolments
      .map(enrolment => ({
        enrolment,
        studentRank: studentRanks.find(rank => rank.batchId === enrolment.batchId) ?? null,
      }))
      .sort((left, right) => getLastTestAt(right) - getLastTestAt(left)),
  );
}

/** Null without a batch, and until the batch's first test is ranked. */
export function useLeaderboard(batchId: string | undefined): LoadState<Leaderboard | null> {
  const { performance } = useServices();
  return useSubscription<Leaderboard | null>([batchId], () =>
    batchId === undefined
      ? createConstantSubscription(null)
      : performance.subscribeToLeaderboard(batchId),
  );
}

export function selectCountedTests(tests: readonly RankedTest[]): RankedTest[] {
  return tests.filter(test => !test.isPractice);
}

/** The student's latest `maxCount` tests, oldest first. Reads only the attempts of that period. */
export function useTimeline(
  enrolment: Enrolment,
  tests: readonly RankedTest[],
  maxCount: number,
): LoadState<TimelineEntry[]> {
  const { performance } = useServices();
  const startsAt = selectCountedTests(tests).at(-maxCount)?.closesAt ?? 0;
  const attempts = useSubscription([enrolment.id, startsAt], () =>
    performance.subscribeToAttemptsSince(enrolment, startsAt, MAX_TIMELINE_LENGTH),
  );

  return useMemo(
    () =>
      mapLoadState(attempts, loadedAttempts =>
        buildTimeline(
          tests.filter(test => test.closesAt >= startsAt),
          loadedAttempts.flatMap(attempt => toDetailedResult(attempt) ?? []),
          enrolment.enrolledAt,
        ).slice(-maxCount),
      ),
    [attempts, tests, startsAt, enrolment.enrolledAt, maxCount],
  );
}

export interface RecentPerformance {
  studentRank: StudentRank;
  /** The last test that the student took. */
  latestTest: RankedTest;
  latestResult: TestResult;
  timeline: TimelineEntry[];
}

/** For Home: reads no attempt. Null until the student has a result in the batch. */
export function useRecentPerformance(
  batch: StudentBatch | undefined,
): LoadState<RecentPerformance | null> {
  const state = useLeaderboard(batch?.enrolment.batchId);
  const tests = selectCountedTests(getLoadedData(state)?.tests ?? []);
  const latestResult = batch?.studentRank?.recentResults.at(-1);
  const latestTest = tests.find(test => test.id === latestResult?.testId);

  return mapLoadState(state, () => {
    if (!batch?.studentRank || !latestResult || !latestTest) {
      return null;
    }
    const { studentRank, enrolment } = batch;
    const timeline = buildTimeline(tests, studentRank.recentResults, enrolment.enrolledAt);
    return {
      studentRank,
      latestTest,
      latestResult,
      timeline: timeline.slice(-RECENT_RESULT_COUNT),
    };
  });
}
