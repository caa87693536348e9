import { AppError } from '@lamplight/domain';

/** Rejects with `timeout` when `runTask` neither settles nor calls `resetTimeout` in `timeoutMs`. */
export function runWithIdleTimeout<Result>(
  timeoutMs: number,
  runTask: (resetTimeout: () => void) => Promise<Result>,
): Promise<Result> {
  let timeoutId: ReturnType<typeof setTimeout>;

  return new Promise<Result>((resolve, reject) => {
    function resetTimeout(): void {
      clearTimeout(timeoutId);
      timeoutId = setTimeout(
        () => reject(new AppError('timeout', `no progress for ${timeoutMs} ms`)),
        timeoutMs,
      );
    }
    resetTimeout();
    runTask(resetTimeout).then(resolve, reject);
  }).finally(() => clearTimeout(timeoutId));
}
