import { AppError, MINUTE_MS } from '@lamplight/domain';
import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import type { FileStore, ProgressListener } from '../device';
import {
  createTemporaryPath,
  moveIntoStore,
  removeIfExists,
  toAbsolutePath,
  toFileUri,
} from './files';

export const DOWNLOAD_IDLE_TIMEOUT_MS = MINUTE_MS;

export const fileStore: FileStore = {
  async findUri(path) {
    const absolutePath = toAbsolutePath(path);
    return (await BlobUtil.fs.exists(absolutePath)) ? toFileUri(absolutePath) : null;
  },

  async download(url, path, onProgress) {
    const temporaryPath = createTemporaryPath();
    try {
      await fetchToFile(url, temporaryPath, onProgress);
      await moveIntoStore(temporaryPath, path);
      // Apple requires that files which can be downloaded again stay out of iCloud backups.
      if (Platform.OS === 'ios') await BlobUtil.ios.excludeFromBackupKey(toAbsolutePath(path));
    } catch (error) {
      await removeIfExists(temporaryPath);
      throw new AppError('download_failed', `download to ${path} failed: ${String(error)}`);
    }
  },

  remove: path => removeIfExists(toAbsolutePath(path)),
  getDirectorySize: path => calculateDirectorySize(toAbsolutePath(path)),
};

async function fetchToFile(
  url: string,
  outputPath: string,
  onProgress?: ProgressListener,
): Promise<void> {
  const task = BlobUtil.config({ path: outputPath }).fetch('GET', url);
  // On Android, the library's `timeout` option does not cover a download that stalls.
  const startIdleTimer = () => setTimeout(() => task.cancel(), DOWNLOAD_IDLE_TIMEOUT_MS);
  let idleTimer = startIdleTimer();

  task.progress((receivedBytes, totalBytes) => {
    clearTimeout(idleTimer);
    idleTimer = startIdleTimer();
    // totalBytes is -1 without a Content-Length header.
    if (totalBytes > 0) onProgress?.(receivedBytes / totalBytes);
  });

  try {
    // The library saves an error page as it would the file.
    const { status } = (await task).info();
    if (status !== 200) throw new Error(`response status is ${status}`);
  } finally {
    clearTimeout(idleTimer);
  }
}

async function calculateDirectorySize(absolutePath: string): Promise<number> {
  if (!(await BlobUtil.fs.isDir(absolutePath))) return 0;

  const entries = await BlobUtil.fs.lstat(absolutePath);
  const sizes = await Promise.all(
    // lstat returns `size` as a string, despite its declared type.
    entries.map(entry =>
      entry.type === 'directory' ? calculateDirectorySize(entry.path) : Number(entry.size),
    ),
  );
  return sizes.reduce((totalBytes, sizeBytes) => totalBytes + sizeBytes, 0);
}
