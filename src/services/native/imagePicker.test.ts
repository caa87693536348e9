import ImageResizer from '@bam.tech/react-native-image-resizer';
import { MAX_IMAGE_BYTES } from '@lamplight/domain';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { request } from 'react-native-permissions';
import { files, resetFileSystem } from '../../../tests/support/native/blobUtil';
import { imagePicker } from './imagePicker';

jest.mock('react-native', () => ({ Platform: { OS: 'android' } }));
jest.mock('react-native-blob-util', () =>
  jest.requireActual('../../../tests/support/native/blobUtil'),
);
jest.mock('react-native-permissions', () => jest.requireActual('react-native-permissions/mock'));
jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));
jest.mock('@bam.tech/react-native-image-resizer', () => ({ createResizedImage: jest.fn() }));

function pickImages(source, maxCount = 10) {
  return imagePicker.pickImages({ source, maxCount, outputDirectory: 'uploads' });
}

function selectInGallery(...fileSizes) {
  const assets = fileSizes.map((fileSize, index) => {
    files.set(`/cache/original ${index}.jpg`, Buffer.from('original'));
    return { uri: `file:///cache/original%20${index}.jpg`, fileSize };
  });
  launchImageLibrary.mockResolvedValue({ assets });
}

beforeEach(() => {
  jest.clearAllMocks();
  resetFileSystem();
  request.mockResolvedValue('granted');
  ImageResizer.createResizedImage.mockImplementation(async () => {
    files.set('/cache/resized.JPEG', Buffer.from('resized'));
    return { path: '/cache/resized.JPEG', size: 7 };
  });
});

describe('camera', () => {
  it.each([
    ['denied', 'camera_denied'],
    ['blocked', 'camera_denied'],
    ['unavailable', 'camera_unavailable'],
  ])('maps the permission status %s to %s without launching', async (status, code) => {
    request.mockResolvedValue(status);
    await expect(pickImages('camera')).rejects.toMatchObject({ code });
    expect(launchCamera).not.toHaveBeenCalled();
  });

  it('returns no files when the user cancels', async () => {
    launchCamera.mockResolvedValue({ didCancel: true });
    expect(await pickImages('camera')).toEqual([]);
  });
});

describe('gallery', () => {
  it.each([
    ['permission', 'photos_denied'],
    ['others', 'file_unreadable'],
  ])('maps the errorCode %s to %s', async (errorCode, code) => {
    launchImageLibrary.mockResolvedValue({ errorCode });
    await expect(pickImages('gallery')).rejects.toMatchObject({ code });
  });

  it('returns a path relative to the file store', async () => {
    selectInGallery(100);
    const [file] = await pickImages('gallery');
    expect(files.get(`/documents/files/${file.path}`)).toEqual(Buffer.from('resized'));
  });

  it('requests a JPEG of at most 1600 px without metadata', async () => {
    selectInGallery(100);
    await pickImages('gallery');
    const [, width, height, format, , , , keepMeta, options] =
      ImageResizer.createResizedImage.mock.calls[0];
    expect({ width, height, format, keepMeta, ...options }).toEqual({
      width: 1600,
      height: 1600,
      format: 'JPEG',
      keepMeta: false,
      mode: 'contain',
      onlyScaleDown: true,
    });
  });

  it('removes the temporary originals', async () => {
    selectInGallery(100, 100);
    await pickImages('gallery');
    expect([...files.keys()].filter(path => path.startsWith('/cache'))).toEqual([]);
  });

  it('returns at most maxCount files', async () => {
    selectInGallery(100, 100, 100);
    expect(await pickImages('gallery', 2)).toHaveLength(2);
  });

  it('rejects and saves nothing when one image exceeds MAX_IMAGE_BYTES', async () => {
    selectInGallery(100, MAX_IMAGE_BYTES + 1);
    await expect(pickImages('gallery')).rejects.toMatchObject({ code: 'image_too_large' });
    expect(files.size).toBe(0);
  });

  it('rejects an image that the resizer cannot decode', async () => {
    selectInGallery(100);
    ImageResizer.createResizedImage.mockRejectedValue(new Error('Unable to load source image'));
    await expect(pickImages('gallery')).rejects.toMatchObject({ code: 'file_unreadable' });
  });
});
