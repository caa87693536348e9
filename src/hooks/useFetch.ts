import type { AppError } from '@lamplight/domain';
import { skipToken, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import type { LoadState } from './loadState';
import { useIsOnline } from './useAppScope';

/** A cached one-shot read. A null `fetchData` stays in the loading state. */
export function useFetch<Data>(
  key: readonly unknown[],
  fetchData: (() => Promise<Data>) | null,
  options: { staleTime?: number } = {},
): LoadState<Data> {
  const isOnline = useIsOnline();
  const { data, error, refetch } = useQuery<Data, AppError>({
    queryKey: key,
    queryFn: fetchData ?? skipToken,
    ...options,
  });

  return useMemo(() => {
    if (data !== undefined) {
      return { status: 'content', data };
    }
    if (!isOnline) {
      return { status: 'offline' };
    }
    return error ? { status: 'error', error, retry: () => refetch() } : { status: 'loading' };
  }, [data, error, isOnline, refetch]);
}
