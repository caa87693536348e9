import type { Locator } from '@playwright/test';
import { TEST_LOGINS } from '../../dev/testLogins';
import { pressButton } from '../e2e/pages/account';
import { touchChartPoint } from '../e2e/pages/performance';
import { storeScoreHistory } from '../support/scoreHistory';
import { capture, expect, failReads, holdReads, test } from '../support/screenshots';

function scrollToTop(locator: Locator) {
  return locator.evaluate(element => element.scrollIntoView({ block: 'start' }));
}

test('student', async ({ openDevice, t }) => {
  const { page } = await openDevice(TEST_LOGINS.asha);
  const chart = page.getByRole('img', { name: /\d/ });
  const showSection = (name: string) => scrollToTop(page.getByRole('heading', { name }).last());
  await expect(chart).toBeVisible();
  await showSection(t('performance.summaryTitle'));
  await capture(page, 'home');

  await pressButton(page, t('home.performance'));
  await expect(page.getByRole('radio', { name: t('performance.metrics.rank') })).toBeVisible();
  await capture(page, 'score');
  await page.getByRole('radio', { name: t('performance.metrics.rank') }).click();
  await touchChartPoint(chart, 2, 8);
  await capture(page, 'rank');
  await showSection(t('performance.subjects.studyNext'));
  await capture(page, 'subjects');
  await pressButton(page, /^Pharmacology, /);
  await capture(page, 'subject');
  await pressButton(page, t('common.close'));
  await showSection(t('performance.leaderboard.title'));
  await capture(page, 'history');
});

test('leaderboard', async ({ openDevice, t }) => {
  const { page } = await openDevice(TEST_LOGINS.asha);
  await pressButton(page, t('home.performance'));
  await pressButton(page, t('performance.leaderboard.title'));
  await expect(page.getByRole('group', { name: /Asha V/ }).last()).toBeVisible();
  await capture(page, 'leaderboard');
  await page.getByRole('button', { name: t('performance.leaderboard.choose') }).click();
  await page.getByRole('radio', { name: /Mock 3/ }).click();
  await expect(page.getByText(t('performance.leaderboard.noRank'))).toBeVisible();
  await capture(page, 'leaderboard-missed');
});

test('teacher', async ({ openDevice, t }) => {
  const { page } = await openDevice(TEST_LOGINS.meera);
  await pressButton(page, t('home.performance'));
  await expect(page.getByRole('img', { name: t('performance.batchAverage') })).toBeVisible();
  await capture(page, 'batch');
  await scrollToTop(page.getByRole('heading', { name: t('performance.batch.filters.missing') }));
  await capture(page, 'batch-subjects');
  await page.getByRole('button', { name: t('performance.batch.filters.all') }).click();
  await expect(page.getByRole('button', { name: /^Asha Verma/ })).toBeVisible();
  await capture(page, 'batch-students');
  await pressButton(page, /^Asha Verma/);
  await expect(page.getByRole('radio', { name: t('performance.metrics.rank') })).toBeVisible();
  await capture(page, 'batch-student');
});

for (const testCount of [1, 2, 200]) {
  test(`${testCount} tests`, async ({ backend, openDevice, t }) => {
    const { batch, student } = await backend.createClassroom();
    const classmates = await backend.createStudents(batch, 30);
    await storeScoreHistory(backend, { batchId: batch.id, student, classmates, testCount });
    const { page } = await openDevice(student);
    await pressButton(page, t('home.performance'));
    if (testCount > 2) {
      await page.getByRole('radio', { name: t('performance.range.all') }).click();
    }
    await expect(page.getByRole('radio', { name: t('performance.metrics.rank') })).toBeVisible();
    await expect(page.getByRole('img', { name: String(testCount) })).toBeVisible();
    await capture(page, `chart-${testCount}`);
  });
}

test('empty', async ({ backend, openDevice, t }) => {
  const { student } = await backend.createClassroom();
  const { page } = await openDevice(student);
  await pressButton(page, t('home.performance'));
  await expect(page.getByRole('button', { name: t('performance.empty.action') })).toBeVisible();
  await capture(page, 'empty');
});

test('loading and offline', async ({ openDevice, t }) => {
  const { page, goOffline } = await openDevice(TEST_LOGINS.meera);
  await expect(page.getByRole('tablist')).toBeVisible();
  await holdReads(page, /leaderboards/);
  await pressButton(page, t('home.performance'));
  await capture(page, 'loading');
  await goOffline();
  await expect(page.getByRole('heading', { name: t('common.offline.title') })).toBeVisible();
  await capture(page, 'offline');
});

test('error', async ({ openDevice, t }) => {
  const { page } = await openDevice(TEST_LOGINS.asha);
  await expect(page.getByRole('img', { name: /\d/ })).toBeVisible();
  await failReads(page, /attempts/);
  await pressButton(page, t('home.performance'));
  await expect(page.getByRole('heading', { name: t('common.loadFailed') })).toBeVisible();
  await capture(page, 'error');
});
