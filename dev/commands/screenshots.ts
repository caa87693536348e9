import { runCommand } from '../stack/lifecycle';
import { getScriptCommand, runProcess } from '../stack/processes';

const VARIANTS = ['light', 'dark', 'hindi', 'large', 'tablet'];

// Each variant gets a new seed, because opening a screen changes data such as unread counts.
runCommand(async () => {
  const filterArguments = process.argv.slice(2);
  const hasVariant = filterArguments.some(argument => argument.startsWith('--project'));
  const variantArguments = hasVariant ? [[]] : VARIANTS.map(variant => [`--project=${variant}`]);

  for (const projectArguments of variantArguments) {
    await runProcess([
      ...getScriptCommand('dev/commands/withStack.ts'),
      '--seed',
      'playwright',
      'test',
      '--config=tests/screenshots',
      ...projectArguments,
      ...filterArguments,
    ]);
  }
});
