import { TEST_LOGINS } from '../../dev/testLogins';
import { chooseFile, chooseRadio, expectText, fillField, pressButton } from '../e2e/pages/common';
import { buildPdf, getMediaControls } from '../e2e/pages/study';
import { BACKEND_URL_PATTERN } from '../support/browser/device';
import { captureLoadStates } from '../support/loadStates';
import { capture, expect, test } from '../support/screenshots';
import { publishPdf } from '../support/study';
import { captureTargetStates } from '../support/studyScreenshots';

const { asha, meera } = TEST_LOGINS;

test('material: student', async ({ openDevice, t }) => {
  const device = await openDevice(asha);
  const { page } = device;
  await pressButton(page, t('home.material'));
  await expectText(page, 'Midwifery');
  await capture(page, 'material-content');
  await chooseRadio(page, t('material.views.updated'));
  await capture(page, 'material-updated');
  await chooseRadio(page, t('material.views.subjects'));
  await pressButton(page, /^Medical-surgical/);
  await pressButton(page, /^Shock at a glance/);
  await expect(page.frameLocator('iframe').getByText('Four types')).toBeVisible();
  await capture(page, 'viewer-note');
  await pressButton(page, t('common.back'));
  await pressButton(page, /^Normal lab values/);
  await expectText(page, t('material.viewer.page', { page: 1, pageCount: 4 }));
  await capture(page, 'viewer-pdf');
  await pressButton(page, t('common.back'));
  await capture(page, 'subject-content');

  let releaseDownload = () => {};
  const released = new Promise<void>(resolve => (releaseDownload = resolve));
  await page.route(BACKEND_URL_PATTERN, async route => {
    if (route.request().url().includes('/materials/')) {
      await released;
    }
    await route.fallback();
  });
  await pressButton(page, /^Shock: types/);
  await expectText(page, t('material.viewer.watchNow'));
  await capture(page, 'viewer-downloading');
  releaseDownload();
  await expectText(page, t('material.saved'));
  await capture(page, 'viewer-video');
  await pressButton(page, t('common.back'));

  await device.goOffline();
  await pressButton(page, /^Reading an ABG/);
  await capture(page, 'viewer-not-saved');
  await pressButton(page, t('common.back'));
  await pressButton(page, t('common.back'));
  await chooseRadio(page, t('material.views.saved'));
  await capture(page, 'material-saved-offline');
  await fillField(page, t('material.search'), 'insulin');
  await expectText(page, t('material.empty.search.title'));
  await capture(page, 'material-no-match');
});

test('material: teacher', async ({ openDevice, t }) => {
  const { page } = await openDevice(meera);
  await pressButton(page, t('home.material'));
  await pressButton(page, /^Pharmacology/);
  await pressButton(page, /^Digoxin/);
  await pressButton(page, t('common.moreActions'));
  await capture(page, 'viewer-menu');
  await pressButton(page, t('material.editOrReplace'));
  await expectText(page, t('material.editor.text'));
  await capture(page, 'editor-note');
  await pressButton(page, t('material.editor.preview'));
  await expect(page.locator('iframe').filter({ visible: true })).toBeVisible();
  await capture(page, 'editor-preview');
  await pressButton(page, t('common.back'));
  await pressButton(page, t('common.back'));
  await pressButton(page, t('material.add'));
  await pressButton(page, t('material.editor.publish'));
  await capture(page, 'editor-invalid');
  await chooseFile(page.getByRole('button', { name: t('material.editor.choose') }), {
    name: 'Emergency drugs.pdf',
    mimeType: 'application/pdf',
    buffer: buildPdf(2),
  });
  await chooseRadio(page, 'Drug safety');
  await capture(page, 'editor-pdf');
  await getMediaControls().failUpload({ pathPrefix: `users/${meera.id}/`, skipCount: 0 });
  await pressButton(page, t('material.editor.publish'));
  await expectText(page, t('errors.upload_failed'));
  await capture(page, 'material-upload-failed');
});

test('material: a new teacher of two courses', async ({ backend, openDevice, t }) => {
  const teacher = await backend.createUser('teacher');
  for (const title of ['NORCET complete course', 'RRB nursing superintendent']) {
    await backend.createBatch({
      teachers: [teacher],
      course: await backend.createCourse({ title }),
    });
  }
  const device = await openDevice(teacher);
  const { page } = device;
  await pressButton(page, t('home.material'));
  await expectText(page, t('material.empty.teacherMessage'));
  await expectText(page, 'NORCET complete course');
  await capture(page, 'material-empty-teacher');

  await device.goOffline();
  await page
    .getByRole('button', { name: t('material.add') })
    .first()
    .click();
  await chooseFile(page.getByRole('button', { name: t('material.editor.choose') }), {
    name: 'आपातकालीन दवाएँ और उनकी खुराक, पूरा रिवीज़न.pdf',
    mimeType: 'application/pdf',
    buffer: buildPdf(1),
  });
  await fillField(page, t('material.editor.subject'), 'Pharmacology');
  await fillField(page, t('material.editor.topic'), 'Emergency drugs');
  await expectText(page, t('material.editor.replace'));
  await capture(page, 'editor-offline-save');
  await pressButton(page, t('material.editor.publish'));
  await expectText(page, t('material.unsent.waiting'));
  await capture(page, 'material-queued');
});

test('material: states', async ({ backend, openDevice, t }) => {
  const { student } = await backend.createClassroom();
  await captureLoadStates(await openDevice(student), t, 'material', {
    openScreen: page => pressButton(page, t('home.material')),
    reads: /materials/,
  });

  const { page } = await openDevice(student);
  await pressButton(page, t('home.material'));
  await expectText(page, t('material.empty.subjects.message'));
  await capture(page, 'material-empty');
});

test('material without a course', async ({ backend, openDevice, t }) => {
  const { page } = await openDevice(await backend.createUser('student'));
  await pressButton(page, t('home.material'));
  await expectText(page, t('material.empty.noCourseMessage'));
  await capture(page, 'material-no-course');
});

test('subject whose last file is deleted', async ({ backend, openDevice, t }) => {
  const classroom = await backend.createClassroom();
  const materialId = await publishPdf(backend, classroom, buildPdf(1));
  const { page } = await openDevice(classroom.student);
  await pressButton(page, t('home.material'));
  await pressButton(page, /^Pharmacology/);
  await expectText(page, 'Lab values');
  await backend.invokeAs(classroom.teacher, 'deleteMaterial', { materialId });
  await expectText(page, t('material.empty.subjectMessage'));
  await capture(page, 'subject-empty');
});

test('viewer: states', ({ backend, openDevice, t }) =>
  captureTargetStates({ backend, openDevice, t }, 'viewer', 'material_added'));

test('editor: states', async ({ openDevice, t }) => {
  await captureLoadStates(await openDevice(meera), t, 'editor', {
    async openParent(page) {
      await pressButton(page, t('home.material'));
      await pressButton(page, /^Pharmacology/);
      await pressButton(page, /^Digoxin/);
      await expect(page.locator('iframe')).toBeVisible();
      await pressButton(page, t('common.moreActions'));
    },
    openScreen: page => pressButton(page, t('material.editOrReplace')),
    reads: /materialNotes/,
  });
});
