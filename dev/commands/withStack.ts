import { readStackAddress } from '../stack/environment';
import { runCommand } from '../stack/lifecycle';
import { runProcess, type CommandLine } from '../stack/processes';
import { startThrowawayStack } from '../stack/startStack';

// Usage: withStack.ts [--seed] [--no-sweeps] <executable> [arguments]
runCommand(async () => {
  const args = process.argv.slice(2);
  const executableIndex = args.findIndex(arg => !arg.startsWith('--'));
  const flags = args.slice(0, executableIndex);
  await startThrowawayStack(readStackAddress(), {
    shouldSeed: flags.includes('--seed'),
    shouldRunSweeps: !flags.includes('--no-sweeps'),
  });
  await runProcess(args.slice(executableIndex) as CommandLine);
});
