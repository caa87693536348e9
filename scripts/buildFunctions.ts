import { buildSync } from 'esbuild';
import { createBundleOptions, writeManifest } from './functionsBundle';

const OUTPUT_DIRECTORY = 'functions/lib';

writeManifest(OUTPUT_DIRECTORY);
buildSync({ ...createBundleOptions('functions/src/index.ts', OUTPUT_DIRECTORY), logLevel: 'info' });
