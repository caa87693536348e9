import { getLoadedData } from '../../hooks/loadState';
import { useBatches } from '../../hooks/useBatches';

/** Undefined until it has loaded. An undefined `batchId` reads nothing. */
export function useBatchName(batchId: string | undefined): string | undefined {
  return getLoadedData(useBatches(batchId === undefined ? [] : [batchId]))?.[0]?.name;
}
