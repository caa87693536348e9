import { expect, test } from '../support/e2e';
import { createThreeTests } from '../support/performanceScenario';
import { getButton, getVisibleText, pressButton } from './pages/common';
import {
  expectChartValues,
  getChart,
  openPerformance,
  selectMetric,
  touchChartPoint,
} from './pages/performance';
import { expectRank, expectScore } from './pages/takingTests';

test('the chart shows the score, rank and percentile of each test', async ({
  backend,
  openDevice,
}) => {
  const { page } = await openDevice((await createThreeTests(backend)).asha);
  await openPerformance(page);

  await expectChartValues(getChart(page), ['−13%', '50%', '68%']);
  await expectChartValues(await selectMetric(page, 'Rank'), ['4', '2', '2']);
  await expectChartValues(await selectMetric(page, 'Percentile'), ['0', '33.3', '50']);
});

test('the summary and the history match the results', async ({ backend, openDevice }) => {
  const { page } = await openDevice((await createThreeTests(backend)).asha);
  await openPerformance(page);

  await expect(page.getByRole('group', { name: 'Average: 35%' })).toBeVisible();
  await expect(page.getByRole('group', { name: 'Overall rank: 3' })).toBeVisible();
  await expect(getButton(page, 'Personal best: 68%, Mock 3')).toBeVisible();
  await page.getByRole('heading', { name: 'Test history' }).scrollIntoViewIfNeeded();
  for (const name of [
    'Mock 3, 68%, 27/40, Rank 2 of 3, Percentile 50',
    'Mock 2, 50%, 20/40, Rank 2 of 4, Percentile 33.3',
    'Mock 1, −13%, −5/40, Rank 4 of 4, Percentile 0',
  ]) {
    await page.getByRole('button', { name }).scrollIntoViewIfNeeded();
    await expect(page.getByRole('button', { name })).toBeVisible();
  }
});

test("a point leads to that test's Result, with the rank change", async ({
  backend,
  openDevice,
}) => {
  const { page } = await openDevice((await createThreeTests(backend)).asha);
  await openPerformance(page);

  await touchChartPoint(getChart(page), 1, 3);
  await pressButton(page, /^Mock 2, .*Batch 50%$/);

  await expectScore(page, '20', 40);
  await expectRank(page, 2, 4);
  await expect(getVisibleText(page, 'Up 2 ranks', { exact: false })).toBeVisible();
});

test('the weakest subject leads to practice of its questions', async ({ backend, openDevice }) => {
  const { page } = await openDevice((await createThreeTests(backend)).asha);
  await openPerformance(page);

  await expect(getVisibleText(page, '25% accuracy · 6 wrong', { exact: false })).toBeVisible();
  await pressButton(page, 'Practise Pharmacology');

  await expect(getVisibleText(page, /^Question text (6|7|8|9|10)$/)).toBeVisible();
});

test('a missed test is a gap, not a zero', async ({ backend, openDevice }) => {
  const { page } = await openDevice((await createThreeTests(backend)).zoya);
  await openPerformance(page);

  await expectChartValues(getChart(page), ['53%', '10%', 'Missed']);
  await expect(page.getByRole('group', { name: 'Average: 31%' })).toBeVisible();
});

test('a teacher sees who is slipping, and opens that student', async ({ backend, openDevice }) => {
  const { page } = await openDevice((await createThreeTests(backend)).teacher);
  await pressButton(page, 'Performance');

  await expectChartValues(getChart(page, 'Batch average'), ['43%', '50%', '54%']);
  await expect(getButton(page, 'Zoya Khan, Missed 1 recent test')).toBeVisible();
  await pressButton(page, 'Ravi Patel, Percentile fell from 67 to 0');

  await expect(page.getByRole('heading', { name: 'Ravi Patel' })).toBeVisible();
  await expectChartValues(getChart(page), ['50%', '90%', '15%']);
});
