import { getEnrolmentId, MINUTE_MS } from '@lamplight/domain';
import { Timestamp } from 'firebase-admin/firestore';
import { getAttendanceReference } from '../../functions/src/classes/attendanceDocuments';
import { findAttendance, getSession, joinClass, startClass } from '../support/classFactory';
import { getFirstResult } from '../support/getFirstResult';
import { expectErrorCode, setUpBackend } from '../support/integration';

const backend = setUpBackend();

let classroom, session;
beforeEach(async () => {
  classroom = await backend.createClassroom();
  session = await startClass(backend, classroom);
});

function setMinute(minute) {
  backend.clock.setTime(session.startedAt + minute * MINUTE_MS);
}

async function joinAt(minute, student = classroom.student) {
  setMinute(minute);
  await backend.invokeAs(student, 'joinSession', { sessionId: session.id });
}

/** Stores what unbroken heartbeats leave behind. The rules use real time, so no client can. */
async function stayUntil(minute, fields = {}) {
  setMinute(minute);
  await getAttendanceReference(backend.firestore, session.id, classroom.student.id).update({
    lastSeenAt: Timestamp.fromMillis(backend.getCurrentTime()),
    ...fields,
  });
}

function leaveAt(minute) {
  return stayUntil(minute, { isPresent: false });
}

async function endAt(minute, student = classroom.student) {
  setMinute(minute);
  await backend.invokeAs(classroom.teacher, 'endSession', { sessionId: session.id });
  await backend.runSweep('finalizeEndedSessions');
  return findAttendance(backend, session.id, student.id);
}

async function getTotals(student = classroom.student) {
  const enrolmentId = getEnrolmentId(classroom.batch.id, student.id);
  return (await backend.firestore.doc(`enrolments/${enrolmentId}`).get()).get('attendance');
}

describe('a 60-minute class', () => {
  test('counts 25 minutes for a phone from 0 to 20 and a tablet from 10 to 25', async () => {
    await joinAt(0);
    await stayUntil(10);
    await joinAt(10);
    await leaveAt(20);
    // The tablet sees that the phone ended the interval, and opens the next one.
    await joinAt(20);
    await leaveAt(25);
    expect(await endAt(60)).toMatchObject({ minutes: 25, isAttended: false });
  });

  test('counts 35 minutes for a join at 0, another at 5 and a leave at 35', async () => {
    await joinAt(0);
    await stayUntil(5);
    await joinAt(5);
    await leaveAt(35);
    expect(await endAt(60)).toMatchObject({ minutes: 35, isAttended: true });
  });

  test('counts 40 minutes when the app is killed at minute 40', async () => {
    await joinAt(0);
    await stayUntil(40);
    expect((await endAt(60)).minutes).toBe(40);
  });

  test('counts 100% when it ends at 25, half a minute after the last heartbeat', async () => {
    await joinAt(0);
    await stayUntil(24.5);
    expect((await endAt(25)).attendancePercentage).toBe(100);
  });

  test('counts nothing for a gap between heartbeats', async () => {
    await joinAt(0);
    await stayUntil(10);
    await joinAt(50);
    await stayUntil(60);
    expect((await endAt(60)).minutes).toBe(20);
  });

  test('records an absence for a student who never joined', async () => {
    expect(await endAt(60)).toMatchObject({ isFinal: true, minutes: 0, isAttended: false });
  });

  test('does not count for a student who enrolled after its start', async () => {
    const lateStudent = await backend.createUser('student');
    await backend.enrolStudent(classroom.batch, lateStudent, session.startedAt + 1);
    await endAt(60);
    expect(await getTotals(lateStudent)).toBeUndefined();
  });

  test('rejects a join after its end', async () => {
    await endAt(60);
    await expectErrorCode(joinAt(61), 'class_not_live');
  });
});

describe('finalizeEndedSessions', () => {
  test('stores the turnout of a roster that needs several transactions', async () => {
    await backend.createStudents(classroom.batch, 250);
    await joinClass(backend, session.id, [classroom.student]);
    await endAt(1);
    expect((await getSession(backend, session.id)).turnout).toEqual({
      attendedCount: 1,
      studentCount: 251,
    });
  });

  test('adds each class to the totals of the enrolment', async () => {
    await joinAt(0);
    await endAt(1);
    session = await startClass(backend, classroom);
    await endAt(60);
    expect(await getTotals()).toEqual({ classCount: 2, attendedCount: 1, percentage: 50 });
  });

  test('counts a class once when a run that stopped half-way is repeated', async () => {
    await endAt(60);
    await backend.firestore
      .doc(`sessions/${session.id}`)
      .update({ isFinalizationPending: true, turnout: null });
    await backend.runSweep('finalizeEndedSessions');
    expect((await getTotals()).classCount).toBe(1);
  });

  test('closes the room on the next run after the vendor failed', async () => {
    backend.liveRoomProvider.closeRoom.mockRejectedValueOnce(new Error('vendor is down'));
    await endAt(60);
    await backend.runSweep('finalizeEndedSessions');
    await backend.runSweep('finalizeEndedSessions');
    expect(backend.liveRoomProvider.closeRoom).toHaveBeenCalledTimes(2);
  });
});

describe("the app's queries, under the rules", () => {
  beforeEach(async () => {
    await backend.createStudent(classroom.batch, { name: 'Zoya' });
    await joinAt(0);
    await endAt(1);
  });

  async function getReader(role) {
    const { batch, student } = classroom;
    const links = { wardIds: [student.id], wardBatchIds: [batch.id] };
    return role === 'parent' ? backend.createUser('parent', links) : classroom[role];
  }

  test.each(['student', 'parent', 'teacher'])("return a student's totals to the %s", async role => {
    const { attendance } = await backend.signIn(await getReader(role));
    const enrolments = await getFirstResult(
      attendance.subscribeToStudentEnrolments(classroom.student.id, [classroom.batch.id]),
    );
    expect(enrolments).toMatchObject([{ attendance: { percentage: 100 } }]);
  });

  test.each(['student', 'parent', 'teacher'])(
    "return a student's history to the %s",
    async role => {
      const { attendance } = await backend.signIn(await getReader(role));
      const history = await getFirstResult(
        attendance.subscribeToStudentHistory(classroom.student.id, [classroom.batch.id], 20),
      );
      expect(history).toMatchObject([{ sessionId: session.id, isAttended: true }]);
    },
  );

  test('return the absent students of a class to the teacher', async () => {
    const { attendance } = await backend.signIn(classroom.teacher);
    const records = await getFirstResult(
      attendance.subscribeToSessionAttendance(session, false, 20),
    );
    expect(records).toMatchObject([{ studentName: 'Zoya' }]);
  });

  test("return the batch's summary to the teacher", async () => {
    const { attendance } = await backend.signIn(classroom.teacher);
    expect(await attendance.fetchBatchSummary(classroom.batch.id)).toEqual({
      attendedCount: 1,
      classCount: 2,
      lowAttendanceCount: 1,
    });
  });
});
