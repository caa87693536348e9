import { spawn, type ChildProcess, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';
import { addCleanup, CommandError, failCommand } from './lifecycle';
import { ROOT_DIRECTORY } from './paths';

export type CommandLine = [executable: string, ...args: string[]];

export function getScriptCommand(scriptPath: string): CommandLine {
  return [process.execPath, '--import', 'tsx', scriptPath];
}

// A child gets its own process group, so that Ctrl-C reaches only this process, which forwards
// exactly one signal. The Firebase CLI skips its export when it receives a second.
function spawnChild([executable, ...args]: CommandLine, options: SpawnOptions): ChildProcess {
  const child = spawn(executable, args, {
    cwd: ROOT_DIRECTORY,
    stdio: ['ignore', 'inherit', 'inherit'],
    detached: true,
    ...options,
    env: { ...process.env, ...options.env },
  });
  addCleanup(async () => {
    if (child.kill('SIGINT')) {
      await once(child, 'exit');
    }
  });
  return child;
}

/** Starts a process that runs until the command exits. If it exits sooner, the command fails. */
export function startService(
  description: string,
  commandLine: CommandLine,
  options: SpawnOptions = {},
): ChildProcess {
  return spawnChild(commandLine, options).on('exit', (exitCode, signal) =>
    failCommand(new CommandError(`${description} exited with ${exitCode ?? signal}.`)),
  );
}

/** Rejects unless the process exits with code 0. */
export async function runProcess(
  commandLine: CommandLine,
  options: SpawnOptions = {},
): Promise<void> {
  const [exitCode, signal] = await once(spawnChild(commandLine, options), 'exit');
  if (exitCode !== 0) {
    throw new CommandError(`"${commandLine.join(' ')}" exited with ${exitCode ?? signal}.`);
  }
}
