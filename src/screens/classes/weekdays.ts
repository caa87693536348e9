import { DAY_MS, parseIndiaDateTime } from '@lamplight/domain';
import type { Formatters } from '../../i18n/formatters';

const REFERENCE_MONDAY = parseIndiaDateTime('2024-01-01', '12:00');

/** `Mon, Wed, Fri` */
export function formatWeekdays({ formatPattern }: Formatters, isoWeekdays: number[]): string {
  return isoWeekdays
    .map(isoWeekday => formatPattern(REFERENCE_MONDAY + (isoWeekday - 1) * DAY_MS, 'EEE'))
    .join(', ');
}
