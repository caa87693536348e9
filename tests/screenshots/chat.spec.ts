import { MAX_MESSAGE_LENGTH } from '@lamplight/domain';
import type { Page } from '@playwright/test';
import { TEST_LOGINS } from '../../dev/testLogins';
import { choosePill, getLastVisibleText, openTab, pressButton } from '../e2e/pages/common';
import { captureLoadStates } from '../support/loadStates';
import { createChatScenario, storeMessage } from '../support/messaging';
import { capture, expect, test } from '../support/screenshots';

function openThread(page: Page, partnerName: string): Promise<void> {
  return page.getByRole('button', { name: partnerName }).click();
}

test('parent list', async ({ openDevice, t }) => {
  const { page } = await openDevice(TEST_LOGINS.sunita);
  await openTab(page, t('common.tabs.Chat'));
  await expect(getLastVisibleText(page, /^She did well/)).toBeVisible();
  await capture(page, 'list-content');
});

test('teacher', async ({ openDevice, t }) => {
  const { page } = await openDevice(TEST_LOGINS.meera);
  await openTab(page, t('common.tabs.Inbox'));
  await choosePill(page, t('home.inbox.chat'));
  await expect(getLastVisibleText(page, TEST_LOGINS.sunita.name)).toBeVisible();
  await capture(page, 'inbox-content');
  await openThread(page, TEST_LOGINS.sunita.name);
  await expect(page.getByText('She has practised')).toBeVisible();
  await capture(page, 'thread-content');
});

test('list states', async ({ backend, openDevice, t }) => {
  const device = await openDevice(await backend.createUser('parent'));
  const openScreen = (page: Page) => openTab(page, t('common.tabs.Chat'));
  // The list keeps an offline copy once it has loaded, so its empty state comes last.
  await captureLoadStates(device, t, 'list', { openScreen, reads: /chatThreads/ });
  await device.page.unrouteAll();
  await pressButton(device.page, t('common.retry'));
  await expect(getLastVisibleText(device.page, t('chat.empty.noWards.title'))).toBeVisible();
  await capture(device.page, 'list-empty');
});

test('thread states', async ({ backend, openDevice, t }) => {
  // Other specs find the seeded users by name, so these names must differ from theirs.
  const { parent, teacher, student, participants, unlinkWard } = await createChatScenario(backend, {
    teacherName: 'Leela Thomas',
    studentName: 'Asha Pillai',
    parentName: 'Geeta Pillai',
  });
  const device = await openDevice(parent);
  const { page } = device;
  await captureLoadStates(device, t, 'thread', {
    openParent: () => expect(getLastVisibleText(page, t('chat.startChat'))).toBeVisible(),
    openScreen: () => openThread(page, teacher.name),
    reads: /messages/,
  });
  await page.unrouteAll();
  await pressButton(page, t('common.retry'));
  await expect(getLastVisibleText(page, t('chat.empty.thread.title'))).toBeVisible();
  await capture(page, 'thread-empty');

  await storeMessage(backend, participants, { senderId: teacher.id, text: 'Asha did well.' });
  await expect(getLastVisibleText(page, t('chat.teacherOf', { names: 'Asha' }))).toBeVisible();
  await page.getByRole('textbox').fill('Long text. '.repeat(MAX_MESSAGE_LENGTH / 10));
  await capture(page, 'thread-too-long');

  await device.goOffline();
  await page.getByRole('textbox').fill('Thank you. Is there class tomorrow?');
  await pressButton(page, t('chat.composer.send'));
  await capture(page, 'thread-pending');

  await unlinkWard(student);
  await device.goOnline();
  await expect(getLastVisibleText(page, t('chat.statuses.failed'))).toBeVisible();
  await expect(getLastVisibleText(page, t('chat.readOnly.parent'))).toBeVisible();
  await capture(page, 'thread-read-only');
});
