import { postJson } from '../postJson';
import type { FakeFunctionsContext } from '../types';
import type { StoredFile } from './diskStore';
import { getFileUrl, toStoredUrl } from './urls';

/** What the seed and the tests can do to the media fake. */
export interface MediaControls {
  /** Returns the URL to keep in Firestore. */
  storeFile(file: { path: string; mimeType: string; content: Uint8Array }): Promise<string>;
  listFiles(pathPrefix: string): Promise<StoredFile[]>;
  /** Lets `skipCount` uploads under `pathPrefix` succeed, then fails the next one only. */
  failUpload(failure: { pathPrefix: string; skipCount: number }): Promise<void>;
}

export function createMediaControls({ baseUrl }: FakeFunctionsContext): MediaControls {
  return {
    async storeFile({ path, mimeType, content }) {
      const response = await fetch(getFileUrl(baseUrl, path), {
        method: 'PUT',
        headers: { 'Content-Type': mimeType },
        body: new Uint8Array(content),
      });
      if (!response.ok) throw new Error(`storing ${path} returned status ${response.status}`);
      return toStoredUrl(path);
    },

    async listFiles(pathPrefix) {
      const response = await postJson(`${baseUrl}/list-files`, { pathPrefix });
      return (await response.json()) as StoredFile[];
    },

    async failUpload(failure) {
      await postJson(`${baseUrl}/fail-upload`, failure);
    },
  };
}
