import { TEST_LOGINS } from '../../dev/testLogins';
import { openTab } from '../e2e/pages/common';
import { capture, expect, failReads, holdReads, test } from '../support/screenshots';

// A parent's Home is in parents.spec.ts.
const HOME_LOGINS = [TEST_LOGINS.asha, TEST_LOGINS.meera, TEST_LOGINS.kavita];
const HOME_READS =
  /sessions|tests|attempts|assignments|submissions|invoices|announcements|enrolments|doubts|chatThreads|contactDetails|deletionRequests/;

for (const login of HOME_LOGINS) {
  const name = `home-${login.role}`;

  test(`home: ${login.role}`, async ({ openDevice }) => {
    const { page } = await openDevice(login);
    await capture(page, name);
    await page.mouse.move(page.viewportSize()!.width / 2, 400);
    await page.mouse.wheel(0, 2000);
    await capture(page, `${name}-end`);
  });

  // Home opens with the app, so each state needs a restart, which captureLoadStates does not give.
  test(`home states: ${login.role}`, async ({ openDevice, t }) => {
    const device = await openDevice(login);
    const { page } = device;

    await device.closeApp();
    const releaseReads = await holdReads(page, HOME_READS);
    await device.restartApp();
    await expect(page.getByRole('progressbar', { name: t('common.loading') })).not.toHaveCount(0);
    await capture(page, `${name}-loading`);

    await device.closeApp();
    await releaseReads();
    await device.goOffline();
    await device.restartApp();
    await device.waitForHome();
    await capture(page, `${name}-offline`);

    await device.closeApp();
    await device.goOnline();
    await failReads(page, HOME_READS);
    await device.restartApp();
    await device.waitForHome();
    await capture(page, `${name}-error`);
  });
}

for (const role of ['student', 'teacher'] as const) {
  test(`home without a batch: ${role}`, async ({ backend, openDevice }) => {
    const user = await backend.createUser(role, { name: 'लक्ष्मीप्रियदर्शिनी वेंकटरामन' });
    const { page } = await openDevice(user);
    await capture(page, `home-${role}-empty`);
  });
}

for (const login of [...HOME_LOGINS, TEST_LOGINS.sunita]) {
  test(`more: ${login.role}`, async ({ openDevice, t }) => {
    const { page } = await openDevice(login);
    await openTab(page, t('common.tabs.More'));
    await expect(page.getByRole('button', { name: t('settings.editProfile') })).toBeVisible();
    await capture(page, `more-${login.role}`);
  });
}
