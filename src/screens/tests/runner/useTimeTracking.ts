import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useAppScope } from '../../../hooks/useAppScope';
import { useUserInstance } from '../../../hooks/useUserScope';
import { createAttemptActions } from '../../../store/attempts/attemptActions';

/** Counts time on the current question while the student can see it. */
export function useTimeTracking(testId: string): void {
  const actions = useUserInstance(createAttemptActions);
  const isForeground = useStore(useAppScope().connectionStore, state => state.isForeground);
  const isVisible = useIsFocused() && isForeground;

  useEffect(() => {
    if (!isVisible) {
      return undefined;
    }
    actions.setQuestionVisible(testId, true);
    return () => actions.setQuestionVisible(testId, false);
  }, [actions, testId, isVisible]);
}
