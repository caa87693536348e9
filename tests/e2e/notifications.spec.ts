import type { Page } from '@playwright/test';
import { getPushTokens } from '../../functions/src/notifications/pushTokens';
import type { Backend } from '../support/backend';
import { expect, test, waitUntil } from '../support/e2e';
import type { Classroom } from '../support/factories';
import { enqueueEvent, waitForFeedItems } from '../support/messaging';
import { createUniqueId } from '../support/testProject';
import { getVisibleText } from './pages/common';
import { getBell } from './pages/messaging';

function announce(backend: Backend, { teacher, batch }: Classroom, title: string): Promise<void> {
  return backend.invokeAs(teacher, 'saveAnnouncement', {
    announcementId: createUniqueId('announcement'),
    batchIds: [batch.id],
    category: 'general',
    title,
    body: `Details of ${title}`,
  });
}

async function countTokens({ firestore }: Backend, user: { id: string }): Promise<number> {
  return (await getPushTokens(firestore, [user.id])).get(user.id)?.length ?? 0;
}

async function turnOnAlerts(backend: Backend, page: Page, user: { id: string }): Promise<void> {
  await getBell(page).click();
  await page.getByRole('button', { name: 'Turn on alerts' }).click();
  await waitUntil(async () => (await countTokens(backend, user)) === 1);
}

test.describe('the feed', () => {
  test('an item opens its screen and becomes read', async ({ backend, openDevice }) => {
    const classroom = await backend.createClassroom();
    await announce(backend, classroom, 'Holiday');
    await waitForFeedItems(backend, classroom.student);
    const { page } = await openDevice(classroom.student);

    await page.getByRole('button', { name: 'Notifications, 1 unread' }).click();
    await page.getByRole('button', { name: /^Unread, Announcement, Holiday/ }).click();
    await expect(page.getByRole('heading', { name: 'Holiday' })).toBeVisible();
    await page.getByRole('button', { name: 'Back' }).click();

    await expect(page.getByRole('button', { name: /^Announcement, Holiday/ })).toBeVisible();
  });

  test('Mark all read empties the Unread filter', async ({ backend, openDevice }) => {
    const classroom = await backend.createClassroom();
    await announce(backend, classroom, 'Holiday');
    await announce(backend, classroom, 'Revision');
    await waitForFeedItems(backend, classroom.student, 2);
    const { page } = await openDevice(classroom.student);
    await page.getByRole('button', { name: 'Notifications, 2 unread' }).click();
    await page.getByRole('radio', { name: 'Unread' }).click();

    await page.getByRole('button', { name: 'Mark all read' }).click();

    await expect(page.getByText("You're all caught up")).toBeVisible();
  });

  test('scrolling loads older items', async ({ backend, openDevice }) => {
    const student = await backend.createUser('student');
    for (let index = 1; index <= 25; index += 1) {
      await enqueueEvent(backend, {
        id: createUniqueId('event'),
        audience: { type: 'users', userIds: [student.id] },
        content: { kind: 'course_added', refId: 'course', title: `Course ${index}` },
      });
    }
    await waitForFeedItems(backend, student, 25);
    const { page } = await openDevice(student);
    await page.getByRole('button', { name: 'Notifications, 9+ unread' }).click();
    await getVisibleText(page, 'Course 25').hover();

    await expect(async () => {
      await page.mouse.wheel(0, 800);
      await expect(getVisibleText(page, 'Course 1')).toBeInViewport({ timeout: 500 });
    }).toPass();
  });

  test('an enrolment opens the Classes tab', async ({ backend, openDevice }) => {
    const student = await backend.createUser('student');
    const batch = await backend.createBatch();
    const admin = await backend.createUser('admin');
    await backend.invokeAs(admin, 'enrolStudent', { batchId: batch.id, studentId: student.id });
    await waitForFeedItems(backend, student);
    const { page } = await openDevice(student);

    await getBell(page).click();
    await page.getByRole('button', { name: "You're enrolled" }).click();

    await expect(page.getByRole('tab', { name: 'Classes', selected: true })).toBeVisible();
  });
});

test.describe('push', () => {
  test('a pressed banner opens its screen', async ({ backend, openDevice }) => {
    const classroom = await backend.createClassroom();
    const { page } = await openDevice(classroom.student);
    await turnOnAlerts(backend, page, classroom.student);

    await announce(backend, classroom, 'Holiday');
    await page.getByTestId('system-notification').click();

    await expect(page.getByRole('heading', { name: 'Holiday' })).toBeVisible();
  });

  test('a switched-off category is saved for the server', async ({ backend, openDevice }) => {
    const student = await backend.createUser('student');
    const { page } = await openDevice(student);
    await getBell(page).click();
    await page.getByRole('button', { name: 'Alert settings' }).click();

    await page.getByRole('switch', { name: 'Tests' }).click();
    await page.getByRole('switch', { name: 'Fees' }).click();

    const profileReference = backend.firestore.doc(`users/${student.id}`);
    await expect
      .poll(async () => (await profileReference.get()).get('mutedCategories'))
      .toEqual(['tests', 'fees']);
  });

  test("signing out removes the device's token", async ({ backend, openDevice }) => {
    const student = await backend.createUser('student');
    const { page } = await openDevice(student);
    await turnOnAlerts(backend, page, student);
    await page.getByRole('button', { name: 'Back' }).click();

    await page.getByRole('tab', { name: 'More' }).click();
    await page.getByRole('button', { name: 'Sign out' }).click();
    await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();

    await expect.poll(() => countTokens(backend, student)).toBe(0);
  });
});
