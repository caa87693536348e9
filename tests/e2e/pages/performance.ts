import { expect, type Locator, type Page } from '@playwright/test';
import { pressButton } from './common';

const PLOT_LEFT = 42;
const PLOT_RIGHT_INSET = 10;

/** Touches the chart's point `index` of `pointCount`. */
export async function touchChartPoint(chart: Locator, index: number, pointCount: number) {
  const { width, height } = (await chart.boundingBox())!;
  const x = PLOT_LEFT + (index / (pointCount - 1)) * (width - PLOT_LEFT - PLOT_RIGHT_INSET);
  await chart.click({ position: { x, y: height / 2 } });
}

/** Touches each point in turn, and checks its tooltip. */
export async function expectChartValues(chart: Locator, expectedLabels: string[]) {
  for (const [index, label] of expectedLabels.entries()) {
    await touchChartPoint(chart, index, expectedLabels.length);
    await expect(chart.getByTestId('chart-tooltip')).toHaveText(label);
  }
}

/** The distinct rows on screen, sorted: the podium reorders three, and the footer repeats one. */
export async function getLeaderboardRows(page: Page) {
  const labels = await page
    .getByRole('group', { name: /^Rank \d+, / })
    .evaluateAll(rows => rows.map(row => row.getAttribute('aria-label')));
  return [...new Set(labels)].sort();
}

export function getChart(page: Page, metric = 'Score') {
  return page.getByRole('img', { name: `${metric} chart` });
}

/** From a student's Home. */
export async function openPerformance(page: Page) {
  await pressButton(page, 'Performance');
  await expect(page.getByRole('radio', { name: 'Score' })).toBeVisible();
  await expect(getChart(page)).toBeVisible();
}

/** Returns the metric's chart. */
export async function selectMetric(page: Page, name: string) {
  await page.getByRole('radio', { name, exact: true }).click();
  return getChart(page, name);
}
