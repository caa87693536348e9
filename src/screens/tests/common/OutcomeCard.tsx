import { formatScore, type Score } from '@lamplight/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card, Row, Text } from '../../../components';
import { radii, useTheme } from '../../../theme';

interface OutcomeCardProps extends Pick<Score, 'correctCount' | 'wrongCount' | 'unansweredCount'> {
  /** The marks lost to negative marking. */
  penaltyMarks?: number;
}

/** The split between correct, wrong and skipped questions. */
export function OutcomeCard({
  correctCount,
  wrongCount,
  unansweredCount,
  penaltyMarks = 0,
}: OutcomeCardProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const segments = [
    {
      count: correctCount,
      barColor: 'success',
      textColor: 'success',
      label: t('tests.outcomeCounts.correct', { total: correctCount }),
    },
    {
      count: wrongCount,
      barColor: 'error',
      textColor: 'error',
      label: t('tests.outcomeCounts.wrong', { total: wrongCount }),
    },
    {
      count: unansweredCount,
      barColor: 'border',
      textColor: 'textSecondary',
      label: t('tests.outcomeCounts.skipped', { total: unansweredCount }),
    },
  ] as const;

  return (
    <Card gap="sm">
      <View aria-hidden style={styles.bar}>
        {segments
          .filter(({ count }) => count > 0)
          .map(({ count, barColor }) => (
            <View key={barColor} style={{ flex: count, backgroundColor: colors[barColor] }} />
          ))}
      </View>
      <Row justify="space-between" wrap>
        {segments.map(({ label, textColor }) => (
          <Text key={textColor} variant="caption" weight="semibold" color={textColor}>
            {label}
          </Text>
        ))}
      </Row>
      {penaltyMarks > 0 && (
        <Text variant="caption" color="textSecondary">
          {t('tests.result.marksLost', { count: penaltyMarks, marks: formatScore(penaltyMarks) })}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  bar: { height: 10, flexDirection: 'row', gap: 2, borderRadius: radii.pill, overflow: 'hidden' },
});
