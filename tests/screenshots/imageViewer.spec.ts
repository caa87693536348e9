import { TEST_LOGINS } from '../../dev/testLogins';
import { openTab, pressButton } from '../e2e/pages/common';
import { capture, expect, test } from '../support/screenshots';

test('photo of a doubt', async ({ openDevice, t }) => {
  const { page } = await openDevice(TEST_LOGINS.asha);
  await openTab(page, t('common.tabs.Doubts'));
  await pressButton(page, /^Why is this partly compensated/);
  await pressButton(page, new RegExp(t('common.image.open', { label: '.+' })));
  const dialog = page.getByRole('dialog');
  await expect(dialog.locator('img')).toBeAttached();
  await capture(page, 'viewer-content');

  await dialog.dblclick();
  await capture(page, 'viewer-zoomed');
});
