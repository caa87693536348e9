import { AppError } from '@lamplight/domain';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { renderWithServices } from '../../../../tests/support/renderWithServices';
import { createConstantSubscription } from '../../../services/subscription';
import { unconfiguredLiveRoom } from '../../../services/vendors/liveRoom';
import { ActiveClass } from './ActiveClass';

const SESSION = {
  id: 'shock',
  title: 'Shock',
  teacherName: 'Meera Nair',
  status: 'live',
  startAt: 0,
  startedAt: 0,
  endedAt: null,
  durationMin: 60,
  isoWeekdays: [],
  participantCount: 1,
};

function createConnection(fields = {}) {
  const state = { status: 'connected', participants: [], ...fields };
  return { getState: () => state, subscribe: () => jest.fn(), leave: jest.fn(), ...fields };
}

function renderAsHost(liveRoom) {
  return renderWithServices(<ActiveClass session={SESSION} />, {
    profile: { role: 'teacher' },
    services: {
      liveRoom,
      callFunction: name =>
        name === 'joinSession' ? Promise.resolve({}) : new Promise(() => undefined),
      handRaises: { subscribeToHandQueue: () => createConstantSubscription([]) },
    },
  });
}

it('says that live video is not set up when no vendor is configured', async () => {
  await renderAsHost(unconfiguredLiveRoom);
  expect(await screen.findByText(/hasn't set up live video yet/)).toBeOnTheScreen();
});

it('offers the settings when the camera permission is denied', async () => {
  const setTrackEnabled = () => Promise.reject(new AppError('room_capture_denied', 'denied'));
  await renderAsHost({ join: async () => createConnection({ setTrackEnabled }) });
  fireEvent.press(await screen.findByRole('button', { name: 'Turn camera on' }));
  expect(await screen.findByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
});

it('joins again on Retry after the room disconnected', async () => {
  const join = jest
    .fn(async () => createConnection())
    .mockResolvedValueOnce(createConnection({ status: 'disconnected' }));
  await renderAsHost({ join });
  fireEvent.press(await screen.findByRole('button', { name: 'Retry' }));
  expect(await screen.findByRole('button', { name: 'Turn camera on' })).toBeOnTheScreen();
});

it('leaves a room whose join completes after the screen closed', async () => {
  const connection = createConnection();
  let completeJoin;
  const { unmount } = await renderAsHost({
    join: () => new Promise(resolve => (completeJoin = resolve)),
  });
  await waitFor(() => expect(completeJoin).toBeDefined());
  unmount();
  await act(async () => completeJoin(connection));
  expect(connection.leave).toHaveBeenCalledTimes(1);
});
