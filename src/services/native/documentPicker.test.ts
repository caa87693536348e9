import { keepLocalCopy, pick } from '@react-native-documents/picker';
import { files, resetFileSystem } from '../../../tests/support/native/blobUtil';
import { documentPicker } from './documentPicker';

jest.mock('react-native-blob-util', () =>
  jest.requireActual('../../../tests/support/native/blobUtil'),
);
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: error => 'code' in error,
  types: { pdf: 'application/pdf', video: 'video/*', plainText: 'text/plain', csv: ['text/csv'] },
  pick: jest.fn(),
  keepLocalCopy: jest.fn(),
}));

const MAX_BYTES = 100;

function selectFile(name, content, metadata = {}) {
  pick.mockResolvedValue([
    { uri: 'content://1', name, type: null, size: content.length, ...metadata },
  ]);
  keepLocalCopy.mockImplementation(async () => {
    files.set('/cache/copy', content);
    return [{ status: 'success', localUri: 'file:///cache/copy' }];
  });
}

const pickVideo = () =>
  documentPicker.pickFile({ type: 'video', maxBytes: MAX_BYTES, outputDirectory: 'uploads' });
const pickText = () => documentPicker.pickTextFile({ maxBytes: MAX_BYTES });

beforeEach(() => {
  jest.resetAllMocks();
  resetFileSystem();
});

describe('pickFile', () => {
  it('stores a copy with the original extension', async () => {
    selectFile('CPR demo.mov', Buffer.from('video'), { type: 'video/quicktime' });
    expect(await pickVideo()).toEqual({
      path: expect.stringMatching(/^uploads\/[\w-]+\.mov$/),
      name: 'CPR demo.mov',
      mimeType: 'video/quicktime',
      sizeBytes: 5,
    });
  });

  it('returns null when the user cancels', async () => {
    pick.mockRejectedValue({ code: 'OPERATION_CANCELED' });
    expect(await pickVideo()).toBeNull();
  });

  it('rejects a file over maxBytes before copying it', async () => {
    selectFile('long.mp4', Buffer.alloc(MAX_BYTES + 1));
    await expect(pickVideo()).rejects.toMatchObject({ code: 'file_too_large' });
    expect(keepLocalCopy).not.toHaveBeenCalled();
  });

  it('rejects and removes a copy over maxBytes when the provider reports no size', async () => {
    selectFile('long.mp4', Buffer.alloc(MAX_BYTES + 1), { size: null });
    await expect(pickVideo()).rejects.toMatchObject({ code: 'file_too_large' });
    expect(files.size).toBe(0);
  });

  it('rejects when the copy fails', async () => {
    selectFile('cloud.mp4', Buffer.from('video'));
    keepLocalCopy.mockResolvedValue([{ status: 'error', copyError: 'No content provider' }]);
    await expect(pickVideo()).rejects.toMatchObject({ code: 'file_unreadable' });
  });

  it('rejects when the picker fails', async () => {
    pick.mockRejectedValue({ code: 'UNABLE_TO_OPEN_FILE_TYPE' });
    await expect(pickVideo()).rejects.toMatchObject({ code: 'file_unreadable' });
  });
});

describe('pickTextFile', () => {
  it('decodes UTF-8 with a byte order mark', async () => {
    selectFile('paper.csv', Buffer.from('\uFEFFप्रश्न,उत्तर'));
    expect(await pickText()).toEqual({ name: 'paper.csv', text: 'प्रश्न,उत्तर' });
  });

  it('rejects another encoding', async () => {
    selectFile('paper.csv', Buffer.from('37 °C', 'latin1'));
    await expect(pickText()).rejects.toMatchObject({ code: 'file_not_utf8' });
  });
});
