import { readStackAddress } from '../stack/environment';
import { runCommand } from '../stack/lifecycle';
import { runProcess, type CommandLine } from '../stack/processes';
import { startThrowawayStack } from '../stack/startStack';

// Usage: withStack.ts [--seed] <executable> [arguments]
runCommand(async () => {
  const shouldSeed = process.argv[2] === '--seed';
  await startThrowawayStack(readStackAddress(), { shouldSeed });
  await runProcess(process.argv.slice(shouldSeed ? 3 : 2) as CommandLine);
});
