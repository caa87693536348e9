import { SECOND_MS } from '@lamplight/domain';
import type { TFunction } from 'i18next';

/** `48 s`, `6 min` or `1 min 12 s`. */
export function formatShortDuration(t: TFunction, durationMs: number): string {
  const totalSeconds = Math.round(durationMs / SECOND_MS);
  const minutes = Math.floor(totalSeconds / 60);
  const seconds = totalSeconds % 60;
  if (minutes === 0) {
    return t('tests.duration.seconds', { seconds });
  }
  return seconds === 0
    ? t('common.time.minutes', { minutes })
    : t('tests.duration.minutesAndSeconds', { minutes, seconds });
}
