import { rejectNotConfigured } from '@lamplight/domain';

export interface MediaRemover {
  /**
   * Removes every file whose path starts with `pathPrefix`. Finding none is no error. The server
   * builds the prefix: a stored URL comes from a client, and could name another user's file.
   */
  removeDirectory(pathPrefix: string): Promise<void>;
}

export const unconfiguredMediaRemover: MediaRemover = {
  removeDirectory: () => rejectNotConfigured('media'),
};
