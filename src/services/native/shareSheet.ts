import BlobUtil from 'react-native-blob-util';
import Share from 'react-native-share';
import type { ShareSheet } from '../device';
import { createDirectory, removeIfExists, toFileUri } from './files';

const RESERVED_FILE_NAME_CHARACTERS = /[/\\:*?"<>|#%]/g;

export const shareSheet: ShareSheet = {
  async shareText(text) {
    await Share.open({ message: text, failOnCancel: false });
  },

  async shareFile({ name, mimeType, text }) {
    // The receiving app may read the file after open() resolves, so the next share removes it.
    const directory = `${BlobUtil.fs.dirs.CacheDir}/shared`;
    await removeIfExists(directory);
    await createDirectory(directory);

    const path = `${directory}/${name.replace(RESERVED_FILE_NAME_CHARACTERS, '-')}`;
    await BlobUtil.fs.writeFile(path, text, 'utf8');
    await Share.open({ url: toFileUri(path), type: mimeType, failOnCancel: false });
  },
};
