import type { ScreenMap } from '../types';

export type ReportRoutes = { TestReport: { testId: string } };

export const reportScreens: Partial<ScreenMap<ReportRoutes>> = {};
