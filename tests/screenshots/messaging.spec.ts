import { MAX_MESSAGE_LENGTH } from '@lamplight/domain';
import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import { TEST_LOGINS } from '../../dev/testLogins';
import { createChatScenario, storeMessage } from '../support/messaging';
import { capture, expect, failReads, holdReads, test } from '../support/screenshots';

const { asha, sunita, meera, kavita } = TEST_LOGINS;

function pressButton(page: Page, name: string): Promise<void> {
  return page.getByRole('button', { name }).first().click();
}

async function scrollToButton(page: Page, name: string): Promise<void> {
  await expect(page.getByRole('button', { name })).toBeAttached();
  await waitForContent(page);
  await page
    .getByRole('button', { name })
    .evaluate(button => button.scrollIntoView({ block: 'center' }));
}

async function waitForText(page: Page, text: string): Promise<void> {
  await expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
}

async function waitForContent(page: Page): Promise<void> {
  await expect(page.getByRole('progressbar', { name: /Loading|लोड/ })).toHaveCount(0);
}

async function openAnnouncements(page: Page, t: TFunction): Promise<void> {
  await page.getByRole('tab', { name: t('common.tabs.More') }).click();
  await pressButton(page, t('settings.links.Announcements'));
}

async function sendMessage(page: Page, t: TFunction, text: string): Promise<void> {
  await page.getByRole('textbox').fill(text);
  await page.getByRole('button', { name: t('chat.composer.send'), exact: true }).click();
}

test('feed and alert settings', async ({ openDevice, t }) => {
  const { page } = await openDevice(asha);
  await pressButton(page, t('notifications.title'));
  await waitForText(page, 'Sunday revision class');
  await capture(page, 'feed-invitation');

  await pressButton(page, t('notifications.invitation.action'));
  await capture(page, 'feed');

  await pressButton(page, t('notifications.settings.title'));
  await waitForText(page, t('notifications.settings.categories'));
  await capture(page, 'alert-settings');
});

test("a parent's feed, with alerts denied", async ({ openDevice, t }) => {
  const device = await openDevice(sunita);
  const { page } = device;
  await pressButton(page, t('notifications.title'));
  await pressButton(page, t('notifications.invitation.action'));
  await waitForContent(page);
  await capture(page, 'feed-parent');

  await page.evaluate(() => {
    const permissionKey = Object.keys(localStorage).find(key => key.endsWith(':notifications'));
    localStorage.setItem(permissionKey!, 'denied');
  });
  await device.setAppState('background');
  await device.setAppState('active');
  await pressButton(page, t('notifications.settings.title'));
  await waitForText(page, t('notifications.denied.title'));
  await capture(page, 'alert-settings-denied');
});

test('feed states', async ({ backend, openDevice, t }) => {
  const { page } = await openDevice(await backend.createUser('student'));
  const releaseReads = await holdReads(page, /notifications/);
  await pressButton(page, t('notifications.title'));
  await capture(page, 'feed-loading');
  await releaseReads();
  await waitForText(page, t('notifications.empty.all.title'));
  await capture(page, 'feed-empty');

  await failReads(page, /notifications/);
  await page.getByRole('radio', { name: t('notifications.filters.unread') }).click();
  await waitForText(page, t('common.loadFailed'));
  await capture(page, 'feed-error');
});

test('reading announcements', async ({ openDevice, t }) => {
  const { page } = await openDevice(asha);
  await scrollToButton(page, 'Grand mock');
  await capture(page, 'announcements-home');

  await openAnnouncements(page, t);
  await waitForText(page, 'Kavita Iyer');
  await capture(page, 'announcements');
});

test('writing announcements', async ({ openDevice, t }) => {
  const { page } = await openDevice(kavita);
  await openAnnouncements(page, t);
  await pressButton(page, 'Grand mock');
  await waitForText(page, t('announcements.sentTo'));
  await capture(page, 'announcement');

  await pressButton(page, t('common.moreActions'));
  await pressButton(page, t('common.edit'));
  await waitForText(page, t('announcements.form.editHint'));
  await capture(page, 'announcement-edit');

  await pressButton(page, t('common.back'));
  await pressButton(page, t('common.back'));
  await pressButton(page, t('announcements.new'));
  await pressButton(page, t('announcements.form.post'));
  await waitForText(page, t('errors.required'));
  await capture(page, 'announcement-new-invalid');
});

test('chat lists', async ({ openDevice, t }) => {
  const { page } = await openDevice(sunita);
  await scrollToButton(page, meera.name);
  await capture(page, 'chat-parent-home');
  await page.getByRole('tab', { name: t('common.tabs.Chat') }).click();
  await waitForText(page, 'She did well');
  await capture(page, 'chat-list');

  const { page: teacherPage } = await openDevice(meera);
  await teacherPage.getByRole('tab', { name: t('common.tabs.Inbox') }).click();
  await teacherPage.getByRole('radio', { name: t('home.inbox.chat') }).click();
  await waitForText(teacherPage, sunita.name);
  await capture(teacherPage, 'chat-inbox');

  await pressButton(teacherPage, sunita.name);
  await waitForText(teacherPage, 'She has practised');
  await capture(teacherPage, 'chat-thread');
});

test('thread states', async ({ backend, openDevice, t }) => {
  const { parent, teacher, student, participants, unlinkWard } = await createChatScenario(backend);
  const device = await openDevice(parent);
  const { page } = device;
  await page.getByRole('tab', { name: t('common.tabs.Chat') }).click();
  await waitForText(page, t('chat.startChat'));

  const releaseReads = await holdReads(page, /messages/);
  await pressButton(page, teacher.name);
  await capture(page, 'chat-loading');
  await releaseReads();
  await waitForText(page, t('chat.empty.thread.title'));
  await capture(page, 'chat-empty');

  await storeMessage(backend, participants, { senderId: teacher.id, text: 'Asha did well.' });
  await waitForText(page, t('chat.teacherOf', { names: student.name }));
  await page.getByRole('textbox').fill('Long text. '.repeat(MAX_MESSAGE_LENGTH / 10));
  await capture(page, 'chat-too-long');

  await device.goOffline();
  await sendMessage(page, t, 'Thank you. Is there class tomorrow?');
  await capture(page, 'chat-offline');

  await unlinkWard(student);
  await device.goOnline();
  await waitForText(page, t('chat.statuses.failed'));
  await waitForText(page, t('chat.readOnly.parent'));
  await capture(page, 'chat-read-only');
});
