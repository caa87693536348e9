import type { ScreenMap } from '../types';

export type TestRoutes = {
  TestInstructions: { testId: string };
  TestRunner: { testId: string };
  /** `studentId` defaults to the signed-in student. */
  Result: { testId: string; studentId?: string };
  /** The student's wrong and skipped questions of these ranked tests, or all of a missed test. */
  Practice: { testIds: string[]; subject?: string };
};

export const testScreens: Partial<ScreenMap<TestRoutes>> = {};
