import type { Batch } from '@lamplight/domain';
import { getLoadedData } from './loadState';
import { useBatches } from './useBatches';
import { useOfflineCopy } from './useOfflineCopy';
import { useProfile } from './useUserScope';

/** The user's batches, for labels and choices. Empty until they have loaded once on this device. */
export function useOwnBatches(): Batch[] {
  const { batchIds } = useProfile();
  const batches = getLoadedData(useOfflineCopy('batches', useBatches(batchIds))) ?? [];
  return batches.filter(batch => batchIds.includes(batch.id));
}
