import {
  AppError,
  assertFileSize,
  assertImageSize,
  decodeUtf8,
  JPEG_QUALITY_PERCENT,
  MAX_IMAGE_EDGE_PX,
} from '@lamplight/domain';
import type { DocumentPicker, ImagePicker } from '../../../src/services/device';
import type { BrowserFileStore } from './fileStore';
import type { PermissionStore } from './permissions';

const ACCEPTED_TYPES = { pdf: 'application/pdf', video: 'video/*' };

export function createImagePicker(
  fileStore: BrowserFileStore,
  permissions: PermissionStore,
): ImagePicker {
  return {
    async pickImages({ source, maxCount, outputDirectory }) {
      const permissionName = source === 'camera' ? 'camera' : 'photos';
      if (permissions.requestPermission(permissionName) === 'denied') {
        throw new AppError(`${permissionName}_denied`, `${permissionName} permission is denied`);
      }

      const chosenFiles = await chooseFiles('image/*', source === 'gallery' && maxCount > 1);
      const files = chosenFiles.slice(0, maxCount);
      files.forEach(file => assertImageSize(file.size));
      const images = await Promise.all(files.map(resizeImage));
      return Promise.all(images.map(image => fileStore.saveFile(image, outputDirectory)));
    },
  };
}

export function createDocumentPicker(fileStore: BrowserFileStore): DocumentPicker {
  return {
    async pickFile({ type, maxBytes, outputDirectory }) {
      const [file] = await chooseFiles(ACCEPTED_TYPES[type], false);
      if (!file) return null;
      assertFileSize(file.size, maxBytes);
      return fileStore.saveFile(file, outputDirectory);
    },

    async pickTextFile({ maxBytes }) {
      const [file] = await chooseFiles('.txt,.csv', false);
      if (!file) return null;
      assertFileSize(file.size, maxBytes);
      return { name: file.name, text: decodeUtf8(new Uint8Array(await file.arrayBuffer())) };
    },
  };
}

function chooseFiles(accept: string, multiple: boolean): Promise<File[]> {
  const input = document.createElement('input');
  Object.assign(input, { type: 'file', accept, multiple, hidden: true });
  // A detached input can be garbage-collected while its chooser is open.
  document.body.append(input);

  return new Promise(resolve => {
    input.onchange = input.oncancel = () => {
      resolve(Array.from(input.files ?? []));
      input.remove();
    };
    input.click();
  });
}

/** Decoding applies the EXIF orientation, and encoding from a canvas drops all metadata. */
async function resizeImage(file: File): Promise<File> {
  const bitmap = await createImageBitmap(file).catch((error: unknown) => {
    throw new AppError('file_unreadable', `cannot decode ${file.name}: ${String(error)}`);
  });
  const scale = Math.min(1, MAX_IMAGE_EDGE_PX / Math.max(bitmap.width, bitmap.height));
  const canvas = new OffscreenCanvas(
    Math.round(bitmap.width * scale),
    Math.round(bitmap.height * scale),
  );
  canvas.getContext('2d')?.drawImage(bitmap, 0, 0, canvas.width, canvas.height);

  const type = 'image/jpeg';
  const blob = await canvas.convertToBlob({ type, quality: JPEG_QUALITY_PERCENT / 100 });
  return new File([blob], 'photo.jpg', { type });
}
