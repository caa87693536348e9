import type { ScreenMap } from '../types';

export type StudyRoutes = {
  Material: undefined;
  MaterialViewer: { materialId: string };
  Assignments: undefined;
  Assignment: { assignmentId: string };
  Doubt: { doubtId: string };
  /** `question` takes the place of a photo when the doubt comes from a test's review. */
  NewDoubt:
    | {
        question?: {
          batchId: string;
          testTitle: string;
          text: string;
          options: string[];
          imageUrl: string | null;
          subject: string | null;
        };
      }
    | undefined;
};

export const studyScreens: Partial<ScreenMap<StudyRoutes>> = {};
