import { runCommand } from '../stack/lifecycle';
import { getScriptCommand, runProcess } from '../stack/processes';

// The Firestore emulator slows down with each browser connection that it has served, so the
// whole suite runs in shards, each on a new stack.
const SHARD_COUNT = 5;

runCommand(async () => {
  const filterArguments = process.argv.slice(2);
  const shards = Array.from({ length: SHARD_COUNT }, (_, index) => [
    `--shard=${index + 1}/${SHARD_COUNT}`,
  ]);

  for (const playwrightArguments of filterArguments.length > 0 ? [filterArguments] : shards) {
    await runProcess([
      ...getScriptCommand('dev/commands/withStack.ts'),
      'playwright',
      'test',
      ...playwrightArguments,
    ]);
  }
});
