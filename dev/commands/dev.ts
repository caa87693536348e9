import { parseArgs } from 'node:util';
import { getOrigin, getPort, type PortName, type StackAddress } from '../addresses';
import { getStackEnvironment, readStackAddress } from '../stack/environment';
import { addCleanup, runCommand } from '../stack/lifecycle';
import { assertPortsFree, isListening } from '../stack/prerequisites';
import { startService, type CommandLine } from '../stack/processes';
import { startStack } from '../stack/startStack';
import { TEST_LOGINS, TEST_PASSWORD, type TestLogin } from '../testLogins';
import { waitUntil } from '../waitUntil';

const BUNDLER_TIMEOUT_MS = 120_000;

type BundlerName = 'preview' | 'metro';

async function startBundler(address: StackAddress, name: BundlerName): Promise<void> {
  const listenFlags = [`--host=${address.host}`, `--port=${getPort(address, name)}`];
  const commandLines: Record<BundlerName, CommandLine> = {
    preview: ['vite', 'dev/preview', '--strictPort', ...listenFlags],
    metro: ['react-native', 'start', '--no-interactive', ...listenFlags],
  };
  startService(name, commandLines[name], {
    env: getStackEnvironment(address),
    stdio: ['ignore', name === 'metro' ? 'inherit' : 'ignore', 'inherit'],
  });
  await waitUntil(() => isListening(address, name), BUNDLER_TIMEOUT_MS);
}

function printSummary(address: StackAddress, bundlerNames: BundlerName[]): void {
  const portNames: PortName[] = [...bundlerNames, 'auth', 'firestore', 'functions', 'devServer'];
  console.log('\nLamplight is running. Press Ctrl-C to save the data and stop.\n');
  for (const name of portNames) {
    console.log(`  ${name.padEnd(11)}${getOrigin(address, name)}`);
  }
  console.log(`\nTest logins (password: ${TEST_PASSWORD})\n`);
  for (const { role, name, email, phone = '' } of Object.values<TestLogin>(TEST_LOGINS)) {
    console.log(`  ${role.padEnd(11)}${name.padEnd(15)}${email.padEnd(24)}${phone}`.trimEnd());
  }
}

runCommand(async () => {
  const { values: flags } = parseArgs({
    options: {
      reset: { type: 'boolean', default: false },
      'no-metro': { type: 'boolean' },
      'no-preview': { type: 'boolean' },
    },
  });
  const address = readStackAddress();
  const bundlerNames = (['preview', 'metro'] as const).filter(name => !flags[`no-${name}`]);

  await assertPortsFree(address, bundlerNames);
  await startStack(address, { isPersistent: true, shouldReset: flags.reset, shouldSeed: true });
  await Promise.all(bundlerNames.map(name => startBundler(address, name)));
  printSummary(address, bundlerNames);
  addCleanup(() => console.log('\nSaving the data and stopping...'));

  // Only a stop signal or a failed service ends this command.
  await new Promise(() => {});
}, 0);
