import { getDeletionDueAt, toIndiaDate } from '@lamplight/domain';
import type { Page } from '@playwright/test';
import { format } from 'date-fns/format';
import { expect, test } from '../support/e2e';
import { createUniqueId } from '../support/testProject';
import { getVisibleText, openTab, pressButton, pressDialogButton } from './pages/common';
import { findCard } from './pages/fees';

async function openDeletionScreen(page: Page) {
  await openTab(page, 'More');
  await pressButton(page, 'Settings');
  await pressButton(page, /^Request data deletion/);
  await expect(page.getByRole('heading', { name: 'Delete my data' })).toBeVisible();
}

async function openRequestList(page: Page) {
  await openTab(page, 'More');
  await pressButton(page, 'Deletion requests');
}

function formatDate(time: number) {
  return format(toIndiaDate(time), 'd MMM');
}

test("acceptance 12: a request appears in the admin's list with its dates", async ({
  backend,
  openDevice,
}) => {
  const student = await backend.createUser('student', { name: createUniqueId('Student') });
  const { page } = await openDevice(student);
  await openDeletionScreen(page);
  await pressButton(page, 'Request data deletion');
  await pressDialogButton(page, 'Send request');
  await expect(getVisibleText(page, /^Your data will be deleted by/)).toBeVisible();

  const { page: adminPage } = await openDevice(await backend.createUser('admin'));
  await openRequestList(adminPage);

  const profile = await backend.firestore.doc(`users/${student.id}`).get();
  const requestedAt = profile.get('deletionRequestedAt');
  const card = findCard(adminPage, student.name);
  await expect(card.getByLabel(`Requested: ${formatDate(requestedAt)}`)).toBeVisible();
  await expect(
    card.getByLabel(`Due by: ${formatDate(getDeletionDueAt(requestedAt))}`),
  ).toBeVisible();
});

test('a user withdraws a request', async ({ backend, openDevice }) => {
  const parent = await backend.createUser('parent', { deletionRequestedAt: Date.now() });
  const { page } = await openDevice(parent);
  await openDeletionScreen(page);

  await pressButton(page, 'Withdraw request');

  await expect(getVisibleText(page, "You're in control")).toBeVisible();
});

test('completing a request signs the user out', async ({ backend, openDevice }) => {
  const { batch } = await backend.createClassroom();
  const name = createUniqueId('Student');
  // The oldest request comes first, whatever other tests have added.
  const student = await backend.createStudent(batch, { name, deletionRequestedAt: 1 });
  const { page: studentPage } = await openDevice(student);
  await expect(studentPage.getByRole('tab', { name: 'Home' })).toBeVisible();
  const { page } = await openDevice(await backend.createUser('admin'));
  await openRequestList(page);

  await pressButton(page, `Delete data: ${name}`);
  await pressDialogButton(page, 'Delete for good');

  await expect(page.getByRole('button', { name: `View: ${name}` })).toBeHidden();
  await expect(studentPage.getByRole('button', { name: 'Send code' })).toBeVisible();
});
