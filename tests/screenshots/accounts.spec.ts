import { MAX_OTP_FAILURE_COUNT } from '@lamplight/domain';
import { randomInt } from 'node:crypto';
import { TEST_LOGINS, TEST_PASSWORD } from '../../dev/testLogins';
import { fillField, getVisibleText, openTab, pressButton } from '../e2e/pages/common';
import { openEmailLink } from '../e2e/pages/account';
import { getSmsCode } from '../support/e2e';
import { capture, expect, failReads, holdReads, test } from '../support/screenshots';
import { createUniqueId } from '../support/testProject';

test('phone sign-in', async ({ openDevice, t }) => {
  const device = await openDevice();
  const { page } = device;
  await fillField(page, t('auth.phone.label'), '12345');
  await pressButton(page, t('auth.phone.sendCode'));
  await expect(getVisibleText(page, t('errors.phone_invalid'))).toBeVisible();
  await capture(page, 'phone-invalid');

  const digits = `8${randomInt(100_000_000, 999_999_999)}`;
  await fillField(page, t('auth.phone.label'), digits);
  await capture(page, 'phone-content');
  await device.goOffline();
  await pressButton(page, t('auth.phone.sendCode'));
  await expect(getVisibleText(page, t('errors.offline'))).toBeVisible();
  await capture(page, 'phone-offline');
  await device.goOnline();
  await expect(page.getByText(t('auth.offline'))).toBeHidden();

  await pressButton(page, t('auth.phone.sendCode'));
  await fillField(page, t('auth.code.label'), '482');
  await capture(page, 'code-content');
  const wrongCode = (await getSmsCode(`+91${digits}`)) === '000000' ? '111111' : '000000';
  for (let count = MAX_OTP_FAILURE_COUNT - 1; count > 0; count--) {
    await fillField(page, t('auth.code.label'), wrongCode);
    await expect(getVisibleText(page, t('errors.code_incorrect', { count }))).toBeVisible();
  }
  await capture(page, 'code-error');
  await fillField(page, t('auth.code.label'), wrongCode);
  await expect(getVisibleText(page, t('errors.phone_locked', { minutes: 15 }))).toBeVisible();
  await capture(page, 'code-locked');
});

test('email sign-in', async ({ openDevice, t }) => {
  const { page } = await openDevice();
  await pressButton(page, t('auth.phone.useEmail'));
  await pressButton(page, t('auth.signIn.action'));
  await capture(page, 'email-invalid');
  await fillField(page, t('auth.email.label'), 'nobody@lamplight.test');
  await fillField(page, t('auth.email.password'), 'incorrect');
  await pressButton(page, t('auth.signIn.action'));
  await expect(getVisibleText(page, t('errors.credentials_invalid'))).toBeVisible();
  await capture(page, 'email-error');
  await pressButton(page, t('auth.signIn.forgotPassword'));
  await capture(page, 'reset-content');
  await pressButton(page, t('auth.reset.action'));
  await expect(getVisibleText(page, t('auth.reset.sentTitle'))).toBeVisible();
  await capture(page, 'reset-sent');
});

test('sign-up', async ({ openDevice, t }) => {
  const device = await openDevice();
  const { page } = device;
  const email = `${createUniqueId('new')}@lamplight.test`;
  await pressButton(page, t('auth.phone.useEmail'));
  await pressButton(page, t('auth.signIn.createAccount'));
  await fillField(page, t('auth.email.label'), email);
  await fillField(page, t('auth.email.password'), TEST_PASSWORD);
  await capture(page, 'sign-up-content');
  await pressButton(page, t('auth.signUp.action'));
  await expect(getVisibleText(page, t('auth.verifyEmail.sentTitle'))).toBeVisible();
  await capture(page, 'verify-email-content');
  await openEmailLink(email);
  await pressButton(page, t('auth.verifyEmail.action'));

  await fillField(page, t('auth.profile.name'), 'Nila Raman');
  await capture(page, 'profile-student');
  await page.getByRole('radio', { name: t('common.roles.parent') }).click();
  await capture(page, 'profile-parent');
  await device.goOffline();
  await pressButton(page, t('common.continue'));
  await expect(getVisibleText(page, t('errors.offline'))).toBeVisible();
  await capture(page, 'profile-offline');
});

test('first profile load', async ({ backend, openDevice, t }) => {
  const student = await backend.createUser('student');
  const device = await openDevice();
  const { page } = device;
  await pressButton(page, t('auth.phone.useEmail'));
  await fillField(page, t('auth.email.label'), student.email);
  await fillField(page, t('auth.email.password'), TEST_PASSWORD);
  const releaseReads = await holdReads(page, /users/);
  await pressButton(page, t('auth.signIn.action'));
  await expect(page.getByRole('progressbar', { name: t('common.loading') })).toBeVisible();
  await capture(page, 'first-load-loading');
  await device.goOffline();
  await expect(getVisibleText(page, t('common.offline.title'))).toBeVisible();
  await capture(page, 'first-load-offline');

  await device.closeApp();
  await releaseReads();
  await device.goOnline();
  await failReads(page, /users/);
  await device.restartApp();
  await expect(getVisibleText(page, t('common.loadFailed'))).toBeVisible();
  await capture(page, 'first-load-error');
});

test('settings', async ({ openDevice, t }) => {
  const { page } = await openDevice(TEST_LOGINS.asha);
  await openTab(page, t('common.tabs.More'));
  await pressButton(page, t('settings.links.Privacy'));
  await capture(page, 'privacy-content');
  await pressButton(page, t('common.back'));
  await pressButton(page, t('settings.links.Settings'));
  await capture(page, 'settings-content');
  await pressButton(page, t('auth.signOut.action'));
  await capture(page, 'sign-out-confirm');
});

test('edit profile', async ({ openDevice, t }) => {
  const device = await openDevice(TEST_LOGINS.asha);
  const { page } = device;
  await openTab(page, t('common.tabs.More'));
  await pressButton(page, t('settings.editProfile'));
  await capture(page, 'edit-profile-content');
  await fillField(page, t('auth.profile.name'), '');
  await device.goOffline();
  await pressButton(page, t('common.save'));
  await expect(getVisibleText(page, t('errors.required'))).toBeVisible();
  await capture(page, 'edit-profile-invalid');
});
