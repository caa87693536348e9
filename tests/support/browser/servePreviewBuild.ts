import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { LOOPBACK_HOST } from '../../../dev/addresses';
import { ROOT_DIRECTORY } from '../../../dev/stack/paths';

export interface PreviewServer {
  url: string;
  close(): Promise<void>;
}

/** Makes a production build of the preview from the current source, and serves it on a free port. */
export async function servePreviewBuild(): Promise<PreviewServer> {
  const { build, preview } = await import('vite');
  const outputDirectory = await mkdtemp(path.join(tmpdir(), 'lamplight-preview-'));
  const config = {
    configFile: path.join(ROOT_DIRECTORY, 'dev/preview/vite.config.mts'),
    logLevel: 'error',
    build: { outDir: outputDirectory },
    preview: { host: LOOPBACK_HOST, port: 0 },
  } as const;

  await build(config);
  const server = await preview(config);
  return {
    url: server.resolvedUrls!.local[0]!,
    async close() {
      await server.close();
      await rm(outputDirectory, { recursive: true });
    },
  };
}
