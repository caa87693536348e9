import { MINUTE_MS } from '@lamplight/domain';
import { createClock } from '../../clock';
import { createRoom } from './room';
import { createToken, parseToken } from './tokens';

const MEERA = { userId: 'meera', userName: 'Meera', isHost: true };
const ASHA = { userId: 'asha', userName: 'Asha', isHost: false };
const ZOYA = { userId: 'zoya', userName: 'Zoya', isHost: false };
const POLL = { type: 'poll' };
const START_MICROPHONE = { type: 'setTrack', kind: 'microphone', isEnabled: true };

function setUpRoom() {
  const clock = createClock(0);
  const room = createRoom([], clock.getTime);
  const send = (user, command, connectionId = 'phone') =>
    room.runCommand(user, connectionId, command);
  const listIds = user => send(user, POLL).participants.map(({ id }) => id);
  [MEERA, ASHA, ZOYA].forEach(user => send(user, POLL));
  return { clock, room, send, listIds };
}

test('refuses the microphone of a student who has no invitation', () => {
  expect(setUpRoom().send(ASHA, START_MICROPHONE)).toBeNull();
});

test('refuses an unmute from a student', () => {
  expect(setUpRoom().send(ASHA, { type: 'unmute', participantId: 'asha' })).toBeNull();
});

test('withdraws the invitation on mute', () => {
  const { send } = setUpRoom();
  send(MEERA, { type: 'unmute', participantId: 'asha' });
  send(MEERA, { type: 'mute', participantId: 'asha' });
  expect(send(ASHA, START_MICROPHONE)).toBeNull();
});

test('hides muted classmates from a student', () => {
  expect(setUpRoom().listIds(ASHA)).toEqual(['meera', 'asha']);
});

test('lists a student while one of two devices stays', () => {
  const { send, listIds } = setUpRoom();
  send(ASHA, POLL, 'tablet');
  send(ASHA, { type: 'leave' });
  expect(listIds(MEERA)).toEqual(['meera', 'asha', 'zoya']);
});

test('stops listing participants who no longer poll', () => {
  const { clock, listIds } = setUpRoom();
  clock.advance(MINUTE_MS);
  expect(listIds(ASHA)).toEqual(['asha']);
});

test('disconnects everyone from a closed room', () => {
  const { room, send } = setUpRoom();
  room.close();
  expect(send(ASHA, POLL).status).toBe('disconnected');
});

test("rejects a token with another grant's signature", () => {
  const [hostPayload] = createToken({ ...MEERA, roomName: 'a' }).split('.');
  const [, studentSignature] = createToken({ ...ASHA, roomName: 'a' }).split('.');
  expect(parseToken(`${hostPayload}.${studentSignature}`)).toBeNull();
});
