import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { isBuiltin } from 'node:module';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { build } from 'esbuild';
import { createBundleOptions, writeManifest } from './functionsBundle';

let outputDirectory;
let metafile;

beforeAll(async () => {
  outputDirectory = mkdtempSync(path.join(tmpdir(), 'lamplight-functions-'));
  writeManifest(outputDirectory);
  const options = createBundleOptions('functions/src/index.ts', outputDirectory);
  ({ metafile } = await build({ ...options, metafile: true }));
});

afterAll(() => rmSync(outputDirectory, { recursive: true }));

describe('the deployed functions bundle', () => {
  it('requires exactly the packages in its manifest', () => {
    const manifest = JSON.parse(readFileSync(path.join(outputDirectory, 'package.json'), 'utf8'));
    const packageNames = Object.values(metafile.outputs)[0]
      .imports.filter(entry => !isBuiltin(entry.path))
      .map(entry => entry.path.split('/')[0]);

    expect(new Set(packageNames)).toEqual(new Set(Object.keys(manifest.dependencies)));
  });

  it('holds nothing from dev/', () => {
    expect(Object.keys(metafile.inputs).filter(file => file.startsWith('dev/'))).toEqual([]);
  });
});
