import type { Page } from '@playwright/test';
import type { Backend } from '../support/backend';
import { expect, test } from '../support/e2e';
import { createLinkedParent } from '../support/parentFactory';
import { createUniqueId } from '../support/testProject';
import { getVisibleText, pressButton } from './pages/common';

async function postAnnouncement(page: Page, title: string): Promise<void> {
  await page.getByRole('radio', { name: 'Exam date' }).click();
  await page.getByRole('textbox', { name: 'Title' }).fill(title);
  await page.getByRole('textbox', { name: 'Details' }).fill('Carry your admit card.');
  await page.getByRole('button', { name: 'Post announcement' }).click();
}

async function createPostedAnnouncement(backend: Backend) {
  const classroom = await backend.createClassroom();
  await backend.invokeAs(classroom.teacher, 'saveAnnouncement', {
    announcementId: createUniqueId('announcement'),
    batchIds: [classroom.batch.id],
    category: 'special_class',
    title: 'Sunday revision',
    body: 'Join at 10 am.',
  });
  return classroom;
}

async function openMenu(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Sunday revision' }).click();
  await page.getByRole('button', { name: 'More actions' }).click();
}

test("a teacher's announcement appears on the student's Home", async ({ backend, openDevice }) => {
  const { teacher, student } = await backend.createClassroom();
  const { page: studentPage } = await openDevice(student);
  await expect(getVisibleText(studentPage, 'No announcements yet')).toBeVisible();
  const { page } = await openDevice(teacher);

  await pressButton(page, 'New announcement');
  await postAnnouncement(page, 'Prelims on Sunday');

  await studentPage.getByRole('button', { name: 'Prelims on Sunday, Exam date' }).click();
  await expect(getVisibleText(studentPage, 'Carry your admit card.')).toBeVisible();
});

test("an admin's announcement reaches a parent of the chosen batch", async ({
  backend,
  openDevice,
}) => {
  const batch = await backend.createBatch({ name: createUniqueId('Announced') });
  const { parent } = await createLinkedParent(backend, [await backend.createStudent(batch)]);
  const { page } = await openDevice(await backend.createUser('admin'));

  await page.getByRole('button', { name: 'Announce' }).click();
  await page.getByRole('checkbox', { name: batch.name }).click();
  await postAnnouncement(page, 'Prelims on Sunday');
  await expect(page.getByText('Announcement posted')).toBeVisible();

  const { page: parentPage } = await openDevice(parent);
  await parentPage.getByRole('tab', { name: 'More' }).click();
  await parentPage.getByRole('button', { name: 'Announcements' }).click();
  await expect(parentPage.getByRole('button', { name: 'Prelims on Sunday' })).toBeVisible();
});

test('the category filter hides other announcements', async ({ backend, openDevice }) => {
  const { student } = await createPostedAnnouncement(backend);
  const { page } = await openDevice(student);
  await pressButton(page, 'See all: Announcements');

  await page.getByRole('radio', { name: 'Exam date' }).click();

  await expect(page.getByText('Nothing in this category')).toBeVisible();
});

test('the author edits an announcement', async ({ backend, openDevice }) => {
  const { teacher } = await createPostedAnnouncement(backend);
  const { page } = await openDevice(teacher);
  await openMenu(page);

  await page.getByRole('button', { name: 'Edit' }).click();
  await page.getByRole('textbox', { name: 'Details' }).fill('Join at 11 am.');
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByText(/^Edited today/)).toBeVisible();
  await expect(getVisibleText(page, 'Join at 11 am.')).toBeVisible();
});

test('the author deletes an announcement', async ({ backend, openDevice }) => {
  const { teacher } = await createPostedAnnouncement(backend);
  const { page } = await openDevice(teacher);
  await openMenu(page);

  await page.getByRole('button', { name: 'Delete' }).click();
  await page
    .getByRole('dialog', { name: /Delete/ })
    .getByRole('button', { name: 'Delete' })
    .click();

  await expect(getVisibleText(page, 'No announcements yet')).toBeVisible();
});
