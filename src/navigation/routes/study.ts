import type { DoubtQuestion } from '@lamplight/domain';
import { AssignmentScreen } from '../../screens/assignments/AssignmentScreen';
import { AssignmentsScreen } from '../../screens/assignments/AssignmentsScreen';
import {
  EditAssignmentScreen,
  NewAssignmentScreen,
} from '../../screens/assignments/teacher/AssignmentEditorScreens';
import { GradingScreen } from '../../screens/assignments/teacher/GradingScreen';
import { NewDoubtScreen } from '../../screens/doubts/NewDoubtScreen';
import { DoubtScreen } from '../../screens/doubts/thread/DoubtScreen';
import { EditMaterialScreen } from '../../screens/material/editor/EditMaterialScreen';
import { NewMaterialScreen } from '../../screens/material/editor/NewMaterialScreen';
import { MaterialScreen } from '../../screens/material/MaterialScreen';
import { MaterialSubjectScreen } from '../../screens/material/MaterialSubjectScreen';
import { MaterialViewerScreen } from '../../screens/material/viewer/MaterialViewerScreen';
import type { ScreenMap } from '../types';

export interface ReviewedQuestion extends DoubtQuestion {
  batchId: string;
  subject: string | null;
}

export type StudyRoutes = {
  Material: undefined;
  MaterialSubject: { courseId: string; subject: string };
  MaterialViewer: { materialId: string };
  NewMaterial: { courseId: string; subject?: string };
  EditMaterial: { materialId: string };
  Assignments: undefined;
  Assignment: { assignmentId: string };
  NewAssignment: { batchId: string };
  EditAssignment: { assignmentId: string };
  Grading: { assignmentId: string; studentId: string };
  Doubt: { doubtId: string };
  /** `question` takes the place of a photo when the doubt comes from a test's review. */
  NewDoubt: { question?: ReviewedQuestion } | undefined;
};

export const studyScreens: ScreenMap<StudyRoutes> = {
  Material: MaterialScreen,
  MaterialSubject: MaterialSubjectScreen,
  MaterialViewer: MaterialViewerScreen,
  NewMaterial: NewMaterialScreen,
  EditMaterial: EditMaterialScreen,
  Assignments: AssignmentsScreen,
  Assignment: AssignmentScreen,
  NewAssignment: NewAssignmentScreen,
  EditAssignment: EditAssignmentScreen,
  Grading: GradingScreen,
  Doubt: DoubtScreen,
  NewDoubt: NewDoubtScreen,
};
