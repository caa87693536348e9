import ImageResizer from '@bam.tech/react-native-image-resizer';
import {
  AppError,
  assertImageSize,
  JPEG_QUALITY_PERCENT,
  MAX_IMAGE_EDGE_PX,
} from '@lamplight/domain';
import { nanoid } from 'nanoid/non-secure';
import { Platform } from 'react-native';
import {
  launchCamera,
  launchImageLibrary,
  type ErrorCode,
  type ImagePickerResponse,
} from 'react-native-image-picker';
import { PERMISSIONS, request, RESULTS } from 'react-native-permissions';
import type { ImagePicker, LocalFile } from '../device';
import { moveIntoStore, parseFileUri, removeIfExists } from './files';

const ROTATION_DEGREES = 0;
const KEEP_METADATA = false;

export const imagePicker: ImagePicker = {
  async pickImages({ source, maxCount, outputDirectory }) {
    const response = await (source === 'camera' ? capturePhoto() : selectPhotos(maxCount));
    if (response.errorCode) throw toAppError(response.errorCode, response.errorMessage);

    const assets = response.assets ?? [];
    const uris = assets.flatMap(asset => asset.uri ?? []);
    try {
      // Without the system photo picker, Android ignores selectionLimit.
      assets.slice(0, maxCount).forEach(asset => assertImageSize(asset.fileSize ?? 0));
      const files: LocalFile[] = [];
      // One at a time: a decoded camera photo takes tens of megabytes of memory.
      for (const uri of uris.slice(0, maxCount)) {
        files.push(await saveResizedCopy(uri, outputDirectory));
      }
      return files;
    } finally {
      // The picker's temporary copies still hold the location metadata.
      await Promise.all(uris.map(uri => removeIfExists(parseFileUri(uri))));
    }
  },
};

async function capturePhoto(): Promise<ImagePickerResponse> {
  // launchCamera reports a denied permission as `others` on Android, and not at all on iOS.
  const status = await request(
    Platform.OS === 'ios' ? PERMISSIONS.IOS.CAMERA : PERMISSIONS.ANDROID.CAMERA,
  );
  if (status === RESULTS.UNAVAILABLE) return { errorCode: 'camera_unavailable' };
  if (status !== RESULTS.GRANTED) {
    throw new AppError('camera_denied', `camera permission status is ${status}`);
  }
  return launchCamera({ mediaType: 'photo' });
}

function selectPhotos(maxCount: number): Promise<ImagePickerResponse> {
  return launchImageLibrary({ mediaType: 'photo', selectionLimit: maxCount });
}

function toAppError(errorCode: ErrorCode, errorMessage = ''): AppError {
  const codes = {
    camera_unavailable: 'camera_unavailable',
    permission: 'photos_denied',
    others: 'file_unreadable',
  } as const;
  return new AppError(codes[errorCode], `image picker returned ${errorCode} ${errorMessage}`);
}

/** The resizer applies the EXIF orientation to the pixels, so the copy is upright without it. */
async function saveResizedCopy(uri: string, outputDirectory: string): Promise<LocalFile> {
  try {
    const image = await ImageResizer.createResizedImage(
      uri,
      MAX_IMAGE_EDGE_PX,
      MAX_IMAGE_EDGE_PX,
      'JPEG',
      JPEG_QUALITY_PERCENT,
      ROTATION_DEGREES,
      null,
      KEEP_METADATA,
      { mode: 'contain', onlyScaleDown: true },
    );
    const name = `${nanoid()}.jpg`;
    const path = `${outputDirectory}/${name}`;
    await moveIntoStore(image.path, path);
    return { path, name, mimeType: 'image/jpeg', sizeBytes: image.size };
  } catch (error) {
    throw new AppError('file_unreadable', `resizing ${uri} failed: ${String(error)}`);
  }
}
