import { DAY_MS, EARLY_START_MS, HOUR_MS, MINUTE_MS, parseIndiaDateTime } from '@lamplight/domain';
import { listDocuments } from '../../functions/src/common/documents';
import {
  buildSchedule,
  getSession,
  listNotificationContents,
  scheduleClass,
  startClass,
} from '../support/classFactory';
import { expectErrorCode, setUpBackend } from '../support/integration';

const backend = setUpBackend();
const MONDAY = parseIndiaDateTime('2027-01-11', '05:00');
const FOUR_MONDAYS = {
  startAt: MONDAY,
  isWeekly: true,
  isoWeekdays: [1],
  lastDayAt: MONDAY + 21 * DAY_MS,
};

let classroom;
beforeEach(async () => {
  backend.clock.setTime(MONDAY - DAY_MS);
  classroom = await backend.createClassroom();
});

function listSessions() {
  return listDocuments(backend.firestore.collection('sessions').orderBy('startAt'));
}

async function listFieldValues(field) {
  return (await listSessions()).map(session => session[field]);
}

async function scheduleSeries() {
  await scheduleClass(backend, classroom, FOUR_MONDAYS);
  return listSessions();
}

async function addCoTeacher() {
  const { batch, teacher } = classroom;
  const coTeacher = await backend.createUser('teacher', { name: 'Anita', batchIds: [batch.id] });
  await backend.firestore
    .doc(`batches/${batch.id}`)
    .update({ teacherIds: [teacher.id, coTeacher.id] });
  return coTeacher;
}

describe('scheduleSessions', () => {
  test('creates a class on each date of a series, in India Standard Time', async () => {
    await scheduleSeries();
    expect(await listFieldValues('startAt')).toEqual(
      ['10', '17', '24', '31'].map(day => Date.parse(`2027-01-${day}T23:30Z`)),
    );
  });

  test('queues one notification for a series', async () => {
    const [first] = await scheduleSeries();
    expect(await listNotificationContents(backend, 'class_scheduled')).toMatchObject([
      { refId: first.id, eventAt: MONDAY, count: 4 },
    ]);
  });

  test('schedules nothing twice for a repeated requestId', async () => {
    const schedule = buildSchedule(backend, classroom.batch.id, FOUR_MONDAYS);
    await backend.invokeAs(classroom.teacher, 'scheduleSessions', { requestId: 'a', schedule });
    await backend.invokeAs(classroom.teacher, 'scheduleSessions', { requestId: 'a', schedule });
    expect(await listSessions()).toHaveLength(4);
  });

  test("rejects another teacher's requestId", async () => {
    const request = { requestId: 'a', schedule: buildSchedule(backend, classroom.batch.id) };
    await backend.invokeAs(classroom.teacher, 'scheduleSessions', request);
    const coTeacher = await addCoTeacher();
    await expectErrorCode(
      backend.invokeAs(coTeacher, 'scheduleSessions', request),
      'permission_denied',
    );
  });

  test('rejects a batch that the caller does not teach', async () => {
    const batch = await backend.createBatch();
    await expectErrorCode(scheduleClass(backend, { ...classroom, batch }), 'permission_denied');
  });

  test('rejects a startAt in the past', async () => {
    const startAt = backend.getCurrentTime() - HOUR_MS;
    await expectErrorCode(scheduleClass(backend, classroom, { startAt }), 'class_in_past');
  });
});

describe('listSessionClashes', () => {
  async function listClashIds(teacher, batch, excludedSessionIds = []) {
    const { clashes } = await backend.invokeAs(teacher, 'listSessionClashes', {
      batchId: batch.id,
      startTimes: [MONDAY + 30 * MINUTE_MS, MONDAY + 8 * DAY_MS],
      durationMin: 60,
      excludedSessionIds,
    });
    return clashes.map(({ id }) => id);
  }

  test("lists another teacher's overlapping class in the batch", async () => {
    const [first] = await scheduleSeries();
    expect(await listClashIds(await addCoTeacher(), classroom.batch)).toEqual([first.id]);
  });

  test("lists the caller's overlapping class in another batch", async () => {
    const [first] = await scheduleSeries();
    const otherBatch = await backend.createBatch({ teachers: [classroom.teacher] });
    expect(await listClashIds(classroom.teacher, otherBatch)).toEqual([first.id]);
  });

  test('omits the class of an unrelated teacher and batch', async () => {
    await scheduleSeries();
    const { teacher, batch } = await backend.createClassroom();
    expect(await listClashIds(teacher, batch)).toEqual([]);
  });

  test('omits excludedSessionIds', async () => {
    const [first] = await scheduleSeries();
    expect(await listClashIds(classroom.teacher, classroom.batch, [first.id])).toEqual([]);
  });

  test('rejects a batch that the caller does not teach', async () => {
    const batch = await backend.createBatch();
    await expectErrorCode(listClashIds(classroom.teacher, batch), 'permission_denied');
  });
});

