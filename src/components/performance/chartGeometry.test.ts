import fc from 'fast-check';
import {
  buildChartGeometry,
  calculateAxisTicks,
  findNearestIndex,
  type ChartAxis,
} from './chartGeometry';

const PLOT_AREA = { left: 0, right: 100, top: 0, bottom: 100 };

function buildGeometry(values: (number | null)[], axis: ChartAxis = 'percentage') {
  const points = values.map((value, time) => ({ time, value, isMissed: value === null }));
  return buildChartGeometry(points, axis, PLOT_AREA);
}

describe('calculateAxisTicks', () => {
  it('encloses any percentages in at most seven ticks, none above 100', () => {
    const percentages = fc.array(fc.double({ min: -400, max: 100, noNaN: true }), { minLength: 1 });
    fc.assert(
      fc.property(percentages, values => {
        const ticks = calculateAxisTicks(values, 'percentage');
        expect(ticks[0]).toBeLessThanOrEqual(Math.min(...values) + 1e-9);
        expect(ticks.at(-1)).toBeGreaterThanOrEqual(Math.max(...values) - 1e-9);
        expect(ticks.at(-1)).toBeLessThanOrEqual(100);
        expect(ticks.length).toBeLessThanOrEqual(7);
      }),
    );
  });

  it('encloses any ranks in whole ticks that end at 1', () => {
    fc.assert(
      fc.property(fc.array(fc.integer({ min: 1, max: 3000 })), ranks => {
        const ticks = calculateAxisTicks(ranks, 'rank');
        expect(ticks[0]).toBeGreaterThanOrEqual(Math.max(2, ...ranks));
        expect(ticks.at(-1)).toBe(1);
        expect(ticks.every(Number.isInteger)).toBe(true);
      }),
    );
  });
});

describe('buildChartGeometry', () => {
  it('draws only the grid for no points', () => {
    expect(buildGeometry([])).toMatchObject({ linePath: '', areaPath: '', dots: [] });
  });

  it('centres a single point', () => {
    expect(buildGeometry([40]).dots).toEqual([{ x: 50, y: 100 }]);
  });

  it("draws a single point's comparison across the plot", () => {
    const geometry = buildChartGeometry(
      [{ time: 0, value: 40, comparison: 60 }],
      'percentage',
      PLOT_AREA,
    );
    expect(geometry.comparisonPath).toBe('M0,0H100');
  });

  it('joins two points from edge to edge', () => {
    expect(buildGeometry([40, 60]).linePath).toBe('M0,100L100,0');
  });

  it('draws a negative score below the zero line', () => {
    const { gridLines, positions } = buildGeometry([-25, 50]);
    expect(positions[0]!.y).toBeGreaterThan(gridLines.find(({ value }) => value === 0)!.y);
  });

  it('draws rank 1 at the top', () => {
    expect(buildGeometry([30, 1], 'rank').linePath).toBe('M0,100L100,0');
  });

  it('breaks the line at a missed test', () => {
    expect(buildGeometry([40, 50, null, 50, 60]).linePath).toBe('M0,100L25,50M75,50L100,0');
  });

  it('marks a missed test on the baseline', () => {
    expect(buildGeometry([40, null, 60]).missedMarks).toEqual([{ x: 50, y: 100 }]);
  });

  it('draws 200 points as one line without dots', () => {
    const geometry = buildGeometry(Array.from({ length: 200 }, (_, index) => index / 2));
    expect([geometry.linePath.split('L').length, geometry.dots.length]).toEqual([200, 0]);
  });

  it('keeps the dot of a point between two gaps among 200', () => {
    const values = Array.from({ length: 200 }, (_, index) => ([9, 11].includes(index) ? null : 50));
    const { dots, positions } = buildGeometry(values);
    expect(dots).toEqual([positions[10]]);
  });
});

describe('findNearestIndex', () => {
  it.each([
    [-20, 0],
    [30, 1],
    [500, 2],
  ])('maps x = %s to point %s', (x, expected) => {
    expect(findNearestIndex(buildGeometry([1, 2, 3]).positions, x)).toBe(expected);
  });
});
