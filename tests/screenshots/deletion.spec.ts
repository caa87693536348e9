import { TEST_LOGINS } from '../../dev/testLogins';
import { getVisibleText, openTab, pressButton, pressDialogButton } from '../e2e/pages/common';
import { captureLoadStates } from '../support/loadStates';
import { capture, expect, test } from '../support/screenshots';

test('request', async ({ backend, openDevice, t }) => {
  const student = await backend.createUser('student');
  const { page } = await openDevice(student);
  await openTab(page, t('common.tabs.More'));
  await pressButton(page, t('settings.links.Settings'));
  await pressButton(page, t('settings.requestDeletion'));
  await expect(getVisibleText(page, t('deletion.intro.title'))).toBeVisible();
  await capture(page, 'request-content');
  await pressButton(page, t('deletion.request.action'));
  await pressDialogButton(page, t('deletion.request.confirm'));
  await expect(getVisibleText(page, t('deletion.requested.message'))).toBeVisible();
  await capture(page, 'request-sent');
  await backend.invokeAs(student, 'withdrawDeletionRequest', {});
});

test('admin', async ({ openDevice, t }) => {
  const { page } = await openDevice(TEST_LOGINS.kavita);
  await openTab(page, t('common.tabs.More'));
  await pressButton(page, t('settings.links.DeletionRequests'));
  const deleteButton = page.getByRole('button', { name: `${t('deletion.admin.complete')}:` });
  await expect(deleteButton.first()).toBeVisible();
  await capture(page, 'requests-content');
  await deleteButton.first().click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await capture(page, 'requests-confirm');
});

test('admin states', async ({ openDevice, t }) => {
  await captureLoadStates(await openDevice(TEST_LOGINS.kavita), t, 'requests', {
    openParent: page => openTab(page, t('common.tabs.More')),
    openScreen: page => pressButton(page, t('settings.links.DeletionRequests')),
    reads: /deletionRequestedAt/,
  });
});
