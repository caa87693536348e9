import type { Submission } from '@lamplight/domain';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { renderWithServices } from '../../../tests/support/renderWithServices';
import { buildAssignment, buildSubmission } from '../../../tests/support/studyFactory';
import { createMemoryStorage } from '../../../tests/support/testServices';
import { createConstantSubscription } from '../../services/subscription';
import { createUserOutbox } from '../../store/outbox';
import { AssignmentScreen } from './AssignmentScreen';

const PHOTO = { path: 'page.jpg', name: 'page.jpg', mimeType: 'image/jpeg', sizeBytes: 1 };
const ASSIGNMENT = buildAssignment();

async function renderScreen({
  storage = createMemoryStorage(),
  submission = null as Submission | null,
  isOnline = true,
  unreadItems = [] as object[],
} = {}) {
  const subscribeTo = data => () => (isOnline ? createConstantSubscription(data) : null);
  const removeFile = jest.fn().mockResolvedValue(undefined);
  const markRead = jest.fn().mockResolvedValue(undefined);
  const route = { params: { assignmentId: ASSIGNMENT.id } };
  const { scope } = await renderWithServices(<AssignmentScreen route={route} />, {
    isOnline,
    services: {
      storage,
      assignments: {
        subscribeToAssignment: subscribeTo(ASSIGNMENT),
        subscribeToSubmission: subscribeTo(submission),
      },
      notifications: { subscribeToUnreadByReference: subscribeTo(unreadItems), markRead },
      imagePicker: { pickImages: async () => [PHOTO] },
      fileStore: { remove: removeFile, findUri: async path => path },
      mediaStore: { getUrl: async url => url },
    },
  });
  return { storage, removeFile, markRead, outbox: scope.getInstance(createUserOutbox) };
}

async function addPage() {
  fireEvent.press(screen.getByRole('button', { name: 'Camera' }));
  await screen.findByText('Draft');
  await screen.findByRole('button', { name: /^Submit \d/, busy: false });
}

it('offers the camera as the main action until there is a page', async () => {
  await renderScreen();
  fireEvent.press(screen.getByRole('button', { name: 'Photograph your pages' }));
  expect(await screen.findByRole('button', { name: 'Submit 1 page' })).toBeOnTheScreen();
});

it('keeps photographed pages through a restart', async () => {
  const { storage } = await renderScreen();
  await addPage();
  screen.unmount();

  await renderScreen({ storage });
  expect(await screen.findByRole('button', { name: 'Submit 1 page' })).toBeEnabled();
});

it('removes the file of a removed page', async () => {
  const { removeFile } = await renderScreen();
  await addPage();
  fireEvent.press(screen.getByRole('button', { name: 'Remove Page 1' }));
  expect(removeFile).toHaveBeenCalledWith(PHOTO.path);
});

it('hands the pages to the outbox with their files', async () => {
  const { outbox, removeFile } = await renderScreen();
  await addPage();
  fireEvent.press(screen.getByRole('button', { name: 'Submit 1 page' }));

  expect(outbox.itemStore.getState().items).toMatchObject([{ attachments: [{ file: PHOTO }] }]);
  expect(removeFile).not.toHaveBeenCalled();
});

it('cancels a submission that has not been uploaded', async () => {
  const { outbox } = await renderScreen();
  await addPage();
  fireEvent.press(screen.getByRole('button', { name: 'Submit 1 page' }));
  fireEvent.press(screen.getByRole('button', { name: "Don't send Care plan" }));
  fireEvent.press(await screen.findByRole('button', { name: 'Discard' }));

  await waitFor(() => expect(outbox.itemStore.getState().items).toEqual([]));
});

it('asks before it cancels a resubmission with new pages', async () => {
  await renderScreen({ submission: buildSubmission() });
  fireEvent.press(screen.getByRole('button', { name: 'Change and resubmit' }));
  await addPage();
  fireEvent.press(screen.getByRole('button', { name: 'Cancel' }));
  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

it('removes the draft of a graded assignment', async () => {
  const { storage } = await renderScreen();
  await addPage();
  screen.unmount();

  const submission = buildSubmission({ status: 'graded', marks: 8 });
  const { removeFile } = await renderScreen({ storage, submission });
  await waitFor(() => expect(removeFile).toHaveBeenCalledWith(PHOTO.path));
});

it("opens offline from the device's copy of the list", async () => {
  const copies = [{ key: 'assignments', data: [{ ...ASSIGNMENT, submission: null }] }];
  const storage = createMemoryStorage({
    'users/asha/offlineCopies': JSON.stringify({ state: { copies }, version: 1 }),
  });
  await renderScreen({ storage, isOnline: false });
  expect(screen.getByText(ASSIGNMENT.instructions)).toBeOnTheScreen();
});

it('marks the notifications about the assignment read', async () => {
  const { markRead } = await renderScreen({ unreadItems: [{ id: 'item' }] });
  expect(markRead).toHaveBeenCalledWith('item');
});
