import { AppError } from '@lamplight/domain';
import { openDB, type DBSchema } from 'idb';
import { nanoid } from 'nanoid/non-secure';
import type { FileStore, LocalFile, ProgressListener } from '../../../src/services/device';

interface FileSchema extends DBSchema {
  files: { key: string; value: Blob };
}

export interface BrowserFileStore extends FileStore {
  saveFile(file: File, outputDirectory: string): Promise<LocalFile>;
}

/** Keeps one device's files in IndexedDB, keyed by path. */
export function createFileStore(deviceId: string): BrowserFileStore {
  const databasePromise = openDB<FileSchema>(`lamplight-files-${deviceId}`, 1, {
    upgrade: database => database.createObjectStore('files'),
  });
  const objectUrlsByPath = new Map<string, string>();

  async function writeBlob(path: string, blob: Blob): Promise<void> {
    await (await databasePromise).put('files', blob, path);
    objectUrlsByPath.delete(path);
  }

  return {
    async findUri(path) {
      const blob = await (await databasePromise).get('files', path);
      if (!blob) return null;
      const objectUrl = objectUrlsByPath.get(path) ?? URL.createObjectURL(blob);
      objectUrlsByPath.set(path, objectUrl);
      return objectUrl;
    },

    async download(url, path, onProgress) {
      try {
        await writeBlob(path, await fetchBlob(url, onProgress));
      } catch (error) {
        throw new AppError('download_failed', `download to ${path} failed: ${String(error)}`);
      }
    },

    async remove(path) {
      const database = await databasePromise;
      await database.delete('files', path);
      await database.delete('files', getDirectoryRange(path));
    },

    async getDirectorySize(path) {
      const blobs = await (await databasePromise).getAll('files', getDirectoryRange(path));
      return blobs.reduce((totalBytes, blob) => totalBytes + blob.size, 0);
    },

    async saveFile(file, outputDirectory) {
      const path = `${outputDirectory}/${nanoid()}`;
      // A File is a reference to the original on disk; a Blob of its bytes is a copy.
      await writeBlob(path, new Blob([await file.arrayBuffer()], { type: file.type }));
      return { path, name: file.name, mimeType: file.type, sizeBytes: file.size };
    },
  };
}

function getDirectoryRange(path: string): IDBKeyRange {
  return IDBKeyRange.bound(`${path}/`, `${path}/\uffff`);
}

async function fetchBlob(url: string, onProgress?: ProgressListener): Promise<Blob> {
  const response = await fetch(url, { cache: 'no-store' });
  if (!response.ok || !response.body) throw new Error(`status ${response.status}`);

  const totalBytes = Number(response.headers.get('Content-Length'));
  let receivedBytes = 0;
  const progressStream = new TransformStream<Uint8Array, Uint8Array>({
    transform(chunk, controller) {
      receivedBytes += chunk.length;
      if (totalBytes > 0) onProgress?.(receivedBytes / totalBytes);
      controller.enqueue(chunk);
    },
  });
  return new Response(response.body.pipeThrough(progressStream), response).blob();
}
