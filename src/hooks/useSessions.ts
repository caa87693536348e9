import type { ClassSession } from '@lamplight/domain';
import type { SessionFilter } from '../services/firebase/sessions';
import type { LoadState } from './loadState';
import { useServices } from './useAppScope';
import { usePagedSubscription, useSubscription, type PagedState } from './useSubscription';
import { useProfile } from './useUserScope';

export function useSession(sessionId: string): LoadState<ClassSession | null> {
  const { sessions } = useServices();
  return useSubscription(['session', sessionId], () => sessions.subscribeToSession(sessionId));
}

/** The matching classes of the user's batches, earliest first. */
export function useSessions(
  filter: Omit<SessionFilter, 'batchIds'>,
  pageSize?: number,
): PagedState<ClassSession> {
  const { sessions } = useServices();
  const { batchIds } = useProfile();
  return usePagedSubscription(
    ['sessions', batchIds, filter],
    maxCount => sessions.subscribeToSessions({ ...filter, batchIds }, maxCount),
    pageSize,
  );
}

export function usePastSessions(batchIds: string[]): PagedState<ClassSession> {
  const { sessions } = useServices();
  return usePagedSubscription(['pastSessions', batchIds], maxCount =>
    sessions.subscribeToPastSessions(batchIds, maxCount),
  );
}
