import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import type { BuildOptions } from 'esbuild';
import workspaceManifest from '../functions/package.json';

const NODE_VERSION = '22';

/** Inlines everything but the server SDKs, which Cloud Functions installs from the manifest. */
export function createBundleOptions(entryPoint: string, outputDirectory: string): BuildOptions {
  return {
    entryPoints: [entryPoint],
    outfile: path.join(outputDirectory, 'index.js'),
    bundle: true,
    platform: 'node',
    target: `node${NODE_VERSION}`,
    external: Object.keys(workspaceManifest.dependencies),
  };
}

/** Writes a package.json without the workspace dependency, which no registry can resolve. */
export function writeManifest(outputDirectory: string): void {
  const manifest = {
    private: true,
    main: 'index.js',
    engines: { node: NODE_VERSION },
    dependencies: workspaceManifest.dependencies,
  };
  mkdirSync(outputDirectory, { recursive: true });
  writeFileSync(path.join(outputDirectory, 'package.json'), JSON.stringify(manifest, null, 2));
}
