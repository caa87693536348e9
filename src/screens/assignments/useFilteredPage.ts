import { useEffect, useEffectEvent } from 'react';
import { getLoadedData, mapLoadState } from '../../hooks/loadState';
import type { PagedState } from '../../hooks/useSubscription';

const MIN_VISIBLE_COUNT = 8;

/** Filters by a condition that no query can express, and loads pages until the screen is full. */
export function useFilteredPage<Item>(
  page: PagedState<Item>,
  isVisible: (item: Item) => boolean,
): PagedState<Item> {
  const loadedCount = getLoadedData(page.state)?.length;
  const state = mapLoadState(page.state, items => items.filter(isVisible));
  const visibleCount = getLoadedData(state)?.length ?? 0;
  const needsMore = page.hasMore && visibleCount < MIN_VISIBLE_COUNT;
  const loadMore = useEffectEvent(page.loadMore);

  useEffect(() => {
    if (needsMore) {
      loadMore();
    }
  }, [needsMore, loadedCount]);

  return { ...page, state: needsMore && visibleCount === 0 ? { status: 'loading' } : state };
}
