import { getAttemptId, HOUR_MS, MINUTE_MS, SECOND_MS, type Test } from '@lamplight/domain';
import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import { createRandomSource } from '../../dev/seed/random';
import { drawQuestions, toKeyedQuestion } from '../../dev/seed/testSeries/questions';
import { scheduleCurrentTests } from '../../dev/seed/testSeries/schedule';
import { TEST_LOGINS } from '../../dev/testLogins';
import { getButton, getVisibleText, openTab, pressButton } from '../e2e/pages/common';
import { getOption } from '../e2e/pages/takingTests';
import type { Backend } from '../support/backend';
import type { Device, OpenDevice } from '../support/e2e';
import { captureLoadStates } from '../support/loadStates';
import { createRankedTest } from '../support/performanceFactory';
import { capture, expect, test } from '../support/screenshots';
import { createPublishedTest } from '../support/testFactory';

/** A new student with one open test from the seed's schedule, so that no seeded login is used up. */
async function createOpenTest(
  backend: Backend,
  name: 'openMock' | 'quiz',
  settings: Partial<Test> = {},
) {
  const batch = await backend.createBatch();
  const student = await backend.createStudent(batch, { name: 'Isha Menon' });
  const schedule = scheduleCurrentTests(Date.now())[name];
  const { slug, questionCount, subject, marks, ...scheduledSettings } = schedule;
  const exam = await createPublishedTest(backend.firestore, {
    ...scheduledSettings,
    ...settings,
    batchId: batch.id,
    batchName: 'NORCET Morning',
    questions: drawQuestions(createRandomSource(1), schedule).map(toKeyedQuestion),
  });
  return { student, exam };
}

async function openInstructions(page: Page, t: TFunction, exam: Test): Promise<void> {
  await getButton(page, `${t('tests.list.start')}: ${exam.title}`).click();
  await expect(page.getByText(t('tests.rules.title'))).toBeVisible();
}

async function startTest(page: Page, t: TFunction, exam: Test): Promise<void> {
  await openInstructions(page, t, exam);
  await pressButton(page, t('tests.instructions.start'));
  await expect(getOption(page, 0)).toBeVisible();
}

/**
 * Lets the test advance the app's clock with `page.clock.fastForward`. Playwright's fake `Date`
 * ignores subclasses, so `UTCDate` reads local time: the device's time zone must be UTC.
 */
async function openDeviceWithClock(openDevice: OpenDevice, user: { id: string }): Promise<Device> {
  const device = await openDevice(user, { timezoneId: 'UTC' });
  await device.page.clock.install();
  await device.restartApp();
  await device.waitForHome();
  return device;
}

test('list', async ({ openDevice, t }) => {
  const { page } = await openDevice(TEST_LOGINS.asha);
  await openTab(page, t('common.tabs.Tests'));
  await expect(
    getVisibleText(page, t('tests.list.startTest'), { exact: false }).first(),
  ).toBeVisible();
  await capture(page, 'list');
  await page.getByRole('radio', { name: t('tests.list.filters.done') }).click();
  await capture(page, 'list-done');
  await page.getByRole('radio', { name: t('tests.list.filters.upcoming') }).click();
  await capture(page, 'list-upcoming');
  await pressButton(page, /^NORCET Mock 10/);
  await expect(getButton(page, t('tests.instructions.notOpen'))).toBeVisible();
  await capture(page, 'instructions-upcoming');
});

test('list without tests', async ({ backend, openDevice, t }) => {
  const student = await backend.createUser('student');
  const { page } = await openDevice(student);
  await openTab(page, t('common.tabs.Tests'));
  await expect(page.getByRole('heading', { name: t('home.unenrolled.title') })).toBeVisible();
  await capture(page, 'list-unenrolled');
  await backend.enrolStudent(await backend.createBatch(), student);
  await expect(page.getByText(t('tests.list.empty.all.title'))).toBeVisible();
  await capture(page, 'list-empty');
});

test('list of a student who has just joined a second batch', async ({ backend, openDevice, t }) => {
  const { student } = await createOpenTest(backend, 'quiz');
  const batch = await backend.createBatch();
  const settings = { batchId: batch.id, batchName: 'RRB Weekend' };
  await createRankedTest(backend, {
    ...settings,
    title: 'RRB Mock 1',
    ageInDays: 2,
    submissions: [],
  });
  const opensAt = Date.now() + 20 * MINUTE_MS;
  await createPublishedTest(backend.firestore, { ...settings, title: 'RRB Mock 2', opensAt });
  await backend.enrolStudent(batch, student, Date.now());
  const { page } = await openDevice(student);
  await openTab(page, t('common.tabs.Tests'));
  await expect(page.getByText(t('tests.list.beforeEnrolment'))).toBeAttached();
  await capture(page, 'list-two-batches');
  await pressButton(page, /^RRB Mock 2/);
  await expect(page.getByText(t('tests.rules.title'))).toBeVisible();
  await capture(page, 'instructions-opening-soon');
});

test('list states', async ({ backend, openDevice, t }) => {
  const { student } = await backend.createClassroom();
  await captureLoadStates(await openDevice(student), t, 'list', {
    openParent: page => expect(page.getByText(t('tests.list.noneDue.title'))).toBeVisible(),
    openScreen: page => openTab(page, t('common.tabs.Tests')),
    reads: /attempts/,
  });
});

