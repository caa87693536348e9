import { QuestionReportScreen } from '../../screens/reports/QuestionReportScreen';
import { RegradeScreen } from '../../screens/reports/RegradeScreen';
import { TestReportScreen } from '../../screens/reports/TestReportScreen';
import type { ScreenMap } from '../types';

export type ReportRoutes = {
  TestReport: { testId: string };
  QuestionReport: { testId: string; questionId: string };
  Regrade: { testId: string; questionId: string };
};

export const reportScreens: ScreenMap<ReportRoutes> = {
  TestReport: TestReportScreen,
  QuestionReport: QuestionReportScreen,
  Regrade: RegradeScreen,
};
