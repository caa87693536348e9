import type { Score } from '@lamplight/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card, Row, Text } from '../../../components';
import { radii, useTheme } from '../../../theme';

const SEGMENTS = [
  { outcome: 'correct', barColor: 'success', textColor: 'success' },
  { outcome: 'bonus', barColor: 'info', textColor: 'info' },
  { outcome: 'wrong', barColor: 'error', textColor: 'error' },
  { outcome: 'skipped', barColor: 'border', textColor: 'textSecondary' },
] as const;

interface OutcomeCardProps extends Pick<Score, 'correctCount' | 'wrongCount' | 'unansweredCount'> {
  bonusCount?: number;
  /** Notes under the counts. */
  children?: ReactNode;
}

/** The split between correct, wrong and skipped questions. */
export function OutcomeCard({
  correctCount,
  wrongCount,
  unansweredCount,
  bonusCount = 0,
  children,
}: OutcomeCardProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const counts = {
    correct: correctCount,
    wrong: wrongCount,
    skipped: unansweredCount,
    bonus: bonusCount,
  };
  const segments = SEGMENTS.map(segment => ({ ...segment, count: counts[segment.outcome] })).filter(
    ({ outcome, count }) => outcome !== 'bonus' || count > 0,
  );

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
        {segments.map(({ outcome, count, textColor }) => (
          <Text key={outcome} variant="caption" weight="semibold" color={textColor}>
            {t(`tests.outcomeCounts.${outcome}`, { total: count })}
          </Text>
        ))}
      </Row>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  bar: { height: 10, flexDirection: 'row', gap: 2, borderRadius: radii.pill, overflow: 'hidden' },
});
