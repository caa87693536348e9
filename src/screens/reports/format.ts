import { formatScore } from '@lamplight/domain';
import { NO_VALUE } from '../../i18n/formatFigures';
import type { ColorName } from '../../theme';

const LOW_PERCENTAGE = 40;

export function formatOptionalScore(score: number | null): string {
  return score === null ? NO_VALUE : formatScore(score);
}

export function getPercentageColor(percentage: number): ColorName {
  return percentage < LOW_PERCENTAGE ? 'error' : 'success';
}
