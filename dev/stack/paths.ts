import path from 'node:path';
import type { StackAddress } from '../addresses';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');

export interface StackPaths {
  /** Holds the emulator export and the fakes' files, so that they are reset together. */
  dataDirectory: string;
  exportDirectory: string;
  fakesDirectory: string;
  logDirectory: string;
  functionsDirectory: string;
  configFile: string;
}

export function getStackPaths({ portOffset }: StackAddress): StackPaths {
  const dataDirectory = path.join(ROOT_DIRECTORY, `.dev-data/${portOffset}`);
  return {
    dataDirectory,
    exportDirectory: path.join(dataDirectory, 'emulators'),
    fakesDirectory: path.join(dataDirectory, 'fakes'),
    logDirectory: path.join(ROOT_DIRECTORY, `.cache/logs/${portOffset}`),
    // The Functions emulator does not watch a path with a hidden directory in it.
    functionsDirectory: path.join(ROOT_DIRECTORY, `dev/functions/lib/${portOffset}`),
    // The CLI takes the config file's directory as the project root.
    configFile: path.join(ROOT_DIRECTORY, `firebase.dev.${portOffset}.json`),
  };
}
