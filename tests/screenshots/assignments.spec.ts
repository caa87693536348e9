import { TEST_LOGINS } from '../../dev/testLogins';
import { chooseRadio, expectText, fillField, openTab, pressButton } from '../e2e/pages/common';
import { getMediaControls, pickPhotos } from '../e2e/pages/study';
import { captureLoadStates } from '../support/loadStates';
import { capture, test } from '../support/screenshots';
import { storeAssignment, storeSubmission } from '../support/study';
import { captureLoaded, captureTargetStates } from '../support/studyScreenshots';

const { asha, meera } = TEST_LOGINS;

test('assignments: student', async ({ openDevice, t }) => {
  const { page } = await openDevice(asha);

  await pressButton(page, t('home.assignments'));
  await captureLoaded(page, 'assignments-content');
  await chooseRadio(page, t('assignments.statuses.graded'));
  await capture(page, 'assignments-graded');
  await pressButton(page, /^Postpartum/);
  await captureLoaded(page, 'assignment-graded');
  await pressButton(page, t('common.back'));
  await chooseRadio(page, t('assignments.statuses.submitted'));
  await pressButton(page, /^Drug calculations/);
  await captureLoaded(page, 'assignment-submitted');
  await pressButton(page, t('assignments.resubmit'));
  await captureLoaded(page, 'assignment-resubmitting');
  await pressButton(page, t('common.cancel'));
  await pressButton(page, t('common.back'));
  await chooseRadio(page, t('assignments.statuses.pending'));
  await pressButton(page, /^Care plan/);
  await captureLoaded(page, 'assignment-content');
  await pickPhotos(page, t('material.attachments.gallery'), 3);
  await page.getByText(t('assignments.pagesKept', { pageCount: 3, maxCount: 10 })).hover();
  await captureLoaded(page, 'assignment-pages');
  await getMediaControls().failUpload({ pathPrefix: `users/${asha.id}/`, skipCount: 1 });
  await pressButton(page, t('assignments.submitPages', { count: 3 }));
  await expectText(page, t('errors.upload_failed'));
  await captureLoaded(page, 'assignment-upload-failed');
  await pressButton(page, t('common.back'));
  await captureLoaded(page, 'assignments-upload-failed');
});

test('assignments: teacher', async ({ openDevice, t }) => {
  const device = await openDevice(meera);
  const { page } = device;

  await pressButton(page, t('home.assignments'));
  await captureLoaded(page, 'teacher-assignments-content');
  await pressButton(page, t('assignments.editor.newTitle'));
  await capture(page, 'editor-content');
  await pressButton(page, t('material.editor.publish'));
  await expectText(page, t('errors.required'));
  await capture(page, 'editor-invalid');
  await pressButton(page, t('common.back'));
  await pressButton(page, /^Drug calculations/);
  await captureLoaded(page, 'teacher-assignment-content');
  await chooseRadio(page, t('assignments.review.sections.graded'));
  await page.mouse.wheel(0, 300);
  await captureLoaded(page, 'teacher-assignment-graded');
  await chooseRadio(page, t('assignments.review.sections.missing'));
  await captureLoaded(page, 'teacher-assignment-missing');
  await chooseRadio(page, t('assignments.review.sections.submitted'));
  await pressButton(page, /^Asha Verma/);
  await captureLoaded(page, 'grading-content');
  await fillField(page, t('assignments.grading.marks'), '25');
  await pressButton(page, t('assignments.grading.saveAndNext'));
  await expectText(page, t('errors.marks_out_of_range'));
  await capture(page, 'grading-invalid');
  await device.goOffline();
  await fillField(page, t('assignments.grading.marks'), '5');
  await pressButton(page, t('assignments.grading.saveAndNext'));
  await expectText(page, t('errors.offline'));
  await capture(page, 'grading-offline-save');
});

for (const role of ['student', 'teacher'] as const) {
  const name = role === 'student' ? 'assignments' : 'teacher-assignments';

  test(`${name}: states`, async ({ backend, openDevice, t }) => {
    const user = (await backend.createClassroom())[role];
    await captureLoadStates(await openDevice(user), t, name, {
      openScreen: page => pressButton(page, t('home.assignments')),
      reads: /assignments/,
    });

    const { page } = await openDevice(user);
    await pressButton(page, t('home.assignments'));
    await expectText(page, t(`assignments.empty.${role === 'student' ? 'pending' : role}.title`));
    await capture(page, `${name}-empty`);
  });
}

test('assignment: states', ({ backend, openDevice, t }) =>
  captureTargetStates({ backend, openDevice, t }, 'assignment', 'assignment_created'));

test('teacher-assignment: states', async ({ backend, openDevice, t }) => {
  const classroom = await backend.createClassroom();
  await storeAssignment(backend, classroom);
  await captureLoadStates(await openDevice(classroom.teacher), t, 'teacher-assignment', {
    openParent: page => pressButton(page, t('home.assignments')),
    openScreen: page => pressButton(page, /^Care plan/),
    reads: /submissions/,
  });

  const { page } = await openDevice(classroom.teacher);
  await pressButton(page, t('home.assignments'));
  await pressButton(page, /^Care plan/);
  await expectText(page, t('assignments.review.empty.submitted.message'));
  await captureLoaded(page, 'teacher-assignment-empty');
});

test('editing an assignment', async ({ backend, openDevice, t }) => {
  const classroom = await backend.createClassroom();
  const assignment = await storeAssignment(backend, classroom);
  const device = await openDevice(classroom.teacher);
  const { page } = device;
  await pressButton(page, t('home.assignments'));
  await pressButton(page, /^Care plan/);
  await pressButton(page, t('common.moreActions'));
  await pressButton(page, t('common.edit'));
  await expectText(page, t('assignments.editor.editTitle'));
  await capture(page, 'edit-assignment-content');

  await device.goOffline();
  await fillField(page, t('material.editor.name'), 'Care plan: heart failure');
  await pressButton(page, t('common.save'));
  await expectText(page, t('errors.offline'));
  await capture(page, 'edit-assignment-offline-save');

  await device.goOnline();
  await page.getByText(t('errors.offline')).waitFor({ state: 'hidden' });
  await backend.firestore.doc(`assignments/${assignment.id}`).delete();
  await expectText(page, t('common.notFound.title'));
  await capture(page, 'edit-assignment-removed');
});

// A row of the Inbox can be pressed before its assignment has loaded.
test('grading: states', async ({ backend, openDevice, t }) => {
  const classroom = await backend.createClassroom();
  const assignment = await storeAssignment(backend, classroom);
  await storeSubmission(backend, assignment, classroom.student);
  await captureLoadStates(await openDevice(classroom.teacher), t, 'grading', {
    async openScreen(page) {
      await openTab(page, t('common.tabs.Inbox'));
      await chooseRadio(page, t('home.inbox.submissions'));
      await pressButton(page, new RegExp(`^${classroom.student.name}, `));
    },
    reads: new RegExp(`assignments(/|%2F)${assignment.id}`),
  });
});
