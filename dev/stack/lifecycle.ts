type Cleanup = () => unknown;

/** A failure that its message explains in full. It is printed without a stack trace. */
export class CommandError extends Error {}

const STOP_SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'];

const cleanups: Cleanup[] = [];
let isExiting = false;

/** Registers `cleanup` to run before the command exits. Cleanups run in reverse order. */
export function addCleanup(cleanup: Cleanup): void {
  cleanups.push(cleanup);
}

export function isCommandExiting(): boolean {
  return isExiting;
}

async function exitCommand(exitCode: number): Promise<void> {
  if (isExiting) {
    return;
  }
  isExiting = true;
  for (let cleanup = cleanups.pop(); cleanup; cleanup = cleanups.pop()) {
    await Promise.resolve().then(cleanup).catch(console.error);
  }
  process.exit(exitCode);
}

export function failCommand(error: unknown): void {
  if (!isExiting) {
    console.error(error instanceof CommandError ? error.message : error);
    void exitCommand(1);
  }
}

/** Runs `main`, then the cleanups. A stop signal exits with `interruptedExitCode`. */
export function runCommand(main: () => Promise<void>, interruptedExitCode = 130): void {
  for (const signal of STOP_SIGNALS) {
    process.on(signal, () => exitCommand(interruptedExitCode));
  }
  process.on('uncaughtException', failCommand);
  main().then(() => exitCommand(0), failCommand);
}
