import { nice, ticks } from 'd3-array';
import { area, line } from 'd3-shape';

const TICK_COUNT = 3;
/** A narrower axis would draw a change of one point as a steep slope. */
const MIN_PERCENTAGE_SPAN = 20;
const MIN_LAST_RANK = 3;
const MAX_DOT_COUNT = 30;
const COORDINATE_DIGITS = 1;

export type ChartAxis = 'percentage' | 'rank';

export interface ChartPoint {
  time: number;
  /** Null is a gap in the line. */
  value: number | null;
  comparison?: number;
  /** Marks the gap on the baseline. */
  isMissed?: boolean;
}

export interface PlotArea {
  left: number;
  right: number;
  top: number;
  bottom: number;
}

export interface Position {
  x: number;
  y: number;
}

export interface ChartGeometry {
  gridLines: { value: number; y: number }[];
  /** One for each point. A gap lies on the baseline. */
  positions: Position[];
  linePath: string;
  areaPath: string;
  comparisonPath: string;
  dots: Position[];
  missedMarks: Position[];
}

/** Returns round values that enclose `values`, from the bottom of the axis to its top. */
export function calculateAxisTicks(values: readonly number[], axis: ChartAxis): number[] {
  if (axis === 'rank') {
    const [, lastRank] = nice(0, Math.max(MIN_LAST_RANK, ...values), TICK_COUNT);
    return [1, ...ticks(0, lastRank, TICK_COUNT).filter(rank => rank > 1)].reverse();
  }
  if (values.length === 0) {
    return ticks(0, 100, TICK_COUNT);
  }
  const minValue = Math.min(...values, 100 - MIN_PERCENTAGE_SPAN);
  const maxValue = Math.max(...values, minValue + MIN_PERCENTAGE_SPAN);
  return ticks(...nice(minValue, maxValue, TICK_COUNT), TICK_COUNT).map(tick =>
    Math.min(tick, 100),
  );
}

/** Points are evenly spaced: two tests on one day would overlap on a time scale. */
export function buildChartGeometry(
  points: readonly ChartPoint[],
  axis: ChartAxis,
  { left, right, top, bottom }: PlotArea,
): ChartGeometry {
  const values = points.flatMap(point => [point.value ?? [], point.comparison ?? []].flat());
  const tickValues = calculateAxisTicks(values, axis);
  const bottomValue = tickValues[0]!;
  const valueSpan = tickValues.at(-1)! - bottomValue;

  const getY = (value: number): number =>
    bottom - ((value - bottomValue) / valueSpan) * (bottom - top);
  const getX = (_point: ChartPoint, index: number): number =>
    left + (points.length === 1 ? 0.5 : index / (points.length - 1)) * (right - left);
  const getValueY = (point: ChartPoint): number => getY(point.value ?? bottomValue);
  const hasValue = (point: ChartPoint | undefined): boolean => typeof point?.value === 'number';

  const positions = points.map((point, index) => ({ x: getX(point, index), y: getValueY(point) }));
  // A dense chart draws only the dots that no line segment would show.
  const hasDot = (index: number): boolean =>
    hasValue(points[index]) &&
    (points.length <= MAX_DOT_COUNT ||
      !(hasValue(points[index - 1]) || hasValue(points[index + 1])));

  const drawLine = line(getX, getValueY).defined(hasValue).digits(COORDINATE_DIGITS);
  const drawArea = area(getX, bottom, getValueY).defined(hasValue).digits(COORDINATE_DIGITS);
  const drawComparison = line(getX, point => getY(point.comparison ?? bottomValue))
    .defined(point => point.comparison !== undefined)
    .digits(COORDINATE_DIGITS);
  const soleComparison = points.length === 1 ? points[0]?.comparison : undefined;

  return {
    gridLines: tickValues.map(value => ({ value, y: getY(value) })),
    positions,
    linePath: drawLine(points) ?? '',
    areaPath: drawArea(points) ?? '',
    comparisonPath:
      soleComparison === undefined
        ? (drawComparison(points) ?? '')
        : `M${left},${getY(soleComparison)}H${right}`,
    dots: positions.filter((_, index) => hasDot(index)),
    missedMarks: positions.filter((_, index) => points[index]?.isMissed),
  };
}

export function findNearestIndex(positions: readonly Position[], x: number): number {
  const distances = positions.map(position => Math.abs(position.x - x));
  return distances.indexOf(Math.min(...distances));
}
