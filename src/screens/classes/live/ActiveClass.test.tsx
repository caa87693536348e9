import { AppError } from '@lamplight/domain';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createStore } from 'zustand/vanilla';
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

function callJoinSession(name) {
  return name === 'joinSession' ? Promise.resolve({}) : new Promise(() => undefined);
}

function renderAsHost(liveRoom) {
  return renderWithServices(<ActiveClass session={SESSION} />, {
    profile: { role: 'teacher' },
    services: {
      liveRoom,
      callFunction: callJoinSession,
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

describe('a student whose hand is raised', () => {
  async function renderAsStudent(participants = []) {
    const store = createStore(() => ({ status: 'connected', participants }));
    const setTrackEnabled = jest.fn(async () => undefined);
    const connection = { ...store, setTrackEnabled, leave: jest.fn() };
    const sendHeartbeat = jest.fn(async () => undefined);
    const lowerHand = jest.fn(async () => undefined);
    const renderResult = await renderWithServices(<ActiveClass session={SESSION} />, {
      services: {
        liveRoom: { join: async () => connection },
        callFunction: callJoinSession,
        handRaises: {
          subscribeToOwnHand: () => createConstantSubscription({ state: 'raised' }),
          lowerHand,
        },
        attendance: {
          subscribeToOwnAttendance: () => createConstantSubscription(null),
          sendHeartbeat,
          recordLeave: async () => undefined,
        },
      },
    });
    await screen.findByRole('button', { name: 'Lower hand' });
    return { ...renderResult, store, lowerHand, sendHeartbeat, setTrackEnabled };
  }

  const SPEAKER = { id: 'asha', isHost: false, tracks: { microphone: true } };

  it('sends no heartbeat straight after joining', async () => {
    expect((await renderAsStudent()).sendHeartbeat).not.toHaveBeenCalled();
  });

  it('sends a heartbeat as soon as the room reconnects', async () => {
    const { store, sendHeartbeat } = await renderAsStudent();
    act(() => store.setState({ status: 'reconnecting' }));
    act(() => store.setState({ status: 'connected' }));
    expect(sendHeartbeat).toHaveBeenCalledTimes(1);
  });

  it('stays in the queue when the room disconnects', async () => {
    const { store, lowerHand } = await renderAsStudent();
    act(() => store.setState({ status: 'disconnected' }));
    expect(lowerHand).not.toHaveBeenCalled();
  });

  it('leaves the queue when the screen closes', async () => {
    const { unmount, lowerHand } = await renderAsStudent();
    unmount();
    expect(lowerHand).toHaveBeenCalledWith('shock', 'asha');
  });

  it('turns the microphone off by lowering the hand', async () => {
    const { setTrackEnabled } = await renderAsStudent([SPEAKER]);
    fireEvent.press(screen.getByRole('button', { name: 'Lower hand' }));
    await waitFor(() => expect(setTrackEnabled).toHaveBeenCalledWith('microphone', false));
  });

  it('can turn the microphone off while offline', async () => {
    const { scope, setTrackEnabled } = await renderAsStudent([SPEAKER]);
    act(() => scope.connectionStore.setState({ isOnline: false }));
    fireEvent.press(screen.getByRole('button', { name: 'Turn mic off' }));
    await waitFor(() => expect(setTrackEnabled).toHaveBeenCalledWith('microphone', false));
  });
});

it("shows the host the room's own count instead of the stored one", async () => {
  const participants = ['asha', 'zoya'].map(id => ({ id, name: id, isHost: false, tracks: {} }));
  await renderAsHost({ join: async () => createConnection({ participants }) });
  expect(await screen.findByText('2 attending')).toBeOnTheScreen();
});
