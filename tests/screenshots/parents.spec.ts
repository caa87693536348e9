import { TEST_LOGINS } from '../../dev/testLogins';
import { fillField, openTab, pressButton } from '../e2e/pages/common';
import { captureLoadStates } from '../support/loadStates';
import { createLinkedParent } from '../support/parentFactory';
import { capture, expect, test } from '../support/screenshots';

test('home', async ({ openDevice, t }) => {
  const { page } = await openDevice(TEST_LOGINS.sunita);
  await expect(page.getByRole('heading', { name: t('parents.home.recentScores') })).toBeVisible();
  await capture(page, 'home-content');
  await page
    .getByRole('heading', { name: t('parents.home.teachers', { name: 'Asha' }) })
    .evaluate(heading => heading.scrollIntoView());
  await capture(page, 'home-teachers');
});

test('first ward', async ({ backend, openDevice, t }) => {
  const { page, goOffline } = await openDevice(
    await backend.createUser('parent', { name: 'Imran Khan' }),
  );
  await expect(page.getByText(t('parents.home.noWardsTitle'))).toBeVisible();
  await capture(page, 'home-empty');
  await pressButton(page, t('parents.home.enterCode'));
  await expect(page.getByText(t('parents.addWard.codeHint'))).toBeVisible();
  await capture(page, 'add-ward-content');
  await fillField(page, t('parents.addWard.code'), 'ABCD 2345');
  await pressButton(page, t('parents.addWard.action'));
  await expect(page.getByText(t('errors.link_code_invalid'))).toBeVisible();
  await capture(page, 'add-ward-invalid');
  await goOffline();
  await pressButton(page, t('parents.addWard.action'));
  await expect(page.getByText(t('errors.offline'))).toBeVisible();
  await capture(page, 'add-ward-offline');
});

test('ward without scores', async ({ backend, openDevice, t }) => {
  const { batch } = await backend.createClassroom();
  const ward = await backend.createStudent(batch, { name: 'Nila Raman' });
  const sibling = await backend.createUser('student', { name: 'प्रियदर्शिनी रमन' });
  const { parent } = await createLinkedParent(backend, [ward, sibling], { name: 'Latha Raman' });
  const device = await openDevice(parent);
  const { page } = device;
  await expect(page.getByText(t('parents.home.noScoresTitle'))).toBeVisible();
  await capture(page, 'home-no-scores');
  await page.getByRole('radio', { name: 'प्रियदर्शिनी' }).click();
  await expect(page.getByText(t('parents.home.notEnrolledMessage'))).toBeVisible();
  await capture(page, 'home-not-enrolled');
  await captureLoadStates(device, t, 'home', {
    openScreen: device.restartApp,
    reads: /parentLinks/,
  });
});

test('links', async ({ backend, openDevice, t }) => {
  const student = await backend.createUser('student', { name: 'Nila Raman' });
  await createLinkedParent(backend, [student], { name: 'Latha Raman' });
  const { page } = await openDevice(TEST_LOGINS.kavita);
  await openTab(page, t('common.tabs.People'));
  await fillField(page, t('admin.people.search'), student.email);
  await expect(page.getByRole('button', { name: /^Nila Raman/ })).toHaveCount(1);
  await pressButton(page, /^Nila Raman/);
  await pressButton(page, t('parents.links.issue'));
  await expect(page.getByText(/^\w{4} \w{4}$/).last()).toBeVisible();
  await page.getByRole('button', { name: t('parents.links.issue') }).scrollIntoViewIfNeeded();
  await capture(page, 'links-content');
  await pressButton(page, t('parents.links.unlinkLabel', { name: 'Latha Raman' }));
  await capture(page, 'links-unlink');
});
