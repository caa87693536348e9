import { BatchPerformanceScreen } from '../../screens/performance/BatchPerformanceScreen';
import { BatchStudentsScreen } from '../../screens/performance/BatchStudentsScreen';
import { LeaderboardScreen } from '../../screens/performance/LeaderboardScreen';
import { PerformanceScreen } from '../../screens/performance/PerformanceScreen';
import type { StudentFilter } from '../../services/firebase/performance';
import type { ScreenMap } from '../types';

export type PerformanceRoutes = {
  /** `studentId` defaults to the signed-in student. */
  Performance: { studentId?: string; batchId?: string } | undefined;
  /** Without `testId`, the batch's overall leaderboard. */
  Leaderboard: { batchId: string; testId?: string; studentId?: string };
  BatchPerformance: { batchId?: string } | undefined;
  BatchStudents: { batchId: string; filter: StudentFilter };
};

export const performanceScreens: ScreenMap<PerformanceRoutes> = {
  Performance: PerformanceScreen,
  Leaderboard: LeaderboardScreen,
  BatchPerformance: BatchPerformanceScreen,
  BatchStudents: BatchStudentsScreen,
};
