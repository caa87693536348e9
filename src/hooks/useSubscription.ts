import { AppError, SECOND_MS } from '@lamplight/domain';
import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import type { Subscription } from '../services/types';
import { getLoadedData, type LoadState } from './loadState';
import { useIsOnline } from './useAppScope';

const FIRST_RESULT_TIMEOUT_MS = 20 * SECOND_MS;
const DEFAULT_PAGE_SIZE = 20;

/**
 * Listens while the component is mounted, and starts again when `key` changes. `key` lists every
 * value that `createSubscription` uses. A null subscription stays in the loading state.
 * A change of `revision` also starts again, but keeps the current data until the next result.
 */
export function useSubscription<Data>(
  key: readonly unknown[],
  createSubscription: () => Subscription<Data> | null,
  revision = 0,
): LoadState<Data> {
  const isOnline = useIsOnline();
  const [retryCount, setRetryCount] = useState(0);
  const [result, setResult] = useState<{ resultKey: string; state: LoadState<Data> }>();
  const resultKey = JSON.stringify([key, retryCount]);
  const getSubscription = useEffectEvent(createSubscription);

  useEffect(() => {
    const subscribe = getSubscription();
    if (subscribe === null) {
      return undefined;
    }
    function setState(state: LoadState<Data>): void {
      clearTimeout(timeoutId);
      setResult({ resultKey, state });
    }
    function onError(error: AppError): void {
      setState({ status: 'error', error, retry: () => setRetryCount(count => count + 1) });
    }
    // An unreachable server produces neither a result nor an error.
    const timeoutId = setTimeout(() => {
      if (revision === 0) {
        onError(new AppError('timeout', `no result after ${FIRST_RESULT_TIMEOUT_MS} ms`));
      }
    }, FIRST_RESULT_TIMEOUT_MS);
    const unsubscribe = subscribe({
      onData: data => setState({ status: 'content', data }),
      onError,
    });
    return () => {
      clearTimeout(timeoutId);
      unsubscribe();
    };
  }, [resultKey, revision]);

  return useMemo(() => {
    const state: LoadState<Data> =
      result?.resultKey === resultKey ? result.state : { status: 'loading' };
    return isOnline || state.status === 'content' ? state : { status: 'offline' };
  }, [result, resultKey, isOnline]);
}

export interface PagedState<Item> {
  state: LoadState<Item[]>;
  hasMore: boolean;
  loadMore: () => void;
}

/** A live list whose limit grows by `pageSize` on each `loadMore`. */
export function usePagedSubscription<Item>(
  key: readonly unknown[],
  createSubscription: (maxCount: number) => Subscription<Item[]> | null,
  pageSize = DEFAULT_PAGE_SIZE,
): PagedState<Item> {
  const listKey = JSON.stringify(key);
  const [paging, setPaging] = useState({ listKey, pageIndex: 0 });
  const pageIndex = paging.listKey === listKey ? paging.pageIndex : 0;
  const maxCount = (pageIndex + 1) * pageSize;

  const state = useSubscription(key, () => createSubscription(maxCount), pageIndex);
  const hasMore = (getLoadedData(state)?.length ?? 0) >= maxCount;

  function loadMore(): void {
    if (hasMore) {
      setPaging({ listKey, pageIndex: pageIndex + 1 });
    }
  }
  return { state, hasMore, loadMore };
}
