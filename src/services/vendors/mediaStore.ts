import { rejectNotConfigured } from '@lamplight/domain';
import type { LocalFile, ProgressListener } from '../device';

export interface MediaStore {
  /**
   * Stores `file` at `path`, which starts with `users/{uid}/`, and returns the URL to keep in
   * Firestore. A second upload to the same `path` replaces the first.
   */
  upload(file: LocalFile, path: string, onProgress?: ProgressListener): Promise<string>;
  /** Resolves a URL that `upload` returned to an address that the device can load. */
  getUrl(storedUrl: string): Promise<string>;
}

export const unconfiguredMediaStore: MediaStore = {
  upload: () => rejectNotConfigured('media'),
  getUrl: () => rejectNotConfigured('media'),
};
