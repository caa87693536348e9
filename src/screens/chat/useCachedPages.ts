import { useMemo } from 'react';
import { mapLoadState } from '../../hooks/loadState';
import { useOfflineCopy } from '../../hooks/useOfflineCopy';
import { usePagedSubscription, type PagedState } from '../../hooks/useSubscription';
import type { Subscription } from '../../services/types';

/** A paged list whose first page is persisted, so that it also opens after an offline restart. */
export function useCachedPages<Item>(
  key: string,
  createSubscription: (maxCount: number) => Subscription<Item[]>,
  pageSize: number,
): PagedState<Item> {
  const { state, ...paging } = usePagedSubscription([key], createSubscription, pageSize);
  const firstPageState = useOfflineCopy(
    key,
    useMemo(() => mapLoadState(state, items => items.slice(0, pageSize)), [state, pageSize]),
  );
  return { ...paging, state: state.status === 'content' ? state : firstPageState };
}
