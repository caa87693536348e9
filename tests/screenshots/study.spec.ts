import type { Page } from '@playwright/test';
import { TEST_LOGINS } from '../../dev/testLogins';
import { fillField, openTab, pressButton } from '../e2e/pages/account';
import { chooseFile, chooseRadio } from '../e2e/pages/authoring';
import { buildPdf, denyCamera, expectText, getMediaControls, pickPhotos } from '../e2e/pages/study';
import { BACKEND_URL_PATTERN } from '../support/browser/device';
import { capture, expect, failReads, holdReads, test } from '../support/screenshots';

const { asha, meera } = TEST_LOGINS;

/** Waits for every skeleton and image, then captures. */
async function captureLoaded(page: Page, name: string) {
  await expect(page.getByRole('progressbar', { name: /^(Loading|लोड)/ })).toHaveCount(0);
  await page.waitForFunction(() => [...document.images].every(image => image.complete));
  await capture(page, name);
}

const startsWith = (text: string) => new RegExp(`^${text}`);

test('material: student', async ({ openDevice, t }) => {
  const device = await openDevice(asha);
  const { page } = device;
  await pressButton(page, t('home.material'));
  await expectText(page, 'Midwifery');
  await capture(page, 'material');
  await pressButton(page, /^Medical-surgical/);
  await pressButton(page, /^Shock at a glance/);
  await expect(page.frameLocator('iframe').getByText('Four types')).toBeVisible();
  await capture(page, 'material-note');
  await pressButton(page, t('common.back'));
  await pressButton(page, /^Normal lab values/);
  await expectText(page, t('material.viewer.page', { page: 1, pageCount: 4 }));
  await capture(page, 'material-pdf');
  await pressButton(page, t('common.back'));
  await capture(page, 'material-subject');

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
  await capture(page, 'material-downloading');
  releaseDownload();
  await expectText(page, t('material.saved'));
  await capture(page, 'material-video');
  await pressButton(page, t('common.back'));

  await device.goOffline();
  await pressButton(page, /^Reading an ABG/);
  await capture(page, 'material-not-saved');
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
  await capture(page, 'material-menu');
  await pressButton(page, t('material.editOrReplace'));
  await expectText(page, t('material.editor.text'));
  await capture(page, 'material-edit-note');
  await pressButton(page, t('common.back'));
  await pressButton(page, t('common.back'));
  await pressButton(page, t('material.add'));
  await pressButton(page, t('material.editor.publish'));
  await capture(page, 'material-new-errors');
  await chooseFile(page.getByRole('button', { name: t('material.editor.choose') }), {
    name: 'Emergency drugs.pdf',
    mimeType: 'application/pdf',
    buffer: buildPdf(2),
  });
  await chooseRadio(page, 'Drug safety');
  await capture(page, 'material-new');
  await getMediaControls().failUpload({ pathPrefix: `users/${meera.id}/`, skipCount: 0 });
  await pressButton(page, t('material.editor.publish'));
  await expectText(page, t('errors.upload_failed'));
  await capture(page, 'material-upload-failed');
});

test('assignments: student', async ({ openDevice, t }) => {
  const { page } = await openDevice(asha);
  await page.getByRole('button', { name: /^Care plan/ }).scrollIntoViewIfNeeded();
  await captureLoaded(page, 'home-student');
  await pressButton(page, t('home.assignments'));
  await captureLoaded(page, 'assignments');
  await chooseRadio(page, t('assignments.statuses.graded'));
  await capture(page, 'assignments-graded');
  await pressButton(page, /^Postpartum/);
  await captureLoaded(page, 'assignment-graded');
  await pressButton(page, t('common.back'));
  await chooseRadio(page, t('assignments.statuses.submitted'));
  await pressButton(page, /^Drug calculations/);
  await captureLoaded(page, 'assignment-submitted');
  await pressButton(page, t('common.back'));
  await chooseRadio(page, t('assignments.statuses.pending'));
  await pressButton(page, /^Care plan/);
  await captureLoaded(page, 'assignment');
  await pickPhotos(page, t('material.attachments.gallery'), 3);
  await page.getByText(t('assignments.pageLimit', { pageCount: 3, maxCount: 10 })).hover();
  await captureLoaded(page, 'assignment-pages');
  await getMediaControls().failUpload({ pathPrefix: `users/${asha.id}/`, skipCount: 1 });
  await pressButton(page, t('assignments.submitPages', { count: 3 }));
  await expectText(page, t('errors.upload_failed'));
  await captureLoaded(page, 'assignment-upload-failed');
});

