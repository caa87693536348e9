import type { Attempt } from '@lamplight/domain';
import { useIsFocused } from '@react-navigation/native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import {
  combineLoadStates,
  getLoadedData,
  mapLoadState,
  type LoadState,
} from '../../../hooks/loadState';
import { useServices } from '../../../hooks/useAppScope';
import { useServerTimeAt } from '../../../hooks/useScheduledServerTime';
import { useSubscription } from '../../../hooks/useSubscription';
import { useProfile, useUserInstance } from '../../../hooks/useUserScope';
import { createAttemptStore } from '../../../store/attempts/attemptStore';
import {
  createInProgressItem,
  createTestItems,
  joinTestRecords,
  type AttemptInProgress,
  type InProgressItem,
  type TestItem,
  type TestRecord,
} from './testItems';

const MAX_UNCLOSED_TEST_COUNT = 50;
const NO_HISTORY: LoadState<TestRecord[]> = { status: 'content', data: [] };

interface TestItems {
  state: LoadState<TestItem[]>;
  /** This device's attempts, which can be resumed while `state` has no content. */
  localItems: InProgressItem[];
}

/** Re-renders when an attempt starts or ends, and not on each answer. */
export function useLocalAttempts(): AttemptInProgress[] {
  const store = useUserInstance(createAttemptStore);
  useStore(
    store,
    useShallow(state => Object.keys(state.attempts)),
  );
  return Object.values(store.getState().attempts).map(attempt => ({
    ...attempt,
    ...attempt.responses,
  }));
}

/** Pauses under another screen, where it would download an attempt again after each answer. */
function useUnrankedAttempts(): LoadState<Attempt[]> {
  const { attempts } = useServices();
  const studentId = useProfile().id;
  const isFocused = useIsFocused();
  return useSubscription(
    ['unrankedAttempts', studentId],
    () =>
      isFocused ? attempts.subscribeToUnrankedAttempts(studentId, MAX_UNCLOSED_TEST_COUNT) : null,
    isFocused ? 0 : 1,
  );
}

/** The student's unclosed tests with their attempts, followed by `history`. */
export function useTestItems(history = NO_HISTORY): TestItems {
  const { tests } = useServices();
  const { batchIds } = useProfile();
  const localAttempts = useLocalAttempts();

  const sources = combineLoadStates({
    history,
    unclosedTests: useSubscription(['unclosedTests', batchIds], () =>
      tests.subscribeToUnclosedTests(batchIds, MAX_UNCLOSED_TEST_COUNT),
    ),
    unrankedAttempts: useUnrankedAttempts(),
  });
  const serverTime = useServerTimeAt(
    getLoadedData(sources)?.unclosedTests.flatMap(test => [test.opensAt, test.closesAt]) ?? [],
  );

  return {
    localItems: localAttempts.map(createInProgressItem),
    state: mapLoadState(sources, ({ unclosedTests, unrankedAttempts, history: records }) => {
      const inProgress = unrankedAttempts.filter(attempt => attempt.status === 'in_progress');
      const finalized = unrankedAttempts.filter(attempt => attempt.status !== 'in_progress');
      return createTestItems(
        [...joinTestRecords(unclosedTests, finalized), ...records],
        [...inProgress, ...localAttempts],
        serverTime,
      );
    }),
  };
}
