import type { Attempt, Test } from '@lamplight/domain';
import type { LoadState } from '../../../hooks/loadState';
import { useServices } from '../../../hooks/useAppScope';
import { useSubscription } from '../../../hooks/useSubscription';
import { useProfile } from '../../../hooks/useUserScope';

export function useTest(testId: string): LoadState<Test | null> {
  const { tests } = useServices();
  return useSubscription(['test', testId], () => tests.subscribeToTest(testId));
}

/** `studentId` defaults to the signed-in student. */
export function useAttempt(testId: string, studentId?: string): LoadState<Attempt | null> {
  const { attempts } = useServices();
  const profile = useProfile();
  const ownerId = studentId ?? profile.id;
  return useSubscription(['attempt', testId, ownerId], () =>
    profile.role === 'parent'
      ? attempts.subscribeToWardAttempt(testId, ownerId)
      : attempts.subscribeToAttempt(testId, ownerId),
  );
}
