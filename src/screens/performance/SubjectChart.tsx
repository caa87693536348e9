import type { SubjectTrend } from '@lamplight/domain';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StatRow } from '../../components';
import { LineChart } from '../../components/performance/LineChart';
import { SelectedTestRow } from '../../components/performance/SelectedTestRow';
import { useChartSelection } from '../../components/performance/useChartSelection';
import { useFormatters } from '../../hooks/useFormatters';
import { formatPercentage } from '../../i18n/formatFigures';

interface SubjectChartProps {
  trend: SubjectTrend;
  onOpenResult: (testId: string) => void;
}

/** One subject's accuracy, test by test. */
export function SubjectChart({ trend, onOpenResult }: SubjectChartProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { selectedItem, ...selection } = useChartSelection(trend.points);
  const points = useMemo(
    () => trend.points.map(({ test, accuracy }) => ({ time: test.closesAt, value: accuracy })),
    [trend],
  );

  return (
    <>
      <StatRow
        stats={[
          { label: t('performance.subjects.accuracy'), value: formatPercentage(trend.accuracy) },
          { label: t('performance.subjects.correct'), value: String(trend.correctCount) },
          { label: t('performance.subjects.wrong'), value: String(trend.wrongCount) },
        ]}
      />
      <LineChart
        {...selection}
        points={points}
        axis="percentage"
        selectedLabel={formatPercentage(selectedItem?.accuracy)}
        accessibilityLabel={t('performance.chart.label', {
          metric: t('performance.subjects.accuracy'),
          count: points.length,
        })}
      />
      {selectedItem && (
        <SelectedTestRow
          title={selectedItem.test.title}
          details={t('performance.subjects.pointDetails', {
            date: formatDate(selectedItem.test.closesAt),
            correctCount: selectedItem.correctCount,
            wrongCount: selectedItem.wrongCount,
          })}
          onPress={() => onOpenResult(selectedItem.test.id)}
        />
      )}
    </>
  );
}
