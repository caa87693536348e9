import { expect, test } from '../support/e2e';
import { storeDoubt } from '../support/study';
import { chooseRadio, expectText, fillField, openTab, pressButton } from './pages/common';
import { denyCamera, openNotification, pickPhotos } from './pages/study';

async function askDoubt(page, text: string) {
  await openTab(page, 'Doubts');
  await pressButton(page, 'Ask a doubt');
  await pickPhotos(page, 'Camera');
  await expectText(page, 'Check that every word is easy to read.');
  await pressButton(page, 'Subject: Select');
  await chooseRadio(page, 'Pharmacology');
  await fillField(page, "What's unclear? (optional)", text);
  await pressButton(page, 'Send doubt');
}

async function sendReply(page, text: string) {
  await fillField(page, 'Write a reply', text);
  await pressButton(page, 'Send reply');
}

test('acceptance 7: a reply to a photo doubt marks it answered and notifies the student', async ({
  backend,
  openDevice,
}) => {
  const { student, teacher } = await backend.createClassroom();
  const { page: studentPage } = await openDevice(student);
  const { page: teacherPage } = await openDevice(teacher);
  await askDoubt(studentPage, 'Why 21 drops?');

  await pressButton(teacherPage, /^1 open doubt/);
  await pressButton(teacherPage, /^Why 21 drops/);
  const photo = teacherPage.getByRole('button', { name: 'Open image: Photo of the question' });
  await expect(photo.locator('img')).toHaveJSProperty('naturalWidth', 900);
  await sendReply(teacherPage, 'Divide by minutes.');

  await expect(studentPage.getByRole('radio', { name: 'Answered 1' })).toBeVisible();
  await openNotification(studentPage, /Doubt answered/);
  await expectText(studentPage, 'Answered');
  await expectText(studentPage, 'Divide by minutes.');
});

test('a follow-up with a photo reopens a doubt, and the student closes it', async ({
  backend,
  openDevice,
}) => {
  const classroom = await backend.createClassroom();
  await storeDoubt(backend, classroom, { status: 'answered' });
  const { page } = await openDevice(classroom.student);
  await openTab(page, 'Doubts');
  await chooseRadio(page, 'Answered 1');
  await pressButton(page, /^Why 21/);

  await pressButton(page, 'Add a photo');
  await pickPhotos(page, 'Gallery');
  await expectText(page, 'Photo');
  await pressButton(page, 'Send reply');
  await pressButton(page, "I've worked it out, close it");
  await expectText(page, 'This doubt is closed. Reply to reopen it.');
});

test('a doubt asked offline is sent once after a restart', async ({ backend, openDevice }) => {
  const { student } = await backend.createClassroom();
  const device = await openDevice(student);
  const { page } = device;
  await expectText(page, 'No assignments due');
  await device.goOffline();
  await askDoubt(page, 'Asked on the train');
  await expectText(page, "Will be sent when you're online");

  await device.restartApp();
  await openTab(page, 'Doubts');
  await expectText(page, 'Asked on the train');
  await device.goOnline();

  await expect(page.getByRole('button', { name: /^Asked on the train/ })).toBeVisible();
  const doubts = backend.firestore.collection('doubts').where('studentId', '==', student.id);
  expect((await doubts.get()).size).toBe(1);
});

test('the inbox filters by batch', async ({ backend, openDevice }) => {
  const classroom = await backend.createClassroom();
  const batch = await backend.createBatch({ name: 'Evening', teachers: [classroom.teacher] });
  await storeDoubt(backend, classroom, { text: 'Morning doubt' });
  await storeDoubt(backend, { ...classroom, batch }, { text: 'Evening doubt' });
  const { page } = await openDevice(classroom.teacher);
  await openTab(page, 'Inbox');
  await pressButton(page, 'All batches');
  await chooseRadio(page, 'Evening');

  await expect(page.getByRole('button', { name: /^(Morning|Evening) doubt/ })).toHaveText([
    /Evening doubt/,
  ]);
});

test('a denied camera leads to the system settings', async ({ backend, openDevice }) => {
  const { page } = await openDevice((await backend.createClassroom()).student);
  await denyCamera(page);
  await openTab(page, 'Doubts');
  await pressButton(page, 'Ask a doubt');
  await pressButton(page, 'Camera');
  await pressButton(page, 'Open settings');
  await expect(page.getByRole('dialog', { name: 'System settings' })).toBeVisible();
});
