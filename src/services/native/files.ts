import { nanoid } from 'nanoid/non-secure';
import BlobUtil from 'react-native-blob-util';

const FILE_SCHEME = 'file://';

/** Resolves `path` at each use, because iOS moves the app's container on update. */
export function toAbsolutePath(path: string): string {
  return `${BlobUtil.fs.dirs.DocumentDir}/files/${path}`;
}

export function createTemporaryPath(): string {
  return `${BlobUtil.fs.dirs.CacheDir}/${nanoid()}`;
}

export function toFileUri(absolutePath: string): string {
  return FILE_SCHEME + absolutePath.split('/').map(encodeURIComponent).join('/');
}

export function parseFileUri(fileUri: string): string {
  return decodeURIComponent(fileUri.replace(FILE_SCHEME, ''));
}

/** Android's `unlink` rejects a missing path. */
export async function removeIfExists(absolutePath: string): Promise<void> {
  if (await BlobUtil.fs.exists(absolutePath)) await BlobUtil.fs.unlink(absolutePath);
}

export async function createDirectory(absolutePath: string): Promise<void> {
  try {
    await BlobUtil.fs.mkdir(absolutePath);
  } catch (error) {
    // mkdir rejects an existing directory, which a concurrent call may have just created.
    if (!(await BlobUtil.fs.isDir(absolutePath))) throw error;
  }
}

export async function moveIntoStore(sourcePath: string, path: string): Promise<void> {
  const destinationPath = toAbsolutePath(path);
  await createDirectory(destinationPath.slice(0, destinationPath.lastIndexOf('/')));
  // On iOS, mv rejects an existing destination.
  await removeIfExists(destinationPath);
  await BlobUtil.fs.mv(sourcePath, destinationPath);
}