describe('updateSessions', () => {
  function updateSessions(session, scope, changes, teacher = classroom.teacher) {
    const details = { ...session, ...changes };
    return backend.invokeAs(teacher, 'updateSessions', { sessionId: session.id, scope, details });
  }

  test('changes one class of a series', async () => {
    const [, second] = await scheduleSeries();
    await updateSessions(second, 'single', { durationMin: 90 });
    expect(await listFieldValues('durationMin')).toEqual([60, 90, 60, 60]);
  });

  test('moves a class and all following to a new time', async () => {
    const sessions = await scheduleSeries();
    await updateSessions(sessions[1], 'following', { startAt: sessions[1].startAt + HOUR_MS });
    const startTimes = await listFieldValues('startAt');
    expect(startTimes.map((startAt, index) => startAt - sessions[index].startAt)).toEqual([
      0,
      HOUR_MS,
      HOUR_MS,
      HOUR_MS,
    ]);
  });

  test('queues one notification for a repeated request', async () => {
    const [, second] = await scheduleSeries();
    await updateSessions(second, 'following', { title: 'Burns' });
    backend.clock.advance(MINUTE_MS);
    await updateSessions(second, 'following', { title: 'Burns' });
    expect(await listNotificationContents(backend, 'class_changed')).toMatchObject([
      { refId: second.id, title: 'Burns', count: 3 },
    ]);
  });

  test('rejects a move into the past', async () => {
    const session = await scheduleClass(backend, classroom);
    const startAt = session.startAt - DAY_MS;
    await expectErrorCode(updateSessions(session, 'single', { startAt }), 'class_in_past');
  });

  test('rejects a live class', async () => {
    const session = await startClass(backend, classroom);
    await expectErrorCode(updateSessions(session, 'single', { title: 'A' }), 'class_not_scheduled');
  });

  test('rejects another teacher of the batch', async () => {
    const session = await scheduleClass(backend, classroom);
    const update = updateSessions(session, 'single', { title: 'A' }, await addCoTeacher());
    await expectErrorCode(update, 'permission_denied');
  });

  test('transfers the class of a teacher who has left the batch', async () => {
    const session = await scheduleClass(backend, classroom);
    const coTeacher = await addCoTeacher();
    await backend.firestore
      .doc(`batches/${session.batchId}`)
      .update({ teacherIds: [coTeacher.id] });
    await updateSessions(session, 'single', { title: 'Burns' }, coTeacher);
    expect(await listFieldValues('teacherName')).toEqual(['Anita']);
  });
});

describe('cancelSessions', () => {
  function cancelSessions({ id }, scope, teacher = classroom.teacher) {
    return backend.invokeAs(teacher, 'cancelSessions', { sessionId: id, scope });
  }

  test.each([
    ['single', ['scheduled', 'cancelled', 'scheduled', 'scheduled']],
    ['following', ['scheduled', 'cancelled', 'cancelled', 'cancelled']],
  ])('cancels the classes of scope %s', async (scope, expectedStatuses) => {
    const [, second] = await scheduleSeries();
    await cancelSessions(second, scope);
    expect(await listFieldValues('status')).toEqual(expectedStatuses);
  });

  test('queues one notification for a repeated request', async () => {
    const [, second] = await scheduleSeries();
    await cancelSessions(second, 'following');
    await cancelSessions(second, 'following');
    expect(await listNotificationContents(backend, 'class_cancelled')).toMatchObject([
      { refId: second.id, count: 3 },
    ]);
  });

  test('rejects a live class', async () => {
    const session = await startClass(backend, classroom);
    await expectErrorCode(cancelSessions(session, 'single'), 'class_not_scheduled');
  });

  test('rejects another teacher of the batch', async () => {
    const session = await scheduleClass(backend, classroom);
    const coTeacher = await addCoTeacher();
    await expectErrorCode(cancelSessions(session, 'single', coTeacher), 'permission_denied');
  });
});

describe('remindUpcomingSessions', () => {
  async function listRemindersAt(time) {
    backend.clock.setTime(time);
    await backend.runSweep('remindUpcomingSessions');
    return listNotificationContents(backend, 'class_starting_soon');
  }

  test('queues nothing earlier than 15 minutes before startAt', async () => {
    await scheduleSeries();
    expect(await listRemindersAt(MONDAY - EARLY_START_MS - 1)).toEqual([]);
  });

  test('queues one reminder over repeated runs', async () => {
    const [first] = await scheduleSeries();
    await listRemindersAt(MONDAY - EARLY_START_MS);
    expect(await listRemindersAt(MONDAY - MINUTE_MS)).toMatchObject([{ refId: first.id }]);
  });

  test('reminds again for a class that was moved after its reminder', async () => {
    const [first] = await scheduleSeries();
    await listRemindersAt(MONDAY - MINUTE_MS);
    await backend.invokeAs(classroom.teacher, 'updateSessions', {
      sessionId: first.id,
      scope: 'single',
      details: { ...first, startAt: MONDAY + HOUR_MS },
    });
    expect(await listRemindersAt(MONDAY + HOUR_MS - MINUTE_MS)).toHaveLength(2);
  });
});

describe('closeOverdueSessions', () => {
  async function sweepAfter(session, elapsedMs) {
    backend.clock.setTime(session.startAt + elapsedMs);
    await backend.runSweep('closeOverdueSessions');
    return getSession(backend, session.id);
  }

  test('keeps a late class scheduled until its scheduled end', async () => {
    const session = await scheduleClass(backend, classroom);
    expect((await sweepAfter(session, HOUR_MS - 1)).status).toBe('scheduled');
  });

  test('cancels a class that was not started by its scheduled end', async () => {
    const session = await scheduleClass(backend, classroom);
    expect(await sweepAfter(session, HOUR_MS)).toMatchObject({
      status: 'cancelled',
      cancellationCause: 'not_started',
    });
  });

  test('keeps a class live for 3 hours past its scheduled end', async () => {
    const session = await startClass(backend, classroom);
    expect((await sweepAfter(session, 4 * HOUR_MS - 1)).status).toBe('live');
  });

  test('ends a class that is still live then', async () => {
    const session = await startClass(backend, classroom);
    expect((await sweepAfter(session, 4 * HOUR_MS)).status).toBe('ended');
  });
});
