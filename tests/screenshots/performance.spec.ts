import type { Locator } from '@playwright/test';
import { TEST_LOGINS } from '../../dev/testLogins';
import { pressButton } from '../e2e/pages/common';
import { touchChartPoint } from '../e2e/pages/performance';
import { captureLoadStates } from '../support/loadStates';
import { storeScoreHistory } from '../support/scoreHistory';
import { capture, expect, test } from '../support/screenshots';

function scrollToTop(locator: Locator) {
  return locator.evaluate(element => element.scrollIntoView({ block: 'start' }));
}

/** In Hindi, the row's title is also the start of "See all". */
const getAllStudentsName = t => new RegExp(`^${t('performance.batch.filters.all')}, `);

test('student', async ({ openDevice, t }) => {
  const { page } = await openDevice(TEST_LOGINS.asha);
  const chart = page.getByRole('img', { name: /\d/ });
  const showSection = (name: string) => scrollToTop(page.getByRole('heading', { name }).last());
  await expect(chart).toBeVisible();
  await showSection(t('performance.summaryTitle'));
  await capture(page, 'home-progress');

  await pressButton(page, t('home.performance'));
  await expect(page.getByRole('radio', { name: t('performance.metrics.rank') })).toBeVisible();
  await capture(page, 'performance');
  await page.getByRole('radio', { name: t('performance.metrics.rank') }).click();
  await touchChartPoint(chart, 2, 8);
  await capture(page, 'performance-rank');
  await showSection(t('performance.subjects.studyNext'));
  await capture(page, 'performance-subjects');
  await pressButton(page, /^Pharmacology, /);
  await capture(page, 'performance-subject');
  await pressButton(page, t('common.close'));
  await showSection(t('performance.leaderboard.title'));
  await capture(page, 'performance-history');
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
  await pressButton(page, getAllStudentsName(t));
  await expect(page.getByRole('button', { name: /^Asha Verma/ })).toBeVisible();
  await capture(page, 'batch-students');
  await pressButton(page, /^Asha Verma/);
  await expect(page.getByRole('radio', { name: t('performance.metrics.rank') })).toBeVisible();
  await capture(page, 'performance-for-teacher');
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
    await capture(page, `performance-${testCount}-tests`);
  });
}

test('student without results', async ({ backend, openDevice, t }) => {
  const { student } = await backend.createClassroom();
  const { page } = await openDevice(student);
  await pressButton(page, t('home.performance'));
  await expect(page.getByRole('button', { name: t('performance.empty.action') })).toBeVisible();
  await capture(page, 'performance-empty');
  await pressButton(page, t('performance.leaderboard.title'));
  await expect(page.getByText(t('performance.leaderboard.emptyTitle'))).toBeVisible();
  await capture(page, 'leaderboard-empty');
});

test('batch without results', async ({ backend, openDevice, t }) => {
  const { batch, teacher, student } = await backend.createClassroom();
  const { page } = await openDevice(teacher);
  await pressButton(page, t('home.performance'));
  await expect(page.getByText(t('performance.batch.emptyMessage'))).toBeVisible();
  await capture(page, 'batch-empty');

  await storeScoreHistory(backend, { batchId: batch.id, student, classmates: [], testCount: 1 });
  await pressButton(page, getAllStudentsName(t));
  await page.getByRole('radio', { name: t('performance.batch.filters.slipping') }).click();
  await expect(
    page.getByRole('heading', { name: t('performance.batch.empty.slipping.title') }),
  ).toBeVisible();
  await capture(page, 'batch-students-empty');
});

test('performance states', async ({ openDevice, t }) => {
  await captureLoadStates(await openDevice(TEST_LOGINS.asha), t, 'performance', {
    openParent: page => expect(page.getByRole('img', { name: /\d/ })).toBeVisible(),
    openScreen: page => pressButton(page, t('home.performance')),
    reads: /attempts/,
  });
});

test('leaderboard states', async ({ openDevice, t }) => {
  await captureLoadStates(await openDevice(TEST_LOGINS.asha), t, 'leaderboard', {
    async openParent(page) {
      await pressButton(page, /^NORCET Mock 8, /);
      await expect(page.getByRole('button', { name: t('tests.result.leaderboard') })).toBeVisible();
    },
    openScreen: page => pressButton(page, t('tests.result.leaderboard')),
    reads: /testRankings/,
  });
});

test('batch states', async ({ openDevice, t }) => {
  await captureLoadStates(await openDevice(TEST_LOGINS.meera), t, 'batch', {
    openScreen: page => pressButton(page, t('home.performance')),
    reads: /leaderboards/,
  });
});

test('batch students states', async ({ openDevice, t }) => {
  const name = getAllStudentsName(t);
  await captureLoadStates(await openDevice(TEST_LOGINS.meera), t, 'batch-students', {
    async openParent(page) {
      await pressButton(page, t('home.performance'));
      await expect(page.getByRole('button', { name })).toBeVisible();
    },
    openScreen: page => page.getByRole('button', { name }).click(),
    reads: /studentRanks/,
  });
});
