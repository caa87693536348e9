import { memo, type ReactNode } from 'react';
import { Circle, G, Line, Path } from 'react-native-svg';
import { useTheme } from '../../theme';
import type { ChartGeometry, Position } from './chartGeometry';

const AREA_OPACITY = 0.2;
const DENSE_POINT_COUNT = 60;
const CROSS_RADIUS = 3.5;
export const COMPARISON_DASH = '4 4';

export function drawCross({ x, y }: Position): string {
  const size = 2 * CROSS_RADIUS;
  return `M${x - CROSS_RADIUS},${y - CROSS_RADIUS}l${size},${size}m0,${-size}l${-size},${size}`;
}

interface ChartPlotProps {
  geometry: ChartGeometry;
  gridLeft: number;
  gridRight: number;
}

/** The layers that do not depend on the selection, so that scrubbing does not redraw them. */
export const ChartPlot = memo(function ChartPlot({
  geometry,
  gridLeft,
  gridRight,
}: ChartPlotProps): ReactNode {
  const { colors } = useTheme();
  const isDense = geometry.positions.length > DENSE_POINT_COUNT;

  return (
    <G fill="none" strokeLinecap="round" strokeLinejoin="round">
      {geometry.gridLines.map(({ value, y }) => (
        <Line key={value} x1={gridLeft} x2={gridRight} y1={y} y2={y} stroke={colors.border} />
      ))}
      <Path d={geometry.areaPath} fill={colors.primary} fillOpacity={AREA_OPACITY} />
      <Path
        d={geometry.comparisonPath}
        stroke={colors.textSecondary}
        strokeWidth={isDense ? 1 : 1.5}
        strokeDasharray={COMPARISON_DASH}
      />
      <Path d={geometry.linePath} stroke={colors.selected} strokeWidth={isDense ? 1.5 : 3} />
      <Path
        d={geometry.missedMarks.map(drawCross).join('')}
        stroke={colors.error}
        strokeWidth={isDense ? 1 : 2}
      />
      {geometry.dots.map(({ x, y }) => (
        <Circle
          key={x}
          cx={x}
          cy={y}
          r={isDense ? 1 : 4}
          fill={colors.card}
          stroke={colors.selected}
          strokeWidth={2}
        />
      ))}
    </G>
  );
});
