import { json, Router } from 'express';
import { createReadStream } from 'node:fs';
import path from 'node:path';
import { z } from 'zod';
import type { FakeServerContext } from '../types';
import { createDiskStore, getFileName } from './diskStore';

const prefixSchema = z.object({ pathPrefix: z.string().min(1) });
const copySchema = z.object({ sourcePath: z.string(), targetPath: z.string() });
const failureSchema = prefixSchema.extend({ skipCount: z.number().int().nonnegative() });

export function createMediaRouter({
  dataDirectory,
}: Pick<FakeServerContext, 'dataDirectory'>): Router {
  const store = createDiskStore(dataDirectory);
  const skipCountsByPrefix = new Map<string, number>();
  const router = Router();

  function consumeScheduledFailure(mediaPath: string): boolean {
    for (const [pathPrefix, skipCount] of skipCountsByPrefix) {
      if (!mediaPath.startsWith(pathPrefix)) continue;
      if (skipCount === 0) return skipCountsByPrefix.delete(pathPrefix);
      skipCountsByPrefix.set(pathPrefix, skipCount - 1);
    }
    return false;
  }

  router.put('/files/*segments', async (request, response) => {
    const mediaPath = request.params.segments.join('/');
    if (consumeScheduledFailure(mediaPath)) {
      response.sendStatus(503);
      return;
    }
    const mimeType = request.get('Content-Type') ?? 'application/octet-stream';
    await store.writeFile(mediaPath, mimeType, request);
    response.sendStatus(204);
  });

  router.get('/files/*segments', (request, response) => {
    const file = store.findFile(request.params.segments.join('/'));
    if (file)
      response.type(file.mimeType).sendFile(getFileName(file.path), { root: dataDirectory });
    else response.sendStatus(404);
  });

  router.post('/list-files', json(), (request, response) => {
    response.json(store.listFiles(prefixSchema.parse(request.body).pathPrefix));
  });

  router.post('/remove-directory', json(), (request, response) => {
    const files = store.listFiles(prefixSchema.parse(request.body).pathPrefix);
    files.forEach(file => store.removeFile(file.path));
    response.sendStatus(204);
  });

  // Responds with whether the source file exists.
  router.post('/copy-file', json(), async (request, response) => {
    const { sourcePath, targetPath } = copySchema.parse(request.body);
    const file = store.findFile(sourcePath);
    if (file) {
      const content = createReadStream(path.join(dataDirectory, getFileName(sourcePath)));
      await store.writeFile(targetPath, file.mimeType, content);
    }
    response.json(file !== undefined);
  });

  router.post('/fail-upload', json(), (request, response) => {
    const { pathPrefix, skipCount } = failureSchema.parse(request.body);
    skipCountsByPrefix.set(pathPrefix, skipCount);
    response.sendStatus(204);
  });

  return router;
}
