import { formatScore } from '@lamplight/domain';

export const NO_VALUE = '—';

/** A whole number: `68%`, `−25%`. */
export function formatPercentage(percentage: number | null | undefined): string {
  // toFixed rounds −12.5 and 12.5 alike, which Math.round does not.
  return typeof percentage === 'number'
    ? `${formatScore(Number(percentage.toFixed(0)))}%`
    : NO_VALUE;
}

/** At most one decimal: `87.6`, `50`. */
export function formatPercentile(percentile: number | null): string {
  return percentile === null ? NO_VALUE : String(Number(percentile.toFixed(1)));
}
