import { calculateBatchPercentage, type Leaderboard } from '@lamplight/domain';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, StatRow, Text } from '../../components';
import { LineChart } from '../../components/performance/LineChart';
import { SelectedTestRow } from '../../components/performance/SelectedTestRow';
import { useChartSelection } from '../../components/performance/useChartSelection';
import { useFormatters } from '../../hooks/useFormatters';
import { useMainNavigation } from '../../hooks/useMainNavigation';
import { formatPercentage } from '../../i18n/formatFigures';
import { DEFAULT_RANGE, RangePills } from './RangePills';

function AverageChart({ tests }: Pick<Leaderboard, 'tests'>): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useMainNavigation();
  const { formatDate } = useFormatters();
  const { selectedItem: test, ...selection } = useChartSelection(tests);
  const points = useMemo(
    () => tests.map(item => ({ time: item.closesAt, value: calculateBatchPercentage(item) })),
    [tests],
  );

  return (
    <Card gap="sm">
      <Text variant="subheading" role="heading">
        {t('performance.batchAverage')}
      </Text>
      <LineChart
        {...selection}
        points={points}
        axis="percentage"
        selectedLabel={formatPercentage(test && calculateBatchPercentage(test))}
        accessibilityLabel={t('performance.chart.label', {
          metric: t('performance.batchAverage'),
          count: tests.length,
        })}
      />
      {test && (
        <SelectedTestRow
          title={test.title}
          details={t('performance.batch.pointDetails', {
            date: formatDate(test.closesAt),
            count: test.attemptCount,
          })}
          onPress={() => navigate('TestReport', { testId: test.id })}
        />
      )}
    </Card>
  );
}

/** The latest test's figures, and the batch's average over time. */
export function BatchAverages({ leaderboard: { tests } }: { leaderboard: Leaderboard }): ReactNode {
  const { t } = useTranslation();
  const [range, setRange] = useState(DEFAULT_RANGE);
  const visibleTests = useMemo(() => tests.slice(-range), [tests, range]);
  const latestTest = tests.at(-1);

  return (
    <>
      <Card variant="feature">
        <StatRow
          isOnFeature
          stats={[
            {
              label: t('performance.batch.latestAverage'),
              value: formatPercentage(latestTest && calculateBatchPercentage(latestTest)),
            },
            { label: t('performance.batch.tookLatest'), value: String(latestTest?.attemptCount) },
            { label: t('performance.batch.testCount'), value: String(tests.length) },
          ]}
        />
      </Card>
      <RangePills testCount={tests.length} range={range} onChange={setRange} />
      <AverageChart key={range} tests={visibleTests} />
    </>
  );
}
