import type { Locator } from '@playwright/test';

const PLOT_LEFT = 42;
const PLOT_RIGHT_INSET = 10;

/** Touches the chart's point `index` of `pointCount`. */
export async function touchChartPoint(chart: Locator, index: number, pointCount: number) {
  const { width, height } = (await chart.boundingBox())!;
  const x = PLOT_LEFT + (index / (pointCount - 1)) * (width - PLOT_LEFT - PLOT_RIGHT_INSET);
  await chart.click({ position: { x, y: height / 2 } });
}
