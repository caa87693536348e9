import { InstructionsScreen } from '../../screens/tests/instructions/InstructionsScreen';
import { PracticeScreen } from '../../screens/tests/practice/PracticeScreen';
import { ResultScreen } from '../../screens/tests/result/ResultScreen';
import { ReviewScreen } from '../../screens/tests/review/ReviewScreen';
import { RunnerScreen } from '../../screens/tests/runner/RunnerScreen';
import type { ScreenMap } from '../types';

export type TestRoutes = {
  TestInstructions: { testId: string };
  /** Redirects to Result when this device holds no attempt in progress. */
  TestRunner: { testId: string };
  /** `studentId` defaults to the signed-in student. */
  Result: { testId: string; studentId?: string };
  /** For the student and the batch's teachers. */
  Review: { testId: string; studentId?: string };
  /** The student's wrong and skipped questions of these ranked tests, or all of a missed test. */
  Practice: { testIds: string[]; subject?: string };
};

export const testScreens: ScreenMap<TestRoutes> = {
  TestInstructions: InstructionsScreen,
  TestRunner: RunnerScreen,
  Result: ResultScreen,
  Review: ReviewScreen,
  Practice: PracticeScreen,
};
