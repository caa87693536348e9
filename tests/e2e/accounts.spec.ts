import { randomInt } from 'node:crypto';
import { expect, getSmsCode, test } from '../support/e2e';
import { createUniqueId } from '../support/testProject';
import { fillField, openTab, pressButton } from './pages/common';
import {
  completeStudentProfile,
  signInWithEmail,
  signOut,
  signUpWithEmail,
  submitParentProfile,
} from './pages/account';

function createEmail() {
  return `${createUniqueId('new')}@lamplight.test`;
}

async function requestCode(page) {
  const digits = `7${randomInt(100_000_000, 999_999_999)}`;
  await fillField(page, 'Mobile number', digits);
  await pressButton(page, 'Send code');
  return getSmsCode(`+91${digits}`);
}

test('acceptance 1: a new student signs up and sees empty classes, tests and fees', async ({
  openDevice,
}) => {
  const { page } = await openDevice();

  await fillField(page, '6-digit code', await requestCode(page));
  await completeStudentProfile(page, 'Nila Raman');

  await expect(page.getByRole('heading', { name: 'Nila' })).toBeVisible();
  await expect(page.getByText(/No (upcoming )?classes/)).toBeVisible();
  await expect(page.getByText(/No tests/)).toBeVisible();
  await expect(page.getByText(/No fees/)).toBeVisible();
});

test('a wrong code is cleared, and the remaining tries are reported', async ({ openDevice }) => {
  const { page } = await openDevice();
  const code = await requestCode(page);

  await fillField(page, '6-digit code', code === '000000' ? '111111' : '000000');

  await expect(page.getByText("That code isn't right. You have 4 tries left.")).toBeVisible();
  await expect(page.getByRole('textbox', { name: '6-digit code' })).toHaveValue('');
});

test('an email sign-up survives an offline restart', async ({ openDevice }) => {
  const device = await openDevice();
  await signUpWithEmail(device.page, createEmail());
  await completeStudentProfile(device.page, 'Nila Raman');

  await device.goOffline();
  await device.restartApp();

  await expect(device.page.getByRole('heading', { name: 'Nila' })).toBeVisible();
});

test('a wrong password keeps the typed email', async ({ backend, openDevice }) => {
  const { email } = await backend.createUser('student');
  const { page } = await openDevice();

  await signInWithEmail(page, email, 'incorrect');

  await expect(page.getByText("That email and password don't match.")).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'Email' })).toHaveValue(email);
});

test('password reset confirms the address', async ({ backend, openDevice }) => {
  const { email } = await backend.createUser('student');
  const { page } = await openDevice();
  await pressButton(page, 'Use email instead');
  await fillField(page, 'Email', email);

  await pressButton(page, 'Forgot password?');
  await pressButton(page, 'Send link');

  await expect(page.getByText(`If ${email} has an account`)).toBeVisible();
});

test('a refused link code keeps a new parent on profile setup', async ({ openDevice }) => {
  const { page } = await openDevice();
  await signUpWithEmail(page, createEmail());

  await submitParentProfile(page, 'Uma Raman', 'ABCD 2345');

  await expect(page.getByText('Your profile is ready.')).toBeVisible();
  await expect(page.getByRole('textbox', { name: "Your child's link code" })).toHaveValue(
    'ABCD 2345',
  );
});

test('sign-out leaves nothing of the user in device storage', async ({ backend, openDevice }) => {
  const { student } = await backend.createClassroom();
  const { page } = await openDevice(student);
  const readStorage = () =>
    page.evaluate(() => JSON.stringify({ ...localStorage, ...sessionStorage }));
  await openTab(page, 'Tests');
  expect(await readStorage()).toContain(student.name);

  await signOut(page);

  expect(await readStorage()).not.toContain(student.id);
});

test('corrupt device storage does not block start-up', async ({ backend, openDevice }) => {
  const device = await openDevice(await backend.createUser('student', { name: 'Nila Raman' }));
  await expect(device.page.getByRole('heading', { name: 'Nila' })).toBeVisible();
  await device.closeApp();

  const corruptedCount = await device.page.evaluate(() => {
    const keys = Object.keys(localStorage).filter(key => /(app|users)\//.test(key));
    keys.forEach(key => localStorage.setItem(key, '{"state":'));
    return keys.length;
  });
  await device.restartApp();

  expect(corruptedCount).toBeGreaterThan(0);
  await expect(device.page.getByRole('heading', { name: 'Nila' })).toBeVisible();
});

test('the language choice survives a restart', async ({ backend, openDevice }) => {
  const device = await openDevice(await backend.createUser('student'));
  await openTab(device.page, 'More');
  await pressButton(device.page, 'Settings');

  await device.page.getByRole('radio', { name: 'हिंदी' }).click();
  await device.restartApp();

  await expect(device.page.getByRole('tab', { name: 'होम' })).toBeVisible();
});

test('a new name reaches the roster', async ({ backend, openDevice }) => {
  const { batch, student } = await backend.createClassroom();
  const { page } = await openDevice(student);
  await openTab(page, 'More');
  await pressButton(page, 'Edit profile');

  await fillField(page, 'Full name', 'Nila Raman');
  await pressButton(page, 'Save');

  const enrolment = backend.firestore.doc(`enrolments/${batch.id}_${student.id}`);
  await expect.poll(async () => (await enrolment.get()).get('studentName')).toBe('Nila Raman');
});
