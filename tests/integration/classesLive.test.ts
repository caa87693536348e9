import {
  EARLY_START_MS,
  MAX_HEARTBEAT_GAP_MS,
  rejectNotConfigured,
  SECOND_MS,
} from '@lamplight/domain';
import {
  findAttendance,
  getSession,
  joinClass,
  listNotificationContents,
  scheduleClass,
  startClass,
} from '../support/classFactory';
import { getFirstResult } from '../support/getFirstResult';
import { expectErrorCode, setUpBackend } from '../support/integration';

const backend = setUpBackend();

let classroom;
beforeEach(async () => {
  classroom = await backend.createClassroom();
});

function invokeOnSession(user, name, { id }, fields = {}) {
  return backend.invokeAs(user, name, { sessionId: id, ...fields });
}

describe('startSession', () => {
  async function scheduleAndWait(remainingMs) {
    const session = await scheduleClass(backend, classroom);
    backend.clock.setTime(session.startAt - remainingMs);
    return session;
  }

  test('starts a class 15 minutes before startAt', async () => {
    const session = await scheduleAndWait(EARLY_START_MS);
    await invokeOnSession(classroom.teacher, 'startSession', session);
    expect((await getSession(backend, session.id)).status).toBe('live');
  });

  test('rejects an earlier start', async () => {
    const session = await scheduleAndWait(EARLY_START_MS + 1);
    const start = invokeOnSession(classroom.teacher, 'startSession', session);
    await expectErrorCode(start, 'class_too_early');
  });

  test('keeps startedAt on a repeated request', async () => {
    const session = await startClass(backend, classroom);
    backend.clock.advance(SECOND_MS);
    await invokeOnSession(classroom.teacher, 'startSession', session);
    expect((await getSession(backend, session.id)).startedAt).toBe(session.startedAt);
  });

  test('queues class_live', async () => {
    const { id } = await startClass(backend, classroom);
    expect(await listNotificationContents(backend, 'class_live')).toMatchObject([{ refId: id }]);
  });

  test('rejects a class that has ended', async () => {
    const session = await startClass(backend, classroom);
    await invokeOnSession(classroom.teacher, 'endSession', session);
    const start = invokeOnSession(classroom.teacher, 'startSession', session);
    await expectErrorCode(start, 'class_not_scheduled');
  });

  test('leaves the class scheduled when no vendor is configured', async () => {
    backend.liveRoomProvider.openRoom.mockImplementation(() => rejectNotConfigured('live_video'));
    const session = await scheduleAndWait(0);
    const start = invokeOnSession(classroom.teacher, 'startSession', session);
    await expectErrorCode(start, 'not_configured');
    expect((await getSession(backend, session.id)).status).toBe('scheduled');
  });
});

test.each(['startSession', 'joinSession', 'endSession', 'answerHand'])(
  '%s rejects a teacher of another batch',
  async name => {
    const session = await startClass(backend, classroom);
    const { teacher } = await backend.createClassroom();
    const request = invokeOnSession(teacher, name, session, { studentId: classroom.student.id });
    await expectErrorCode(request, 'permission_denied');
  },
);

test('endSession rejects a class that has not started', async () => {
  const session = await scheduleClass(backend, classroom);
  await expectErrorCode(
    invokeOnSession(classroom.teacher, 'endSession', session),
    'class_not_live',
  );
});

describe('joinSession', () => {
  test.each([
    ['student', false],
    ['teacher', true],
  ])('requests a token for the %s with isHost %s', async (role, isHost) => {
    const session = await startClass(backend, classroom);
    const user = classroom[role];
    await invokeOnSession(user, 'joinSession', session);
    expect(backend.liveRoomProvider.createAccessToken).toHaveBeenCalledWith({
      roomName: session.roomName,
      userId: user.id,
      userName: user.name,
      isHost,
    });
  });

  test('rejects a student of another batch', async () => {
    const session = await startClass(backend, classroom);
    const { student } = await backend.createClassroom();
    await expectErrorCode(invokeOnSession(student, 'joinSession', session), 'permission_denied');
  });

  test('rejects a class that is not live', async () => {
    const session = await scheduleClass(backend, classroom);
    const join = invokeOnSession(classroom.student, 'joinSession', session);
    await expectErrorCode(join, 'class_not_live');
  });

  test('records no presence when the vendor issues no token', async () => {
    const { id } = await startClass(backend, classroom);
    backend.liveRoomProvider.createAccessToken.mockRejectedValue(new Error('vendor is down'));
    await joinClass(backend, id, [classroom.student]);
    expect(await findAttendance(backend, id, classroom.student.id)).toBeNull();
  });
});

describe('refreshParticipantCounts', () => {
  async function refreshCount({ id }) {
    await backend.runSweep('refreshParticipantCounts');
    return (await getSession(backend, id)).participantCount;
  }

  test('counts the host, and a student on two devices once', async () => {
    const session = await startClass(backend, classroom);
    await joinClass(backend, session.id, [classroom.student]);
    await joinClass(backend, session.id, [classroom.student]);
    expect(await refreshCount(session)).toBe(2);
  });

  test('stops counting a student without a heartbeat', async () => {
    const session = await startClass(backend, classroom);
    await joinClass(backend, session.id, [classroom.student]);
    backend.clock.advance(MAX_HEARTBEAT_GAP_MS + 1);
    expect(await refreshCount(session)).toBe(1);
  });
});

describe('the hand queue', () => {
  let session, zoya, asha;

  async function joinAs(name) {
    const student = await backend.createStudent(classroom.batch, { name });
    await joinClass(backend, session.id, [student]);
    const { handRaises } = await backend.signIn(student);
    return {
      id: student.id,
      raiseHand: () => handRaises.raiseHand(session, student),
      lowerHand: () => handRaises.lowerHand(session.id, student.id),
    };
  }

  async function listQueuedNames() {
    const { handRaises } = await backend.signIn(classroom.teacher);
    const hands = await getFirstResult(handRaises.subscribeToHandQueue(session));
    return hands.map(hand => hand.studentName);
  }

  beforeEach(async () => {
    session = await startClass(backend, classroom);
    zoya = await joinAs('Zoya');
    asha = await joinAs('Asha');
    await zoya.raiseHand();
    await asha.raiseHand();
  });

  test('keeps the order when a raise is sent again', async () => {
    await zoya.raiseHand();
    expect(await listQueuedNames()).toEqual(['Zoya', 'Asha']);
  });

  test('moves a hand that was lowered and raised again to the end', async () => {
    await zoya.lowerHand();
    await zoya.raiseHand();
    expect(await listQueuedNames()).toEqual(['Asha', 'Zoya']);
  });

  test('removes a lowered hand', async () => {
    await asha.lowerHand();
    expect(await listQueuedNames()).toEqual(['Zoya']);
  });

  test('removes an answered hand', async () => {
    await invokeOnSession(classroom.teacher, 'answerHand', session, { studentId: zoya.id });
    expect(await listQueuedNames()).toEqual(['Asha']);
  });
});
