import type { ChildProcess } from 'node:child_process';
import { createWriteStream, mkdirSync, rmSync } from 'node:fs';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { stripVTControlCharacters } from 'node:util';
import { getOrigin, getPort, PROJECT_ID, type StackAddress } from '../addresses';
import { createCliEnvironment, writeEmulatorConfig } from './emulatorConfig';
import { CommandError } from './lifecycle';
import { getStackPaths } from './paths';
import { startService } from './processes';

const READY_PATTERN = /All emulators ready/;
const LOAD_FAILURE_PATTERN = /Failed to load function definition/;
/** Function logs, errors, rule compilation errors and password reset links. */
const PRINTED_PATTERN = /^>|Error|ERROR|To reset the password/;
const IGNORED_PATTERN = /request verification passed|Debugger |nodejs\.org/;

interface EmulatorOptions {
  isPersistent: boolean;
  heapMb: number;
}

/** Logs the CLI's output, prints the lines that matter, and resolves when the CLI is ready. */
function followOutput(cliProcess: ChildProcess, logFile: string): Promise<void> {
  const logStream = createWriteStream(logFile);
  return new Promise((resolve, reject) => {
    function handleLine(rawLine: string): void {
      const line = stripVTControlCharacters(rawLine);
      logStream.write(`${line}\n`);
      if (PRINTED_PATTERN.test(line) && !IGNORED_PATTERN.test(line)) {
        console.log(line);
      }
      if (LOAD_FAILURE_PATTERN.test(line)) {
        reject(new CommandError(`The functions failed to load. See ${logFile}.`));
      } else if (READY_PATTERN.test(line)) {
        resolve();
      }
    }
    createInterface(cliProcess.stdout!).on('line', handleLine);
    createInterface(cliProcess.stderr!).on('line', handleLine);
  });
}

export async function startEmulators(
  address: StackAddress,
  { isPersistent, heapMb }: EmulatorOptions,
): Promise<void> {
  const { configFile, exportDirectory, logDirectory } = getStackPaths(address);
  const logFile = path.join(logDirectory, 'emulators.log');
  rmSync(logDirectory, { recursive: true, force: true });
  mkdirSync(logDirectory, { recursive: true });
  writeEmulatorConfig(address);

  const cliProcess = startService(
    `The Firebase CLI (log: ${logFile})`,
    [
      'firebase',
      'emulators:start',
      '--only=auth,firestore,functions',
      `--project=${PROJECT_ID}`,
      `--config=${configFile}`,
      // Runs every function in one process, in place of one process per concurrent call.
      `--inspect-functions=${getPort(address, 'inspector')}`,
      ...(isPersistent ? [`--import=${exportDirectory}`, '--export-on-exit'] : []),
    ],
    {
      cwd: logDirectory,
      env: createCliEnvironment(address, heapMb),
      stdio: ['ignore', 'pipe', 'pipe'],
    },
  );
  await followOutput(cliProcess, logFile);
}

export async function runWithoutTriggers(
  address: StackAddress,
  runTask: () => Promise<void>,
): Promise<void> {
  const baseUrl = `${getOrigin(address, 'hub')}/functions`;
  await fetch(`${baseUrl}/disableBackgroundTriggers`, { method: 'PUT' });
  try {
    await runTask();
  } finally {
    await fetch(`${baseUrl}/enableBackgroundTriggers`, { method: 'PUT' });
  }
}
