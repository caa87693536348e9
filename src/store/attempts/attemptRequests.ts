import { hasErrorCode, type Attempt } from '@lamplight/domain';
import type { Unsubscribe } from '../../services/types';
import type { UserScope } from '../userScope';
import { createAttemptStore } from './attemptStore';
import { acknowledgeChanges, type LocalAttempt } from './localAttempt';

/** The exchanges with the server for one attempt. Each applies the reply to the local copy. */
export interface AttemptRequests {
  saveChanges(attempt: LocalAttempt): Promise<void>;
  submitAttempt(attempt: LocalAttempt): Promise<void>;
  finalizeAttempt(): Promise<void>;
  subscribeToTakeover(): Unsubscribe;
}

export function createAttemptRequests(scope: UserScope, testId: string): AttemptRequests {
  const { services, serverClock, settingsStore, userId: studentId } = scope;
  const store = scope.getInstance(createAttemptStore);
  const { deviceId } = settingsStore.getState();
  const writer = { testId, studentId, deviceId };

  function deactivateAttempt(): void {
    store.updateAttempt(testId, attempt => ({ ...attempt, status: 'inactive' }));
  }

  function applyServerAttempt(serverAttempt: Attempt | null): void {
    if (serverAttempt?.status !== 'in_progress') {
      store.removeAttempt(testId, serverAttempt);
    } else if (serverAttempt.deviceId !== deviceId) {
      deactivateAttempt();
    }
  }

  return {
    async saveChanges({ unsynced }) {
      try {
        await services.attempts.saveResponses(writer, unsynced);
        store.updateAttempt(testId, attempt => acknowledgeChanges(attempt, unsynced));
      } catch (error) {
        // The rules give no reason: a takeover, a submission, or a deadline that has passed.
        if (hasErrorCode(error, 'permission_denied') && store.getAttempt(testId)) {
          applyServerAttempt(await services.attempts.fetchAttempt(testId, studentId));
          await serverClock.synchronize();
        }
        throw error;
      }
    },

    async submitAttempt({ responses }) {
      try {
        const request = { testId, deviceId, ...responses };
        store.removeAttempt(
          testId,
          (await services.callFunction('submitAttempt', request)).attempt,
        );
      } catch (error) {
        if (!hasErrorCode(error, 'device_inactive')) {
          throw error;
        }
        deactivateAttempt();
      }
    },

    async finalizeAttempt() {
      try {
        const response = await services.callFunction('finalizeAttempt', { testId });
        if (response.outcome === 'not_due') {
          serverClock.setTime(response.serverTime);
        } else {
          store.removeAttempt(testId, response.attempt);
        }
      } catch (error) {
        if (!hasErrorCode(error, 'not_found')) {
          throw error;
        }
        store.removeAttempt(testId, null);
      }
    },

    subscribeToTakeover: () =>
      services.attempts.subscribeToTakeover(writer)({
        onData: serverAttempt => serverAttempt && applyServerAttempt(serverAttempt),
        // Without the listener, the next denied write reveals a takeover.
        onError: () => undefined,
      }),
  };
}
