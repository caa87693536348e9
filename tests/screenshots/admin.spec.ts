import { TEST_LOGINS } from '../../dev/testLogins';
import { fillField, openTab, pressButton } from '../e2e/pages/account';
import { captureLoadStates } from '../support/loadStates';
import { capture, expect, test } from '../support/screenshots';

test('batches', async ({ openDevice, t }) => {
  const { page } = await openDevice(TEST_LOGINS.kavita);
  await openTab(page, t('common.tabs.Batches'));
  await expect(page.getByText('NORCET Morning')).toBeVisible();
  await capture(page, 'batches');
  await pressButton(page, /^NORCET Morning/);
  await expect(page.getByText('Asha Verma')).toBeAttached();
  await capture(page, 'batch');
  await pressButton(page, t('admin.batches.edit'));
  await expect(page.getByRole('checkbox', { name: 'Meera Nair' })).toBeVisible();
  await capture(page, 'batch-editor');
  await pressButton(page, t('common.back'));
  await pressButton(page, t('admin.enrolment.addStudents'));
  await expect(page.getByText('Nandini Hegde').last()).toBeVisible();
  await capture(page, 'add-students');
  await pressButton(page, t('admin.bulk.title'));
  await capture(page, 'paste-list');
  await fillField(page, t('admin.bulk.label'), '98765 43210\nRavi, 98765\n6111111111');
  await pressButton(page, t('admin.bulk.action'));
  await expect(page.getByText(t('admin.bulk.needAttention'))).toBeVisible();
  await capture(page, 'paste-results');
});

test('courses', async ({ openDevice, t }) => {
  const { page } = await openDevice(TEST_LOGINS.kavita);
  await openTab(page, t('common.tabs.Batches'));
  await page.getByRole('radio', { name: t('admin.courses.title') }).click();
  const courseRow = page.getByRole('button', { name: /^NORCET complete course/ });
  await expect(courseRow).toBeVisible();
  await capture(page, 'courses');
  await courseRow.click();
  await capture(page, 'course-editor');
});

test('people', async ({ openDevice, t }) => {
  const { page } = await openDevice(TEST_LOGINS.kavita);
  await openTab(page, t('common.tabs.People'));
  await expect(page.getByRole('button', { name: /^Nandini Hegde/ })).toBeVisible();
  await capture(page, 'people');
  await fillField(page, t('admin.people.search'), 'qq');
  await expect(page.getByText(t('admin.people.noMatch.title'))).toBeVisible();
  await capture(page, 'people-empty');
  await fillField(page, t('admin.people.search'), 'verma');
  await pressButton(page, /^Asha Verma/);
  await expect(page.getByText('NORCET Morning')).toBeVisible();
  await capture(page, 'person');
  await pressButton(page, new RegExp(`^${t('admin.person.role')}:`));
  await capture(page, 'person-role');
});

test('batches states', async ({ openDevice, t }) => {
  await captureLoadStates(await openDevice(TEST_LOGINS.kavita), t, 'batches', {
    openScreen: page => openTab(page, t('common.tabs.Batches')),
    reads: /batches/,
  });
});
