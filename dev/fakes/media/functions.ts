import type { MediaRemover } from '../../../functions/src/deletion/mediaRemover';
import { postJson } from '../postJson';
import type { FakeFunctionsContext } from '../types';
import { toMediaPath, toStoredUrl } from './urls';

export function createFakeMediaRemover({ baseUrl }: FakeFunctionsContext): MediaRemover {
  return {
    async removeDirectory(pathPrefix) {
      await postJson(`${baseUrl}/remove-directory`, { pathPrefix });
    },

    async copyFile(storedUrl, path) {
      const request = { sourcePath: toMediaPath(storedUrl), targetPath: path };
      const response = await postJson(`${baseUrl}/copy-file`, request);
      return (await response.json()) ? toStoredUrl(path) : null;
    },
  };
}
