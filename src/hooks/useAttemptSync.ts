import { useEffect } from 'react';
import { createAttemptStore } from '../store/attempts/attemptStore';
import { createAttemptSync } from '../store/attempts/attemptSync';
import { useMainNavigation } from './useMainNavigation';
import { useUserInstance } from './useUserScope';

/** Syncs this device's attempts on every screen, and reopens a runner that a kill closed. */
export function useAttemptSync(): void {
  const { navigate } = useMainNavigation();
  const store = useUserInstance(createAttemptStore);
  const sync = useUserInstance(createAttemptSync);

  useEffect(() => sync.startLoops(), [sync]);

  useEffect(() => {
    const testId = store.getState().openTestId;
    if (testId !== null) {
      navigate('TestRunner', { testId });
    }
  }, [store, navigate]);
}
