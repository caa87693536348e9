import { SECOND_MS } from '@lamplight/domain';

const INITIAL_RETRY_DELAY_MS = SECOND_MS;
export const MAX_RETRY_DELAY_MS = 8 * SECOND_MS;

export interface RetryingTask {
  /** Starts the task now if it is due and not running, even during a retry delay. */
  trigger(): void;
  /** Resolves when the current run, if any, has ended. */
  waitUntilIdle(): Promise<void>;
  cancelRetry(): void;
}

/** Calls `perform`, one call at a time, for as long as `isDue`. A failure backs off and retries. */
export function createRetryingTask(
  isDue: () => boolean,
  perform: () => Promise<void>,
): RetryingTask {
  let isRunning = false;
  let currentRun = Promise.resolve();
  let retryDelayMs = INITIAL_RETRY_DELAY_MS;
  let retryTimeoutId: ReturnType<typeof setTimeout> | undefined;

  const cancelRetry = (): void => clearTimeout(retryTimeoutId);

  async function runWhileDue(): Promise<void> {
    isRunning = true;
    try {
      while (isDue()) {
        await perform();
        retryDelayMs = INITIAL_RETRY_DELAY_MS;
      }
    } catch {
      if (isDue()) {
        retryTimeoutId = setTimeout(trigger, retryDelayMs);
        retryDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
      }
    } finally {
      isRunning = false;
    }
  }

  function trigger(): void {
    if (!isRunning) {
      cancelRetry();
      currentRun = runWhileDue();
    }
  }

  return { trigger, waitUntilIdle: () => currentRun, cancelRetry };
}
