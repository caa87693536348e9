import type { ReactNode } from 'react';
import { useProfile } from '../../hooks/useUserScope';
import { StudentAssignments } from './student/StudentAssignments';
import { TeacherAssignments } from './teacher/TeacherAssignments';

export function AssignmentsScreen(): ReactNode {
  return useProfile().role === 'teacher' ? <TeacherAssignments /> : <StudentAssignments />;
}
