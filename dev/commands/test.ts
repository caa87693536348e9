import { runCommand } from '../stack/lifecycle';
import { getChromiumPath } from '../stack/prerequisites';
import { getScriptCommand, runProcess, type CommandLine } from '../stack/processes';

const JEST_COMMAND = ['jest', '--maxWorkers=2', '--selectProjects'] as const;
const WITH_STACK_COMMAND = getScriptCommand('dev/commands/withStack.ts');

const CHECKS: CommandLine[] = [
  ['npm', 'run', 'lint'],
  ['npm', 'run', 'format:check'],
  ['npm', 'run', 'typecheck'],
  [...JEST_COMMAND, 'unit', 'component'],
  // Seeding is itself a check: it runs most handlers, and `npm run dev` depends on it.
  [...WITH_STACK_COMMAND, '--seed', ...JEST_COMMAND, 'rules', 'integration'],
  [...WITH_STACK_COMMAND, 'playwright', 'test'],
];

runCommand(async () => {
  // Fails now, not after every other check, when Chromium is missing.
  getChromiumPath();

  for (const commandLine of CHECKS) {
    await runProcess(commandLine);
  }
});
