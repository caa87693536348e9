import { TEST_LOGINS } from '../../dev/testLogins';
import { expectText, pressButton } from '../e2e/pages/common';
import { captureLoadStates } from '../support/loadStates';
import { capture, test } from '../support/screenshots';
import { captureLoaded, openFeed } from '../support/studyScreenshots';

const { asha, sunita } = TEST_LOGINS;

test('feed and alert settings', async ({ openDevice, t }) => {
  const device = await openDevice(asha);
  const { page } = device;
  await openFeed(page, t);
  await expectText(page, t('notifications.invitation.title'));
  await captureLoaded(page, 'feed-invitation');
  await pressButton(page, t('notifications.invitation.action'));
  await capture(page, 'feed-content');

  await pressButton(page, t('notifications.settings.title'));
  await expectText(page, t('notifications.settings.categories'));
  await capture(page, 'alert-settings-content');
  await device.goOffline();
  await expectText(page, t('notifications.settings.offline'));
  await capture(page, 'alert-settings-offline');
});

test("a parent's feed, with alerts denied", async ({ openDevice, t }) => {
  const device = await openDevice(sunita);
  const { page } = device;
  await openFeed(page, t);
  await pressButton(page, t('notifications.invitation.action'));
  await captureLoaded(page, 'feed-parent');

  await page.evaluate(() => {
    const permissionKey = Object.keys(localStorage).find(key => key.endsWith(':notifications'));
    localStorage.setItem(permissionKey!, 'denied');
  });
  await device.setAppState('background');
  await device.setAppState('active');
  await pressButton(page, t('notifications.settings.title'));
  await expectText(page, t('notifications.denied.title'));
  await capture(page, 'alert-settings-denied');
});

test('feed: states', async ({ backend, openDevice, t }) => {
  const student = await backend.createUser('student');
  await captureLoadStates(await openDevice(student), t, 'feed', {
    openScreen: page => openFeed(page, t),
    reads: /notifications/,
  });

  const { page } = await openDevice(student);
  await openFeed(page, t);
  await expectText(page, t('notifications.empty.all.title'));
  await capture(page, 'feed-empty');
});
