import { formatScore } from '@lamplight/domain';
import type { ColorName } from '../../theme';

const MISSING_VALUE = '—';

const LOW_PERCENTAGE = 40;

export function formatOptionalScore(score: number | null): string {
  return score === null ? MISSING_VALUE : formatScore(score);
}

export function formatPercentage(percentage: number): string {
  return `${formatScore(Math.round(percentage))}%`;
}

export function getPercentageColor(percentage: number): ColorName {
  return percentage < LOW_PERCENTAGE ? 'error' : 'success';
}
