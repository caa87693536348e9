import type { MediaRemover } from '../../../functions/src/deletion/mediaRemover';
import { postJson } from '../postJson';
import type { FakeFunctionsContext } from '../types';
import { toMediaPath } from './urls';

export function createFakeMediaRemover({ baseUrl }: FakeFunctionsContext): MediaRemover {
  return {
    async removeFiles(urls) {
      await postJson(`${baseUrl}/remove-files`, { paths: urls.map(toMediaPath) });
    },
    async removeDirectory(pathPrefix) {
      await postJson(`${baseUrl}/remove-directory`, { pathPrefix });
    },
  };
}
