import { readStackAddress } from '../stack/environment';
import { runCommand } from '../stack/lifecycle';
import { getChromiumPath } from '../stack/prerequisites';
import { runProcess } from '../stack/processes';
import { startThrowawayStack } from '../stack/startStack';

const CHECKS_WITHOUT_STACK = ['lint', 'format:check', 'typecheck'];

runCommand(async () => {
  // Fails now, not after every other check, when Chromium is missing.
  getChromiumPath();

  for (const scriptName of CHECKS_WITHOUT_STACK) {
    await runProcess(['npm', 'run', scriptName]);
  }
  await runProcess(['jest', '--maxWorkers=2', '--selectProjects', 'unit', 'component']);

  // Seeding is itself a check: it runs most handlers, and `npm run dev` depends on it.
  await startThrowawayStack(readStackAddress(), { shouldSeed: true });
  await runProcess(['jest', '--maxWorkers=2', '--selectProjects', 'rules', 'integration']);
  await runProcess(['playwright', 'test']);
});
