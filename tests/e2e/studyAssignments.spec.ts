import { HOUR_MS } from '@lamplight/domain';
import { expect, test } from '../support/e2e';
import { waitForFeedItems } from '../support/messaging';
import { storeAssignment, storeSubmission } from '../support/study';
import { chooseRadio, expectText, fillField, openTab, pressButton } from './pages/common';
import { getMediaControls, openAssignment, openNotification, pickPhotos } from './pages/study';

async function openSubmission(page, studentName: string) {
  await openTab(page, 'Inbox');
  await chooseRadio(page, 'Submissions');
  await pressButton(page, new RegExp(`^${studentName}`));
}

async function createSubmittedAssignment(backend) {
  const classroom = await backend.createClassroom();
  const assignment = await storeAssignment(backend, classroom);
  const submission = await storeSubmission(backend, assignment, classroom.student);
  return { ...classroom, assignment, submission };
}

async function addPageToSubmission(page) {
  await openAssignment(page, 'Submitted');
  await pressButton(page, 'Change and resubmit');
  await pickPhotos(page, 'Camera');
}

test('acceptance 8: three pages after the due date are late, and are graded within maxMarks', async ({
  backend,
  openDevice,
}) => {
  const classroom = await backend.createClassroom();
  await storeAssignment(backend, classroom, { dueAt: Date.now() - HOUR_MS, maxMarks: 20 });
  const { page: studentPage } = await openDevice(classroom.student);
  await pressButton(studentPage, /^Care plan, Was due/);
  await pickPhotos(studentPage, 'Gallery', 3);
  await pressButton(studentPage, 'Submit 3 pages');
  await expectText(studentPage, 'Late');

  const { page: teacherPage } = await openDevice(classroom.teacher);
  await openSubmission(teacherPage, classroom.student.name);
  await expectText(teacherPage, 'Page 1 of 3');
  await expectText(teacherPage, 'Late');
  await fillField(teacherPage, 'Marks', '25');
  await pressButton(teacherPage, 'Save');
  await expectText(teacherPage, 'Marks must be from 0 to the maximum marks.');
  await fillField(teacherPage, 'Marks', '17.5');
  await fillField(teacherPage, 'Feedback (optional)', 'Good priorities.');
  await pressButton(teacherPage, 'Save');

  await expectText(studentPage, '17.5 out of 20');
  await expectText(studentPage, 'Good priorities.');
});

test('an upload that fails on page 2 of 3 completes on Retry after a restart', async ({
  backend,
  openDevice,
}) => {
  const classroom = await backend.createClassroom();
  const assignment = await storeAssignment(backend, classroom);
  const pathPrefix = `users/${classroom.student.id}/`;
  await getMediaControls().failUpload({ pathPrefix, skipCount: 1 });
  const device = await openDevice(classroom.student);
  const { page } = device;
  await openAssignment(page);
  await pickPhotos(page, 'Gallery', 3);
  await pressButton(page, 'Submit 3 pages');
  await expectText(page, "The upload didn't finish. Please try again.");

  await device.restartApp();
  await device.waitForHome();
  await pressButton(page, 'Assignments');
  await expectText(page, 'Not submitted yet · 1 of 3 pages uploaded');
  await pressButton(page, 'Retry');
  await chooseRadio(page, 'Submitted');
  await expect(page.getByRole('button', { name: /^Care plan, / })).toBeVisible();

  const submission = backend.firestore.doc(`submissions/${assignment.id}_${classroom.student.id}`);
  expect((await submission.get()).get('pageUrls')).toHaveLength(3);
  expect(await getMediaControls().listFiles(pathPrefix)).toHaveLength(3);
});

test('a resubmission that wins a race with a grade must be seen before grading', async ({
  backend,
  openDevice,
}) => {
  const { student, teacher } = await createSubmittedAssignment(backend);
  const { page: teacherPage } = await openDevice(teacher);
  await openSubmission(teacherPage, student.name);
  await fillField(teacherPage, 'Marks', '8');

  const { page: studentPage } = await openDevice(student);
  await addPageToSubmission(studentPage);
  await pressButton(studentPage, 'Submit 2 pages');
  await expectText(teacherPage, 'Show the new pages');
  await pressButton(teacherPage, 'Save');
  await expect(teacherPage.getByText(/just sent new pages/)).toHaveCount(2);

  await pressButton(teacherPage, 'Show the new pages');
  await expectText(teacherPage, 'Page 1 of 2');
  await fillField(teacherPage, 'Marks', '16');
  await pressButton(teacherPage, 'Save');
  await expectText(studentPage, '16 out of 20');
});

test('a resubmission that loses a race with a grade is refused, and the grade stands', async ({
  backend,
  openDevice,
}) => {
  const { student, teacher, submission } = await createSubmittedAssignment(backend);
  const device = await openDevice(student);
  await addPageToSubmission(device.page);
  await device.goOffline();
  await pressButton(device.page, 'Submit 2 pages');

  await backend.invokeAs(teacher, 'gradeSubmission', {
    submissionId: submission.id,
    revisionId: submission.revisionId,
    marks: 8,
    feedback: '',
  });
  await device.goOnline();
  await expectText(device.page, /has already graded your earlier pages/);
  await expectText(device.page, '8 out of 20');
});

test("a new assignment reaches the student's feed", async ({ backend, openDevice }) => {
  const { student, teacher } = await backend.createClassroom();
  const { page: teacherPage } = await openDevice(teacher);
  await pressButton(teacherPage, 'Assignments');
  await teacherPage.getByRole('button', { name: 'New assignment' }).first().click();
  await fillField(teacherPage, 'Title', 'Burns');
  await fillField(teacherPage, 'Instructions', 'Use the Parkland formula.');
  await pressButton(teacherPage, 'Publish');
  await expectText(teacherPage, '0 of 1 submitted');
  await waitForFeedItems(backend, student);

  const { page: studentPage } = await openDevice(student);
  await openNotification(studentPage, /New assignment, Burns/);
  await expectText(studentPage, 'Use the Parkland formula.');
});

test('the teacher grades one submission after another, and sees who is missing', async ({
  backend,
  openDevice,
}) => {
  const { batch, teacher, student, assignment } = await createSubmittedAssignment(backend);
  await storeSubmission(backend, assignment, await backend.createStudent(batch, { name: 'Zoya' }));
  await backend.createStudent(batch, { name: 'Ravi' });
  const { page } = await openDevice(teacher);
  await openAssignment(page);
  await pressButton(page, new RegExp(`^${student.name}`));

  await fillField(page, 'Marks', '12');
  await pressButton(page, 'Save and next');
  await expect(page.getByRole('heading', { name: 'Zoya' })).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'Marks' })).toBeEmpty();
  await fillField(page, 'Marks', '14');
  await pressButton(page, 'Save and next');

  await expect(page.getByRole('group', { name: 'Graded: 2' })).toBeVisible();
  await chooseRadio(page, 'Not submitted');
  await expectText(page, 'Ravi');
});
