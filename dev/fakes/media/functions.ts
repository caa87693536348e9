import type { MediaRemover } from '../../../functions/src/deletion/mediaRemover';
import { postJson } from '../postJson';
import type { FakeFunctionsContext } from '../types';

export function createFakeMediaRemover({ baseUrl }: FakeFunctionsContext): MediaRemover {
  return {
    async removeDirectory(pathPrefix) {
      await postJson(`${baseUrl}/remove-directory`, { pathPrefix });
    },
  };
}
