import { getIndiaDayStart, getIndiaMonthStart, MINUTE_MS } from '@lamplight/domain';
import { useIsFocused } from '@react-navigation/native';
import type { LoadState } from '../../../hooks/loadState';
import { useServices } from '../../../hooks/useAppScope';
import { useFetch } from '../../../hooks/useFetch';
import { useServerTime } from '../../../hooks/useServerTime';
import type { AmountTotal } from '../../../services/firebase/invoices';

/** Changes once a day, so it can be part of a query's key. */
export function useDayStart(): number {
  return getIndiaDayStart(useServerTime(MINUTE_MS));
}

/** Totals cannot be listened to, so they are fetched again each time the screen gains focus. */
export function useFeeTotal(
  name: 'due' | 'overdue' | 'collectedThisMonth' | 'refunds',
): LoadState<AmountTotal> {
  const { invoices } = useServices();
  const dayStart = useDayStart();
  const fetchers = {
    due: invoices.fetchDueTotal,
    overdue: () => invoices.fetchOverdueTotal(dayStart),
    collectedThisMonth: () => invoices.fetchCollectedTotal(getIndiaMonthStart(dayStart)),
    refunds: invoices.fetchRefundTotal,
  };
  return useFetch(['feeTotal', name, dayStart], useIsFocused() ? fetchers[name] : null);
}
