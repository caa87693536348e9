import type { TimelineEntry } from '@lamplight/domain';
import { fireEvent, screen } from '@testing-library/react-native';
import { buildRankedTest, buildResult } from '../../../tests/support/performanceFixtures';
import { renderWithServices } from '../../../tests/support/renderWithServices';
import { TimelineChart, type Metric } from './TimelineChart';

const CHART_WIDTH = 300;
const TIMELINE: TimelineEntry[] = [
  {
    test: buildRankedTest(1, { totalMarks: 12 }),
    result: buildResult(buildRankedTest(1), { score: -3, rank: 28 }),
  },
  { test: buildRankedTest(2), result: null },
  {
    test: buildRankedTest(3),
    result: buildResult(buildRankedTest(3), { score: 68, rank: 7, percentile: 87.56 }),
  },
];

async function renderChart(metric: Metric = 'score') {
  const onOpenResult = jest.fn();
  await renderWithServices(
    <TimelineChart
      timeline={TIMELINE}
      metric={metric}
      lineLabel="You"
      onOpenResult={onOpenResult}
    />,
  );
  const chart = screen.getByRole('img', { name: /chart, 3 tests/ });
  fireEvent(chart, 'layout', { nativeEvent: { layout: { width: CHART_WIDTH } } });
  const sendTouch = (eventName: string, locationX: number) =>
    fireEvent(chart, eventName, { nativeEvent: { locationX } });
  return { onOpenResult, sendTouch };
}

it.each([
  ['score', '68%'],
  ['rank', '7'],
  ['percentile', '87.6'],
] as const)('shows the latest %s at first', async (metric, expected) => {
  await renderChart(metric);
  expect(screen.getByText(expected)).toBeOnTheScreen();
});

it('shows the negative score of a touched point', async () => {
  const { sendTouch } = await renderChart();
  sendTouch('responderGrant', 0);
  expect(screen.getByText('−25%')).toBeOnTheScreen();
});

it('opens the result of the point that a drag ends on', async () => {
  const { onOpenResult, sendTouch } = await renderChart();
  sendTouch('responderGrant', CHART_WIDTH);
  sendTouch('responderMove', 0);
  fireEvent.press(screen.getByRole('button', { name: /^Mock 1, .*Rank 28 of 30/ }));
  expect(onOpenResult).toHaveBeenCalledWith('test-1');
});

it('offers no result for a missed test', async () => {
  const { sendTouch } = await renderChart();
  sendTouch('responderGrant', CHART_WIDTH / 2);
  expect(screen.getByText('Mock 2')).toBeOnTheScreen();
  expect(screen.queryByRole('button')).toBeNull();
});
