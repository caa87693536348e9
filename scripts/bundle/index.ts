import { readdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import path from 'node:path';
import { buildSync } from 'esbuild';
import { createBundleOptions } from '../functionsBundle';
import { buildApp, type AppBundle } from './buildApp';
import { findLeaks, type Bundle } from './findLeaks';

const OUTPUT_DIRECTORY = 'dist';
const FONT_DIRECTORY = 'src/assets/fonts';
const MAX_ANDROID_BYTES = 7_000_000;

function buildFunctions(outputDirectory: string): Bundle {
  const options = createBundleOptions('functions/src/index.ts', outputDirectory);
  const { metafile } = buildSync({ ...options, metafile: true });
  return {
    code: readFileSync(path.join(outputDirectory, 'index.js'), 'utf8'),
    modulePaths: Object.keys(metafile.inputs),
  };
}

function checkLeaks(name: string, bundle: Bundle): void {
  const leaks = findLeaks(bundle);
  if (leaks.length > 0) {
    reportFailure(`${name}: the release bundle contains ${leaks.join(', ')}`);
  } else {
    console.log(`${name}: ${bundle.modulePaths.length} modules, none development-only`);
  }
}

function checkAndroidSize({ bytecodePath, assetDirectory }: AppBundle): void {
  const bytecodeBytes = statSync(bytecodePath).size;
  const assetBytes = getDirectorySize(assetDirectory);
  const fontBytes = getDirectorySize(FONT_DIRECTORY);
  const totalBytes = bytecodeBytes + assetBytes + fontBytes;

  console.log(
    `android: bytecode ${formatSize(bytecodeBytes)} + assets ${formatSize(assetBytes)} + ` +
      `fonts ${formatSize(fontBytes)} = ${formatSize(totalBytes)} ` +
      `(limit ${formatSize(MAX_ANDROID_BYTES)})`,
  );
  if (totalBytes > MAX_ANDROID_BYTES) {
    reportFailure(`android: ${totalBytes - MAX_ANDROID_BYTES} bytes over MAX_ANDROID_BYTES`);
  }
}

function getDirectorySize(directory: string): number {
  return readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .map(name => statSync(path.join(directory, name)))
    .reduce((totalBytes, stats) => totalBytes + (stats.isFile() ? stats.size : 0), 0);
}

function formatSize(sizeBytes: number): string {
  return `${(sizeBytes / 1_000_000).toFixed(2)} MB`;
}

function reportFailure(message: string): void {
  console.error(message);
  process.exitCode = 1;
}

rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
checkLeaks('functions', buildFunctions(path.join(OUTPUT_DIRECTORY, 'functions')));
checkLeaks('ios', buildApp('ios', path.join(OUTPUT_DIRECTORY, 'ios')));

const androidBundle = buildApp('android', path.join(OUTPUT_DIRECTORY, 'android'));
checkLeaks('android', androidBundle);
checkAndroidSize(androidBundle);
