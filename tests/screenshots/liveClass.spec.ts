import { MINUTE_MS } from '@lamplight/domain';
import { TEST_LOGINS } from '../../dev/testLogins';
import {
  choosePill,
  getLastVisibleText,
  pressButton,
  pressDialogButton,
} from '../e2e/pages/common';
import { fillRoom, scheduleClass, startClass } from '../support/classFactory';
import { capture, expect, failReads, holdReads, test } from '../support/screenshots';

test('student', async ({ openDevice, t }) => {
  const { page, goOffline, goOnline } = await openDevice(TEST_LOGINS.asha);
  const release = await holdReads(page, /joinSession/);
  await pressButton(page, t('classes.actions.join'));
  await expect(getLastVisibleText(page, t('classes.live.connecting'))).toBeVisible();
  await capture(page, 'room-loading');
  await release();
  await expect(getLastVisibleText(page, t('classes.attendance.yours'))).toBeVisible();
  await capture(page, 'room-content');
  await pressButton(page, t('classes.hand.raise'));
  await expect(getLastVisibleText(page, t('classes.hand.raised.title'))).toBeVisible();
  await capture(page, 'room-hand-raised');
  await pressButton(page, t('classes.player.fullScreen'));
  const portrait = page.viewportSize()!;
  await page.setViewportSize({ width: portrait.height, height: portrait.width });
  await capture(page, 'room-full-screen');
  await pressButton(page, t('classes.player.exitFullScreen'));
  await page.setViewportSize(portrait);
  await pressButton(page, t('classes.hand.lower'));
  await goOffline();
  await expect(getLastVisibleText(page, t('classes.live.reconnecting'))).toBeVisible();
  await capture(page, 'room-reconnecting');
  await goOnline();
  await pressButton(page, t('classes.live.leave'));
});

test('host', async ({ openDevice, t }) => {
  const { page } = await openDevice(TEST_LOGINS.meera);
  await pressButton(page, t('classes.actions.resume'));
  for (const kind of ['microphone', 'camera'] as const) {
    await pressButton(page, t(`classes.tracks.${kind}.start`));
  }
  await expect(page.getByRole('button', { name: t('classes.tracks.camera.stop') })).toBeVisible();
  await choosePill(page, t('classes.host.students.title'));
  await capture(page, 'host-students');
  await pressButton(page, t('classes.tracks.screen.start'));
  await choosePill(page, t('classes.host.hands.title'));
  await expect(getLastVisibleText(page, t('classes.host.next'))).toBeVisible();
  await capture(page, 'host-hands');
  await pressButton(page, t('classes.host.end'));
  await capture(page, 'host-end');
  await pressButton(page, t('classes.host.keepTeaching'));
  await pressButton(page, t('common.back'));
  await pressButton(page, t('classes.live.leave'));
});

test('from the waiting room to the recording', async ({ backend, openDevice, t }) => {
  const teacher = await backend.createUser('teacher', { name: 'Anita Rao' });
  const batch = await backend.createBatch({ name: 'RRB Weekend', teachers: [teacher] });
  const student = await backend.createStudent(batch, { name: 'Priyadarshini Venkataraghavan' });
  await scheduleClass(backend, { batch, teacher }, { startAt: Date.now() + 10 * MINUTE_MS });
  const { page } = await openDevice(student);
  await pressButton(page, t('classes.actions.wait'));
  await expect(getLastVisibleText(page, t('classes.live.notStartedHint'))).toBeVisible();
  await capture(page, 'room-waiting');

  const { page: hostPage } = await openDevice(teacher);
  await expect(hostPage.getByRole('button', { name: t('classes.actions.start') })).toBeVisible();
  await pressButton(hostPage, t('classes.actions.start'));
  await expect(getLastVisibleText(hostPage, t('classes.host.hands.emptyTitle'))).toBeVisible();
  await capture(hostPage, 'host-empty');
  await expect(getLastVisibleText(page, t('classes.attendance.yours'))).toBeVisible();
  await pressButton(page, t('classes.hand.raise'));
  await pressButton(hostPage, `${t('classes.host.unmute')}: ${student.name}`);
  await expect(page.getByRole('dialog')).toBeVisible();
  await capture(page, 'room-invitation');
  await pressDialogButton(page, t('classes.invitation.accept'));
  await expect(getLastVisibleText(hostPage, t('classes.host.speaking'))).toBeVisible();
  await capture(page, 'room-speaking');
  await capture(hostPage, 'host-speaking');

  await pressButton(hostPage, t('classes.host.end'));
  await pressButton(hostPage, t('classes.host.endConfirm'));
  await expect(getLastVisibleText(page, t('classes.live.ended'))).toBeVisible();
  await capture(page, 'room-ended');
  await expect(getLastVisibleText(hostPage, t('classes.actions.watch'))).toBeVisible();
  await capture(hostPage, 'host-ended');
});

test('joining fails', async ({ backend, openDevice, t }) => {
  const classroom = await backend.createClassroom();
  await fillRoom(backend, classroom.batch, await startClass(backend, classroom));
  const { page, goOffline } = await openDevice(classroom.student);
  await pressButton(page, t('classes.actions.join'));
  await expect(getLastVisibleText(page, t('classes.live.full'))).toBeVisible();
  await capture(page, 'room-full');
  await failReads(page, /joinSession/);
  await pressButton(page, t('common.retry'));
  await expect(getLastVisibleText(page, t('classes.live.joinFailed'))).toBeVisible();
  await capture(page, 'room-error');
  await goOffline();
  await pressButton(page, t('common.retry'));
  await expect(getLastVisibleText(page, t('errors.offline'))).toBeVisible();
  await capture(page, 'room-offline');
});
