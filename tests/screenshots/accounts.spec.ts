import { TEST_LOGINS } from '../../dev/testLogins';
import { fillField, openTab, pressButton } from '../e2e/pages/account';
import { capture, expect, test } from '../support/screenshots';
import { createUniqueId } from '../support/testProject';

test('sign-in', async ({ openDevice, t }) => {
  const device = await openDevice();
  const { page } = device;
  await fillField(page, t('auth.phone.label'), `81234 ${String(Date.now()).slice(-5)}`);
  await capture(page, 'phone');
  await pressButton(page, t('auth.phone.sendCode'));
  await fillField(page, t('auth.code.label'), '000000');
  await expect(page.getByRole('alert')).toBeVisible();
  await capture(page, 'code-error');
  await pressButton(page, t('common.back'));
  await pressButton(page, t('auth.phone.useEmail'));
  await pressButton(page, t('auth.signIn.action'));
  await capture(page, 'email-errors');
  await pressButton(page, t('auth.signIn.forgotPassword'));
  await device.goOffline();
  await capture(page, 'reset-offline');
});

test('sign-up', async ({ openDevice, t }) => {
  const { page } = await openDevice();
  await pressButton(page, t('auth.phone.useEmail'));
  await pressButton(page, t('auth.signIn.createAccount'));
  await fillField(page, t('auth.email.label'), `${createUniqueId('new')}@lamplight.test`);
  await fillField(page, t('auth.email.password'), 'long enough');
  await capture(page, 'sign-up');
  await pressButton(page, t('auth.signUp.action'));
  await fillField(page, t('auth.profile.name'), 'Nila Raman');
  await capture(page, 'profile-student');
  await page.getByRole('radio', { name: t('common.roles.parent') }).click();
  await capture(page, 'profile-parent');
  await page.getByRole('radio', { name: t('common.roles.student') }).click();
  await pressButton(page, t('common.continue'));
  await expect(page.getByText(t('home.unenrolled.title'))).toBeVisible();
  await expect(page.getByRole('progressbar', { name: t('common.loading') })).toHaveCount(0);
  await capture(page, 'home-empty');
});

for (const login of [TEST_LOGINS.asha, TEST_LOGINS.meera, TEST_LOGINS.kavita]) {
  test(`home and more: ${login.role}`, async ({ openDevice, t }) => {
    const { page } = await openDevice(login);
    await expect(page.getByRole('tablist')).toBeVisible();
    await expect(page.getByRole('progressbar', { name: t('common.loading') })).toHaveCount(0);
    await capture(page, `home-${login.role}`);
    await page.mouse.move(160, 400);
    await page.mouse.wheel(0, 2000);
    await capture(page, `home-${login.role}-end`);
    await openTab(page, t('common.tabs.More'));
    await capture(page, `more-${login.role}`);
  });
}

test('settings', async ({ openDevice, t }) => {
  const { page } = await openDevice(TEST_LOGINS.asha);
  await openTab(page, t('common.tabs.More'));
  const screens = {
    'edit-profile': 'settings.editProfile',
    privacy: 'settings.links.Privacy',
    settings: 'settings.links.Settings',
  };
  for (const [name, labelKey] of Object.entries(screens)) {
    await pressButton(page, t(labelKey));
    await capture(page, name);
    await pressButton(page, t('common.back'));
  }
  await pressButton(page, t('auth.signOut.action'));
  await capture(page, 'sign-out');
});
