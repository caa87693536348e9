import { MINUTE_MS } from '@lamplight/domain';
import type { Formatters } from '../i18n/formatters';
import { useFormatters } from './useFormatters';
import { useServerTime } from './useServerTime';

/** Returns `formatTimeAgo`, and re-renders every minute so that its result stays current. */
export function useTimeAgoFormatter(): Formatters['formatTimeAgo'] {
  useServerTime(MINUTE_MS);
  return useFormatters().formatTimeAgo;
}
