import { TEST_LOGINS } from '../../dev/testLogins';
import { openTab, pressButton } from '../e2e/pages/account';
import { confirmDialog, expectVisibleText } from '../e2e/pages/fees';
import { capture, expect, test } from '../support/screenshots';

test('request', async ({ backend, openDevice, t }) => {
  const student = await backend.createUser('student');
  const { page } = await openDevice(student);
  await openTab(page, t('common.tabs.More'));
  await pressButton(page, t('settings.links.Settings'));
  await pressButton(page, t('settings.requestDeletion'));
  await expectVisibleText(page, t('deletion.intro.title'));
  await capture(page, 'request');
  await pressButton(page, t('deletion.request.action'));
  await confirmDialog(page, t('deletion.request.confirm'));
  await expectVisibleText(page, t('deletion.requested.message'));
  await capture(page, 'requested');
  await backend.invokeAs(student, 'withdrawDeletionRequest', {});
});

test('admin', async ({ openDevice, t }) => {
  const { page } = await openDevice(TEST_LOGINS.kavita);
  await openTab(page, t('common.tabs.More'));
  await pressButton(page, t('settings.links.DeletionRequests'));
  const deleteButton = page.getByRole('button', { name: `${t('deletion.admin.complete')}:` });
  await expect(deleteButton.first()).toBeVisible();
  await capture(page, 'requests');
  await deleteButton.first().click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await capture(page, 'confirm');
});
