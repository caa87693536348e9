import { expect, test } from '../support/e2e';
import { createUniqueId } from '../support/testProject';
import { fillField, openTab, pressButton } from './pages/common';
import { enrolOpenPerson, openPerson } from './pages/account';

// The prefix sorts a name to the top of a list that other tests also fill.
function createLeadingName(kind) {
  return `0 ${createUniqueId(kind)}`;
}

async function openBatch(page, batch) {
  await openTab(page, 'Batches');
  await page.getByRole('button', { name: batch.name }).click();
}

test('an admin creates a course, then a batch with a teacher', async ({ backend, openDevice }) => {
  const teacher = await backend.createUser('teacher', { name: createLeadingName('teacher') });
  const [courseTitle, batchName] = [createLeadingName('course'), createLeadingName('batch')];
  const { page } = await openDevice(await backend.createUser('admin'));

  await openTab(page, 'Batches');
  await page.getByRole('radio', { name: 'Courses' }).click();
  await page.getByRole('button', { name: 'New course' }).first().click();
  await fillField(page, 'Course title', courseTitle);
  await pressButton(page, 'Save course');
  await page.getByRole('radio', { name: 'Batches' }).click();
  await page.getByRole('button', { name: 'New batch' }).first().click();
  await fillField(page, 'Batch name', batchName);
  await pressButton(page, /^Course:/);
  await page.getByRole('radio', { name: courseTitle }).click();
  await page.getByRole('checkbox', { name: teacher.name }).click();
  await pressButton(page, 'Save batch');

  await expect(page.getByRole('button', { name: `${batchName}, ${courseTitle}` })).toContainText(
    teacher.name,
  );
});

test('an enrolment reaches the student at once', async ({ backend, openDevice }) => {
  const batch = await backend.createBatch({ name: createLeadingName('batch') });
  const student = await backend.createUser('student');
  const studentDevice = await openDevice(student);
  const notice = studentDevice.page.getByText("You're not in a batch yet");
  await expect(notice).toBeVisible();
  const { page } = await openDevice(await backend.createUser('admin'));

  await openPerson(page, student.email);
  await enrolOpenPerson(page, batch.name);

  await expect(notice).toBeHidden();
});

test('a pasted list gets a result per line', async ({ backend, openDevice }) => {
  const batch = await backend.createBatch({ name: createLeadingName('batch') });
  const student = await backend.createUser('student');
  const { page } = await openDevice(await backend.createUser('admin'));
  await openBatch(page, batch);
  await pressButton(page, 'Add students');
  await pressButton(page, 'Paste a list');

  await fillField(page, 'Phone numbers or emails', `${student.email}\n12345\n6111111111`);
  await pressButton(page, 'Enrol students');

  await expect(page.getByText('Line 1 · Enrolled')).toBeVisible();
  await expect(page.getByText('Line 2 · Not a 10-digit mobile number or an email')).toBeVisible();
  await expect(page.getByText("Line 3 · Hasn't signed up yet")).toBeVisible();
});

test('removing a student empties the roster', async ({ backend, openDevice }) => {
  const batch = await backend.createBatch({ name: createLeadingName('batch') });
  await backend.createStudent(batch, { name: 'Nila Raman' });
  const { page } = await openDevice(await backend.createUser('admin'));
  await openBatch(page, batch);

  await pressButton(page, 'Remove Nila Raman');
  await pressButton(page, 'Remove');

  await expect(page.getByText('No students yet')).toBeVisible();
});

test('a granted role works without a new sign-in', async ({ backend, openDevice }) => {
  const user = await backend.createUser('student');
  const userDevice = await openDevice(user);
  const { page } = await openDevice(await backend.createUser('admin'));
  await openPerson(page, user.email);

  await pressButton(page, 'Role: Student');
  await page.getByRole('radio', { name: /^Admin/ }).click();
  await pressButton(page, 'Change role');

  await openPerson(userDevice.page, user.email);
  await expect(userDevice.page.getByRole('button', { name: 'Role: Admin' })).toBeVisible();
});

test('leaving an edited form asks first', async ({ backend, openDevice }) => {
  await backend.createCourse();
  const { page } = await openDevice(await backend.createUser('admin'));
  await pressButton(page, 'New batch');
  await fillField(page, 'Batch name', 'Weekend');

  await pressButton(page, 'Back');
  await pressButton(page, 'Keep editing');

  await expect(page.getByRole('textbox', { name: 'Batch name' })).toHaveValue('Weekend');
});
