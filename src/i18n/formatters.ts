import { DAY_MS, getIndiaDayStart, HOUR_MS, MINUTE_MS, toIndiaDate } from '@lamplight/domain';
import { format } from 'date-fns/format';
import { enIN } from 'date-fns/locale/en-IN';
import { hi } from 'date-fns/locale/hi';
import type { TFunction } from 'i18next';

/** Every time is shown in India Standard Time. */
export interface Formatters {
  /** Formats with a date-fns `pattern` in the user's language. */
  formatPattern(epochMs: number, pattern: string): string;
  /** `12 Jan`, with the year when it is not the current one. */
  formatDate(epochMs: number): string;
  /** `7:00 pm` */
  formatTime(epochMs: number): string;
  /** `Today`, `Tomorrow`, `Yesterday` or `Tue 12 Jan` */
  formatDay(epochMs: number): string;
  /** `Today, 7:00 pm` or `Tue 12 Jan, 7:00 pm` */
  formatDateTime(epochMs: number): string;
  /** `formatDateTime` for the middle of a sentence: `today, 7:00 pm` */
  formatInlineDateTime(epochMs: number): string;
  /** `Just now`, `5 min ago`, `2 hours ago`, then the day. */
  formatTimeAgo(epochMs: number): string;
  /** `45 min` or `6 h 19 min` */
  formatDuration(durationMs: number): string;
}

const DAY_NAME_BY_OFFSET: Record<number, 'yesterday' | 'today' | 'tomorrow'> = {
  [-1]: 'yesterday',
  0: 'today',
  1: 'tomorrow',
};

export function createFormatters(
  t: TFunction,
  language: string,
  getCurrentTime: () => number,
): Formatters {
  const locale = language === 'hi' ? hi : enIN;

  function formatPattern(epochMs: number, pattern: string): string {
    return format(toIndiaDate(epochMs), pattern, { locale });
  }

  function formatDate(epochMs: number): string {
    const isCurrentYear =
      toIndiaDate(epochMs).getFullYear() === toIndiaDate(getCurrentTime()).getFullYear();
    return formatPattern(epochMs, isCurrentYear ? 'd MMM' : 'd MMM yyyy');
  }

  // Hindi readers also write "am" and "pm". A no-break space keeps them on the time's line.
  function formatTime(epochMs: number): string {
    return format(toIndiaDate(epochMs), 'h:mm\u00a0aaa');
  }

  function findDayName(epochMs: number): string | undefined {
    const dayOffset = (getIndiaDayStart(epochMs) - getIndiaDayStart(getCurrentTime())) / DAY_MS;
    const dayName = DAY_NAME_BY_OFFSET[dayOffset];
    return dayName && t(`common.time.${dayName}`);
  }

  function formatDay(epochMs: number): string {
    return findDayName(epochMs) ?? `${formatPattern(epochMs, 'EEE')} ${formatDate(epochMs)}`;
  }

  function formatTimeAgo(epochMs: number): string {
    const elapsedMs = getCurrentTime() - epochMs;
    if (elapsedMs < MINUTE_MS) {
      return t('common.time.justNow');
    }
    if (elapsedMs < HOUR_MS) {
      return t('common.time.minutesAgo', { count: Math.floor(elapsedMs / MINUTE_MS) });
    }
    if (elapsedMs < DAY_MS) {
      return t('common.time.hoursAgo', { count: Math.floor(elapsedMs / HOUR_MS) });
    }
    return formatDay(epochMs);
  }

  function formatDuration(durationMs: number): string {
    const totalMinutes = Math.round(durationMs / MINUTE_MS);
    const hours = Math.floor(totalMinutes / 60);
    const minutes = totalMinutes % 60;
    if (hours === 0) {
      return t('common.time.minutes', { minutes });
    }
    return minutes === 0
      ? t('common.time.hours', { hours })
      : t('common.time.hoursAndMinutes', { hours, minutes });
  }

  return {
    formatPattern,
    formatDate,
    formatTime,
    formatDay,
    formatDateTime: epochMs => `${formatDay(epochMs)}, ${formatTime(epochMs)}`,
    formatInlineDateTime: epochMs =>
      `${findDayName(epochMs)?.toLowerCase() ?? formatDay(epochMs)}, ${formatTime(epochMs)}`,
    formatTimeAgo,
    formatDuration,
  };
}
