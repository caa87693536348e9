import type { Batch, Course } from '@lamplight/domain';
import { AddStudentsScreen } from '../../screens/admin/AddStudentsScreen';
import { BatchEditorScreen } from '../../screens/admin/BatchEditorScreen';
import { BatchScreen } from '../../screens/admin/BatchScreen';
import { BulkEnrolmentScreen } from '../../screens/admin/BulkEnrolmentScreen';
import { CourseEditorScreen } from '../../screens/admin/CourseEditorScreen';
import { PersonScreen } from '../../screens/admin/PersonScreen';
import type { ScreenMap } from '../types';

export type AdminRoutes = {
  CourseEditor: { course: Course } | undefined;
  BatchEditor: { batch: Batch } | undefined;
  Batch: { batchId: string };
  AddStudents: { batchId: string; batchName: string };
  BulkEnrolment: { batchId: string; batchName: string };
  Person: { userId: string };
};

export const adminScreens: ScreenMap<AdminRoutes> = {
  CourseEditor: CourseEditorScreen,
  BatchEditor: BatchEditorScreen,
  Batch: BatchScreen,
  AddStudents: AddStudentsScreen,
  BulkEnrolment: BulkEnrolmentScreen,
  Person: PersonScreen,
};
