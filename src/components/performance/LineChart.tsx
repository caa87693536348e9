import { formatScore } from '@lamplight/domain';
import { useMemo, useState, type ReactNode } from 'react';
import { View, type GestureResponderEvent } from 'react-native';
import Svg, { Circle, Line } from 'react-native-svg';
import { Row, Text } from '..';
import { useFormatters } from '../../hooks/useFormatters';
import { createThemedStyles, radii, spacing, typography, useTheme } from '../../theme';
import {
  buildChartGeometry,
  findNearestIndex,
  type ChartAxis,
  type ChartPoint,
} from './chartGeometry';
import { ChartPlot } from './ChartPlot';

const DEFAULT_HEIGHT = 176;
const AXIS_WIDTH = 32;
const PLOT_INSET = 10;
const TOOLTIP_WIDTH = 84;
/** From the selected point to the top of its tooltip. */
const TOOLTIP_OFFSET = 38;

export interface LineChartProps {
  points: readonly ChartPoint[];
  /** A `rank` axis has 1 at the top. */
  axis: ChartAxis;
  selectedIndex: number;
  /** The tooltip's text. */
  selectedLabel: string;
  onSelect: (index: number) => void;
  accessibilityLabel: string;
  height?: number;
}

/** The first, middle and last point. The middle is omitted where it would lie off centre. */
function selectLabelledPoints(points: readonly ChartPoint[]): ChartPoint[] {
  const lastIndex = points.length - 1;
  const hasMiddle = lastIndex % 2 === 0 || lastIndex >= 7;
  return points.filter(
    (_, index) =>
      index === 0 || index === lastIndex || (hasMiddle && index === Math.round(lastIndex / 2)),
  );
}

/** A touch or a drag selects the nearest point. */
export function LineChart({
  points,
  axis,
  selectedIndex,
  selectedLabel,
  onSelect,
  accessibilityLabel,
  height = DEFAULT_HEIGHT,
}: LineChartProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const { formatPattern } = useFormatters();
  const [width, setWidth] = useState(0);
  const baselineY = height - PLOT_INSET;

  const geometry = useMemo(
    () =>
      buildChartGeometry(points, axis, {
        left: AXIS_WIDTH + PLOT_INSET,
        right: width - PLOT_INSET,
        top: TOOLTIP_OFFSET,
        bottom: baselineY,
      }),
    [points, axis, width, baselineY],
  );
  const selected = geometry.positions[selectedIndex];
  const hasSelectedValue = typeof points[selectedIndex]?.value === 'number';
  const selectNearest = (event: GestureResponderEvent): void =>
    onSelect(findNearestIndex(geometry.positions, event.nativeEvent.locationX));

  return (
    <View
      accessible
      role="img"
      aria-label={accessibilityLabel}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
      onStartShouldSetResponder={() => points.length > 0}
      onResponderGrant={selectNearest}
      onResponderMove={selectNearest}
    >
      <View style={[styles.content, { height }]}>
        {width > 0 && (
          <Svg width={width} height={height}>
            <ChartPlot geometry={geometry} gridLeft={AXIS_WIDTH} gridRight={width} />
            {selected && hasSelectedValue && (
              <>
                <Line
                  x1={selected.x}
                  x2={selected.x}
                  y1={selected.y}
                  y2={baselineY}
                  stroke={colors.primary}
                  strokeWidth={1.5}
                />
                <Circle
                  cx={selected.x}
                  cy={selected.y}
                  r={7}
                  fill={colors.primary}
                  stroke={colors.text}
                  strokeWidth={2}
                />
              </>
            )}
          </Svg>
        )}
        {/* Labels are native text: react-native-svg does not shape Devanagari. */}
        {geometry.gridLines.map(({ value, y }) => (
          <Text
            key={value}
            variant="caption"
            color="textSecondary"
            maxFontSizeMultiplier={1}
            style={[styles.tick, { top: y - typography.caption.lineHeight / 2 }]}
          >
            {formatScore(value)}
          </Text>
        ))}
        {width > 0 && selected && (
          <View
            style={[
              styles.tooltipFrame,
              { top: selected.y - TOOLTIP_OFFSET },
              selected.x + TOOLTIP_WIDTH / 4 > width
                ? styles.tooltipAtEnd
                : { left: selected.x - TOOLTIP_WIDTH / 2 },
            ]}
          >
            <View testID="chart-tooltip" style={styles.tooltip}>
              <Text
                variant="caption"
                weight="semibold"
                color="onSelected"
                maxFontSizeMultiplier={1}
              >
                {selectedLabel}
              </Text>
            </View>
          </View>
        )}
      </View>
      <Row justify={points.length === 1 ? 'center' : 'space-between'} style={styles.dates}>
        {selectLabelledPoints(points).map((point, index) => (
          <Text key={index} variant="caption" color="textSecondary" maxFontSizeMultiplier={1.2}>
            {formatPattern(point.time, 'd MMM')}
          </Text>
        ))}
      </Row>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  // The chart itself must be the touch target, so that locationX is relative to it.
  content: { pointerEvents: 'none' },
  dates: { pointerEvents: 'none', marginLeft: AXIS_WIDTH },
  tick: { position: 'absolute', left: 0 },
  tooltipFrame: { position: 'absolute', width: TOOLTIP_WIDTH, alignItems: 'center' },
  tooltipAtEnd: { right: 0, alignItems: 'flex-end' },
  tooltip: {
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
    backgroundColor: colors.selected,
  },
}));
