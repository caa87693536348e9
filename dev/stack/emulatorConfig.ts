import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import baseConfig from '../../firebase.dev.json';
import { getPort, type StackAddress } from '../addresses';
import { getStackEnvironment } from './environment';
import { addCleanup } from './lifecycle';
import { getStackPaths, ROOT_DIRECTORY } from './paths';

export const EMULATOR_NAMES = [
  'auth',
  'firestore',
  'functions',
  'hub',
  'logging',
  'eventarc',
  'tasks',
] as const;

const DISCOVERY_TIMEOUT_SECONDS = 120;

/** Writes firebase.dev.json with this stack's ports and functions directory added. */
export function writeEmulatorConfig(address: StackAddress): void {
  const { configFile, functionsDirectory } = getStackPaths(address);
  const listeners = Object.fromEntries(
    EMULATOR_NAMES.map(name => [name, { host: address.host, port: getPort(address, name) }]),
  );
  const config = {
    ...baseConfig,
    functions: { source: path.relative(ROOT_DIRECTORY, functionsDirectory) },
    emulators: {
      ...baseConfig.emulators,
      ...listeners,
      firestore: { ...listeners.firestore, websocketPort: getPort(address, 'firestoreWebsocket') },
    },
  };
  writeFileSync(configFile, JSON.stringify(config, null, 2));
  addCleanup(() => rmSync(configFile, { force: true }));
}

/** Returns variables that keep the CLI on loopback, and apart from the CLI of any other stack. */
export function createCliEnvironment(address: StackAddress, heapMb: number): NodeJS.ProcessEnv {
  const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'lamplight-'));
  addCleanup(() => rmSync(temporaryDirectory, { recursive: true, force: true }));

  // The CLI fetches its message of the day unless the stored one is less than a day old.
  const storeDirectory = path.join(temporaryDirectory, 'configstore');
  mkdirSync(storeDirectory);
  writeFileSync(
    path.join(storeDirectory, 'firebase-tools.json'),
    JSON.stringify({ motd: { fetched: Date.now() } }),
  );

  return {
    ...getStackEnvironment(address),
    // The export finds its emulators through a file in TMPDIR that is named after the project ID.
    TMPDIR: temporaryDirectory,
    XDG_CONFIG_HOME: temporaryDirectory,
    NO_UPDATE_NOTIFIER: '1',
    npm_config_offline: 'true',
    FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: 'true',
    FUNCTIONS_DISCOVERY_TIMEOUT: String(DISCOVERY_TIMEOUT_SECONDS),
    VSCODE_WEBHOOK_PORT: String(getPort(address, 'devServer')),
    JAVA_TOOL_OPTIONS: `-Xms64m -Xmx${heapMb}m -XX:+UseSerialGC -XX:TieredStopAtLevel=1`,
  };
}
