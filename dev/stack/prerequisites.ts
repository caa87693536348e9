import { existsSync } from 'node:fs';
import { connect } from 'node:net';
import path from 'node:path';
import { getPort, type PortName, type StackAddress } from '../addresses';
import { CommandError } from './lifecycle';

function findExecutable(name: string): string | undefined {
  return (process.env.PATH ?? '')
    .split(path.delimiter)
    .map(directory => path.join(directory, name))
    .find(existsSync);
}

export function assertEmulatorPrerequisites(): void {
  if (!findExecutable('java')) {
    throw new CommandError('java is not on PATH. Install Java 17 or later.');
  }
  if (!findExecutable('firebase')) {
    throw new CommandError('firebase is not on PATH. Run: npm install --global firebase-tools@14');
  }
}

export function getChromiumPath(): string {
  // The headless shell opens a browser context with a fifth of the full browser's CPU time.
  const chromiumPath =
    process.env.CHROMIUM_PATH ||
    findExecutable('chromium-headless-shell') ||
    findExecutable('chromium');
  if (!chromiumPath) {
    throw new CommandError('chromium is not on PATH. Install Chromium, or set CHROMIUM_PATH.');
  }
  return chromiumPath;
}

export function isListening(address: StackAddress, name: PortName): Promise<boolean> {
  return new Promise(resolve => {
    const socket = connect(getPort(address, name), address.host, () => {
      socket.destroy();
      resolve(true);
    });
    socket.on('error', () => resolve(false));
  });
}

export async function assertPortsFree(address: StackAddress, names: PortName[]): Promise<void> {
  for (const name of names) {
    if (await isListening(address, name)) {
      throw new CommandError(
        `Port ${getPort(address, name)} (${name}) is in use. ` +
          'Stop the process that holds it, or set LAMPLIGHT_PORT_OFFSET to a multiple of 100.',
      );
    }
  }
}

export async function assertStackRunning(address: StackAddress): Promise<void> {
  if (!(await isListening(address, 'devServer'))) {
    throw new CommandError(
      `No stack is running at LAMPLIGHT_PORT_OFFSET ${address.portOffset}. ` +
        'Start "npm run dev", or use an npm test script, which starts its own stack.',
    );
  }
}
