import BlobUtil from 'react-native-blob-util';
import { files, resetFileSystem } from '../../../tests/support/native/blobUtil';
import { DOWNLOAD_IDLE_TIMEOUT_MS, fileStore } from './fileStore';

jest.mock('react-native', () => ({ Platform: { OS: 'ios' } }));
jest.mock('react-native-blob-util', () =>
  jest.requireActual('../../../tests/support/native/blobUtil'),
);

const FILE_URL = 'https://media.example/notes.pdf';

/** Starts a download whose native side the test drives. */
function startDownload(path, onProgress?) {
  const native = {};
  BlobUtil.config.mockImplementation(options => ({
    fetch() {
      files.set(options.path, Buffer.from('partial'));
      const task = new Promise((resolve, reject) => {
        native.fail = reject;
        native.respond = (status, body) => {
          files.set(options.path, Buffer.from(body));
          resolve({ info: () => ({ status }) });
        };
      });
      return Object.assign(task, {
        progress: listener => (native.reportProgress = listener),
        cancel: () => native.fail(new Error('canceled')),
      });
    },
  }));
  return { result: fileStore.download(FILE_URL, path, onProgress), native };
}

async function saveFile(path, body) {
  const { result, native } = startDownload(path);
  native.respond(200, body);
  await result;
}

beforeEach(() => {
  resetFileSystem();
  jest.useFakeTimers();
});

describe('download', () => {
  it('replaces an existing file', async () => {
    await saveFile('a/notes.pdf', 'old');
    await saveFile('a/notes.pdf', 'new');
    expect([...files]).toEqual([['/documents/files/a/notes.pdf', Buffer.from('new')]]);
  });

  it.each([
    ['an error status', native => native.respond(404, 'Not Found')],
    ['a dropped connection', native => native.fail(new Error('Download interrupted.'))],
    ['a stall', () => jest.advanceTimersByTime(DOWNLOAD_IDLE_TIMEOUT_MS)],
  ])('rejects and keeps only the existing file after %s', async (_cause, failDownload) => {
    await saveFile('a/notes.pdf', 'old');
    const { result, native } = startDownload('a/notes.pdf');
    failDownload(native);
    await expect(result).rejects.toMatchObject({ code: 'download_failed' });
    expect([...files.values()]).toEqual([Buffer.from('old')]);
  });

  it('restarts the idle timeout on progress', async () => {
    const { result, native } = startDownload('a/notes.pdf');
    jest.advanceTimersByTime(DOWNLOAD_IDLE_TIMEOUT_MS - 1);
    native.reportProgress('1', '2');
    jest.advanceTimersByTime(DOWNLOAD_IDLE_TIMEOUT_MS - 1);
    native.respond(200, 'slow');
    await expect(result).resolves.toBeUndefined();
  });

  it('reports progress only when the total size is known', () => {
    const onProgress = jest.fn();
    const { native } = startDownload('a/notes.pdf', onProgress);
    native.reportProgress('10', '-1');
    native.reportProgress('10', '40');
    expect(onProgress.mock.calls).toEqual([[0.25]]);
  });
});

describe('findUri', () => {
  it('returns a percent-encoded file URI', async () => {
    await saveFile('a/unit #1.pdf', 'pdf');
    expect(await fileStore.findUri('a/unit #1.pdf')).toBe(
      'file:///documents/files/a/unit%20%231.pdf',
    );
  });

  it('returns null for a missing file', async () => {
    expect(await fileStore.findUri('a/notes.pdf')).toBeNull();
  });
});

describe('remove', () => {
  it('accepts a missing path', async () => {
    await expect(fileStore.remove('a')).resolves.toBeUndefined();
  });
});

describe('getDirectorySize', () => {
  it('sums the files of nested directories', async () => {
    await saveFile('a/first.pdf', '123');
    await saveFile('a/b/second.pdf', '12345');
    await saveFile('c/other.pdf', '1');
    expect(await fileStore.getDirectorySize('a')).toBe(8);
  });

  it('returns 0 for a missing directory', async () => {
    expect(await fileStore.getDirectorySize('a')).toBe(0);
  });
});
