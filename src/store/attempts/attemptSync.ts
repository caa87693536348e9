import { sumValues } from '@lamplight/domain';
import type { Unsubscribe } from '../../services/types';
import type { UserScope } from '../userScope';
import { createAttemptStore } from './attemptStore';
import {
  countUnsyncedAnswers,
  createLocalAttempt,
  findLostAnswerIds,
  type LocalAttempt,
} from './localAttempt';
import { createSyncLoop, type SyncLoop } from './syncLoop';

export interface AttemptSync {
  /** Runs a sync loop for each of this device's attempts, until the result is called. */
  startLoops(): Unsubscribe;
  /**
   * Starts the attempt, or takes it over from another device. Afterwards the store holds it,
   * unless it is already finalized. `replacedAnswerCount` counts this device's unsynced answers
   * that were discarded in favour of saved ones.
   */
  startAttempt(testId: string): Promise<{ replacedAnswerCount: number }>;
}

function countUnsentItems(attempt: LocalAttempt): number {
  return countUnsyncedAnswers(attempt) + (attempt.status === 'submitting' ? 1 : 0);
}

export function createAttemptSync(scope: UserScope): AttemptSync {
  const { services, serverClock, connectionStore, settingsStore, unsentCountStore } = scope;
  const store = scope.getInstance(createAttemptStore);
  const loops = new Map<string, SyncLoop>();

  function stopLoop(testId: string): void {
    loops.get(testId)?.stop();
    loops.delete(testId);
  }

  function updateLoops(): void {
    const { attempts } = store.getState();
    unsentCountStore.setState({
      attempts: sumValues(Object.values(attempts).map(countUnsentItems)),
    });
    [...loops.keys()].filter(testId => !(testId in attempts)).forEach(stopLoop);
    for (const testId of Object.keys(attempts)) {
      const loop = loops.get(testId) ?? createSyncLoop(scope, testId);
      loops.set(testId, loop);
      loop.trigger();
    }
  }

  return {
    startLoops() {
      const unsubscribes = [store, connectionStore, serverClock].map(source =>
        source.subscribe(updateLoops),
      );
      updateLoops();
      return () => {
        unsubscribes.forEach(unsubscribe => unsubscribe());
        [...loops.keys()].forEach(stopLoop);
      };
    },

    async startAttempt(testId) {
      // The rules would accept a write from before the takeover once this device is active again.
      await loops.get(testId)?.waitForSave();
      const { deviceId } = settingsStore.getState();
      const response = await services.callFunction('startAttempt', { testId, deviceId });
      serverClock.setTime(response.serverTime);

      if (response.attempt.status !== 'in_progress') {
        store.removeAttempt(testId, response.attempt);
        return { replacedAnswerCount: 0 };
      }
      const previous = store.getAttempt(testId);
      const attempt = createLocalAttempt(response, previous);
      // The old loop's listener may still deliver a snapshot from before the takeover.
      stopLoop(testId);
      store.addAttempt(attempt, response.questions);
      return {
        replacedAnswerCount: previous ? findLostAnswerIds(previous, attempt.responses).length : 0,
      };
    },
  };
}
