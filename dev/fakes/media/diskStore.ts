import { createHash, randomUUID } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import type { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';

export interface StoredFile {
  path: string;
  mimeType: string;
  sizeBytes: number;
}

export interface DiskStore {
  writeFile(mediaPath: string, mimeType: string, content: Readable): Promise<void>;
  findFile(mediaPath: string): StoredFile | undefined;
  listFiles(pathPrefix: string): StoredFile[];
  removeFile(mediaPath: string): void;
}

/** Hashing keeps every `mediaPath`, whatever its length or `..` segments, inside the directory. */
export function getFileName(mediaPath: string): string {
  return createHash('sha256').update(mediaPath).digest('hex');
}

/** Keeps each file's content beside a JSON file of its metadata. */
export function createDiskStore(directory: string): DiskStore {
  const getContentPath = (mediaPath: string): string =>
    path.join(directory, getFileName(mediaPath));
  const getMetadataPath = (mediaPath: string): string => `${getContentPath(mediaPath)}.json`;

  return {
    async writeFile(mediaPath, mimeType, content) {
      const partialPath = path.join(directory, `${randomUUID()}.partial`);
      try {
        await pipeline(content, fs.createWriteStream(partialPath));
        const file = { path: mediaPath, mimeType, sizeBytes: fs.statSync(partialPath).size };
        fs.renameSync(partialPath, getContentPath(mediaPath));
        fs.writeFileSync(getMetadataPath(mediaPath), JSON.stringify(file));
      } finally {
        fs.rmSync(partialPath, { force: true });
      }
    },

    findFile(mediaPath) {
      const metadataPath = getMetadataPath(mediaPath);
      return fs.existsSync(metadataPath) ? readMetadata(metadataPath) : undefined;
    },

    listFiles(pathPrefix) {
      return fs
        .readdirSync(directory)
        .filter(name => name.endsWith('.json'))
        .map(name => readMetadata(path.join(directory, name)))
        .filter(file => file.path.startsWith(pathPrefix))
        .sort((left, right) => left.path.localeCompare(right.path));
    },

    removeFile(mediaPath) {
      fs.rmSync(getMetadataPath(mediaPath), { force: true });
      fs.rmSync(getContentPath(mediaPath), { force: true });
    },
  };
}

function readMetadata(metadataPath: string): StoredFile {
  return JSON.parse(fs.readFileSync(metadataPath, 'utf8')) as StoredFile;
}
