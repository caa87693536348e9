import type { Page } from '@playwright/test';
import type { Backend } from '../support/backend';
import { expect, test } from '../support/e2e';
import { waitForFeedItems } from '../support/messaging';
import { createLinkedParent } from '../support/parentFactory';
import { buildAnswers, createRankedTest } from '../support/performanceFactory';
import { createUniqueId } from '../support/testProject';
import { fillField, getVisibleText, pressButton } from './pages/common';
import { openPerson, signUpWithEmail, submitParentProfile } from './pages/account';
import { openChatInbox, sendMessage } from './pages/messaging';
import { expectScore } from './pages/takingTests';

/** The ward scored 28 of 40, which is 70% and rank 2 of 2. */
async function createWardWithResult(backend: Backend) {
  const teacher = await backend.createUser('teacher', { name: 'Meera Nair' });
  const batch = await backend.createBatch({ teachers: [teacher] });
  const ward = await backend.createStudent(batch, { name: 'Nila Raman' });
  const classmate = await backend.createStudent(batch, { name: 'Kiran Raman' });
  await createRankedTest(backend, {
    batchId: batch.id,
    title: 'Mock 1',
    ageInDays: 1,
    submissions: [
      { student: ward, answers: buildAnswers(7) },
      { student: classmate, answers: buildAnswers(9) },
    ],
  });
  return { teacher, ward, classmate, admin: await backend.createUser('admin') };
}

function getLatestScore(page: Page, percentage: number) {
  return page.getByRole('group', { name: `Latest score: ${percentage}%` });
}

async function enterLinkCode(page: Page, code: string) {
  await fillField(page, 'Link code', code);
  await pressButton(page, 'Add child');
}

test("acceptance 9: a parent enters a link code, sees the ward's scores and messages the teacher", async ({
  backend,
  openDevice,
}) => {
  test.slow();
  const { admin, teacher, ward } = await createWardWithResult(backend);
  const { page: adminPage } = await openDevice(admin);
  await openPerson(adminPage, ward.email);
  await expect(getVisibleText(adminPage, 'No parent is linked')).toBeVisible();
  await pressButton(adminPage, 'Issue link code');
  const code = await adminPage.getByText(/^[2-9A-Z]{4} [2-9A-Z]{4}$/).innerText();

  const { page } = await openDevice();
  await signUpWithEmail(page, `${createUniqueId('parent')}@lamplight.test`);
  await submitParentProfile(page, 'Latha Raman', code.toLowerCase());

  await expect(page.getByRole('radio', { name: 'Nila' })).toBeChecked();
  await expect(getLatestScore(page, 70)).toBeVisible();
  await expect(page.getByRole('group', { name: 'Rank of 2: 2' })).toBeVisible();
  await page.getByRole('button', { name: 'Meera Nair' }).click();
  await sendMessage(page, 'How is Nila doing?');
  await waitForFeedItems(backend, teacher);

  const { page: teacherPage } = await openDevice(teacher);
  await openChatInbox(teacherPage);
  await teacherPage.getByRole('button', { name: 'Latha Raman' }).click();
  await expect(getVisibleText(teacherPage, 'How is Nila doing?')).toBeVisible();
});

test('a parent adds a second ward, who comes into view', async ({ backend, openDevice }) => {
  const { admin, ward, classmate } = await createWardWithResult(backend);
  const { parent } = await createLinkedParent(backend, [ward]);
  const { code } = await backend.invokeAs(admin, 'issueLinkCode', { studentId: classmate.id });
  const { page } = await openDevice(parent);

  await pressButton(page, 'Add child');
  await enterLinkCode(page, code);

  await expect(getLatestScore(page, 90)).toBeVisible();
  await page.getByRole('radio', { name: 'Nila' }).click();
  await expect(getLatestScore(page, 70)).toBeVisible();
});

test('an expired code says so, and stays in the field', async ({ backend, openDevice }) => {
  const { student } = await backend.createClassroom();
  const admin = await backend.createUser('admin');
  const { code } = await backend.invokeAs(admin, 'issueLinkCode', { studentId: student.id });
  await backend.firestore.doc(`parentLinks/${code}`).update({ expiresAt: Date.now() });
  const { page } = await openDevice(await backend.createUser('parent'));

  await pressButton(page, 'Enter link code');
  await enterLinkCode(page, code);

  await expect(page.getByRole('alert')).toContainText('That code has expired');
  await expect(page.getByRole('textbox', { name: 'Link code' })).toHaveValue(code);
});

test("Parent Home leads to the ward's performance and result", async ({ backend, openDevice }) => {
  const { ward } = await createWardWithResult(backend);
  const { page } = await openDevice((await createLinkedParent(backend, [ward])).parent);

  await pressButton(page, 'See all: Recent scores');
  await expect(page.getByRole('group', { name: 'Overall rank: 2' })).toBeVisible();
  await pressButton(page, /^Mock 1, .*Batch 80%$/);

  await expectScore(page, '28', 40);
});

test('an unlinked parent loses the ward at once', async ({ backend, openDevice }) => {
  const { admin, ward } = await createWardWithResult(backend);
  const { parent } = await createLinkedParent(backend, [ward], { name: 'Latha Raman' });
  const { page } = await openDevice(parent);
  await pressButton(page, 'See all: Recent scores');
  await expect(page.getByRole('group', { name: 'Average: 70%' })).toBeVisible();

  const { page: adminPage } = await openDevice(admin);
  await openPerson(adminPage, ward.email);
  await pressButton(adminPage, 'Unlink Latha Raman');
  await adminPage.getByRole('dialog').getByRole('button', { name: 'Unlink', exact: true }).click();

  await expect(page.getByRole('heading', { name: 'No longer available' })).toBeVisible();
  await pressButton(page, 'Back');
  await expect(page.getByRole('heading', { name: 'Add your child' })).toBeVisible();
});
