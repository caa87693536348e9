import type { TimelineEntry } from '@lamplight/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, PillGroup } from '../../components';
import { METRICS, TimelineChart, type Metric } from '../../components/performance/TimelineChart';

interface TrendCardProps {
  /** Undefined while a range loads. The card is then hidden, and keeps its metric. */
  timeline: readonly TimelineEntry[] | undefined;
  /** A new range selects the latest point again. */
  range: number;
  lineLabel: string;
  onOpenResult: (testId: string) => void;
}

/** Holds the metric itself, so that switching it renders only the chart. */
export function TrendCard({ timeline, range, ...chartProps }: TrendCardProps): ReactNode {
  const { t } = useTranslation();
  const [metric, setMetric] = useState<Metric>('score');
  if (timeline === undefined || timeline.length === 0) {
    return null;
  }
  return (
    <Card gap="sm">
      <PillGroup
        layout="wrap"
        options={METRICS.map(value => ({ value, label: t(`performance.metrics.${value}`) }))}
        value={metric}
        onChange={setMetric}
      />
      <TimelineChart key={range} timeline={timeline} metric={metric} {...chartProps} />
    </Card>
  );
}
