import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Svg, { Path, type PathProps } from 'react-native-svg';
import { Row, Text } from '..';
import { spacing, useTheme } from '../../theme';
import { COMPARISON_DASH, drawCross } from './ChartPlot';

const SWATCH_SIZE = 14;
const SWATCH_CENTRE = { x: SWATCH_SIZE / 2, y: SWATCH_SIZE / 2 };
const LINE_PATH = `M1,${SWATCH_CENTRE.y}H${SWATCH_SIZE - 1}`;

function LegendItem({ label, ...pathProps }: PathProps & { label: string }): ReactNode {
  return (
    <Row gap="xs">
      <Svg width={SWATCH_SIZE} height={SWATCH_SIZE}>
        <Path d={LINE_PATH} strokeWidth={2} {...pathProps} />
      </Svg>
      <Text variant="caption" color="textSecondary">
        {label}
      </Text>
    </Row>
  );
}

interface ChartLegendProps {
  lineLabel: string;
  hasBatchAverage: boolean;
  hasMissedTest: boolean;
}

export function ChartLegend({
  lineLabel,
  hasBatchAverage,
  hasMissedTest,
}: ChartLegendProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Row gap="md" wrap aria-hidden style={styles.legend}>
      <LegendItem label={lineLabel} stroke={colors.selected} strokeWidth={3} />
      {hasBatchAverage && (
        <LegendItem
          label={t('performance.batchAverage')}
          stroke={colors.textSecondary}
          strokeDasharray={COMPARISON_DASH}
        />
      )}
      {hasMissedTest && (
        <LegendItem
          label={t('performance.missed')}
          d={drawCross(SWATCH_CENTRE)}
          stroke={colors.error}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ legend: { rowGap: spacing.xs } });
