import { calculateScorePercentage, formatScore, type TimelineEntry } from '@lamplight/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, Column, ListRow, Text } from '../../components';
import { useFormatters } from '../../hooks/useFormatters';
import { useMainNavigation } from '../../hooks/useMainNavigation';
import { formatPercentage, formatPercentile } from '../../i18n/formatFigures';

interface HistoryRowProps {
  entry: TimelineEntry;
  canPractise: boolean;
  onOpenResult: (testId: string) => void;
}

/** One point of the chart as text. A missed test leads to practice of its questions. */
export function HistoryRow({ entry, canPractise, onOpenResult }: HistoryRowProps): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useMainNavigation();
  const { formatDate } = useFormatters();
  const { test, result } = entry;
  const date = formatDate(test.closesAt);

  if (result === null) {
    const subtitle = canPractise ? `${date} · ${t('performance.history.practiseMissed')}` : date;
    return (
      <ListRow
        title={test.title}
        subtitle={subtitle}
        trailing={<Badge tone="error" label={t('performance.missed')} />}
        accessibilityLabel={`${test.title}, ${t('performance.missed')}, ${subtitle}`}
        onPress={canPractise ? () => navigate('Practice', { testIds: [test.id] }) : undefined}
      />
    );
  }

  const percentage = formatPercentage(calculateScorePercentage(result.score, test.totalMarks));
  const marks = `${formatScore(result.score)}/${formatScore(test.totalMarks)}`;
  const standing = [
    t('performance.rankOfTotal', { rank: result.rank, total: test.attemptCount }),
    t('performance.history.percentile', { value: formatPercentile(result.percentile) }),
  ];
  const schedule = test.isPractice ? [date, t('performance.practiceQuiz')] : [date];

  return (
    <ListRow
      title={test.title}
      subtitle={`${schedule.join(' · ')}\n${standing.join(' · ')}`}
      trailing={
        <Column gap="none" align="flex-end">
          <Text variant="heading">{percentage}</Text>
          <Text variant="caption" color="textSecondary">
            {marks}
          </Text>
        </Column>
      }
      accessibilityLabel={[test.title, percentage, marks, ...standing, ...schedule].join(', ')}
      onPress={() => onOpenResult(test.id)}
    />
  );
}
