import type { ClassSession } from '@lamplight/domain';
import { useProfile } from '../../../hooks/useUserScope';

/** Names the batch for the class's own teacher, and the teacher for everyone else. */
export function useSessionByline({ teacherId, teacherName, batchName }: ClassSession): string {
  const { id, batchIds } = useProfile();
  if (teacherId === id) {
    return batchName;
  }
  return batchIds.length > 1 ? `${teacherName} · ${batchName}` : teacherName;
}
