import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import { TEST_LOGINS } from '../../dev/testLogins';
import { expectText, fillField, openTab, pressButton } from '../e2e/pages/common';
import { captureLoadStates } from '../support/loadStates';
import { capture, test } from '../support/screenshots';
import { captureLoaded, captureTargetStates } from '../support/studyScreenshots';

const { kavita } = TEST_LOGINS;

async function openAnnouncements(page: Page, t: TFunction): Promise<void> {
  await openTab(page, t('common.tabs.More'));
  await pressButton(page, new RegExp(`^${t('settings.links.Announcements')}`));
}

test('reading and writing', async ({ openDevice, t }) => {
  const device = await openDevice(kavita);
  const { page } = device;
  await openAnnouncements(page, t);
  await expectText(page, kavita.name);
  await captureLoaded(page, 'announcements-content');
  await pressButton(page, /^Grand mock/);
  await expectText(page, t('announcements.sentTo'));
  await capture(page, 'announcement-content');

  await pressButton(page, t('common.moreActions'));
  await pressButton(page, t('common.edit'));
  await expectText(page, t('announcements.form.editHint'));
  await capture(page, 'editor-content');
  await pressButton(page, t('common.back'));
  await pressButton(page, t('common.back'));

  await pressButton(page, t('announcements.new'));
  await pressButton(page, t('announcements.form.post'));
  await expectText(page, t('errors.required'));
  await capture(page, 'editor-invalid');

  await fillField(page, t('announcements.form.title'), 'Admit cards are out');
  await fillField(page, t('announcements.form.body'), 'Download yours before Friday.');
  await page.getByRole('checkbox', { name: t('announcements.form.allBatches') }).click();
  await device.goOffline();
  await pressButton(page, t('announcements.form.post'));
  await expectText(page, t('errors.offline'));
  await capture(page, 'editor-offline-save');
});

test('announcements: states', async ({ backend, openDevice, t }) => {
  const { teacher } = await backend.createClassroom();
  await captureLoadStates(await openDevice(teacher), t, 'announcements', {
    openScreen: page => openAnnouncements(page, t),
    reads: /announcements/,
  });

  const { page } = await openDevice(teacher);
  await openAnnouncements(page, t);
  await expectText(page, t('announcements.empty.title'));
  await captureLoaded(page, 'announcements-empty');
});

test('announcement: states', ({ backend, openDevice, t }) =>
  captureTargetStates({ backend, openDevice, t }, 'announcement', 'announcement_posted'));

test('editor: states', async ({ backend, openDevice, t }) => {
  await captureLoadStates(await openDevice(kavita), t, 'editor', {
    openParent: page => openAnnouncements(page, t),
    openScreen: page => pressButton(page, t('announcements.new')),
    reads: /batches/,
  });

  const { page } = await openDevice(await backend.createUser('teacher'));
  await pressButton(page, t('announcements.new'));
  await expectText(page, t('announcements.form.noBatches.teacher'));
  await capture(page, 'editor-empty');
});
