import { MESSAGE_PAGE_SIZE, MINUTE_MS } from '@lamplight/domain';
import type { Backend } from '../support/backend';
import { expect, test } from '../support/e2e';
import { createChatScenario, storeMessage, waitForFeedItems } from '../support/messaging';
import { getVisibleText } from './pages/common';
import { getBell, openChatInbox, openTeacherThread, sendMessage } from './pages/messaging';

async function listStoredTexts({ firestore }: Backend, threadId: string): Promise<string[]> {
  const { docs } = await firestore.collection('messages').where('threadId', '==', threadId).get();
  // Sorted here, so that a test's query needs no index of its own.
  return docs
    .sort((first, second) =>
      first.get('sentAt').valueOf().localeCompare(second.get('sentAt').valueOf()),
    )
    .map(message => message.get('text'));
}

test('acceptance 11: an offline message is pending, then delivered after reconnecting', async ({
  backend,
  openDevice,
}) => {
  const { parent, teacher } = await createChatScenario(backend);
  const device = await openDevice(parent);
  await openTeacherThread(device.page, teacher.name);
  await device.goOffline();

  await sendMessage(device.page, 'Is there class tomorrow?');
  await expect(getVisibleText(device.page, 'Pending')).toBeVisible();
  await device.goOnline();

  await expect(getVisibleText(device.page, 'Sent')).toBeVisible();
  await waitForFeedItems(backend, teacher);
  const { page: teacherPage } = await openDevice(teacher);
  await openChatInbox(teacherPage);
  await expect(
    teacherPage.getByRole('button', { name: '1 unread message, Is there class tomorrow?' }),
  ).toBeVisible();
});

test('offline messages survive a restart, and are sent once and in order', async ({
  backend,
  openDevice,
}) => {
  const { parent, teacher, threadId } = await createChatScenario(backend);
  const device = await openDevice(parent);
  await openTeacherThread(device.page, teacher.name);
  await device.goOffline();
  for (const text of ['First', 'Second', 'Third']) {
    await sendMessage(device.page, text);
  }

  await device.restartApp();
  await openTeacherThread(device.page, teacher.name);
  await expect(getVisibleText(device.page, 'Pending')).toHaveCount(3);
  await device.goOnline();

  await expect(getVisibleText(device.page, 'Sent')).toHaveCount(3);
  expect(await listStoredTexts(backend, threadId)).toEqual(['First', 'Second', 'Third']);
});

test("a teacher's reply reaches the open thread, and shows as seen", async ({
  backend,
  openDevice,
}) => {
  const { parent, teacher } = await createChatScenario(backend);
  const { page: parentPage } = await openDevice(parent);
  const { page: teacherPage } = await openDevice(teacher);
  await openTeacherThread(parentPage, teacher.name);
  await expect(getVisibleText(parentPage, 'Start the conversation')).toBeVisible();
  await expect(getVisibleText(teacherPage, 'No unread messages')).toBeVisible();
  await sendMessage(parentPage, 'How is Asha doing?');

  await teacherPage.getByRole('button', { name: '1 parent is waiting' }).click();
  await teacherPage.getByRole('button', { name: 'Parent of Asha Verma' }).click();
  await expect(getVisibleText(parentPage, 'Seen')).toBeVisible();
  await sendMessage(teacherPage, 'Very well.');

  await expect(getVisibleText(parentPage, 'Very well.')).toBeVisible();
  await expect(getVisibleText(teacherPage, 'Seen')).toBeVisible();
});

test('reading a thread clears its unread count and its notification', async ({
  backend,
  openDevice,
}) => {
  const { parent, teacher, participants } = await createChatScenario(backend);
  await storeMessage(backend, participants, { senderId: teacher.id, text: 'She did well.' });
  await waitForFeedItems(backend, parent);
  const { page } = await openDevice(parent);
  await expect(getBell(page)).toHaveAccessibleName('Notifications, 1 unread');

  await page.getByRole('button', { name: '1 unread message' }).click();
  await expect(page.getByRole('textbox', { name: 'Message' })).toBeVisible();
  await expect(page.getByLabel('Notifications', { exact: true })).toBeAttached();
  await page.getByRole('button', { name: 'Back' }).click();

  await expect(page.getByRole('button', { name: 'Teaches Asha, She did well.' })).toBeVisible();
});

test('unlinking the ward makes an open thread read-only', async ({ backend, openDevice }) => {
  const { parent, teacher, student, participants, unlinkWard } = await createChatScenario(backend);
  await storeMessage(backend, participants, { senderId: parent.id, text: 'Namaste' });
  await waitForFeedItems(backend, teacher);
  const { page } = await openDevice(teacher);
  await openChatInbox(page);
  await page.getByRole('button', { name: 'Parent of Asha Verma' }).click();
  await expect(page.getByRole('button', { name: 'Scores and attendance' })).toBeVisible();

  await unlinkWard(student);

  await expect(page.getByText('You can read this chat, but not write in it.')).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'Message' })).toBeHidden();
  await expect(getVisibleText(page, 'Namaste')).toBeVisible();
});

test('a refused message shows as failed, and Retry sends it once access is back', async ({
  backend,
  openDevice,
}) => {
  const { parent, teacher, batch, threadId } = await createChatScenario(backend);
  const teacherReference = backend.firestore.doc(`users/${teacher.id}`);
  const { page } = await openDevice(parent);
  await openTeacherThread(page, teacher.name);
  await expect(getVisibleText(page, 'Start the conversation')).toBeVisible();
  await teacherReference.update({ batchIds: [] });

  await sendMessage(page, 'Namaste');
  await expect(getVisibleText(page, 'Not sent')).toBeVisible();
  await teacherReference.update({ batchIds: [batch.id] });
  await page.getByRole('button', { name: 'Retry' }).click();

  await expect(getVisibleText(page, 'Sent')).toBeVisible();
  expect(await listStoredTexts(backend, threadId)).toEqual(['Namaste']);
});

test('scrolling back loads earlier messages', async ({ backend, openDevice }) => {
  const { parent, teacher, participants } = await createChatScenario(backend);
  const messageCount = MESSAGE_PAGE_SIZE + 5;
  for (let index = 1; index <= messageCount; index += 1) {
    await storeMessage(backend, participants, {
      senderId: parent.id,
      text: `Message ${index}`,
      sentAt: Date.now() - (messageCount - index) * MINUTE_MS,
    });
  }
  const { page } = await openDevice(parent);
  await openTeacherThread(page, teacher.name);
  await getVisibleText(page, `Message ${messageCount}`).hover();

  await expect(async () => {
    await page.mouse.wheel(0, -800);
    await expect(getVisibleText(page, 'Message 1')).toBeInViewport({ timeout: 500 });
  }).toPass();
});
