import { rejectNotConfigured } from '@lamplight/domain';

export interface MediaRemover {
  /**
   * Removes every file whose path starts with `pathPrefix`. Finding none is no error. The server
   * builds the prefix: a stored URL comes from a client, and could name another user's file.
   */
  removeDirectory(pathPrefix: string): Promise<void>;
  /**
   * Copies a file that must outlive its directory to `path`, replacing any file there. Returns the
   * copy's stored URL, or null when no file exists at `storedUrl`.
   */
  copyFile(storedUrl: string, path: string): Promise<string | null>;
}

export const unconfiguredMediaRemover: MediaRemover = {
  removeDirectory: () => rejectNotConfigured('media'),
  copyFile: () => rejectNotConfigured('media'),
};
