import type { Test } from '@lamplight/domain';
import { useProfile } from '../../../hooks/useUserScope';

/** Null for a student in one batch, whose tests need no label. */
export function useBatchLabel(test: Pick<Test, 'batchName'> | undefined): string | null {
  const { batchIds } = useProfile();
  return test !== undefined && batchIds.length > 1 ? test.batchName : null;
}
