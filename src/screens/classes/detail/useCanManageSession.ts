import { canManageSession, type ClassSession } from '@lamplight/domain';
import { getLoadedData } from '../../../hooks/loadState';
import { useBatches } from '../../../hooks/useBatches';
import { useProfile } from '../../../hooks/useUserScope';

/** Reads the batch only for a teacher who is not the class's own. */
export function useCanManageSession(session: ClassSession): boolean {
  const { id, role } = useProfile();
  const isOtherTeacher = role === 'teacher' && session.teacherId !== id;
  const batch = getLoadedData(useBatches(isOtherTeacher ? [session.batchId] : []))?.[0];
  return batch ? canManageSession(session, batch, id) : session.teacherId === id;
}
