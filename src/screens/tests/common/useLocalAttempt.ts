import { useStore } from 'zustand';
import { useUserInstance } from '../../../hooks/useUserScope';
import { createAttemptStore } from '../../../store/attempts/attemptStore';
import type { LocalAttempt } from '../../../store/attempts/localAttempt';

/** This device's copy of the attempt, while it is in progress. */
export function useLocalAttempt(testId: string): LocalAttempt | undefined {
  return useStore(useUserInstance(createAttemptStore), state => state.attempts[testId]);
}
