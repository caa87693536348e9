import type { ScreenMap } from '../types';

export type PerformanceRoutes = {
  /** `studentId` defaults to the signed-in student. */
  Performance: { studentId?: string; batchId?: string } | undefined;
  Leaderboard: { batchId: string; testId?: string; studentId?: string };
  BatchPerformance: { batchId?: string } | undefined;
};

export const performanceScreens: Partial<ScreenMap<PerformanceRoutes>> = {};
