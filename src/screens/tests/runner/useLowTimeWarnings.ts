import { MINUTE_MS } from '@lamplight/domain';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useServerTimeAt } from '../../../hooks/useScheduledServerTime';
import { showToast } from '../../../store/toastStore';

const WARNING_MINUTES = [5, 1];

/** Warns as the remaining time falls past each threshold. A toast does not move the options. */
export function useLowTimeWarnings(endsAt: number, period: 'test' | 'section'): void {
  const { t } = useTranslation();
  const warningTimes = WARNING_MINUTES.map(minutes => endsAt - minutes * MINUTE_MS);
  const serverTime = useServerTimeAt(warningTimes);
  const passedCount = warningTimes.filter(warningTime => warningTime <= serverTime).length;
  const remainingMinutes = Math.ceil((endsAt - serverTime) / MINUTE_MS);
  const previousRef = useRef({ endsAt, passedCount });

  useEffect(() => {
    const previous = previousRef.current;
    previousRef.current = { endsAt, passedCount };
    // A phone that wakes after endsAt passes both thresholds with no time remaining.
    if (endsAt === previous.endsAt && passedCount > previous.passedCount && remainingMinutes > 0) {
      showToast(t(`tests.lowTime.${period}`, { count: remainingMinutes }), 'error');
    }
  }, [t, endsAt, passedCount, period, remainingMinutes]);
}
