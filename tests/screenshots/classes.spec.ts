import { DAY_MS, getIndiaDayStart, HOUR_MS } from '@lamplight/domain';
import { TEST_LOGINS } from '../../dev/testLogins';
import { fillField, openTab, pressButton } from '../e2e/pages/account';
import { choosePill, getVisibleText, pickValue, pressDialogButton } from '../e2e/pages/classes';
import { scheduleClass } from '../support/classFactory';
import { capture, expect, failReads, holdReads, test } from '../support/screenshots';

const LIVE_TITLE = 'Shock: types and first response';

test('student lists', async ({ openDevice, t }) => {
  const { page } = await openDevice(TEST_LOGINS.asha);
  await expect(getVisibleText(page, LIVE_TITLE)).toBeVisible();
  await capture(page, 'student-home');
  await openTab(page, t('common.tabs.Classes'));
  await expect(getVisibleText(page, 'Stages of labour')).toBeVisible();
  await capture(page, 'upcoming');
  await pressButton(page, /^Mock test discussion/);
  await expect(getVisibleText(page, 'Meera Nair')).toBeVisible();
  await capture(page, 'detail-scheduled');
  await pressButton(page, t('common.back'));
  await choosePill(page, t('classes.sections.live'));
  await capture(page, 'live-now');
  await pressButton(page, t('classes.attendance.title'));
  await expect(getVisibleText(page, t('classes.attendance.held'))).toBeVisible();
  await capture(page, 'attendance');
  await pressButton(page, /^Asthma and COPD/);
  await expect(getVisibleText(page, t('classes.attendance.yours'))).toBeVisible();
  await capture(page, 'detail-recorded');
});

test('list states', async ({ backend, openDevice, t }) => {
  const { student } = await backend.createClassroom();
  const { page, goOffline, goOnline } = await openDevice(student);
  await expect(getVisibleText(page, t('classes.upcoming.emptyTitle'))).toBeVisible();
  await capture(page, 'student-home-empty');
  const release = await holdReads(page, /sessions/);
  await openTab(page, t('common.tabs.Classes'));
  await capture(page, 'upcoming-loading');
  await release();
  await expect(page.getByRole('heading', { name: t('classes.upcoming.emptyTitle') })).toBeVisible();
  await capture(page, 'upcoming-empty');
  await choosePill(page, t('classes.sections.live'));
  await capture(page, 'live-now-empty');
  const restore = await failReads(page, /sessions/);
  await choosePill(page, t('classes.sections.recorded'));
  await expect(getVisibleText(page, t('common.loadFailed'))).toBeVisible();
  await capture(page, 'recorded-error');
  await restore();
  await goOffline();
  await pressButton(page, t('classes.attendance.title'));
  await capture(page, 'attendance-offline');
  await goOnline();
  await expect(getVisibleText(page, t('classes.attendance.emptyTitle'))).toBeVisible();
  await capture(page, 'attendance-empty');
});

test('recording', async ({ openDevice, t }) => {
  const { page } = await openDevice(TEST_LOGINS.asha);
  await openTab(page, t('common.tabs.Classes'));
  await choosePill(page, t('classes.sections.recorded'));
  await pressButton(page, /^Stroke and raised ICP/);
  await pressButton(page, t('classes.player.pause'));
  await page.getByRole('slider').click();
  await capture(page, 'player');
  await page.getByRole('button', { name: t('classes.player.speed') }).click();
  await capture(page, 'player-speed');
  await pressButton(page, t('common.close'));
  await pressButton(page, t('classes.player.fullScreen'));
  const portrait = page.viewportSize()!;
  await page.setViewportSize({ width: portrait.height, height: portrait.width });
  await expect(page.getByRole('slider')).toBeVisible();
  await capture(page, 'player-full-screen');
  await pressButton(page, t('classes.player.exitFullScreen'));
  await page.setViewportSize(portrait);
  await pressButton(page, t('common.back'));
  await capture(page, 'recorded');
  await page.route(/\.mp4/, route => route.abort());
  await pressButton(page, /^Diabetes and insulin/);
  await expect(getVisibleText(page, t('classes.player.failed'))).toBeVisible();
  await capture(page, 'player-error');
});

