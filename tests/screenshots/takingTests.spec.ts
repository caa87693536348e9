import { HOUR_MS, MINUTE_MS, SECOND_MS, type Test } from '@lamplight/domain';
import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import { createRandomSource } from '../../dev/seed/random';
import { drawQuestions, toKeyedQuestion } from '../../dev/seed/testSeries/questions';
import { scheduleCurrentTests } from '../../dev/seed/testSeries/schedule';
import { TEST_LOGINS } from '../../dev/testLogins';
import { openTab, pressButton } from '../e2e/pages/account';
import { getButton, getOption, getVisibleText } from '../e2e/pages/takingTests';
import type { Backend } from '../support/backend';
import { capture, expect, failReads, holdReads, test } from '../support/screenshots';
import { createAttempt, createPublishedTest } from '../support/testFactory';

/** A new student with one open test from the seed's schedule, so that no seeded login is used up. */
async function createOpenTest(
  backend: Backend,
  name: 'openMock' | 'quiz',
  settings: Partial<Test> = {},
) {
  const batch = await backend.createBatch();
  const student = await backend.createStudent(batch, { name: 'Asha Verma' });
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

async function openSeededResult(page: Page, t: TFunction, mockNumber: number): Promise<void> {
  await openTab(page, t('common.tabs.Tests'));
  await page.getByRole('radio', { name: t('tests.list.filters.done') }).click();
  await pressButton(page, new RegExp(`^NORCET Mock ${mockNumber},`));
}

test('list', async ({ openDevice, t }) => {
  const { page } = await openDevice(TEST_LOGINS.asha);
  await expect(page.getByText('NORCET Mock 9')).toBeVisible();
  await capture(page, 'home');
  await openTab(page, t('common.tabs.Tests'));
  await expect(getVisibleText(page, t('tests.list.startTest')).first()).toBeVisible();
  await capture(page, 'list');
  await page.getByRole('radio', { name: t('tests.list.filters.done') }).click();
  await capture(page, 'list-done');
  await page.getByRole('radio', { name: t('tests.list.filters.upcoming') }).click();
  await capture(page, 'list-upcoming');
  await pressButton(page, /^NORCET Mock 10/);
  await expect(getButton(page, t('tests.instructions.notOpen'))).toBeVisible();
  await capture(page, 'instructions-upcoming');
});

test('list states', async ({ backend, openDevice, t }) => {
  const device = await openDevice(await backend.createUser('student'));
  const { page } = device;
  await expect(page.getByText(t('tests.list.noneDue.title'))).toBeVisible();
  const restore = await holdReads(page, /attempts/);
  await openTab(page, t('common.tabs.Tests'));
  await capture(page, 'list-loading');
  await restore();
  await expect(page.getByText(t('tests.list.empty.all.title'))).toBeVisible();
  await capture(page, 'list-empty');

  await device.goOffline();
  await device.restartApp();
  await openTab(page, t('common.tabs.Tests'));
  await capture(page, 'list-offline');

  await device.goOnline();
  await device.restartApp();
  await failReads(page, /attempts/);
  await openTab(page, t('common.tabs.Tests'));
  await expect(getButton(page, t('common.retry'))).toBeVisible();
  await capture(page, 'list-error');
});

test('instructions', async ({ backend, openDevice, t }) => {
  const closesAt = Date.now() + HOUR_MS / 2 + MINUTE_MS;
  const { student, exam } = await createOpenTest(backend, 'openMock', { closesAt });
  const device = await openDevice(student);
  await openInstructions(device.page, t, exam);
  await capture(device.page, 'instructions-late');
  await device.goOffline();
  await device.page.getByText(t('tests.instructions.flaggedScored')).scrollIntoViewIfNeeded();
  await capture(device.page, 'instructions-offline');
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
  await capture(page, 'palette');
  await pressButton(page, t('tests.submit.action'));
  await capture(page, 'submit');
  await pressButton(page, t('tests.submit.cancel'));
  await pressButton(page, t('tests.leave.action'));
  await capture(page, 'leave');
  await pressButton(page, t('tests.leave.confirm'));
  await openTab(page, t('common.tabs.Tests'));
  await capture(page, 'list-in-progress');
  await pressButton(page, `${t('tests.list.resume')}: ${exam.title}`);

  await device.goOffline();
  await getOption(page, 2).click();
  await pressButton(page, t('tests.runner.flag'));
  await capture(page, 'runner-offline');
  await backend.invokeAs(student, 'startAttempt', { testId: exam.id, deviceId: 'tablet' });
  await device.goOnline();
  await expect(page.getByText(t('tests.takeover.title'))).toBeVisible();
  await capture(page, 'takeover');
  await pressButton(page, t('tests.takeover.action'));

  await expect(getOption(page, 0)).toBeVisible();
  await device.goOffline();
  await getOption(page, 0).click();
  await pressButton(page, t('tests.palette.title'));
  await pressButton(page, t('tests.submit.action'));
  await pressButton(page, t('tests.submit.confirm'));
  await capture(page, 'submit-queued');
  await device.goOnline();
  await expect(page.getByText(t('tests.result.rank'), { exact: true })).toBeVisible();
  await capture(page, 'result-unranked');
  await pressButton(page, t('tests.result.review'));
  await expect(getButton(page, t('tests.review.askDoubt'))).toBeVisible();
  await capture(page, 'review-without-key');
});

test('section transition', async ({ backend, openDevice, t }) => {
  const { student, exam } = await createOpenTest(backend, 'openMock');
  const { page } = await openDevice(student);
  await openInstructions(page, t, exam);
  const startedAt = Date.now() - 18 * MINUTE_MS + 8 * SECOND_MS;
  await createAttempt(backend.firestore, exam, { student, startedAt, submittedAt: null });
  await pressButton(page, t('tests.instructions.start'));
  await expect(getOption(page, 0)).toBeVisible();
  await capture(page, 'runner-low-time');
  await expect(page.getByText(t('tests.section.startedMessage'))).toBeVisible();
  await capture(page, 'section-transition');
});

test('time up', async ({ backend, openDevice, t }) => {
  const { student, exam } = await createOpenTest(backend, 'quiz');
  const device = await openDevice(student);
  const { page } = device;
  await openInstructions(page, t, exam);
  const startedAt = Date.now() - 10 * MINUTE_MS + 12 * SECOND_MS;
  await createAttempt(backend.firestore, exam, { student, startedAt, submittedAt: null });
  await pressButton(page, t('tests.instructions.start'));
  await getOption(page, 0).click();
  await expect(page.getByText(t('tests.save.saved'))).toBeVisible();
  await device.goOffline();
  await pressButton(page, t('common.next'));
  await getOption(page, 0).click();
  await expect(page.getByText(t('tests.expired.offline'))).toBeVisible();
  await capture(page, 'time-up');
  await device.goOnline();
  await expect(page.getByText(t('tests.result.autoSubmittedTitle'))).toBeVisible();
  await capture(page, 'result-auto-submitted');
});

test('result and review', async ({ openDevice, t }) => {
  const { page } = await openDevice(TEST_LOGINS.asha);
  await openSeededResult(page, t, 8);
  await expect(getButton(page, t('tests.result.leaderboard'))).toBeVisible();
  await capture(page, 'result');
  const restore = await holdReads(page, /testQuestions/);
  await pressButton(page, t('tests.result.review'));
  await capture(page, 'review-loading');
  await restore();
  await pressButton(page, t('common.next'));
  await capture(page, 'review');
  await pressButton(page, t('tests.palette.title'));
  await pressButton(page, new RegExp(`^${t('tests.question.number', { questionNumber: 80 })}:`));
  await expect(page.getByRole('dialog', { includeHidden: true })).toHaveCount(0);
  await pressButton(page, t('tests.palette.title'));
  await capture(page, 'review-palette');
});

test('regraded result', async ({ openDevice, t }) => {
  const { page } = await openDevice(TEST_LOGINS.asha);
  await openSeededResult(page, t, 6);
  await expect(getButton(page, t('tests.result.leaderboard'))).toBeVisible();
  await capture(page, 'result-regraded');
});

test('practice', async ({ openDevice, t }) => {
  const { page } = await openDevice(TEST_LOGINS.asha);
  await openSeededResult(page, t, 3);
  await expect(getButton(page, t('tests.missed.action'))).toBeVisible();
  await capture(page, 'result-missed');
  await pressButton(page, t('tests.missed.action'));
  await expect(getOption(page, 0)).toBeVisible();
  await capture(page, 'practice');
  for (const optionIndex of [0, 1, 2, 3]) {
    await getOption(page, optionIndex).click();
    await pressButton(page, t('common.next'));
  }
  await getOption(page, 0).click();
  await capture(page, 'practice-answered');
  await pressButton(page, t('tests.practice.end'));
  await capture(page, 'practice-summary');
});
