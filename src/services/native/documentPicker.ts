import { AppError, assertFileSize, decodeUtf8 } from '@lamplight/domain';
import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  types,
  type DocumentPickerResponse,
} from '@react-native-documents/picker';
import { nanoid } from 'nanoid/non-secure';
import BlobUtil from 'react-native-blob-util';
import type { DocumentPicker, LocalFile } from '../device';
import { moveIntoStore, parseFileUri, removeIfExists } from './files';

const FILE_TYPES = {
  pdf: { pickerType: types.pdf, defaultMimeType: 'application/pdf' },
  video: { pickerType: types.video, defaultMimeType: 'video/mp4' },
};
const FILE_EXTENSION = /\.\w+$/;

export const documentPicker: DocumentPicker = {
  pickFile({ type, maxBytes, outputDirectory }) {
    const { pickerType, defaultMimeType } = FILE_TYPES[type];
    return withPickedCopy([pickerType], maxBytes, async (copy): Promise<LocalFile> => {
      // iOS's video player recognizes a local file by its extension.
      const path = `${outputDirectory}/${nanoid()}${FILE_EXTENSION.exec(copy.name)?.[0] ?? ''}`;
      await moveIntoStore(copy.absolutePath, path);
      const mimeType = copy.mimeType ?? defaultMimeType;
      return { path, name: copy.name, mimeType, sizeBytes: copy.sizeBytes };
    });
  },

  pickTextFile({ maxBytes }) {
    return withPickedCopy([types.plainText, types.csv].flat(), maxBytes, async copy => {
      // `ascii` returns the bytes, signed; `utf8` would hide malformed sequences.
      const signedBytes: number[] = await BlobUtil.fs.readFile(copy.absolutePath, 'ascii');
      return { name: copy.name, text: decodeUtf8(Uint8Array.from(signedBytes)) };
    });
  },
};

interface TemporaryCopy {
  absolutePath: string;
  name: string;
  mimeType: string | null;
  sizeBytes: number;
}

/** Lets the user pick a file, and passes `readCopy` a local copy that is removed afterwards. */
async function withPickedCopy<Result>(
  pickerTypes: string[],
  maxBytes: number,
  readCopy: (copy: TemporaryCopy) => Promise<Result>,
): Promise<Result | null> {
  let absolutePath: string | undefined;
  try {
    const [file] = await pick({ type: pickerTypes });
    assertFileSize(file.size ?? 0, maxBytes);
    absolutePath = await copyToCache(file);
    // A cloud provider may report no size, so the copy is measured too.
    const { size: sizeBytes } = await BlobUtil.fs.stat(absolutePath);
    assertFileSize(sizeBytes, maxBytes);
    const name = file.name ?? 'file';
    return await readCopy({ absolutePath, name, mimeType: file.type, sizeBytes });
  } catch (error) {
    if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) return null;
    if (error instanceof AppError) throw error;
    throw new AppError('file_unreadable', `reading the picked file failed: ${String(error)}`);
  } finally {
    if (absolutePath) await removeIfExists(absolutePath);
  }
}

async function copyToCache(file: DocumentPickerResponse): Promise<string> {
  const [copy] = await keepLocalCopy({
    files: [{ uri: file.uri, fileName: nanoid() }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') throw new Error(copy.copyError);
  return parseFileUri(copy.localUri);
}
