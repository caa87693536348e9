import type { ReactNode } from 'react';
import { useReadFeedItems } from '../../hooks/useFeedItems';
import { useProfile } from '../../hooks/useUserScope';
import type { ScreenProps } from '../../navigation/types';
import { StudentAssignmentDetail } from './student/StudentAssignmentDetail';
import { TeacherAssignmentDetail } from './teacher/TeacherAssignmentDetail';

export function AssignmentScreen({ route }: ScreenProps<'Assignment'>): ReactNode {
  const { assignmentId } = route.params;
  const Detail =
    useProfile().role === 'teacher' ? TeacherAssignmentDetail : StudentAssignmentDetail;
  useReadFeedItems(assignmentId);

  return <Detail key={assignmentId} assignmentId={assignmentId} />;
}
