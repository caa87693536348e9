import type { UserScope } from '../userScope';
import { createAttemptRequests } from './attemptRequests';
import { createAttemptStore } from './attemptStore';
import { needsSave, type LocalAttempt } from './localAttempt';
import { downloadMissingImages, listMissingImages } from './questionImages';
import { createRetryingTask, type RetryingTask } from './retryingTask';

export interface SyncLoop {
  /** Sends whatever the local attempt, the connection and the clock now call for. */
  trigger(): void;
  /** Resolves once no answer write is in flight. */
  waitForSave(): Promise<void>;
  stop(): void;
}

/**
 * Synchronizes one attempt with the server. The tasks do not wait for each other: a Firestore
 * write can stay pending indefinitely, and must not delay the submission.
 */
export function createSyncLoop(scope: UserScope, testId: string): SyncLoop {
  const { connectionStore, serverClock } = scope;
  const store = scope.getInstance(createAttemptStore);
  const requests = createAttemptRequests(scope, testId);
  let isStopped = false;
  let deadlineTimeoutId: ReturnType<typeof setTimeout> | undefined;

  const isExpired = (attempt: LocalAttempt): boolean => serverClock.getTime() >= attempt.deadline;

  function createTask(
    isDue: (attempt: LocalAttempt) => boolean,
    perform: (attempt: LocalAttempt) => Promise<void>,
  ): RetryingTask {
    return createRetryingTask(
      () => {
        const attempt = store.getAttempt(testId);
        const isOnline = connectionStore.getState().isOnline;
        return !isStopped && isOnline && attempt !== undefined && isDue(attempt);
      },
      () => perform(store.getAttempt(testId)!),
    );
  }

  const saveTask = createTask(
    attempt => attempt.status !== 'inactive' && !isExpired(attempt) && needsSave(attempt),
    requests.saveChanges,
  );
  const tasks = [
    saveTask,
    createTask(
      attempt => attempt.status === 'submitting' && !isExpired(attempt),
      requests.submitAttempt,
    ),
    createTask(isExpired, requests.finalizeAttempt),
    createTask(
      attempt => attempt.status === 'active' && listMissingImages(scope, attempt).length > 0,
      attempt => downloadMissingImages(scope, attempt),
    ),
  ];

  function trigger(): void {
    const remainingMs = (store.getAttempt(testId)?.deadline ?? 0) - serverClock.getTime();
    clearTimeout(deadlineTimeoutId);
    if (remainingMs > 0) {
      deadlineTimeoutId = setTimeout(trigger, remainingMs);
    }
    tasks.forEach(task => task.trigger());
  }

  const unsubscribeFromTakeover = requests.subscribeToTakeover();

  return {
    trigger,
    waitForSave: saveTask.waitUntilIdle,
    stop() {
      isStopped = true;
      unsubscribeFromTakeover();
      clearTimeout(deadlineTimeoutId);
      tasks.forEach(task => task.cancelRetry());
    },
  };
}
