import type { Batch } from '@lamplight/domain';
import type { LoadState } from './loadState';
import { useServices } from './useAppScope';
import { useSubscription } from './useSubscription';

/** The batches with these IDs, ordered by name. */
export function useBatches(batchIds: string[]): LoadState<Batch[]> {
  const { batches } = useServices();
  return useSubscription(['batches', batchIds], () => batches.subscribeToBatches(batchIds));
}
