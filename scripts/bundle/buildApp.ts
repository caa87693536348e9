import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import type { Bundle } from './findLeaks';

const HERMESC_PATHS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

export interface AppBundle extends Bundle {
  bytecodePath: string;
  assetDirectory: string;
}

/** Runs Metro and hermesc with the flags of a native release build. */
export function buildApp(platform: 'android' | 'ios', outputDirectory: string): AppBundle {
  const codePath = path.join(outputDirectory, 'index.bundle');
  const sourceMapPath = `${codePath}.map`;
  const bytecodePath = path.join(outputDirectory, 'index.hbc');
  const assetDirectory = path.join(outputDirectory, 'assets');
  mkdirSync(assetDirectory, { recursive: true });

  runProgram(process.execPath, [
    'node_modules/react-native/cli.js',
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=true',
    `--bundle-output=${codePath}`,
    `--sourcemap-output=${sourceMapPath}`,
    `--assets-dest=${assetDirectory}`,
  ]);
  const hermescPath = `node_modules/hermes-compiler/hermesc/${HERMESC_PATHS[process.platform]}`;
  const hermescFlags = ['-w', '-emit-binary', '-O', '-output-source-map'];
  runProgram(hermescPath, [...hermescFlags, '-out', bytecodePath, codePath]);

  const { sources } = JSON.parse(readFileSync(sourceMapPath, 'utf8')) as { sources: string[] };
  return {
    code: readFileSync(codePath, 'utf8'),
    modulePaths: sources.map(source => path.relative('.', source).replaceAll(path.sep, '/')),
    bytecodePath,
    assetDirectory,
  };
}

function runProgram(programPath: string, args: string[]): void {
  execFileSync(programPath, args, { stdio: ['ignore', 'ignore', 'inherit'] });
}
