import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import express from 'express';
import { createMediaControls } from './controls';
import { createDiskStore } from './diskStore';
import { createFakeMediaRemover } from './functions';
import { createMediaRouter } from './server';
import { getFileUrl } from './urls';

let dataDirectory, server, baseUrl, controls;

const storeFile = (mediaPath, text = 'content') =>
  controls.storeFile({ path: mediaPath, mimeType: 'video/mp4', content: Buffer.from(text) });
const listPaths = async () => (await controls.listFiles('users/')).map(file => file.path);

beforeEach(async () => {
  dataDirectory = mkdtempSync(path.join(tmpdir(), '.media-'));
  server = express().use(createMediaRouter({ dataDirectory })).listen(0, '127.0.0.1');
  await once(server, 'listening');
  baseUrl = `http://127.0.0.1:${server.address().port}`;
  controls = createMediaControls({ baseUrl });
});

afterEach(() => {
  server.close();
  server.closeAllConnections();
  rmSync(dataDirectory, { recursive: true });
});

describe('media fake', () => {
  it('serves a byte range with the uploaded MIME type', async () => {
    await storeFile('users/a/पाठ 1', '0123456789');
    const response = await fetch(getFileUrl(baseUrl, 'users/a/पाठ 1'), {
      headers: { Range: 'bytes=2-4' },
    });
    expect(response.headers.get('Content-Type')).toBe('video/mp4');
    expect(await response.text()).toBe('234');
  });

  it('replaces a file uploaded to the same path', async () => {
    await storeFile('users/a/1', 'old');
    await storeFile('users/a/1', 'newer');
    expect(await controls.listFiles('users/')).toMatchObject([{ sizeBytes: 5 }]);
  });

  it('keeps files for a later process', async () => {
    await storeFile('users/a/1');
    expect(createDiskStore(dataDirectory).findFile('users/a/1')).toBeDefined();
  });

  it('fails only the chosen upload', async () => {
    await controls.failUpload({ pathPrefix: 'users/a/', skipCount: 1 });
    await storeFile('users/b/1');
    await storeFile('users/a/1');
    await expect(storeFile('users/a/2')).rejects.toThrow('503');
    await storeFile('users/a/3');
    expect(await listPaths()).toEqual(['users/a/1', 'users/a/3', 'users/b/1']);
  });

  it('removes only the files under pathPrefix', async () => {
    await storeFile('users/a/1');
    await storeFile('users/ab/1');
    await createFakeMediaRemover({ baseUrl }).removeDirectory('users/a/');
    expect(await listPaths()).toEqual(['users/ab/1']);
  });
});
