import { DAY_MS } from '@lamplight/domain';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { renderWithServices } from '../../../tests/support/renderWithServices';
import { DeletionRequestCard } from './DeletionRequestCard';

async function renderCard(fields = {}) {
  const callFunction = jest.fn(() => new Promise(() => undefined));
  const request = {
    id: 'zoya',
    name: 'Zoya Khan',
    role: 'student',
    deletionRequestedAt: Date.now(),
  };
  await renderWithServices(<DeletionRequestCard request={{ ...request, ...fields }} />, {
    services: { callFunction },
    profile: { role: 'admin' },
  });
  return callFunction;
}

it.each([
  [0, '30 days left'],
  [30, 'Due today'],
  [31, '1 day late'],
])('labels a request that is %d days old as %j', async (ageDays, label) => {
  await renderCard({ deletionRequestedAt: Date.now() - ageDays * DAY_MS });
  expect(screen.getByText(label)).toBeOnTheScreen();
});

it('deletes only after the confirmation', async () => {
  const callFunction = await renderCard();
  const deletionCall = ['completeDeletion', { userId: 'zoya' }];

  fireEvent.press(screen.getByRole('button', { name: 'Delete data: Zoya Khan' }));
  const confirmButton = await screen.findByRole('button', { name: 'Delete for good' });
  expect(callFunction).not.toHaveBeenCalledWith(...deletionCall);

  fireEvent.press(confirmButton);
  await waitFor(() => expect(callFunction).toHaveBeenCalledWith(...deletionCall));
});

it('offers to finish a deletion that failed', async () => {
  await renderCard({ isBlocked: true });
  expect(screen.getByRole('button', { name: 'Finish deleting: Zoya Khan' })).toBeOnTheScreen();
});
