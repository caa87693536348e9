import { AppError } from '@lamplight/domain';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { renderWithServices } from '../../../tests/support/renderWithServices';
import { PhotoField } from './PhotoField';
import { useAttachmentDraft } from './useAttachmentDraft';
import { usePhotoDraft, type PhotoDraft } from './usePhotoDraft';

const buildPhoto = (path: string) => ({ path, name: path, mimeType: 'image/jpeg', sizeBytes: 1 });

async function pressButton(name: string) {
  const button = await screen.findByRole('button', { name });
  await act(async () => fireEvent.press(button));
}

async function renderField(pickImages = jest.fn().mockResolvedValue(['a', 'b'].map(buildPhoto))) {
  const remove = jest.fn().mockResolvedValue(undefined);
  const openAppSettings = jest.fn();
  let draft: PhotoDraft;

  function Form() {
    draft = usePhotoDraft(useAttachmentDraft(), 3);
    return <PhotoField draft={draft} label="Pages" prompt="Add pages" />;
  }
  await renderWithServices(<Form />, {
    services: {
      imagePicker: { pickImages },
      fileStore: { remove, findUri: async path => path },
      deviceSettings: { openAppSettings },
    },
  });
  await pressButton('Camera');
  return {
    pickImages,
    remove,
    openAppSettings,
    releaseDraft: () => draft.release(),
    getPaths: () => draft.attachments.map(({ file }) => file?.path),
  };
}

it('moves a page up', async () => {
  const { getPaths } = await renderField();
  await pressButton('Move Page 2 up');
  expect(getPaths()).toEqual(['b', 'a']);
});

it('removes a page', async () => {
  const { getPaths } = await renderField();
  await pressButton('Remove Page 1');
  expect(getPaths()).toEqual(['b']);
});

it('asks the picker for no more pages than still fit', async () => {
  const { pickImages } = await renderField();
  await screen.findByText('Page 2');
  await waitFor(() => expect(screen.getByRole('button', { name: 'Gallery' })).toBeEnabled());
  pickImages.mockResolvedValue([]);
  await pressButton('Gallery');
  await waitFor(() =>
    expect(pickImages).toHaveBeenLastCalledWith(expect.objectContaining({ maxCount: 1 })),
  );
});

it.each(['camera_denied', 'photos_denied'] as const)('links to the settings on %s', async code => {
  const { openAppSettings } = await renderField(
    jest.fn().mockRejectedValue(new AppError(code, 'denied')),
  );
  await pressButton('Open settings');
  expect(openAppSettings).toHaveBeenCalled();
});

it('explains a photo that is too large', async () => {
  await renderField(jest.fn().mockRejectedValue(new AppError('image_too_large', 'too large')));
  expect(await screen.findByText(/over 10 MB/)).toBeVisible();
});

it('removes the files of an abandoned form', async () => {
  const { remove } = await renderField();
  await screen.findByText('Page 2');
  screen.unmount();
  expect(remove.mock.calls).toEqual([['a'], ['b']]);
});

it('keeps the files that it has released to the outbox', async () => {
  const { remove, releaseDraft } = await renderField();
  await screen.findByText('Page 2');
  releaseDraft();
  screen.unmount();
  expect(remove).not.toHaveBeenCalled();
});
