import type { Attendance } from '@lamplight/domain';
import type { LoadState } from '../../../hooks/loadState';
import { useSubscription } from '../../../hooks/useSubscription';
import { useUserScope } from '../../../hooks/useUserScope';

export function useOwnAttendance(sessionId: string): LoadState<Attendance | null> {
  const { services, userId } = useUserScope();
  return useSubscription(['ownAttendance', sessionId], () =>
    services.attendance.subscribeToOwnAttendance(sessionId, userId),
  );
}
