import { createFakeLiveRoomProvider } from '../../dev/fakes/liveRoom/functions';
import { signRecordingCallback } from '../../dev/fakes/liveRoom/recording';
import { storeRecording } from '../../functions/src/classes/receiveRecording';
import {
  findAttendance,
  getSession,
  listNotificationContents,
  startClass,
} from '../support/classFactory';
import { expectErrorCode, setUpBackend } from '../support/integration';

const backend = setUpBackend();
const { verifyRecordingCallback } = createFakeLiveRoomProvider({ baseUrl: '' });

let classroom, session;
beforeEach(async () => {
  backend.liveRoomProvider.verifyRecordingCallback.mockImplementation(verifyRecordingCallback);
  classroom = await backend.createClassroom();
  session = await startClass(backend, classroom);
});

function endClass() {
  return backend.invokeAs(classroom.teacher, 'endSession', { sessionId: session.id });
}

function sendCallback(fields = {}, editBody = body => body) {
  const recording = { roomName: session.roomName, recordingUrl: 'memory://first.mp4', ...fields };
  const { body, headers } = signRecordingCallback(recording);
  return storeRecording(backend, { rawBody: Buffer.from(editBody(body)), headers });
}

test('moves an ended class to recorded', async () => {
  await endClass();
  await sendCallback();
  expect(await getSession(backend, session.id)).toMatchObject({
    status: 'recorded',
    recordingUrl: 'memory://first.mp4',
  });
});

test('queues recording_ready', async () => {
  await endClass();
  await sendCallback();
  expect(await listNotificationContents(backend, 'recording_ready')).toMatchObject([
    { refId: session.id },
  ]);
});

test('keeps the first recordingUrl after a second callback', async () => {
  await endClass();
  await sendCallback();
  await sendCallback({ recordingUrl: 'memory://second.mp4' });
  expect((await getSession(backend, session.id)).recordingUrl).toBe('memory://first.mp4');
});

test('keeps the status recorded after a repeated endSession', async () => {
  await endClass();
  await sendCallback();
  await endClass();
  expect((await getSession(backend, session.id)).status).toBe('recorded');
});

test('rejects a body that differs from the signed one', async () => {
  await endClass();
  const callback = sendCallback({}, body => body.replace('first', 'other'));
  await expectErrorCode(callback, 'permission_denied');
});

test('rejects a callback while the class is live', async () => {
  await expectErrorCode(sendCallback(), 'invalid_request');
});

test('rejects an unknown roomName', async () => {
  await expectErrorCode(sendCallback({ roomName: 'unknown' }), 'not_found');
});

describe('renameSession', () => {
  function renameSession(teacher = classroom.teacher) {
    return backend.invokeAs(teacher, 'renameSession', { sessionId: session.id, title: 'Burns' });
  }

  async function finalizeClass() {
    await endClass();
    await backend.runSweep('finalizeEndedSessions');
  }

  test('changes the title of a class that was held', async () => {
    await finalizeClass();
    await renameSession();
    expect((await getSession(backend, session.id)).title).toBe('Burns');
  });

  test("changes the title in a student's attendance", async () => {
    await finalizeClass();
    await renameSession();
    expect(await findAttendance(backend, session.id, classroom.student.id)).toMatchObject({
      sessionTitle: 'Burns',
    });
  });

  test('rejects a class whose attendance is not stored yet', async () => {
    await endClass();
    await expectErrorCode(renameSession(), 'invalid_request');
  });

  test('rejects a teacher of another batch', async () => {
    await finalizeClass();
    const { teacher } = await backend.createClassroom();
    await expectErrorCode(renameSession(teacher), 'permission_denied');
  });
});
