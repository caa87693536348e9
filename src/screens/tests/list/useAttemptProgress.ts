import { countAnswers } from '@lamplight/domain';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useMainNavigation } from '../../../hooks/useMainNavigation';
import { useServerTimeAt } from '../../../hooks/useScheduledServerTime';
import { useUserInstance } from '../../../hooks/useUserScope';
import { createAttemptStore } from '../../../store/attempts/attemptStore';
import type { InProgressItem } from './testItems';

interface AttemptProgress {
  phase: 'active' | 'submitting' | 'expired';
  answeredCount: number;
  openAttempt: () => void;
}

export function useAttemptProgress(item: InProgressItem): AttemptProgress {
  const { navigate } = useMainNavigation();
  const { id: testId, deadline } = item;
  const isExpired = useServerTimeAt([deadline]) >= deadline;
  const local = useStore(
    useUserInstance(createAttemptStore),
    useShallow(({ attempts: { [testId]: attempt } }) =>
      attempt ? { status: attempt.status, answeredCount: countAnswers(attempt.responses) } : null,
    ),
  );
  const runningPhase = local?.status === 'submitting' ? 'submitting' : 'active';
  const remoteRouteName = isExpired ? 'Result' : 'TestInstructions';

  return {
    phase: isExpired ? 'expired' : runningPhase,
    answeredCount: (local ?? item).answeredCount,
    openAttempt: () => navigate(local ? 'TestRunner' : remoteRouteName, { testId }),
  };
}
