import {
  calculateBatchPercentage,
  calculateScorePercentage,
  type TimelineEntry,
} from '@lamplight/domain';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';
import { formatPercentage, formatPercentile } from '../../i18n/formatFigures';
import { ChartLegend } from './ChartLegend';
import type { ChartPoint } from './chartGeometry';
import { LineChart } from './LineChart';
import { SelectedTestRow } from './SelectedTestRow';
import { useChartSelection } from './useChartSelection';

export const METRICS = ['score', 'rank', 'percentile'] as const;
export type Metric = (typeof METRICS)[number];

const FORMATTERS_BY_METRIC: Record<Metric, (value: number | null) => string> = {
  score: formatPercentage,
  rank: String,
  percentile: formatPercentile,
};

function toChartPoint({ test, result }: TimelineEntry, metric: Metric): ChartPoint {
  const point = { time: test.closesAt, isMissed: result === null };
  if (metric !== 'score') {
    return { ...point, value: result && result[metric] };
  }
  return {
    ...point,
    value: result && calculateScorePercentage(result.score, test.totalMarks),
    comparison: calculateBatchPercentage(test),
  };
}

interface TimelineChartProps {
  timeline: readonly TimelineEntry[];
  metric: Metric;
  /** The legend's name for the student's line. */
  lineLabel: string;
  onOpenResult: (testId: string) => void;
  height?: number;
}

/** A student's results over time, with the values of the selected test under the chart. */
export function TimelineChart({
  timeline,
  metric,
  lineLabel,
  onOpenResult,
  height,
}: TimelineChartProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const points = useMemo(
    () => timeline.map(entry => toChartPoint(entry, metric)),
    [timeline, metric],
  );
  const { selectedItem, ...selection } = useChartSelection(timeline);
  if (selectedItem === undefined) {
    return null;
  }

  const { test, result } = selectedItem;
  const selectedValue = points[selection.selectedIndex]?.value ?? null;
  const details = [
    formatDate(test.closesAt),
    result
      ? t('performance.rankOfTotal', { rank: result.rank, total: test.attemptCount })
      : t('performance.missed'),
    t('performance.chart.batchValue', { value: formatPercentage(calculateBatchPercentage(test)) }),
  ];

  return (
    <>
      <LineChart
        {...selection}
        points={points}
        axis={metric === 'rank' ? 'rank' : 'percentage'}
        height={height}
        selectedLabel={
          result ? FORMATTERS_BY_METRIC[metric](selectedValue) : t('performance.missed')
        }
        accessibilityLabel={t('performance.chart.label', {
          metric: t(`performance.metrics.${metric}`),
          count: timeline.length,
        })}
      />
      <ChartLegend
        lineLabel={lineLabel}
        hasBatchAverage={metric === 'score'}
        hasMissedTest={points.some(point => point.isMissed)}
      />
      <SelectedTestRow
        title={test.title}
        details={details.join(' · ')}
        onPress={result ? () => onOpenResult(test.id) : undefined}
      />
    </>
  );
}
