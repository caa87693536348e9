import { AppError } from '@lamplight/domain';
import { nanoid } from 'nanoid/non-secure';
import { createStore } from 'zustand/vanilla';
import type { LiveRoom, RoomConnection, RoomState } from '../../../src/services/vendors/liveRoom';
import { postJson } from '../postJson';
import type { FakeClientContext } from '../types';
import { POLL_INTERVAL_MS, type CommandRequest, type RoomCommand } from './protocol';
import { SampleTrackView } from './SampleTrackView';

/** Exchanges the room's state through the dev server. It captures and sends no media. */
async function connectToRoom(baseUrl: string, token: string): Promise<RoomConnection> {
  const connectionId = nanoid();
  const store = createStore<RoomState>(() => ({ status: 'reconnecting', participants: [] }));
  let lastRequest: Promise<unknown> = Promise.resolve();
  let isPolling = true;

  async function postCommand(command: RoomCommand): Promise<void> {
    const request: CommandRequest = { token, connectionId, command };
    const state: RoomState = await postJson(`${baseUrl}/commands`, request)
      .then(response => response.json())
      .catch((error: Error) => {
        throw new AppError('room_disconnected', error.message);
      });
    if (JSON.stringify(state) !== JSON.stringify(store.getState())) {
      store.setState(state);
    }
  }

  // One request at a time, so that an earlier poll cannot overwrite the result of a command.
  function sendCommand(command: RoomCommand): Promise<void> {
    const request = lastRequest.then(() => postCommand(command));
    lastRequest = request.catch(() => undefined);
    return request;
  }

  async function pollRoom(): Promise<void> {
    if (isPolling && store.getState().status !== 'disconnected') {
      await sendCommand({ type: 'poll' }).catch(() => store.setState({ status: 'reconnecting' }));
      setTimeout(pollRoom, POLL_INTERVAL_MS);
    }
  }

  await sendCommand({ type: 'poll' });
  setTimeout(pollRoom, POLL_INTERVAL_MS);

  return {
    getState: store.getState,
    subscribe: store.subscribe,
    TrackView: SampleTrackView,
    setTrackEnabled: (kind, isEnabled) => sendCommand({ type: 'setTrack', kind, isEnabled }),
    unmute: participantId => sendCommand({ type: 'unmute', participantId }),
    mute: participantId => sendCommand({ type: 'mute', participantId }),
    async leave() {
      isPolling = false;
      await sendCommand({ type: 'leave' }).catch(() => undefined);
    },
  };
}

export function createFakeLiveRoom({ baseUrl }: FakeClientContext): LiveRoom {
  return { join: ({ token }) => connectToRoom(baseUrl, token) };
}
