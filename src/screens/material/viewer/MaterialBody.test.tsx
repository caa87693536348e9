import { AppError, type MaterialType } from '@lamplight/domain';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Text } from 'react-native';
import { renderWithServices } from '../../../../tests/support/renderWithServices';
import { buildMaterial } from '../../../../tests/support/studyFactory';
import { createMemoryStorage } from '../../../../tests/support/testServices';
import { MaterialBody } from './MaterialBody';

const SAVED_COPY = { contentId: 'v1', path: 'old.pdf', sizeBytes: 1, savedAt: 0 };

function renderBody({
  type = 'pdf' as MaterialType,
  contentId = 'v1',
  copies = {},
  filePaths = [] as string[],
  isOnline = true,
  download = jest.fn(),
}) {
  const storage = createMemoryStorage({
    'users/asha/materialCopies': JSON.stringify({ state: copies, version: 1 }),
  });
  return renderWithServices(<MaterialBody material={buildMaterial({ type, contentId })} />, {
    isOnline,
    services: {
      storage,
      mediaStore: { getUrl: async url => url },
      fileStore: {
        download: async (url, path, onProgress) => {
          await download(onProgress);
          filePaths.push(path);
        },
        findUri: async path => (filePaths.includes(path) ? path : null),
        remove: async () => undefined,
      },
      PdfView: ({ uri }) => <Text>{uri}</Text>,
      VideoView: ({ uri }) => <Text>{uri}</Text>,
      playbackPositions: { fetchPosition: async () => null },
    },
  });
}

it('shows the progress of a download', async () => {
  const download = jest.fn().mockReturnValue(new Promise(() => undefined));
  await renderBody({ download });
  await waitFor(() => expect(download).toHaveBeenCalled());
  act(() => download.mock.calls[0][0](0.4));
  expect(await screen.findByText('40% of 2 KB')).toBeVisible();
});

it('opens the file on Retry after a failed download', async () => {
  const download = jest.fn().mockRejectedValueOnce(new AppError('download_failed', 'status 503'));
  await renderBody({ download });
  fireEvent.press(await screen.findByRole('button', { name: 'Retry' }));
  expect(await screen.findByText(/v1\.pdf$/)).toBeVisible();
});

it('says offline that the file is not saved', async () => {
  await renderBody({ isOnline: false });
  expect(await screen.findByText('Not saved on this phone')).toBeVisible();
});

it('downloads when the connection returns', async () => {
  const { scope } = await renderBody({ isOnline: false });
  act(() => scope.connectionStore.setState({ isOnline: true }));
  expect(await screen.findByText(/v1\.pdf$/)).toBeVisible();
});

it('opens an outdated copy offline, and says so', async () => {
  const copies = { digoxin: SAVED_COPY };
  await renderBody({ contentId: 'v2', copies, filePaths: ['old.pdf'], isOnline: false });
  expect(await screen.findByText('old.pdf')).toBeVisible();
  expect(screen.getByText(/the copy you saved earlier/)).toBeVisible();
});

it('downloads again when the device has lost the saved file', async () => {
  await renderBody({ copies: { digoxin: SAVED_COPY } });
  expect(await screen.findByText(/v1\.pdf$/)).toBeVisible();
});

describe('Watch now', () => {
  async function startStream() {
    let finishDownload = () => {};
    const download = jest.fn(() => new Promise<void>(resolve => (finishDownload = resolve)));
    const { scope } = await renderBody({ type: 'video', download });
    fireEvent.press(await screen.findByRole('button', { name: 'Watch now' }));
    await screen.findByText('memory://digoxin');
    finishDownload();
    await screen.findByText('Saved');
    return scope.connectionStore;
  }

  it('keeps streaming when the download ends', async () => {
    await startStream();
    expect(screen.getByText('memory://digoxin')).toBeOnTheScreen();
  });

  it('stays on the saved copy after the connection drops and returns', async () => {
    const connectionStore = await startStream();
    act(() => connectionStore.setState({ isOnline: false }));
    await screen.findByText(/v1\.mp4$/);
    act(() => connectionStore.setState({ isOnline: true }));
    expect(await screen.findByText(/v1\.mp4$/)).toBeOnTheScreen();
  });
});
