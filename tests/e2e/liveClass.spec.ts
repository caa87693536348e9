import { MAX_HEARTBEAT_GAP_MS, MINUTE_MS } from '@lamplight/domain';
import { Timestamp } from 'firebase-admin/firestore';
import { getAttendanceReference } from '../../functions/src/classes/attendanceDocuments';
import { fillRoom, findAttendance, scheduleClass, startClass } from '../support/classFactory';
import { expect, test, waitUntil } from '../support/e2e';
import {
  choosePill,
  getLastVisibleText,
  openTab,
  pressButton,
  pressDialogButton,
} from './pages/common';
import { joinFromHome } from './pages/classes';

/** Opens a live class on the student's device. */
async function openAsStudent({ backend, openDevice }) {
  const classroom = await backend.createClassroom();
  const session = await startClass(backend, classroom);
  const device = await openDevice(classroom.student);
  await joinFromHome(device.page);
  const getAttendance = () => findAttendance(backend, session.id, classroom.student.id);
  return { ...classroom, session, device, studentPage: device.page, getAttendance };
}

/** Opens a live class on the student's and the teacher's devices. */
async function openAsBoth({ backend, openDevice }) {
  const scenario = await openAsStudent({ backend, openDevice });
  const { page: teacherPage } = await openDevice(scenario.teacher);
  await pressButton(teacherPage, 'Return to class');
  await expect(getLastVisibleText(teacherPage, 'No raised hands')).toBeVisible();
  return { ...scenario, teacherPage };
}

async function inviteStudent({ backend, openDevice }) {
  const scenario = await openAsBoth({ backend, openDevice });
  await pressButton(scenario.studentPage, 'Raise hand');
  await pressButton(scenario.teacherPage, 'Unmute: Test student');
  await expect(getLastVisibleText(scenario.teacherPage, 'Asked to unmute')).toBeVisible();
  return scenario;
}

test("acceptance 3: a raised hand enters the teacher's queue, and the button resets once answered", async ({
  backend,
  openDevice,
}) => {
  const classroom = await backend.createClassroom();
  await scheduleClass(backend, classroom, { startAt: Date.now() + 5 * MINUTE_MS });
  const { page: teacherPage } = await openDevice(classroom.teacher);
  const { page: studentPage } = await openDevice(classroom.student);
  await pressButton(teacherPage, 'Start class');
  await expect(getLastVisibleText(teacherPage, 'No raised hands')).toBeVisible();
  await openTab(studentPage, 'Classes');
  await choosePill(studentPage, 'Live now 1');
  await pressButton(studentPage, 'Join class');

  await pressButton(studentPage, 'Raise hand');
  await expect(studentPage.getByRole('button', { name: 'Lower hand' })).toBeVisible();
  await expect(getLastVisibleText(teacherPage, 'Test student')).toBeVisible();

  await pressButton(teacherPage, 'Answered: Test student');
  await expect(studentPage.getByRole('button', { name: 'Raise hand' })).toBeVisible();
  await expect(getLastVisibleText(teacherPage, 'No raised hands')).toBeVisible();
});

test('turns the microphone on when the student accepts, and off once answered', async ({
  backend,
  openDevice,
}) => {
  const { studentPage, teacherPage } = await inviteStudent({ backend, openDevice });
  await pressDialogButton(studentPage, 'Unmute');
  await expect(getLastVisibleText(teacherPage, 'Speaking')).toBeVisible();
  await pressButton(teacherPage, 'Answered: Test student');
  await expect(studentPage.getByRole('button', { name: 'Turn mic on' })).toBeDisabled();
});

test('keeps the hand raised when the student declines to unmute', async ({
  backend,
  openDevice,
}) => {
  const { studentPage, teacherPage } = await inviteStudent({ backend, openDevice });
  await pressDialogButton(studentPage, 'Not now');
  await expect(teacherPage.getByRole('button', { name: 'Unmute: Test student' })).toBeVisible();
});

