import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import { TEST_LOGINS } from '../../dev/testLogins';
import { choosePill, getLastVisibleText, openTab, pressButton } from '../e2e/pages/common';
import { recordClass } from '../support/classFactory';
import { captureLoadStates } from '../support/loadStates';
import { capture, expect, test } from '../support/screenshots';

async function openAttendance(page: Page, t: TFunction): Promise<void> {
  await openTab(page, t('common.tabs.Classes'));
  await pressButton(page, t('classes.attendance.title'));
}

test('student', async ({ openDevice, t }) => {
  const { page } = await openDevice(TEST_LOGINS.asha);
  await openAttendance(page, t);
  await expect(getLastVisibleText(page, t('classes.attendance.held'))).toBeVisible();
  await capture(page, 'attendance-content');
  await pressButton(page, /^Asthma and COPD/);
  await expect(getLastVisibleText(page, t('classes.attendance.yours'))).toBeVisible();
  await capture(page, 'detail-recorded');
});

test('teacher', async ({ openDevice, t }) => {
  const { page } = await openDevice(TEST_LOGINS.meera);
  await openAttendance(page, t);
  await choosePill(page, 'NORCET Morning');
  await expect(getLastVisibleText(page, t('classes.attendance.average'))).toBeVisible();
  const studentRow = page.getByRole('button', { name: /\d+ (of|में से) \d+/ }).first();
  await expect(studentRow).toBeVisible();
  await capture(page, 'batch-attendance-students');
  await studentRow.click();
  await expect(getLastVisibleText(page, t('classes.attendance.held'))).toBeVisible();
  await capture(page, 'attendance-low');
  await pressButton(page, t('common.back'));
  await choosePill(page, t('classes.attendance.groupings.classes'));
  await expect(getLastVisibleText(page, 'Asthma and COPD')).toBeVisible();
  await capture(page, 'batch-attendance-classes');
  await pressButton(page, /^Asthma and COPD/);
  await choosePill(page, t('classes.attendance.missed'));
  await expect(getLastVisibleText(page, 'Asha Verma')).toBeVisible();
  await capture(page, 'class-attendance-content');
});

for (const [role, name] of [
  ['student', 'attendance'],
  ['teacher', 'batch-attendance'],
] as const) {
  test(`${name} states`, async ({ backend, openDevice, t }) => {
    const device = await openDevice((await backend.createClassroom())[role]);
    await openAttendance(device.page, t);
    await expect(getLastVisibleText(device.page, t('classes.attendance.emptyTitle'))).toBeVisible();
    await capture(device.page, `${name}-empty`);
    await device.restartApp();
    await captureLoadStates(device, t, name, {
      openScreen: page => openAttendance(page, t),
      reads: /attendance|enrolments/,
    });
  });
}

test('class-attendance states', async ({ backend, openDevice, t }) => {
  const classroom = await backend.createClassroom();
  const { title } = await recordClass(backend, classroom);
  const device = await openDevice(classroom.teacher);
  async function openParent(page: Page): Promise<void> {
    await openAttendance(page, t);
    await choosePill(page, t('classes.attendance.groupings.classes'));
    await expect(getLastVisibleText(page, title)).toBeVisible();
  }
  const openScreen = (page: Page) => pressButton(page, new RegExp(`^${title}`));

  await openParent(device.page);
  await openScreen(device.page);
  await expect(
    getLastVisibleText(device.page, t('classes.attendance.nobody.attended')),
  ).toBeVisible();
  await capture(device.page, 'class-attendance-empty');
  await device.restartApp();
  await captureLoadStates(device, t, 'class-attendance', {
    openParent,
    openScreen,
    reads: /attendance/,
  });
});
