import { AppError, MINUTE_MS } from '@lamplight/domain';
import type { ProgressListener } from '../../../src/services/device';
import type { MediaStore } from '../../../src/services/vendors/mediaStore';
import type { FakeClientContext } from '../types';
import { getFileUrl, toMediaPath, toStoredUrl } from './urls';

const UPLOAD_TIMEOUT_MS = 5 * MINUTE_MS;

export function createFakeMediaStore({ baseUrl, deviceServices }: FakeClientContext): MediaStore {
  return {
    async upload(file, path, onProgress) {
      const uri = await deviceServices.fileStore.findUri(file.path);
      if (uri === null) throw new AppError('file_unreadable', `no file exists at ${file.path}`);

      const blob = await (await fetch(uri)).blob();
      await putBlob(getFileUrl(baseUrl, path), blob, file.mimeType, onProgress);
      return toStoredUrl(path);
    },

    getUrl: async storedUrl => getFileUrl(baseUrl, toMediaPath(storedUrl)),
  };
}

/** Uses XMLHttpRequest because fetch reports no upload progress. */
function putBlob(
  url: string,
  blob: Blob,
  mimeType: string,
  onProgress?: ProgressListener,
): Promise<void> {
  return new Promise((resolve, reject) => {
    const request = new XMLHttpRequest();
    request.open('PUT', url);
    request.setRequestHeader('Content-Type', mimeType);
    request.timeout = UPLOAD_TIMEOUT_MS;
    request.upload.onprogress = ({ loaded, total }) => onProgress?.(loaded / total);
    request.onloadend = () => {
      if (request.status === 204) resolve();
      else reject(new AppError('upload_failed', `PUT ${url} ended with status ${request.status}`));
    };
    request.send(blob);
  });
}