test('assignments: teacher', async ({ openDevice, t }) => {
  const { page } = await openDevice(meera);
  await page.getByText(t('home.waiting')).hover();
  await captureLoaded(page, 'home-teacher');
  await pressButton(page, t('home.assignments'));
  await captureLoaded(page, 'teacher-assignments');
  await pressButton(page, t('assignments.editor.newTitle'));
  await capture(page, 'assignment-editor');
  await pressButton(page, t('common.back'));
  await pressButton(page, /^Drug calculations/);
  await captureLoaded(page, 'teacher-assignment');
  await chooseRadio(page, t('assignments.review.sections.graded'));
  await page.mouse.wheel(0, 300);
  await captureLoaded(page, 'teacher-assignment-graded');
  await chooseRadio(page, t('assignments.review.sections.missing'));
  await captureLoaded(page, 'teacher-assignment-missing');
  await chooseRadio(page, t('assignments.review.sections.submitted'));
  await pressButton(page, /^Asha Verma/);
  await captureLoaded(page, 'grading');
  await fillField(page, t('assignments.grading.marks'), '25');
  await pressButton(page, t('assignments.grading.saveAndNext'));
  await capture(page, 'grading-error');
});

test('doubts: student', async ({ openDevice, t }) => {
  const device = await openDevice(asha);
  const { page } = device;
  await openTab(page, t('common.tabs.Doubts'));
  await captureLoaded(page, 'doubts');
  await pressButton(page, /^Why is this partly/);
  await captureLoaded(page, 'doubt-open');
  await pressButton(page, t('common.back'));
  await chooseRadio(page, startsWith(t('doubts.statuses.closed')));
  await pressButton(page, /^Is it the reflex/);
  await captureLoaded(page, 'doubt-closed');
  await pressButton(page, t('common.back'));
  await chooseRadio(page, startsWith(t('doubts.statuses.answered')));
  await pressButton(page, /^I keep getting/);
  await captureLoaded(page, 'doubt-answered');

  await device.goOffline();
  await fillField(page, t('doubts.thread.reply'), 'Should I always round up?');
  await pressButton(page, t('doubts.thread.send'));
  await capture(page, 'doubt-offline-reply');
  await pressButton(page, t('common.back'));
  await pressButton(page, t('doubts.ask'));
  await denyCamera(page);
  await pressButton(page, t('material.attachments.camera'));
  await capture(page, 'new-doubt-denied');
  await pickPhotos(page, t('material.attachments.gallery'));
  await pressButton(page, startsWith(`${t('doubts.subject')}: `));
  await chooseRadio(page, t('doubts.subjects.Midwifery'));
  await captureLoaded(page, 'new-doubt');
  await pressButton(page, t('doubts.new.submit'));
  await expectText(page, t('material.unsent.waiting'));
  await capture(page, 'doubts-offline');
});

test('inbox', async ({ openDevice, t }) => {
  const { page } = await openDevice(meera);
  await openTab(page, t('common.tabs.Inbox'));
  await captureLoaded(page, 'inbox-doubts');
  await pressButton(page, /^Why can the others/);
  await captureLoaded(page, 'doubt-test-question');
  await pressButton(page, t('common.back'));
  await pressButton(page, t('doubts.inbox.allSubjects'));
  await capture(page, 'inbox-filter');
  await chooseRadio(page, t('doubts.subjects.Anatomy'));
  await captureLoaded(page, 'inbox-no-match');
  await chooseRadio(page, t('home.inbox.submissions'));
  await captureLoaded(page, 'inbox-submissions');
});

for (const name of ['material', 'assignments', 'doubts'] as const) {
  for (const state of ['empty', 'loading', 'error', 'offline']) {
    test(`states: ${name}, ${state}`, async ({ backend, openDevice, t }) => {
      const device = await openDevice((await backend.createClassroom()).student);
      const { page } = device;
      await expectText(page, t('assignments.noneDue'));
      await { loading: holdReads, error: failReads }[state]?.(page, new RegExp(name));
      if (state === 'offline') {
        await device.goOffline();
      }
      await (name === 'doubts'
        ? openTab(page, t('common.tabs.Doubts'))
        : pressButton(page, t(`home.${name}`)));
      await (state === 'loading' ? capture : captureLoaded)(page, `${name}-${state}-state`);
    });
  }
}