test('instructions', async ({ backend, openDevice, t }) => {
  const closesAt = Date.now() + HOUR_MS / 2 + MINUTE_MS;
  const { student, exam } = await createOpenTest(backend, 'openMock', { closesAt });
  const device = await openDevice(student);
  await openInstructions(device.page, t, exam);
  await capture(device.page, 'instructions-late');
  await device.goOffline();
  await device.page.getByText(t('tests.instructions.flaggedScored')).scrollIntoViewIfNeeded();
  await capture(device.page, 'instructions-end-offline');
});

test('instructions states', async ({ backend, openDevice, t }) => {
  const { student, exam } = await createOpenTest(backend, 'quiz');
  const startLabel = `${t('tests.list.start')}: ${exam.title}`;
  await captureLoadStates(await openDevice(student), t, 'instructions', {
    openParent: page => expect(getButton(page, startLabel)).toBeVisible(),
    openScreen: page => pressButton(page, startLabel),
    reads: /attempts/,
  });
});

test('runner', async ({ backend, openDevice, t }) => {
  const { student, exam } = await createOpenTest(backend, 'openMock');
  const device = await openDevice(student);
  const { page } = device;
  await openInstructions(page, t, exam);
  await capture(page, 'instructions');
  await pressButton(page, t('tests.instructions.start'));
  for (const step of ['answer', 'answer', 'skip', 'flag', 'answer', 'answer flag', 'skip']) {
    if (step.includes('answer')) {
      await getOption(page, 1).click();
    }
    if (step.includes('flag')) {
      await pressButton(page, t('tests.runner.flag'));
    }
    await pressButton(page, t('common.next'));
  }
  await getOption(page, 1).click();
  await expect(page.getByText(t('tests.save.saved'))).toBeVisible();
  await capture(page, 'runner');
  await pressButton(page, t('tests.palette.title'));
  await capture(page, 'runner-palette');
  await pressButton(page, t('tests.submit.action'));
  await capture(page, 'runner-submit');
  await pressButton(page, t('tests.submit.cancel'));
  await pressButton(page, t('tests.leave.action'));
  await capture(page, 'runner-leave');
  await pressButton(page, t('tests.leave.confirm'));
  await openTab(page, t('common.tabs.Tests'));
  await capture(page, 'list-in-progress');
  await pressButton(page, `${t('tests.list.resume')}: ${exam.title}`);

  await device.goOffline();
  await getOption(page, 2).click();
  await pressButton(page, t('tests.runner.flag'));
  await capture(page, 'runner-offline');
  await pressButton(page, t('tests.palette.title'));
  await pressButton(page, t('tests.submit.action'));
  await capture(page, 'runner-submit-offline');
  await pressButton(page, t('tests.submit.confirm'));
  await capture(page, 'runner-queued');
  await device.goOnline();
  await expect(page.getByText(t('tests.result.rankPending'))).toBeVisible();
  await capture(page, 'result-unranked');
  await pressButton(page, t('tests.result.review'));
  await expect(getButton(page, t('tests.review.askDoubt'))).toBeVisible();
  await capture(page, 'review-without-key');
});

test('takeover', async ({ backend, openDevice, t }) => {
  const { student, exam } = await createOpenTest(backend, 'quiz');
  const device = await openDevice(student);
  const { page } = device;
  await startTest(page, t, exam);
  await device.goOffline();
  await getOption(page, 0).click();
  await backend.invokeAs(student, 'startAttempt', { testId: exam.id, deviceId: 'tablet' });
  await device.goOnline();
  await expect(page.getByText(t('tests.takeover.title'))).toBeVisible();
  await capture(page, 'runner-takeover');

  const { page: secondPage } = await openDevice(student);
  await pressButton(secondPage, `${t('tests.list.resume')}: ${exam.title}`);
  await expect(getButton(secondPage, t('tests.takeover.action'))).toBeVisible();
  await capture(secondPage, 'instructions-other-device');
});

test('section transition', async ({ backend, openDevice, t }) => {
  const { student, exam } = await createOpenTest(backend, 'openMock');
  const device = await openDeviceWithClock(openDevice, student);
  const { page } = device;
  await startTest(page, t, exam);
  await page.clock.fastForward(17 * MINUTE_MS + SECOND_MS);
  await capture(page, 'runner-low-time');
  await page.clock.fastForward(MINUTE_MS);
  await expect(page.getByText(t('tests.section.startedMessage'))).toBeVisible();
  await capture(page, 'runner-next-section');
});

test('time up', async ({ backend, openDevice, t }) => {
  const { student, exam } = await createOpenTest(backend, 'quiz');
  const device = await openDeviceWithClock(openDevice, student);
  const { page } = device;
  await startTest(page, t, exam);
  await getOption(page, 0).click();
  await expect(page.getByText(t('tests.save.saved'))).toBeVisible();
  await device.goOffline();
  await pressButton(page, t('common.next'));
  await getOption(page, 0).click();
  await page.clock.fastForward(10 * MINUTE_MS);
  await expect(page.getByText(t('tests.expired.offline'))).toBeVisible();
  await capture(page, 'runner-time-up');

  await backend.firestore
    .doc(`attempts/${getAttemptId(exam.id, student.id)}`)
    .update({ startedAt: Date.now() - 10 * MINUTE_MS, deadline: Date.now() });
  await device.goOnline();
  await expect(page.getByText(t('tests.result.autoSubmittedTitle'))).toBeVisible();
  await expect(getVisibleText(page, /, 9:00\spm$/)).toBeVisible();
  await capture(page, 'result-auto-submitted');
});
