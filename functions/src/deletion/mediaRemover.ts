import { rejectNotConfigured } from '@lamplight/domain';

export interface MediaRemover {
  /** Removes each file by the URL that `MediaStore.upload` returned. A missing file is no error. */
  removeFiles(urls: string[]): Promise<void>;
  /** Removes every file whose path starts with `pathPrefix`. */
  removeDirectory(pathPrefix: string): Promise<void>;
}

export const unconfiguredMediaRemover: MediaRemover = {
  removeFiles: () => rejectNotConfigured('media'),
  removeDirectory: () => rejectNotConfigured('media'),
};