test('returns to Classes and lowers the hand on Leave', async ({ backend, openDevice }) => {
  const { studentPage, teacherPage } = await openAsBoth({ backend, openDevice });
  await pressButton(studentPage, 'Raise hand');
  await expect(getLastVisibleText(teacherPage, 'Test student')).toBeVisible();
  await pressButton(studentPage, 'Leave');
  await expect(studentPage.getByRole('heading', { name: 'Classes', exact: true })).toBeVisible();
  await expect(getLastVisibleText(teacherPage, 'No raised hands')).toBeVisible();
});

test('waits for a host who dropped out, until the host rejoins', async ({
  backend,
  openDevice,
}) => {
  const { studentPage, teacherPage } = await openAsBoth({ backend, openDevice });
  await expect(getLastVisibleText(studentPage, 'Camera is off')).toBeVisible();
  await teacherPage.reload();
  await expect(getLastVisibleText(studentPage, 'Waiting for the teacher')).toBeVisible();
  await pressButton(teacherPage, 'Return to class');
  await pressButton(teacherPage, 'Share screen');
  await expect(getLastVisibleText(studentPage, /^• /)).toBeVisible();
});

test('shows attendance, then the recording, after the teacher ends the class', async ({
  backend,
  openDevice,
}) => {
  const { studentPage, teacherPage } = await openAsBoth({ backend, openDevice });
  await pressButton(teacherPage, 'End class');
  await pressDialogButton(teacherPage, 'End for everyone');
  await expect(getLastVisibleText(studentPage, 'This class has ended')).toBeVisible();
  await expect(getLastVisibleText(studentPage, /^\d+ min · \d+%$/)).toBeVisible();
  await pressButton(studentPage, 'Watch recording');
  await expect(studentPage.getByRole('slider', { name: 'Video position' })).toBeAttached();
});

test('shows a class that started in the background as live on return', async ({
  backend,
  openDevice,
}) => {
  const classroom = await backend.createClassroom();
  const { id } = await scheduleClass(backend, classroom, { startAt: Date.now() + 5 * MINUTE_MS });
  const device = await openDevice(classroom.student);
  await expect(getLastVisibleText(device.page, 'Next class')).toBeVisible();
  // A suspended app also loses its connection.
  await device.setAppState('background');
  await device.goOffline();
  await backend.invokeAs(classroom.teacher, 'startSession', { sessionId: id });
  await device.goOnline();
  await device.setAppState('active');
  await expect(device.page.getByRole('button', { name: 'Join class' })).toBeVisible();
});

test('opens a new interval when the student reconnects after a long gap', async ({
  backend,
  openDevice,
}) => {
  const { session, student, device, getAttendance } = await openAsStudent({ backend, openDevice });
  await device.goOffline();
  await expect(getLastVisibleText(device.page, 'Reconnecting')).toBeVisible();
  const leftAt = Date.now() - 2 * MAX_HEARTBEAT_GAP_MS;
  const joinedAt = leftAt - MINUTE_MS;
  await getAttendanceReference(backend.firestore, session.id, student.id).update({
    joinedAt,
    lastSeenAt: Timestamp.fromMillis(leftAt),
  });
  await device.goOnline();
  await expect.poll(getAttendance).toMatchObject({ isPresent: true, intervals: [{ joinedAt }] });
});

test('stays present on the tablet after leaving on the phone', async ({ backend, openDevice }) => {
  const { student, studentPage, getAttendance } = await openAsStudent({ backend, openDevice });
  await joinFromHome((await openDevice(student)).page);
  await pressButton(studentPage, 'Leave');
  await waitUntil(async () => (await getAttendance())?.intervals.length);
  expect((await getAttendance())?.isPresent).toBe(true);
});

test('refuses a full room, and admits on Retry after a classmate leaves', async ({
  backend,
  openDevice,
}) => {
  const classroom = await backend.createClassroom();
  const session = await startClass(backend, classroom);
  const { page } = await openDevice(classroom.student);
  const [classmate] = await fillRoom(backend, classroom.batch, session);
  await pressButton(page, 'Join class');
  await expect(getLastVisibleText(page, 'This class is full')).toBeVisible();
  await getAttendanceReference(backend.firestore, session.id, classmate.id).update({
    isPresent: false,
  });
  await pressButton(page, 'Retry');
  await expect(page.getByRole('button', { name: 'Raise hand' })).toBeVisible();
});