test('scheduling', async ({ openDevice, t }) => {
  const { page } = await openDevice(TEST_LOGINS.meera);
  await expect(getVisibleText(page, LIVE_TITLE)).toBeVisible();
  await capture(page, 'teacher-home');
  await openTab(page, t('common.tabs.Classes'));
  await expect(getVisibleText(page, 'Stages of labour')).toBeVisible();
  await capture(page, 'teacher-upcoming');
  await pressButton(page, t('classes.schedule.title'));
  await pressButton(page, t('classes.schedule.submit'));
  await expect(page.getByRole('alert').first()).toBeVisible();
  await capture(page, 'schedule-invalid');

  await fillField(page, t('classes.schedule.topic'), 'Pharmacology revision');
  await page.getByRole('button', { name: `${t('common.batch')}:` }).click();
  await choosePill(page, 'NORCET Morning');
  const startAt = getIndiaDayStart(Date.now()) + DAY_MS + 19 * HOUR_MS;
  const startLabel = t('classes.schedule.start');
  await pickValue(page, `${startLabel}, ${t('common.date')}`, 'Date', startAt);
  await pickValue(page, `${startLabel}, ${t('common.timeOfDay')}`, 'Time', startAt);
  await page.getByRole('switch', { name: t('classes.schedule.weekly') }).click();
  for (const index of [0, 1]) {
    await page.getByRole('checkbox', { checked: false }).nth(index).click();
  }
  const clashTitle = getVisibleText(page, t('classes.schedule.clash', { count: 1 }));
  await expect(clashTitle).toBeVisible();
  await getVisibleText(page, t('classes.schedule.showAllDates')).scrollIntoViewIfNeeded();
  await capture(page, 'schedule-series');
});

test('cancelled class', async ({ backend, openDevice, t }) => {
  const classroom = await backend.createClassroom();
  const { title } = await scheduleClass(backend, classroom);
  const { page } = await openDevice(classroom.teacher);
  await expect(getVisibleText(page, title)).toBeVisible();
  await capture(page, 'home-next-class');
  await pressButton(page, new RegExp(`^${title}`));
  await pressButton(page, t('classes.cancel.title'));
  await capture(page, 'cancel-confirmation');
  await pressDialogButton(page, t('classes.cancel.single.confirm'));
  await expect(getVisibleText(page, t('classes.detail.cancelled.teacher'))).toBeVisible();
  await capture(page, 'detail-cancelled');
});

test('editing', async ({ openDevice, t }) => {
  const { page } = await openDevice(TEST_LOGINS.meera);
  await openTab(page, t('common.tabs.Classes'));
  await page.getByRole('radio').nth(10).click();
  await page
    .getByRole('button', { name: /9:00 am/ })
    .first()
    .click();
  await expect(getVisibleText(page, t('classes.detail.weekly'))).toBeVisible();
  await capture(page, 'teacher-detail');
  await pressButton(page, t('classes.edit.title'));
  await capture(page, 'edit-scope');
  await pressButton(page, t('classes.scopes.following'));
  await expect(getVisibleText(page, t('classes.edit.seriesHint'))).toBeVisible();
  await capture(page, 'edit');
});

test('teacher attendance', async ({ openDevice, t }) => {
  const { page } = await openDevice(TEST_LOGINS.meera);
  await openTab(page, t('common.tabs.Classes'));
  await pressButton(page, t('classes.attendance.title'));
  await choosePill(page, 'NORCET Morning');
  await expect(getVisibleText(page, '42')).toBeVisible();
  await capture(page, 'batch-attendance');
  await page
    .getByRole('button', { name: /\d+ (of|में से) \d+/ })
    .first()
    .click();
  await expect(getVisibleText(page, t('classes.attendance.held'))).toBeVisible();
  await capture(page, 'attendance-low');
  await pressButton(page, t('common.back'));
  await choosePill(page, t('classes.attendance.groupings.classes'));
  await expect(getVisibleText(page, 'Asthma and COPD')).toBeVisible();
  await capture(page, 'batch-attendance-classes');
  await pressButton(page, /^Asthma and COPD/);
  await choosePill(page, t('classes.attendance.missed'));
  await expect(getVisibleText(page, 'Asha Verma')).toBeVisible();
  await capture(page, 'class-attendance');
});
