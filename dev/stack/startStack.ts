import { existsSync, mkdirSync, rmSync } from 'node:fs';
import path from 'node:path';
import { context as createBuildContext } from 'esbuild';
import { createBundleOptions, writeManifest } from '../../scripts/functionsBundle';
import { getFunctionUrl, type StackAddress } from '../addresses';
import { postJson } from '../fakes/postJson';
import { waitUntil } from '../waitUntil';
import { EMULATOR_NAMES } from './emulatorConfig';
import { runWithoutTriggers, startEmulators } from './emulators';
import { getStackEnvironment } from './environment';
import { addCleanup, isCommandExiting } from './lifecycle';
import { getStackPaths, ROOT_DIRECTORY } from './paths';
import { assertEmulatorPrerequisites, assertPortsFree, isListening } from './prerequisites';
import { getScriptCommand, runProcess, startService } from './processes';

const DEV_SERVER_SCRIPT = 'dev/server/index.ts';
const DEV_SERVER_TIMEOUT_MS = 120_000;
const DEV_HEAP_MB = 640;
/** Fits a benchmark's data. */
const THROWAWAY_HEAP_MB = 3072;
/** Places a throwaway stack beside the development stack of the same LAMPLIGHT_PORT_OFFSET. */
const THROWAWAY_PORT_OFFSET = 20;

interface StackOptions {
  /** Saves the data on exit, and reloads the server code when it changes. */
  isPersistent: boolean;
  shouldReset: boolean;
  shouldSeed: boolean;
  /** False leaves the sweeps to the command that uses the stack. Defaults to true. */
  shouldRunSweeps?: boolean;
}

async function buildFunctions(outputDirectory: string, shouldWatch: boolean): Promise<void> {
  writeManifest(outputDirectory);
  const entryPoint = path.join(ROOT_DIRECTORY, 'dev/functions/index.ts');
  const buildContext = await createBuildContext(createBundleOptions(entryPoint, outputDirectory));
  addCleanup(() => buildContext.dispose());
  await buildContext.rebuild();
  if (shouldWatch) {
    await buildContext.watch();
  }
}

async function seedStack(address: StackAddress, allowsPartialSeed: boolean): Promise<void> {
  console.log('Seeding...');
  try {
    await runWithoutTriggers(address, () =>
      runProcess(getScriptCommand('dev/commands/seed.ts'), { env: getStackEnvironment(address) }),
    );
  } catch (error) {
    if (!allowsPartialSeed || isCommandExiting()) {
      throw error;
    }
    console.error('The seed data is incomplete. Fix the error above, then run: npm run dev:reset');
  }
}

async function startDevServer(
  address: StackAddress,
  shouldWatch: boolean,
  shouldRunSweeps: boolean,
): Promise<void> {
  const flags = shouldRunSweeps ? [] : ['--no-sweeps'];
  startService(
    'The dev server',
    shouldWatch
      ? ['tsx', 'watch', '--clear-screen=false', DEV_SERVER_SCRIPT, ...flags]
      : [...getScriptCommand(DEV_SERVER_SCRIPT), ...flags],
    { env: getStackEnvironment(address) },
  );
  await waitUntil(() => isListening(address, 'devServer'), DEV_SERVER_TIMEOUT_MS);
}

/** Starts the emulators and the dev server. They stop when the command exits. */
export async function startStack(
  address: StackAddress,
  { isPersistent, shouldReset, shouldSeed, shouldRunSweeps = true }: StackOptions,
): Promise<void> {
  assertEmulatorPrerequisites();
  await assertPortsFree(address, [
    ...EMULATOR_NAMES,
    'firestoreWebsocket',
    'inspector',
    'devServer',
  ]);

  const { dataDirectory, exportDirectory, functionsDirectory } = getStackPaths(address);
  const removeData = () => rmSync(dataDirectory, { recursive: true, force: true });
  const isEmpty = shouldReset || !existsSync(exportDirectory);
  if (isEmpty) {
    removeData();
    mkdirSync(dataDirectory, { recursive: true });
  }
  // An interrupted first start must not leave an export that passes for seeded data.
  let shouldKeepData = !isEmpty;
  addCleanup(() => shouldKeepData || removeData());

  console.log('Starting the emulators...');
  await buildFunctions(functionsDirectory, isPersistent);
  await startEmulators(address, {
    isPersistent,
    heapMb: isPersistent ? DEV_HEAP_MB : THROWAWAY_HEAP_MB,
  });

  if (isEmpty && shouldSeed) {
    await seedStack(address, isPersistent);
  }
  shouldKeepData = isPersistent;

  await Promise.all([
    startDevServer(address, isPersistent, shouldRunSweeps),
    // The first call loads the functions bundle.
    postJson(getFunctionUrl(address, 'getServerTime'), { data: {} }),
  ]);
}

/** Starts a stack with its own ports and no saved data, and points child processes at it. */
export async function startThrowawayStack(
  baseAddress: StackAddress,
  options: Pick<StackOptions, 'shouldSeed' | 'shouldRunSweeps'>,
): Promise<void> {
  const address = { ...baseAddress, portOffset: baseAddress.portOffset + THROWAWAY_PORT_OFFSET };
  Object.assign(process.env, getStackEnvironment(address));
  await startStack(address, { ...options, isPersistent: false, shouldReset: true });
}
