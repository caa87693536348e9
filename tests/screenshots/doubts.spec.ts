import { TEST_LOGINS } from '../../dev/testLogins';
import { chooseRadio, expectText, fillField, openTab, pressButton } from '../e2e/pages/common';
import { denyCamera, pickPhotos } from '../e2e/pages/study';
import { captureLoadStates } from '../support/loadStates';
import { capture, test } from '../support/screenshots';
import { captureLoaded, captureTargetStates } from '../support/studyScreenshots';

const { asha, meera } = TEST_LOGINS;

const startsWith = (text: string) => new RegExp(`^${text}`);

test('doubts: student', async ({ openDevice, t }) => {
  const device = await openDevice(asha);
  const { page } = device;
  await openTab(page, t('common.tabs.Doubts'));
  await captureLoaded(page, 'doubts-content');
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
  await pressButton(page, t('doubts.new.submit'));
  await expectText(page, t('errors.photo_required'));
  await capture(page, 'new-doubt-invalid');
  await denyCamera(page);
  await pressButton(page, t('material.attachments.camera'));
  await expectText(page, t('errors.camera_denied'));
  await capture(page, 'new-doubt-denied');
  await pickPhotos(page, t('material.attachments.gallery'));
  await pressButton(page, startsWith(`${t('doubts.subject')}: `));
  await chooseRadio(page, t('doubts.subjects.Midwifery'));
  await captureLoaded(page, 'new-doubt-content');
  await pressButton(page, t('doubts.new.submit'));
  await expectText(page, t('material.unsent.waiting'));
  await capture(page, 'doubts-queued');
});

test('inbox', async ({ openDevice, t }) => {
  const { page } = await openDevice(meera);
  await openTab(page, t('common.tabs.Inbox'));
  await captureLoaded(page, 'inbox-doubts-content');
  await pressButton(page, /^Why can the others/);
  await captureLoaded(page, 'doubt-test-question');
  await pressButton(page, t('common.back'));
  await pressButton(page, t('doubts.inbox.allSubjects'));
  await capture(page, 'inbox-filter');
  await chooseRadio(page, t('doubts.subjects.Anatomy'));
  await expectText(page, t('doubts.inbox.noMatchTitle'));
  await captureLoaded(page, 'inbox-no-match');
  await chooseRadio(page, t('home.inbox.submissions'));
  await captureLoaded(page, 'inbox-submissions-content');
});

test('doubts: states', async ({ backend, openDevice, t }) => {
  const student = await backend.createUser('student');
  await captureLoadStates(await openDevice(student), t, 'doubts', {
    openScreen: page => openTab(page, t('common.tabs.Doubts')),
    reads: /doubts/,
  });

  const { page } = await openDevice(student);
  await openTab(page, t('common.tabs.Doubts'));
  await expectText(page, t('doubts.empty.none.title'));
  await capture(page, 'doubts-empty');
  await pressButton(page, t('doubts.ask'));
  await expectText(page, t('doubts.new.noBatchTitle'));
  await capture(page, 'new-doubt-no-batch');
});

test('doubt: states', ({ backend, openDevice, t }) =>
  captureTargetStates({ backend, openDevice, t }, 'doubt', 'doubt_answered'));

for (const section of ['doubts', 'submissions'] as const) {
  test(`inbox-${section}: states`, async ({ backend, openDevice, t }) => {
    const { teacher } = await backend.createClassroom();
    await captureLoadStates(await openDevice(teacher), t, `inbox-${section}`, {
      async openScreen(page) {
        await openTab(page, t('common.tabs.Inbox'));
        await chooseRadio(page, t(`home.inbox.${section}`));
      },
      reads: new RegExp(section),
    });
  });
}

test('inbox: empty', async ({ backend, openDevice, t }) => {
  const { page } = await openDevice((await backend.createClassroom()).teacher);
  await openTab(page, t('common.tabs.Inbox'));
  await expectText(page, t('doubts.inbox.emptyMessage'));
  await capture(page, 'inbox-doubts-empty');
  await chooseRadio(page, t('home.inbox.submissions'));
  await expectText(page, t('assignments.review.empty.submitted.message'));
  await capture(page, 'inbox-submissions-empty');
});
