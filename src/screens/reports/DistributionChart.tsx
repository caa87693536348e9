import { isScoreInBin, type ScoreBin } from '@lamplight/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, Circle, Column, Row, Text } from '../../components';
import { createThemedStyles } from '../../theme';

const MAX_BAR_HEIGHT = 96;
const MIN_BAR_HEIGHT = 3;

interface DistributionChartProps {
  bins: ScoreBin[];
  averageScore: number;
}

export function DistributionChart({ bins, averageScore }: DistributionChartProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const maxCount = Math.max(...bins.map(bin => bin.attemptCount));

  function describeBin({ minScore, maxScore, attemptCount: count }: ScoreBin): string {
    return minScore === null
      ? t('reports.distribution.negativeBin', { count })
      : t('reports.distribution.bin', { count, minScore, maxScore });
  }

  return (
    <Card>
      <Text variant="subheading" role="heading">
        {t('reports.distribution.title')}
      </Text>
      <Row gap="xs" align="flex-end" justify="center">
        {bins.map(bin => (
          <Column
            key={bin.maxScore}
            gap="none"
            fill
            accessible
            role="img"
            aria-label={describeBin(bin)}
            style={styles.bin}
          >
            <ChartLabel>{bin.attemptCount}</ChartLabel>
            <View
              style={[
                styles.bar,
                {
                  height: Math.max((bin.attemptCount / maxCount) * MAX_BAR_HEIGHT, MIN_BAR_HEIGHT),
                },
                bin.attemptCount === 0 && styles.emptyBar,
                isScoreInBin(averageScore, bin) && styles.averageBar,
              ]}
            />
            <ChartLabel>{bin.minScore ?? '<0'}</ChartLabel>
          </Column>
        ))}
      </Row>
      <Row wrap justify="space-between">
        <Text variant="caption" color="textSecondary">
          {t('reports.distribution.axis')}
        </Text>
        <Row gap="xs">
          <Circle size={10} color="text" />
          <Text variant="caption" color="textSecondary">
            {t('reports.overview.average')}
          </Text>
        </Row>
      </Row>
    </Card>
  );
}

/** A bin is too narrow for scaled text. Its accessibility label carries the same figures. */
function ChartLabel({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <Text
      variant="caption"
      color="textSecondary"
      align="center"
      numberOfLines={1}
      maxFontSizeMultiplier={1}
      style={styles.label}
    >
      {children}
    </Text>
  );
}

const useStyles = createThemedStyles(colors => ({
  bin: { maxWidth: 56 },
  bar: {
    marginVertical: 2,
    borderTopLeftRadius: 6,
    borderTopRightRadius: 6,
    backgroundColor: colors.primary,
  },
  emptyBar: { backgroundColor: colors.border },
  averageBar: { backgroundColor: colors.text },
  // Three digits are wider than a bin on a small phone.
  label: { minWidth: 32, alignSelf: 'center' },
}));
